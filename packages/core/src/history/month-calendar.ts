import { countDays, dayStatuses, firstDayOfLog, type DayCounts, type DayStatus } from '../dosing';
import { withWholeLog, type Day } from '../model';
import { dayOf, daysFromTo, shiftDay } from '../time';
import { groupBy } from '../group-by';
import { chartForMonths, firstDayOf, nextMonth, type Month, type MonthlyLog } from './monthly-log';
import { isAnyReaction, worstLevel, type ReactionLevel } from './reaction-levels';

export interface CalendarDay {
  day: Day;
  /** Null before the log begins, and after today. */
  status: DayStatus | null;
  /** The worst of the day. */
  reaction: ReactionLevel | null;
}

interface MonthCalendar {
  days: CalendarDay[];
  counts: DayCounts;
  hasEarlierDays: boolean;
  hasLaterDays: boolean;
}

/** The same statuses and counts as the week strip and the visit summary have. */
export function monthCalendar(log: MonthlyLog, month: Month, now: Date): MonthCalendar {
  const chart = chartForMonths(log, month, month);
  const from = firstDayOf(month);
  const to = shiftDay(firstDayOf(nextMonth(month)), -1);
  const firstDay = firstDayOfLog(chart, now);
  const today = dayOf(now);
  const statusOn = dayStatuses(chart, now);
  const reactions = groupBy(
    chart.entries.filter(isAnyReaction).filter((it) => !it.removedAt),
    ({ day }) => day,
  );

  return {
    days: daysFromTo(from, to).map((day) => ({
      day,
      status: firstDay <= day && day <= today ? statusOn(day) : null,
      reaction: worstLevel(reactions.get(day) ?? []),
    })),
    // For these days, the chart is as good as the whole log.
    counts: countDays(withWholeLog(chart, chart.entries), now, { from, to }, statusOn),
    hasEarlierDays: firstDay < from,
    hasLaterDays: to < today,
  };
}
