import {
  byDayAndTime,
  dayOf,
  inZoneOf,
  isInPeriod,
  pageOf,
  utcOffsetOf,
  type Entry,
  type EntryRow,
  type LogItem,
  type Paged,
  type PatientLogQuery,
  type PatientLogRow,
  type StaffNoteRow,
} from '@smidgen/core';
import { and, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';
import { logEntryVersions, staffNotes } from '../../db/schema';
import { parseEntry } from '../../db/stored-json';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { getLink, type Link } from '../patients/find-links';
import { matchingItems } from './matching-items';
import { readWholeLog } from './read-log';
import { withText } from './with-text';

export async function readLogPage(
  context: StaffContext,
  linkId: string,
  query: PatientLogQuery,
): Promise<Paged<PatientLogRow>> {
  const link = await getLink(context.database, context.clinic.id, linkId);
  const log = await readWholeLog(context, link);
  const notes = await findStaffNoteRows(context, linkId, query, log.now);
  await auditView(context, 'viewed_patient', linkId);

  const page = pageOf([...notes, ...matchingItems(link, log, query)].sort(newestFirst), query.page);
  const noteRows = page.rows.filter((row) => 'staffNote' in row);
  const items = page.rows.filter((row) => 'entry' in row);
  const entryIds = items.map(({ entry }) => entry.id);
  const versions = await findEarlierVersions(context, link, entryIds, query.allVersionsOf);
  const full = await withText(context, link, items);

  const entryRows = full.items.map((item): EntryRow => {
    const earlier = versions.filter(({ entry }) => entry.id === item.entry.id);
    return {
      ...item,
      serverTime: full.serverTimeOf(item.entry),
      earlierVersions: earlier.map(({ entry }) => entry),
      earlierVersionCount: earlier[0]?.total ?? 0,
    };
  });
  return { rows: [...noteRows, ...entryRows].sort(newestFirst), total: page.total };
}

function newestFirst(a: LogItem | StaffNoteRow, b: LogItem | StaffNoteRow): number {
  return byDayAndTime('entry' in b ? b.entry : b.staffNote, 'entry' in a ? a.entry : a.staffNote);
}

async function findStaffNoteRows(
  { database }: StaffContext,
  linkId: string,
  query: PatientLogQuery,
  now: Date,
): Promise<StaffNoteRow[]> {
  if (query.filter !== 'all' && query.filter !== 'staff_notes') return [];

  const { id, staffName, text, createdAt, followUpOn, followUpDoneAt } = staffNotes;
  const notes = await database
    .select({ id, staffName, text, deviceTime: createdAt, followUpOn, followUpDoneAt })
    .from(staffNotes)
    .where(eq(staffNotes.linkId, linkId))
    .orderBy(desc(createdAt), id);

  return notes
    .map((note) => {
      const local = inZoneOf(note.deviceTime, now);
      return { staffNote: { ...note, day: dayOf(local), utcOffsetMinutes: utcOffsetOf(local) } };
    })
    .filter(({ staffNote }) => isInPeriod(staffNote.day, query));
}

/** An entry can have hundreds of versions, too many to load for every row of a page. */
const VERSIONS_PER_ROW = 3;

/** Newest first. `total` is how many that entry has. */
async function findEarlierVersions(
  { database }: StaffContext,
  link: Link,
  entryIds: string[],
  allVersionsOf = '',
): Promise<{ entry: Entry; total: number }[]> {
  const { accountId, entryId, format, data, revision } = logEntryVersions;
  const position = sql`row_number() over (partition by ${entryId} order by ${revision} desc)`;
  const total = sql`count(*) over (partition by ${entryId})`.mapWith(Number);
  const ranked = database
    .select({ entryId, format, data, position: position.as('position'), total: total.as('total') })
    .from(logEntryVersions)
    .where(and(eq(accountId, link.accountId), inArray(entryId, entryIds)))
    .as('ranked');

  const rows = await database
    .select()
    .from(ranked)
    .where(or(lte(ranked.position, VERSIONS_PER_ROW), eq(ranked.entryId, allVersionsOf)))
    .orderBy(ranked.position);
  return rows.map((row) => ({ entry: parseEntry(row), total: row.total }));
}
