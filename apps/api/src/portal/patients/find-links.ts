import {
  RECENT_DAYS,
  type ClinicPlan,
  type Day,
  type Instant,
  type Patient,
  type ReviewMarks,
  type UnreviewedReactions,
} from '@smidgen/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import {
  accounts,
  clinicLinks,
  clinicPlans,
  linkCodes,
  logEntries,
  patients,
} from '../../db/schema';
import { notFound } from '../../errors';

/** A live link. Every read or change of a patient's records by a clinic starts from one. */
export interface Link {
  id: string;
  accountId: string;
  /** The name and the date of birth that the clinic entered. */
  name: string;
  birthDate: Day;
  patient: Patient;
  plan: ClinicPlan;
  planCounter: number;
  reviewMarks: ReviewMarks;
  unreviewedReactions: UnreviewedReactions | null;
  timeZone: string;
  lastSyncAt: Instant | null;
  syncCounter: number;
  pulledCounter: number;
}

/** Those from long before the link are history. A removed one counts if it began a hold. */
const unreviewedReactions = sql<UnreviewedReactions | null>`(
  select json_build_object(
    'count', count(*),
    'lastCounter', max(reaction.counter),
    'grades', array_agg(distinct coalesce(reaction.data ->> 'holdCause', reaction.data ->> 'tier'))
  )
  from log_entries as reaction
  where reaction.kind = 'reaction'
    and reaction.patient_id = clinic_links.patient_id
    and reaction.account_id = clinic_links.account_id
    and reaction.counter > coalesce((clinic_links.review_marks ->> 'reaction')::bigint, 0)
    and reaction.device_time > link_codes.used_at - make_interval(days => ${RECENT_DAYS})
    and (reaction.removed_at is null or reaction.data ->> 'holdCause' is not null)
  having count(*) > 0
)`;

function findLinks(database: Queryable, clinicId: string, narrowing?: SQL): Promise<Link[]> {
  const isOfLink = (table: typeof patients | typeof clinicPlans): SQL | undefined =>
    and(eq(table.accountId, clinicLinks.accountId), eq(table.id, clinicLinks.patientId));

  return database
    .select({
      id: clinicLinks.id,
      accountId: clinicLinks.accountId,
      name: linkCodes.patientName,
      birthDate: linkCodes.birthDate,
      patient: patients.data,
      plan: clinicPlans.data,
      planCounter: clinicPlans.counter,
      reviewMarks: clinicLinks.reviewMarks,
      unreviewedReactions,
      timeZone: accounts.timeZone,
      lastSyncAt: accounts.lastSyncAt,
      syncCounter: accounts.syncCounter,
      pulledCounter: accounts.pulledCounter,
    })
    .from(clinicLinks)
    .innerJoin(linkCodes, eq(linkCodes.id, clinicLinks.id))
    .innerJoin(accounts, eq(accounts.id, clinicLinks.accountId))
    .innerJoin(patients, isOfLink(patients))
    .innerJoin(clinicPlans, isOfLink(clinicPlans))
    .where(and(eq(clinicLinks.clinicId, clinicId), narrowing));
}

export function listLinks(database: Queryable, clinicId: string): Promise<Link[]> {
  return findLinks(database, clinicId);
}

export async function getLink(
  database: Queryable,
  clinicId: string,
  linkId: string,
): Promise<Link> {
  const [link] = await findLinks(database, clinicId, eq(clinicLinks.id, linkId));
  if (!link) throw notFound('This patient is not linked to your clinic.');
  return link;
}

export function isEntryOf({ accountId, patient }: Link): SQL | undefined {
  return and(eq(logEntries.accountId, accountId), eq(logEntries.patientId, patient.id));
}
