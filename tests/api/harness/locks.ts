import type { Database } from '@smidgen/api/src/db/database';
import { expect } from 'vitest';

export function untilWaitingForLocks(database: Database, connections: number) {
  async function waitingCount() {
    const { rowCount } = await database.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }
  return expect.poll(waitingCount).toBe(connections);
}

/** Stalls every write that needs this table, so that a test can act in the middle of a push. */
export async function stallWritesTo(table: string, database: Database) {
  const client = await database.$client.connect();
  await client.query(`begin; lock table ${table} in share mode`);

  return {
    untilStalled: (count = 1) => untilWaitingForLocks(database, count),
    async release() {
      await client.query('rollback');
      client.release();
    },
  };
}
