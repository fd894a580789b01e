import { countedDoses, outdatedCutoff, withoutOutdatedEntries } from '../dosing';
import { byTime, RECENT_DOSES, type Day, type Entry, type PatientChart } from '../model';
import { shiftDay } from '../time';
import { matchesFilter, type LogFilter } from './log-filter';
import { logItems, loneItem, type LogItem } from './log-items';

/** As 2027-01. */
export type Month = string;

/** A log that is kept by month, so that a screen's work does not grow with the years. */
export interface MonthlyLog {
  chart: PatientChart;
  /** The entries of the `ALWAYS_LOADED_KINDS`. It may leave out that cutoff's `outdatedEntries`. */
  alwaysLoaded: (cutoff: Day) => Entry[];
  /** Oldest first. */
  months: Month[];
  /** Those of the other kinds. It is the same array for as long as the month is unchanged. */
  entriesIn: (month: Month) => Entry[];
  findEntry: (id: string) => Entry | undefined;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function previousMonth(month: Month): Month {
  return monthOf(shiftDay(firstDayOf(month), -1));
}

export function nextMonth(month: Month): Month {
  return monthOf(shiftDay(firstDayOf(month), 31));
}

/**
 * The chart with enough of the log that the rules read these months as they would from all of it.
 * Both months are included, and one left out sets no limit.
 */
export function chartForMonths(log: MonthlyLog, from?: Month, to?: Month): PatientChart {
  const { chart, months } = log;
  const earlier = months.filter((month) => from && month < from);
  const later = months.filter((month) => to && month > to);
  const wanted = months.slice(earlier.length, months.length - later.length);

  const monthly = [
    ...untilEnoughDoses(log, earlier.reverse()),
    ...wanted.flatMap(log.entriesIn),
    ...untilEnoughDoses(log, later),
  ].sort(byTime);
  const firstDay = from ? firstDayOf(from) : '';
  const read = [...monthly, ...log.alwaysLoaded(outdatedCutoff(monthly, firstDay))].sort(byTime);
  const { entries } = withoutOutdatedEntries({ ...chart, entries: read }, firstDay);
  return { ...chart, entries: withNotedEntries(entries, log).sort(byTime) };
}

/** What a day or a dose means can depend on this many doses around it. */
function untilEnoughDoses(log: MonthlyLog, months: Month[]): Entry[] {
  const read: Entry[][] = [];
  let doseCount = 0;
  for (const month of months) {
    if (doseCount >= RECENT_DOSES) break;
    const entries = log.entriesIn(month);
    read.push(entries);
    doseCount += countedDoses(entries).length;
  }
  return read.flat();
}

/** Each entry once, with those that the notes are on, however old. */
function withNotedEntries(entries: Entry[], log: MonthlyLog): Entry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  // The map grows as it is read, so it follows notes on notes.
  for (const entry of byId.values()) {
    if (entry.kind !== 'added_note' || byId.has(entry.entryId)) continue;
    const noted = log.findEntry(entry.entryId);
    if (!noted) continue;
    // A reaction that was left out is settled, and its clearance was left out with it.
    byId.set(noted.id, noted.kind === 'reaction' ? { ...noted, holdCause: null } : noted);
  }
  return [...byId.values()];
}

/** The family's items from that month on, newest first. A note can come in any later month. */
export function itemsSince(log: MonthlyLog, from: Month | undefined, now: Date): LogItem[] {
  const items = logItems(chartForMonths(log, from), now, 'family');
  return items.filter(({ entry }) => !from || monthOf(entry.day) >= from);
}

interface LatestItems {
  /** Newest first. */
  items: LogItem[];
  hasMore: boolean;
}

/** At least `count` items, if the log has as many. */
export function latestItems(
  log: MonthlyLog,
  { filter, count }: { filter: LogFilter; count: number },
  now: Date,
): LatestItems {
  const matchingSince = (from?: Month): LogItem[] =>
    itemsSince(log, from, now).filter((item) => matchesFilter(item, filter));

  for (let monthsBack = 2; monthsBack < log.months.length; monthsBack *= 2) {
    const items = matchingSince(log.months.at(-monthsBack));
    if (items.length >= count) return { items, hasMore: true };
  }
  return { items: matchingSince(), hasMore: false };
}

/** The item that an entry is read in. A note is read alone, with the notes on it. */
export function itemOfEntry(log: MonthlyLog, entry: Entry, now: Date): LogItem {
  const isWanted = ({ id }: Entry): boolean => id === entry.id;
  const items = logItems(chartForMonths(log, monthOf(entry.day)), now, 'family');
  const item = items.find((it) => isWanted(it.entry) || it.related.some(isWanted));
  if (item) return item;

  const notes = items
    .flatMap((it) => [it.entry, ...it.addedNotes])
    .filter((it) => it.kind === 'added_note');
  return { ...loneItem(entry), addedNotes: notes.filter(({ entryId }) => entryId === entry.id) };
}
