import {
  RECENT_DAYS,
  type Day,
  type Entry,
  type EntryKind,
  type Missed,
  type PatientChart,
} from '../../model';
import { dayOf, instantOf, shiftDay } from '../../time';
import { entriesInForce } from '../log';
import { keptDosingDays } from '../blocks/no-dose-periods';
import { resumptionsBy } from '../blocks/pauses';
import { delayedByLog } from './delays';

const ACCOUNTS_FOR_ITS_DAY: EntryKind[] = ['dose', 'extra_dose', 'deferral', 'visit'];
const ACKNOWLEDGES_MISSED_DAYS: EntryKind[] = ['acknowledgement', 'clearance', 'resume', 'visit'];

/** Returns a test for whether a day has a dose, a deferral, a visit or "We kept dosing". */
export function accountedDays(entries: Entry[]): (day: Day) => boolean {
  const logged = entries.filter(({ kind }) => ACCOUNTS_FOR_ITS_DAY.includes(kind));
  const loggedDays = new Set(logged.map(({ day }) => day));
  const keptDosingOn = keptDosingDays(entries);
  return (day) => loggedDays.has(day) || keptDosingOn(day);
}

/**
 * The Missed entries that count. A phone can make one before it learns of a dose or a block that
 * excuses the day. Such an entry stays in the log and is ignored.
 */
export function unexcusedMissedEntries(
  allEntries: Entry[],
  now: Date,
  firstDay: Day = '',
): Missed[] {
  const entries = entriesInForce(allEntries, now);
  const missed = entries
    .filter((entry) => entry.kind === 'missed')
    .filter(({ day }) => day >= firstDay);
  if (missed.length === 0) return [];

  const present = instantOf(now);
  const isAccountedFor = accountedDays(entries);
  const delay = delayedByLog(entries);
  return missed.filter((entry) => {
    const deadline = delay(entry);
    return !isAccountedFor(entry.day) && deadline !== null && deadline <= present;
  });
}

/** The latest two Missed days in a row, unless something since has acknowledged them. */
export function unacknowledgedMissedDays(chart: PatientChart, now: Date): [Day, Day] | null {
  const today = dayOf(now);
  const missed = unexcusedMissedEntries(chart.entries, now, shiftDay(today, 1 - RECENT_DAYS));
  const missedDays = new Set(missed.map(({ day }) => day));
  const second = missed.findLast(({ day }) => missedDays.has(shiftDay(day, -1)));
  if (!second) return null;

  const entries = entriesInForce(chart.entries, now);
  const acknowledgements = [
    ...entries.filter(({ kind }) => ACKNOWLEDGES_MISSED_DAYS.includes(kind)),
    ...resumptionsBy(entries, today),
  ];
  // A deadline in the small hours must not undo a clearance given since that day ended.
  const isAcknowledged = acknowledgements.some(
    ({ day, deviceTime }) => day > second.day || deviceTime >= second.deviceTime,
  );
  return isAcknowledged ? null : [shiftDay(second.day, -1), second.day];
}
