import type { AuditAction } from '@smidgen/core';
import { minutesToMilliseconds } from 'date-fns';
import type { Queryable } from '../db/database';
import { auditDetails, auditEvents } from '../db/schema';
import type { StaffContext } from './context';

/** One page makes several requests, so a person's views of it within this time make one row. */
const VIEW_PERIOD_MS = minutesToMilliseconds(15);

type NewAuditEvent = Pick<
  typeof auditEvents.$inferInsert,
  'action' | 'subject' | 'linkId' | 'viewKey'
> & { detail?: string };

/** Call it in the transaction of the change, so that neither is stored without the other. */
export async function audit(
  transaction: Queryable,
  { clinic, staff, clock }: StaffContext,
  { detail, ...newEvent }: NewAuditEvent,
): Promise<void> {
  const event = { clinicId: clinic.id, staffName: staff.name, at: clock.now().toISOString() };
  const [stored] = await transaction
    .insert(auditEvents)
    .values({ ...event, ...newEvent })
    .onConflictDoNothing()
    .returning({ eventId: auditEvents.id, linkId: auditEvents.linkId });
  if (stored && detail) await transaction.insert(auditDetails).values({ ...stored, text: detail });
}

export function auditView(
  context: StaffContext,
  action: AuditAction,
  linkId?: string,
): Promise<void> {
  const period = Math.floor(context.clock.now().getTime() / VIEW_PERIOD_MS);
  const viewKey = [context.staff.id, action, linkId, period].join(' ');
  return audit(context.database, context, { action, linkId, viewKey });
}
