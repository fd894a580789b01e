import type { Database } from '@smidgen/api/src/db/database';
import { vi } from 'vitest';

/** A whole transaction counts as one. */
export async function queriesDuring(database: Database, work: () => Promise<unknown>) {
  const onQuery = vi.fn();
  database.$client.on('acquire', onQuery);
  await work();
  database.$client.off('acquire', onQuery);
  return onQuery.mock.calls.length;
}
