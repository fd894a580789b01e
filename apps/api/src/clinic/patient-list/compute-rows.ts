import { setTimeout } from 'node:timers/promises';
import { TZDate } from '@date-fns/tz';
import {
  expiringPatientRow,
  instantOf,
  startOfNextDay,
  patientListKeys,
  unreadablePatientRow,
  type ExpiringRow,
} from '@smidgen/core';
import { addMinutes, min } from 'date-fns';
import type { patientRows } from '../../db/schema';
import { describeError } from '../../logger';
import type { ClinicContext } from '../context';
import { currentChart, findRecentEntries, type CurrentChart } from '../patients/current-charts';
import { findLinks, parseLink, patientTimeZone, type StoredLink } from '../patients/find-links';

export type CachedRow = typeof patientRows.$inferInsert;
export type ListContext = ClinicContext & { buildId: string };

/** A record that is mended in the database raises no version, so its row is tried again. */
const RETRY_UNREADABLE_MINUTES = 5;

/** Long enough for a family's request to reach the database and be answered. */
const PAUSE_BETWEEN_PATIENTS_MS = 2;

/** One patient's bad record must not hide the others from the clinic. */
function unlessUnreadable<Result>(
  { logger }: ListContext,
  linkId: string,
  read: () => Result,
): Result | null {
  try {
    return read();
  } catch (error) {
    logger.error({ linkId, ...describeError(error) }, 'patient record unreadable');
    return null;
  }
}

function expiringRow(current: CurrentChart): ExpiringRow {
  const { link, chart, now } = current;
  const { row, validUntil } = expiringPatientRow(current, now);
  const locksAt = chart.unlockedSince && link.subscription?.periodEndsAt;
  return { row, validUntil: locksAt ? min([validUntil, locksAt]) : validUntil };
}

function unreadableRow(link: StoredLink, now: Date): ExpiringRow {
  const row = unreadablePatientRow({ ...link, timeZone: patientTimeZone(link, [], now) });
  return { row, validUntil: addMinutes(now, RETRY_UNREADABLE_MINUTES) };
}

function cachedRow(
  { clinic, buildId }: ListContext,
  link: StoredLink,
  { row, validUntil }: ExpiringRow,
  now: Date,
): CachedRow {
  return {
    linkId: link.id,
    buildId,
    clinicId: clinic.id,
    accountVersion: link.accountVersion,
    timeZone: row.timeZone,
    lastSeenDayEndsAt: instantOf(startOfNextDay(new TZDate(link.lastSeenAt, row.timeZone))),
    validFrom: instantOf(now),
    validUntil: instantOf(validUntil),
    ...patientListKeys(row),
    data: row,
  };
}

export async function computeRows(context: ListContext, linkIds: string[]): Promise<CachedRow[]> {
  const { database, clinic, clock } = context;
  const now = clock.now();
  // The version is read before the entries, so a write in between leaves the row stale.
  const storedLinks = await findLinks(database, clinic.id, linkIds);
  const links = storedLinks.flatMap(
    (stored) => unlessUnreadable(context, stored.id, () => parseLink(stored)) ?? [],
  );
  const entries = await findRecentEntries(database, links, now);

  const rows = new Map<string, ExpiringRow | null>();
  for (const link of links) {
    const compute = (): ExpiringRow => expiringRow(currentChart(link, entries, now));
    rows.set(link.id, unlessUnreadable(context, link.id, compute));
    await setTimeout(PAUSE_BETWEEN_PATIENTS_MS);
  }
  return storedLinks.map((link) =>
    cachedRow(context, link, rows.get(link.id) ?? unreadableRow(link, now), now),
  );
}
