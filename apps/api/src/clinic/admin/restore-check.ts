import type { RestoreCheck } from '@smidgen/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { clinics } from '../../db/schema';
import { audit } from '../audit';
import type { StaffContext } from '../context';

/** After a restore from backup, a clinic's admin checks its staff and patients. */
export async function readRestoreCheck({ database, clinic }: StaffContext): Promise<RestoreCheck> {
  const [stored] = await database.select().from(clinics).where(eq(clinics.id, clinic.id));
  return { restoredAt: stored?.restoredAt ?? null };
}

export function finishRestoreCheck(context: StaffContext): Promise<void> {
  return inTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .update(clinics)
      .set({ restoredAt: null })
      .where(and(eq(clinics.id, context.clinic.id), isNotNull(clinics.restoredAt)));
    if (rowCount) await audit(transaction, context, { action: 'checked_after_restore' });
  });
}
