import { sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../db/database';
import { accounts, deviceSessions, resetCodes, staffResetCodes, staffSessions } from '../db/schema';

/**
 * A restored counter soon grows past the cursors that phones hold, and they would skip what was
 * written in between. Sessions end too, since the backup brings back those that were signed out.
 */
export function afterRestore(database: Database): Promise<string> {
  return inTransaction(database, async (transaction) => {
    await transaction.update(accounts).set({ syncEpoch: sql`gen_random_uuid()` });
    await transaction.delete(deviceSessions);
    await transaction.delete(resetCodes);
    await transaction.delete(staffSessions);
    await transaction.delete(staffResetCodes);
    return 'Done. Each phone will sign in, pull everything and send its own records again.';
  });
}
