import type { DayStatus } from '../../dosing';
import type { Day, Reaction } from '../../model';
import { daysFromTo } from '../../time';

export interface DayCounts {
  /** Without today, while its dose is still due. */
  days: number;
  /** The reduced ones included. */
  dosed: number;
  reduced: number;
  deferred: number;
  missed: number;
  held: number;
  reactions: number;
}

export interface CountedLog {
  today: Day;
  statusOn: (day: Day) => DayStatus;
  reactions: Reaction[];
}

export function countDays(from: Day, { today, statusOn, reactions }: CountedLog): DayCounts {
  const statuses = daysFromTo(from, today).map(statusOn);
  const count = (status: DayStatus): number => statuses.filter((it) => it === status).length;
  // The days before the log begins say nothing about how treatment went.
  const firstLogged = statuses.findIndex((status) => status !== 'none');

  return {
    days: firstLogged < 0 ? 0 : statuses.length - firstLogged - count('due'),
    dosed: count('taken') + count('reduced'),
    reduced: count('reduced'),
    deferred: count('deferred'),
    missed: count('missed'),
    held: count('held'),
    reactions: reactions.filter(({ day }) => day >= from).length,
  };
}
