import { and, isNull, sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../db/database';
import {
  accounts,
  clinics,
  deviceSessions,
  emailCodes,
  linkCodes,
  resetCodes,
  staff,
  staffResetCodes,
  staffSessions,
} from '../db/schema';

const DONE = `Done. Each phone will sign in, pull everything and send its own records again.
Open link codes and invitations are void, and the portal asks each clinic’s admin to check its staff and patients.`;

export function afterRestore(database: Database): Promise<string> {
  const now = sql`now()`;

  return inTransaction(database, async (transaction) => {
    // A restored counter soon grows past the cursors that phones hold, and they would skip what
    // was written in between.
    await transaction.update(accounts).set({ syncEpoch: sql`gen_random_uuid()` });

    // The backup brings back sessions, codes and invitations that have since been ended.
    for (const table of [deviceSessions, staffSessions, resetCodes, staffResetCodes, emailCodes]) {
      await transaction.delete(table);
    }
    await transaction
      .update(linkCodes)
      .set({ revokedAt: now })
      .where(and(isNull(linkCodes.usedAt), isNull(linkCodes.revokedAt)));
    await transaction
      .update(staff)
      .set({ invitationHash: null, invitationExpiresAt: now })
      .where(isNull(staff.passwordHash));

    // Only a clinic knows which staff and patients have left it since.
    await transaction.update(clinics).set({ restoredAt: now });
    return DONE;
  });
}
