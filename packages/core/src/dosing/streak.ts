import type { Chart, Day } from '../model';
import { dayOf, daysBetween, daysFromTo, shiftDay } from '../time';
import { dayStatuses } from './day-status';
import { entriesInForce } from './log';

/**
 * Dosed days in a row, from a chart with the whole log. A deferred or held day neither adds to
 * it nor breaks it, so that it never rewards dosing while ill.
 */
export function streak(chart: Chart, now: Date): number {
  const statusOn = dayStatuses(chart, now);
  const tomorrow = shiftDay(dayOf(now), 1);
  const doses = entriesInForce(chart.entries, now).filter(
    (it) => it.kind === 'dose' && it.day < tomorrow,
  );
  const latestFirst = [...new Set(doses.map(({ day }) => day))].sort().reverse();

  function isBrokenBetween(dosedDay: Day, nextDosedDay: Day): boolean {
    if (daysBetween(dosedDay, nextDosedDay) === 1) return false;
    const statuses = daysFromTo(shiftDay(dosedDay, 1), shiftDay(nextDosedDay, -1)).map(statusOn);
    return statuses.includes('missed') || statuses.includes('none');
  }

  let count = 0;
  let nextDosedDay = tomorrow;
  for (const day of latestFirst) {
    if (isBrokenBetween(day, nextDosedDay)) break;
    count += 1;
    nextDosedDay = day;
  }
  return count;
}
