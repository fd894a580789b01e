import type { StaffSession } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { inTransaction, type Database, type Queryable } from '../db/database';
import { clinics } from '../db/schema';
import type { Services } from '../services';

/** The portal runs on PostgreSQL only, so its actions query the database themselves. */
export interface PortalServices extends Services {
  database: Database;
}

/** What work for one clinic gets, with or without a staff member. */
export type ClinicContext = PortalServices & Pick<StaffSession, 'clinic'>;

/** What an action of a signed-in staff member gets. Each query is scoped to its `clinic`. */
export type StaffContext = PortalServices & StaffSession;

/** Locks the clinic's row, for work that checks a rule across several of the clinic's rows. */
export function withLockedClinic<Result>(
  { database, clinic }: ClinicContext,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    await transaction.select().from(clinics).where(eq(clinics.id, clinic.id)).for('no key update');
    return work(transaction);
  });
}
