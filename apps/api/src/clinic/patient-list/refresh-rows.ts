import { instantOf } from '@smidgen/core';
import { subDays } from 'date-fns';
import { and, eq, gt, gte, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { accounts, clinicLinks, deviceSessions, patientRows } from '../../db/schema';
import { withLockedClinic } from '../context';
import { computeRows, type CachedRow, type ListContext } from './compute-rows';

// No writer has to clear this cache. A row records what it was computed from, and each load of
// the list compares that with the present.

const PATIENTS_PER_BATCH = 50;

const REPLACE_ROW = {
  accountVersion: sql`excluded.account_version`,
  timeZone: sql`excluded.time_zone`,
  lastSeenDayEndsAt: sql`excluded.last_seen_day_ends_at`,
  validFrom: sql`excluded.valid_from`,
  validUntil: sql`excluded.valid_until`,
  urgency: sql`excluded.urgency`,
  sortName: sql`excluded.sort_name`,
  searchText: sql`excluded.search_text`,
  filters: sql`excluded.filters`,
  data: sql`excluded.data`,
} satisfies Record<Exclude<keyof CachedRow, 'linkId' | 'buildId' | 'clinicId'>, unknown>;

async function findStaleLinkIds({
  database,
  clinic,
  clock,
  buildId,
}: ListContext): Promise<string[]> {
  const now = instantOf(clock.now());
  const isStale = or(
    isNull(patientRows.linkId),
    ne(patientRows.accountVersion, accounts.version),
    and(
      gte(deviceSessions.lastSyncAt, patientRows.validFrom),
      ne(deviceSessions.timeZone, patientRows.timeZone),
    ),
    gte(deviceSessions.lastSyncAt, patientRows.lastSeenDayEndsAt),
    gt(patientRows.validFrom, now),
    lte(patientRows.validUntil, now),
  );
  const links = await database
    .selectDistinct({ id: clinicLinks.id })
    .from(clinicLinks)
    .innerJoin(accounts, eq(accounts.id, clinicLinks.accountId))
    .leftJoin(deviceSessions, eq(deviceSessions.accountId, clinicLinks.accountId))
    .leftJoin(
      patientRows,
      and(eq(patientRows.linkId, clinicLinks.id), eq(patientRows.buildId, buildId)),
    )
    .where(and(eq(clinicLinks.clinicId, clinic.id), isStale));
  return links.map(({ id }) => id);
}

function saveRows(context: ListContext, rows: CachedRow[]): Promise<void> {
  const linkIds = rows.map(({ linkId }) => linkId);
  const isOfRetiredBuild = and(
    inArray(patientRows.linkId, linkIds),
    ne(patientRows.buildId, context.buildId),
    lte(patientRows.validUntil, instantOf(subDays(context.clock.now(), 1))),
  );

  return withLockedClinic(context, async (transaction) => {
    // Skips a link that has ended or is ending, and keeps the others until the commit.
    const live = await transaction
      .select({ id: clinicLinks.id })
      .from(clinicLinks)
      .where(inArray(clinicLinks.id, linkIds))
      .for('key share', { skipLocked: true });
    if (live.length === 0) return;

    await transaction.delete(patientRows).where(isOfRetiredBuild);
    await transaction
      .insert(patientRows)
      .values(rows.filter(({ linkId }) => live.some(({ id }) => id === linkId)))
      .onConflictDoUpdate({
        target: [patientRows.linkId, patientRows.buildId],
        set: REPLACE_ROW,
        // Another process may have saved a row from later records meanwhile.
        setWhere: lte(patientRows.accountVersion, REPLACE_ROW.accountVersion),
      });
  });
}

async function replaceStaleRows(context: ListContext, signal?: AbortSignal): Promise<void> {
  const linkIds = await findStaleLinkIds(context);
  for (let start = 0; start < linkIds.length; start += PATIENTS_PER_BATCH) {
    if (signal?.aborted) return;
    const batch = linkIds.slice(start, start + PATIENTS_PER_BATCH);
    await saveRows(context, await computeRows(context, batch));
  }
}

/** The refresh that this process is running for each clinic. */
const refreshes = new Map<string, Promise<void>>();

/** Brings the clinic's cached rows up to date, or stops early at the signal. */
export async function refreshRows(context: ListContext, signal?: AbortSignal): Promise<void> {
  const clinicId = context.clinic.id;
  // Colleagues who load the list together would otherwise each compute the same rows.
  while (refreshes.has(clinicId)) await refreshes.get(clinicId);

  const refresh = replaceStaleRows(context, signal).finally(() => refreshes.delete(clinicId));
  refreshes.set(clinicId, refresh);
  await refresh;
}
