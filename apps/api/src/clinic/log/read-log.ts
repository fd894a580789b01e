import { TZDate } from '@date-fns/tz';
import { byTime, type Entry } from '@smidgen/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { logEntries } from '../../db/schema';
import { parseEntry } from '../../db/stored-json';
import { counterOf, cursorAt } from '../../family/sync/cursor';
import type { StaffContext } from '../context';
import { patientTimeZone, type Link } from '../patients/find-links';

export interface WholeLog {
  /** Oldest first. Their notes, and the steps done in a reaction, are left empty. */
  entries: Entry[];
  /** In the patient's zone. */
  now: Date;
}

const MAX_CACHED_LOGS = 20;

/** The logs that this process read last, by link id, the latest last. */
const cachedLogs = new Map<string, { cursor: string; entries: Entry[] }>();

function cacheLog(link: Link, entries: Entry[]): void {
  cachedLogs.delete(link.id);
  cachedLogs.set(link.id, { cursor: cursorAt(link, link.syncCounter), entries });
  for (const id of [...cachedLogs.keys()].slice(0, -MAX_CACHED_LOGS)) cachedLogs.delete(id);
}

/** No rule reads free text, which is most of a large log. `withText` fetches it for the rows in hand. */
const dataWithoutText = sql`${logEntries.data} || '{"note": "", "actionsDone": []}'`;

async function entriesAfter(database: Queryable, link: Link, after: number): Promise<Entry[]> {
  const { accountId, patientId, counter, format } = logEntries;
  const rows = await database
    .select({ counter, format, data: dataWithoutText })
    .from(logEntries)
    .where(and(eq(accountId, link.accountId), eq(patientId, link.patient.id), gt(counter, after)));
  return rows.sort((a, b) => a.counter - b.counter).map(parseEntry);
}

/** Reads only what was written since the cached copy, by a cursor, as a phone does. */
async function currentEntries(database: Queryable, link: Link): Promise<Entry[]> {
  const cached = cachedLogs.get(link.id);
  const counter = cached && counterOf(cached.cursor, link);
  if (!counter) return entriesAfter(database, link, 0);

  const changed = await entriesAfter(database, link, counter);
  const changedIds = new Set(changed.map(({ id }) => id));
  return [...cached.entries.filter(({ id }) => !changedIds.has(id)), ...changed];
}

/** Even one page needs the whole log, since an old pause or hold can excuse a Missed entry. */
export async function readWholeLog(
  { database, clock }: StaffContext,
  link: Link,
): Promise<WholeLog> {
  const entries = (await currentEntries(database, link)).sort(byTime);
  cacheLog(link, entries);
  return { entries, now: new TZDate(clock.now(), patientTimeZone(link, entries, clock.now())) };
}
