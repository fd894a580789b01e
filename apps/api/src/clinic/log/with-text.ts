import type { Entry, Instant, LogItem } from '@smidgen/core';
import { and, eq, sql } from 'drizzle-orm';
import { logEntries } from '../../db/schema';
import { parseEntry } from '../../db/stored-json';
import type { StaffContext } from '../context';
import type { Link } from '../patients/find-links';

/** Fetches what `readWholeLog` leaves out of these items. */
export async function withText(
  { database }: StaffContext,
  link: Link,
  items: LogItem[],
): Promise<{ items: LogItem[]; serverTimeOf: (entry: Entry) => Instant }> {
  const entries = items.flatMap((item) => [item.entry, ...item.addedNotes, ...item.related]);
  const ids = sql.param(entries.map(({ id }) => id));
  const { accountId, id, format, data, serverTime } = logEntries;
  const rows = await database
    .select({ id, format, data, serverTime })
    .from(logEntries)
    .where(and(eq(accountId, link.accountId), sql`${id} = any(${ids})`));

  const stored = new Map(rows.map((row) => [row.id, parseEntry(row)]));
  const serverTimes = new Map(rows.map((row) => [row.id, row.serverTime]));
  const inFull = <Kind extends Entry>(entry: Kind): Kind => ({ ...entry, ...stored.get(entry.id) });
  return {
    items: items.map((item) => ({
      ...item,
      entry: inFull(item.entry),
      addedNotes: item.addedNotes.map(inFull),
      related: item.related.map(inFull),
    })),
    serverTimeOf: (entry) => serverTimes.get(entry.id) ?? entry.createdAt,
  };
}
