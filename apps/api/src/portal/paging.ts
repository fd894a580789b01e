import { PORTAL_PAGE_SIZE, type Paged } from '@smidgen/core';

export function rowsBefore(page: number): number {
  return (page - 1) * PORTAL_PAGE_SIZE;
}

export function pageOf<Row>(rows: Row[], page: number): Paged<Row> {
  return { rows: rows.slice(rowsBefore(page), rowsBefore(page + 1)), total: rows.length };
}
