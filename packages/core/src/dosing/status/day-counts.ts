import type { Day, WholeLogChart } from '../../model';
import { dayOf, daysFromTo } from '../../time';
import { firstDayOfLog } from '../log';
import { dayStatuses, isDosed, type DayStatus } from './day-status';

export interface DayCounts {
  /** Without the days before the log begins, and without today while its dose is still to come. */
  days: number;
  /** Reduced and partial doses count, as do those given at the clinic. */
  dosed: number;
  reduced: number;
  partial: number;
  /** The family said afterwards that these were dosed. They are not among `dosed`. */
  keptDosing: number;
  deferred: number;
  missed: number;
  held: number;
}

/** Both ends included. The default is the whole log. */
interface DayRange {
  from?: Day;
  to?: Day;
  except?: (day: Day) => boolean;
}

function isUndecided(status: DayStatus | undefined): boolean {
  return status === 'due' || status === 'none';
}

/** The one count of days dosed, for the phone, the portal and the exports. */
export function countDays(
  chart: WholeLogChart,
  now: Date,
  range: DayRange = {},
  statusOn = dayStatuses(chart, now),
): DayCounts {
  const today = dayOf(now);
  const firstDay = firstDayOfLog(chart, now);
  const { from = firstDay, to = today, except } = range;
  const days = daysFromTo(from > firstDay ? from : firstDay, to < today ? to : today).filter(
    (day) => !except?.(day),
  );
  const statuses = days.map(statusOn);
  const count = (status: DayStatus): number => statuses.filter((it) => it === status).length;

  const isTodayUndecided = days.at(-1) === today && isUndecided(statuses.at(-1));
  const decided = isTodayUndecided ? statuses.slice(0, -1) : statuses;
  const firstLogged = decided.findIndex((status) => status !== 'none');

  return {
    days: firstLogged < 0 ? 0 : decided.length - firstLogged,
    dosed: statuses.filter(isDosed).length,
    reduced: count('reduced'),
    partial: count('partial'),
    keptDosing: count('kept_dosing'),
    deferred: count('deferred'),
    missed: count('missed'),
    held: count('held'),
  };
}
