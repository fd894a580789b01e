import {
  zonesOfLatestDoses,
  type ClinicPlan,
  type Day,
  type Entry,
  type Instant,
  type LinkDetails,
  type Patient,
} from '@smidgen/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { StoredSubscription, SyncState } from '../../db/repositories';
import {
  accounts,
  clinicLinks,
  clinicPlans,
  linkCodes,
  patients,
  subscriptions,
} from '../../db/schema';
import { parseClinicPlan, parsePatient } from '../../db/stored-json';
import { notFound } from '../../errors';
import { isTimeZone } from '../../family/sync/time-zones';

/** A live link. Every read or change of a patient's records by a clinic starts from one. */
export interface Link extends Omit<LinkDetails, 'timeZone'>, SyncState {
  accountId: string;
  accountVersion: number;
  parentName: string;
  parentPhone: string;
  subscription: StoredSubscription | null;
  patient: Patient;
  plan: ClinicPlan;
  planCounter: number;
  /** The latest pull of any phone that is still signed in. */
  lastSyncAt: Instant | null;
  /** The zone of the phone that made that pull. */
  phoneTimeZone: string | null;
}

/** A link whose records are not parsed yet, since that can fail. */
export interface StoredLink extends Omit<Link, 'patient' | 'plan'> {
  patient: Pick<typeof patients.$inferSelect, 'format' | 'data'>;
  plan: Pick<typeof clinicPlans.$inferSelect, 'format' | 'data'>;
}

const nextFollowUpOn = sql<Day | null>`(
  select min(follow_up_on)::text from staff_notes
  where link_id = ${clinicLinks.id} and follow_up_done_at is null
)`;

const lastSyncAt = sql`(
  select max(last_sync_at) from device_sessions where account_id = ${clinicLinks.accountId}
)`;

const lastEntryAt = sql`(
  select server_time from log_entries
  where account_id = ${clinicLinks.accountId} and data ->> 'author' = 'family'
  order by counter desc limit 1
)`;

/** Signing out deletes a phone's last sync, so an entry or a redeemed code counts as contact too. */
const lastSeenAt = sql`greatest(${lastSyncAt}, ${lastEntryAt}, ${linkCodes.usedAt})`;

const phoneTimeZone = sql<string | null>`(
  select time_zone from device_sessions
  where account_id = ${clinicLinks.accountId} and time_zone is not null
  order by last_sync_at desc nulls last limit 1
)`;

function isOfLink(table: typeof patients | typeof clinicPlans): SQL | undefined {
  return and(eq(table.accountId, clinicLinks.accountId), eq(table.id, clinicLinks.patientId));
}

/** Leaves out any id that is not a live link of this clinic. */
export function findLinks(
  database: Queryable,
  clinicId: string,
  linkIds: string[],
): Promise<StoredLink[]> {
  return database
    .select({
      id: clinicLinks.id,
      accountId: clinicLinks.accountId,
      reviewMarks: clinicLinks.reviewMarks,
      name: linkCodes.patientName,
      birthDate: linkCodes.birthDate,
      chartNumber: linkCodes.chartNumber,
      parentName: linkCodes.parentName,
      parentPhone: linkCodes.parentPhone,
      nextFollowUpOn,
      subscription: subscriptions,
      patient: { format: patients.format, data: patients.data },
      plan: { format: clinicPlans.format, data: clinicPlans.data },
      planCounter: clinicPlans.counter,
      accountVersion: accounts.version,
      syncEpoch: accounts.syncEpoch,
      syncCounter: accounts.syncCounter,
      phoneTimeZone,
      lastSyncAt: lastSyncAt.mapWith(linkCodes.usedAt),
      lastSeenAt: lastSeenAt.mapWith(linkCodes.usedAt),
    })
    .from(clinicLinks)
    .innerJoin(linkCodes, eq(linkCodes.id, clinicLinks.id))
    .innerJoin(accounts, eq(accounts.id, clinicLinks.accountId))
    .innerJoin(patients, isOfLink(patients))
    .innerJoin(clinicPlans, isOfLink(clinicPlans))
    .leftJoin(subscriptions, eq(subscriptions.accountId, clinicLinks.accountId))
    .where(and(eq(clinicLinks.clinicId, clinicId), inArray(clinicLinks.id, linkIds)));
}

export function parseLink(stored: StoredLink): Link {
  return { ...stored, patient: parsePatient(stored.patient), plan: parseClinicPlan(stored.plan) };
}

export function patientTimeZone(
  { phoneTimeZone }: Pick<Link, 'phoneTimeZone'>,
  entries: Entry[],
  now: Date,
): string {
  return [...zonesOfLatestDoses(entries, now), phoneTimeZone ?? ''].find(isTimeZone) ?? 'UTC';
}

export async function getLink(
  database: Queryable,
  clinicId: string,
  linkId: string,
): Promise<Link> {
  const [link] = await findLinks(database, clinicId, [linkId]);
  if (!link) throw notFound('This patient is not linked to your clinic.');
  return parseLink(link);
}
