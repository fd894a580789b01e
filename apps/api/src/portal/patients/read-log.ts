import { TZDate } from '@date-fns/tz';
import {
  chartPeriod,
  dayOf,
  doseChart,
  doseOfReaction,
  exportFileName,
  logCsv,
  logItems,
  matchesFilter,
  type Entry,
  type Instant,
  type LogItem,
  type Paged,
  type PatientDoseChart,
  type PatientLogQuery,
  type PatientLogRow,
} from '@smidgen/core';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { logEntries, logEntryVersions } from '../../db/schema';
import { audit, auditView } from '../audit';
import type { StaffContext } from '../context';
import { pageOf } from '../paging';
import { getLink, isEntryOf, type Link } from './find-links';

interface WholeLog {
  link: Link;
  /** Oldest first. */
  entries: Entry[];
  serverTimeOf: (entry: Entry) => Instant;
  /** In the patient's zone. */
  now: Date;
}

/** Whole, since whether a Missed entry stands can rest on a pause or a hold from long before. */
async function readWholeLog(
  { database, clinic, clock }: StaffContext,
  linkId: string,
): Promise<WholeLog> {
  const link = await getLink(database, clinic.id, linkId);
  const rows = await database
    .select({ entry: logEntries.data, serverTime: logEntries.serverTime })
    .from(logEntries)
    .where(isEntryOf(link))
    .orderBy(logEntries.deviceTime, logEntries.counter);

  const serverTimes = new Map(rows.map(({ entry, serverTime }) => [entry.id, serverTime]));
  return {
    link,
    entries: rows.map(({ entry }) => entry),
    serverTimeOf: (entry) => serverTimes.get(entry.id) ?? entry.createdAt,
    now: new TZDate(clock.now(), link.timeZone),
  };
}

function itemsAskedFor(
  { entries, now }: WholeLog,
  { filter, from, to }: PatientLogQuery,
): LogItem[] {
  return logItems(entries, now, 'clinic')
    .filter(({ entry }) => matchesFilter(entry, filter))
    .filter(({ entry: { day } }) => (!from || from <= day) && (!to || day <= to));
}

export async function readLogPage(
  context: StaffContext,
  linkId: string,
  query: PatientLogQuery,
): Promise<Paged<PatientLogRow>> {
  const log = await readWholeLog(context, linkId);
  const { rows: items, total } = pageOf(itemsAskedFor(log, query), query.page);

  const { accountId, entryId, data, revision } = logEntryVersions;
  const entryIds = items.map(({ entry }) => entry.id);
  const versions = await context.database
    .select({ data })
    .from(logEntryVersions)
    .where(and(eq(accountId, log.link.accountId), inArray(entryId, entryIds)))
    .orderBy(desc(revision));
  await auditView(context, 'viewed_patient', linkId);

  const earlier = versions.map((version) => version.data);
  const rows = items.map((item) => ({
    ...item,
    serverTime: log.serverTimeOf(item.entry),
    earlierVersions: earlier.filter(({ id }) => id === item.entry.id),
    dose: doseOfReaction(item.entry, log.entries) ?? null,
  }));
  return { rows, total };
}

export async function readDoseChart(
  context: StaffContext,
  linkId: string,
  { from, to }: PatientLogQuery,
): Promise<PatientDoseChart> {
  const { entries, now } = await readWholeLog(context, linkId);
  await auditView(context, 'viewed_patient', linkId);
  return { chart: doseChart(entries, { from, to: to ?? chartPeriod('all', now).to }) };
}

export async function exportLog(
  context: StaffContext,
  linkId: string,
  query: PatientLogQuery,
): Promise<{ fileName: string; csv: string }> {
  const log = await readWholeLog(context, linkId);
  await audit(context.database, context, { action: 'exported_log', linkId });

  const { link, serverTimeOf, now } = log;
  return {
    fileName: `${exportFileName(link.name, 'log', dayOf(now))}.csv`,
    csv: logCsv({ patient: link, items: itemsAskedFor(log, query), serverTimeOf }),
  };
}
