import { PORTAL_PAGE_SIZE, type AuditAction, type AuditEvent, type Paged } from '@smidgen/core';
import { minutesToMilliseconds } from 'date-fns';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { auditEvents, clinicLinks, linkCodes } from '../db/schema';
import type { StaffContext } from './context';
import { rowsBefore } from './paging';

/** One page makes several requests, so a person's views of it within this time make one row. */
const VIEW_PERIOD_MS = minutesToMilliseconds(15);

type Deed = Pick<typeof auditEvents.$inferInsert, 'action' | 'subject' | 'linkId' | 'viewKey'>;

/** Call it in the transaction of the change, so that neither is stored without the other. */
export async function audit(
  transaction: Queryable,
  { clinic, staff, clock }: StaffContext,
  deed: Deed,
): Promise<void> {
  const event = { clinicId: clinic.id, staffName: staff.name, at: clock.now().toISOString() };
  await transaction
    .insert(auditEvents)
    .values({ ...event, ...deed })
    .onConflictDoNothing();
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

export async function listAuditEvents(
  { database, clinic }: StaffContext,
  page: number,
): Promise<Paged<AuditEvent>> {
  const ofClinic = eq(auditEvents.clinicId, clinic.id);
  const found = await database
    .select({ event: auditEvents, patientName: linkCodes.patientName, liveLinkId: clinicLinks.id })
    .from(auditEvents)
    .leftJoin(linkCodes, eq(linkCodes.id, auditEvents.linkId))
    .leftJoin(clinicLinks, eq(clinicLinks.id, auditEvents.linkId))
    .where(ofClinic)
    .orderBy(desc(auditEvents.id))
    .limit(PORTAL_PAGE_SIZE)
    .offset(rowsBefore(page));

  const rows = found.map(({ event, patientName, liveLinkId }): AuditEvent => {
    const { id, at, staffName, action } = event;
    const subject = event.linkId ? (patientName ?? 'A deleted patient') : event.subject;
    return { id, at, staffName, action, subject, linkId: liveLinkId };
  });
  return { rows, total: await database.$count(auditEvents, ofClinic) };
}
