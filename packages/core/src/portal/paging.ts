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
