import type { Day, Entry } from '@smidgen/core';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { logEntries, logEntryVersions } from '../schema';

/** Removed entries count too. A count of zero has no row. */
export interface StoredCounts {
  days: { patientId: string; day: Day; count: number }[];
  notes: { entryId: string; count: number }[];
  versions: { entryId: string; count: number }[];
}

export async function countEntries(
  transaction: Queryable,
  accountId: string,
  entries: Entry[],
): Promise<StoredCounts> {
  const { patientId, day } = logEntries;
  const ofPatients = and(
    eq(logEntries.accountId, accountId),
    inArray(patientId, [...new Set(entries.map((entry) => entry.patientId))]),
  );
  const days = await transaction
    .select({ patientId, day, count: count() })
    .from(logEntries)
    .where(and(ofPatients, inArray(day, [...new Set(entries.map((entry) => entry.day))])))
    .groupBy(patientId, day);

  const notedId = sql<string>`${logEntries.data} ->> 'entryId'`;
  const notedIds = entries.flatMap((entry) => (entry.kind === 'added_note' ? entry.entryId : []));
  const notes = await transaction
    .select({ entryId: notedId, count: count() })
    .from(logEntries)
    .where(and(ofPatients, eq(logEntries.kind, 'added_note'), inArray(notedId, notedIds)))
    .groupBy(notedId);

  const { entryId } = logEntryVersions;
  const entryIds = entries.map(({ id }) => id);
  const versions = await transaction
    .select({ entryId, count: count() })
    .from(logEntryVersions)
    .where(and(eq(logEntryVersions.accountId, accountId), inArray(entryId, entryIds)))
    .groupBy(entryId);

  return { days, notes, versions };
}
