import {
  AUDIT_ACTIONS,
  PORTAL_PAGE_SIZE,
  foldName,
  rowsBefore,
  searchWords,
  type AuditEvent,
  type AuditQuery,
  type Paged,
} from '@smidgen/core';
import { and, desc, eq, gte, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { auditDetails, auditEvents, clinicLinks, linkCodes } from '../../db/schema';
import type { StaffContext } from '../context';

/** The list is one parameter, so it can be of any length. */
function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

function isInGroup(filter: AuditQuery['filter']): SQL {
  const actions = Object.entries(AUDIT_ACTIONS).filter(([, { group }]) => group === filter);
  return isAnyOf(
    auditEvents.action,
    actions.map(([action]) => action),
  );
}

/** Names are matched here and not in SQL, so that they fold as they do in Patients. */
async function matchesName(
  { database, clinic }: StaffContext,
  search: string,
): Promise<SQL | undefined> {
  const words = searchWords(search);
  const matches = ({ name }: { name: string }): boolean =>
    words.every((word) => foldName(name).includes(word));

  const staff = await database
    .selectDistinct({ name: auditEvents.staffName })
    .from(auditEvents)
    .where(eq(auditEvents.clinicId, clinic.id));
  const patients = await database
    .select({ id: linkCodes.id, name: linkCodes.patientName })
    .from(linkCodes)
    .where(eq(linkCodes.clinicId, clinic.id));

  const staffNames = staff.filter(matches).map(({ name }) => name);
  const linkIds = patients.filter(matches).map(({ id }) => id);
  return or(isAnyOf(auditEvents.staffName, staffNames), isAnyOf(auditEvents.linkId, linkIds));
}

export async function listAuditEvents(
  context: StaffContext,
  { filter, search, since, until, page }: AuditQuery,
): Promise<Paged<AuditEvent>> {
  const { database, clinic } = context;
  const isListed = and(
    eq(auditEvents.clinicId, clinic.id),
    filter === 'all' ? undefined : isInGroup(filter),
    search ? await matchesName(context, search) : undefined,
    since ? gte(auditEvents.at, since) : undefined,
    until ? lte(auditEvents.at, until) : undefined,
  );
  const found = await database
    .select({
      event: auditEvents,
      detail: auditDetails.text,
      patientName: linkCodes.patientName,
      liveLinkId: clinicLinks.id,
    })
    .from(auditEvents)
    .leftJoin(auditDetails, eq(auditDetails.eventId, auditEvents.id))
    .leftJoin(linkCodes, eq(linkCodes.id, auditEvents.linkId))
    .leftJoin(clinicLinks, eq(clinicLinks.id, auditEvents.linkId))
    .where(isListed)
    .orderBy(desc(auditEvents.id))
    .limit(PORTAL_PAGE_SIZE)
    .offset(rowsBefore(page));

  const rows = found.map(({ event, detail, patientName, liveLinkId }): AuditEvent => {
    const { id, at, staffName, action } = event;
    const subject = event.linkId ? (patientName ?? 'A deleted patient') : event.subject;
    return { id, at, staffName, action, subject, detail, linkId: liveLinkId };
  });
  return { rows, total: await database.$count(auditEvents, isListed) };
}
