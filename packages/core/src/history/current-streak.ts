import { earliestBelievableDay, unexcusedMissedEntries } from '../dosing';
import { isLoggedDose, type Day, type Entry } from '../model';
import { dayOf } from '../time';
import { chartForMonths, firstDayOf, monthOf, type Month, type MonthlyLog } from './monthly-log';

interface MonthDays {
  dosedDays: Day[];
  /** It has a Missed entry for a day with no dose, which the rules may still excuse. */
  mayHaveMissed: boolean;
}

/** A streak can run for years and is counted at each save, so a month is read once. */
const daysByMonth = new WeakMap<Entry[], MonthDays>();

function daysIn(entries: Entry[]): MonthDays {
  const dosed = new Set(entries.filter(isLoggedDose).map(({ day }) => day));
  const mayHaveMissed = entries.some(({ kind, day }) => kind === 'missed' && !dosed.has(day));
  return { dosedDays: [...dosed], mayHaveMissed };
}

/**
 * The days dosed since the last Missed one. A day on which the family could not dose neither adds
 * to it nor breaks it, so that it never rewards dosing while ill.
 */
export function currentStreak(log: MonthlyLog, now: Date): number {
  const today = dayOf(now);
  const earliest = earliestBelievableDay(log.chart, now);
  const isBelievable = (day: Day): boolean => earliest <= day && day <= today;

  let streak = 0;
  for (const month of [...log.months].reverse()) {
    const entries = log.entriesIn(month);
    const days = daysByMonth.get(entries) ?? daysIn(entries);
    daysByMonth.set(entries, days);

    const lastMissed = days.mayHaveMissed ? lastMissedDay(log, month, now) : '';
    streak += days.dosedDays.filter((day) => day > lastMissed && isBelievable(day)).length;
    if (lastMissed) break;
  }
  return streak;
}

/** Empty if the month has none. */
function lastMissedDay(log: MonthlyLog, month: Month, now: Date): Day {
  const { entries } = chartForMonths(log, month, month);
  const missed = unexcusedMissedEntries(entries, now, firstDayOf(month));
  return missed.findLast(({ day }) => monthOf(day) === month)?.day ?? '';
}
