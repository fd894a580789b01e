import { z } from 'zod';
import { wholeNumber } from '../model';

export const PORTAL_PAGE_SIZE = 50;

/** Pages count from 1. */
export const pageQuerySchema = z.object({
  page: z.coerce.number('Give the page as a number.').pipe(wholeNumber(1, 100_000)).default(1),
});

export interface Paged<Row> {
  rows: Row[];
  /** How many rows all pages hold together. */
  total: number;
}

export function rowsBefore(page: number): number {
  return (page - 1) * PORTAL_PAGE_SIZE;
}

export function pageOf<Row>(rows: Row[], page: number): Paged<Row> {
  return { rows: rows.slice(rowsBefore(page), rowsBefore(page + 1)), total: rows.length };
}
