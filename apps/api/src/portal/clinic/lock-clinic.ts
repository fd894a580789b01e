import { eq } from 'drizzle-orm';
import { inTransaction, type Queryable } from '../../db/database';
import { clinics } from '../../db/schema';
import type { StaffContext } from '../context';

/** For work that checks a rule across the clinic's rows: colleagues who do it at once take turns. */
export function withLockedClinic<Result>(
  { database, clinic }: StaffContext,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    await transaction.select().from(clinics).where(eq(clinics.id, clinic.id)).for('no key update');
    return work(transaction);
  });
}
