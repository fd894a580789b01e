import {
  RECENT_DAYS,
  type ClinicPlan,
  type Day,
  type Instant,
  type Patient,
  type ReviewMarks,
  type UnreviewedReactions,
} from '@smidgen/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import {
  accounts,
  clinicLinks,
  clinicPlans,
  linkCodes,
  logEntries,
  patients,
  pullReports,
} from '../../db/schema';
import { notFound } from '../../errors';
import type { SyncState } from '../../repositories';

/** As much of a link as the patient's needs rest on. */
export interface LinkSummary {
  id: string;
  /** The name that the clinic entered. */
  name: string;
  patient: Patient;
  stepCompleteOn: Day | null;
  reviewMarks: ReviewMarks;
  unreviewedReactions: UnreviewedReactions | null;
  timeZone: string;
  lastHeardAt: Instant;
}

/** A live link. Every read or change of a patient's records by a clinic starts from one. */
export interface Link extends LinkSummary, SyncState {
  accountId: string;
  /** The date of birth that the clinic entered. */
  birthDate: Day;
  plan: ClinicPlan;
  planCounter: number;
  lastSyncAt: Instant | null;
  /** The cursor of the phone that synced last. */
  lastCursor: string | null;
}

/** Those from long before the link are history. */
const unreviewedReactions = sql<UnreviewedReactions | null>`(
  select json_build_object(
    'count', count(*),
    'lastCounter', max(reaction.counter),
    'grades', array_agg(distinct reaction.reaction_grade)
  )
  from log_entries as reaction
  where reaction.reaction_grade is not null
    and reaction.patient_id = clinic_links.patient_id
    and reaction.account_id = clinic_links.account_id
    and reaction.counter > coalesce((clinic_links.review_marks ->> 'reaction')::bigint, 0)
    and reaction.device_time > link_codes.used_at - make_interval(days => ${RECENT_DAYS})
  having count(*) > 0
)`;

/** Entering the link code is a sign of life too. */
const lastHeardAt = sql`greatest(${pullReports.lastSyncAt}, ${linkCodes.usedAt})`;

const summaryFields = {
  id: clinicLinks.id,
  name: linkCodes.patientName,
  patient: patients.data,
  stepCompleteOn: clinicPlans.stepCompleteOn,
  reviewMarks: clinicLinks.reviewMarks,
  unreviewedReactions,
  timeZone: pullReports.timeZone,
  lastHeardAt: lastHeardAt.mapWith(pullReports.lastSyncAt),
};

function isOfLink(table: typeof patients | typeof clinicPlans): SQL | undefined {
  return and(eq(table.accountId, clinicLinks.accountId), eq(table.id, clinicLinks.patientId));
}

export function listLinkSummaries(database: Queryable, clinicId: string): Promise<LinkSummary[]> {
  return database
    .select(summaryFields)
    .from(clinicLinks)
    .innerJoin(linkCodes, eq(linkCodes.id, clinicLinks.id))
    .innerJoin(pullReports, eq(pullReports.accountId, clinicLinks.accountId))
    .innerJoin(patients, isOfLink(patients))
    .innerJoin(clinicPlans, isOfLink(clinicPlans))
    .where(eq(clinicLinks.clinicId, clinicId));
}

/** In the order of `linkIds`, without those that are not this clinic's live links. */
export async function findLinks(
  database: Queryable,
  clinicId: string,
  linkIds: string[],
): Promise<Link[]> {
  const links = await database
    .select({
      ...summaryFields,
      accountId: clinicLinks.accountId,
      birthDate: linkCodes.birthDate,
      plan: clinicPlans.data,
      planCounter: clinicPlans.counter,
      syncEpoch: accounts.syncEpoch,
      syncCounter: accounts.syncCounter,
      lastSyncAt: pullReports.lastSyncAt,
      lastCursor: pullReports.cursor,
    })
    .from(clinicLinks)
    .innerJoin(linkCodes, eq(linkCodes.id, clinicLinks.id))
    .innerJoin(accounts, eq(accounts.id, clinicLinks.accountId))
    .innerJoin(pullReports, eq(pullReports.accountId, clinicLinks.accountId))
    .innerJoin(patients, isOfLink(patients))
    .innerJoin(clinicPlans, isOfLink(clinicPlans))
    .where(and(eq(clinicLinks.clinicId, clinicId), inArray(clinicLinks.id, linkIds)));
  return links.sort((a, b) => linkIds.indexOf(a.id) - linkIds.indexOf(b.id));
}

export async function getLink(
  database: Queryable,
  clinicId: string,
  linkId: string,
): Promise<Link> {
  const [link] = await findLinks(database, clinicId, [linkId]);
  if (!link) throw notFound('This patient is not linked to your clinic.');
  return link;
}

export function isEntryOf({ accountId, patient }: Link): SQL | undefined {
  return and(eq(logEntries.accountId, accountId), eq(logEntries.patientId, patient.id));
}
