import {
  dayStatuses,
  holdAfterDays,
  lowerDoseInForce,
  todayStatus,
  visibleBlocks,
  type DayStatus,
  type Hold,
  type LowerDose,
  type TodayStatus,
} from '../dosing';
import { wasOnHoldAt } from '../dosing/blocks/hold-limits';
import { daysInPeriods, noDosePeriods } from '../dosing/blocks/no-dose-periods';
import type { PatientChart, Day, EntryOf, Instant } from '../model';
import { dayOf, daysBetween, inZoneOf, shiftDay, timeOnDay } from '../time';

/** A family that opens the app once a day has always synced today or yesterday. */
const NO_SYNC_AFTER_DAYS = 2;

/** A day is "unknown" where doses may have been given that the server has not heard of. */
export type PortalDayStatus = DayStatus | 'unknown';
export type PortalTodayStatus = TodayStatus | 'unknown';

/** A patient's status as the phone has it, as far as a clinic can know from what has synced. */
export interface PatientStatus {
  hold: Hold | null;
  pause: EntryOf<'pause'> | null;
  lowerDose: LowerDose | null;
  /** Null if a phone synced today or yesterday. */
  daysWithoutSync: number | null;
  /** The first day whose log may not be complete. It is today at the latest. */
  firstOpenDay: Day;
  today: PortalTodayStatus;
  statusOn: (day: Day) => PortalDayStatus;
  isUnknownOn: (day: Day) => boolean;
}

/** A phone that has not synced may hold doses for the empty days. */
function isHoldCertain(hold: Hold, chart: PatientChart, lastSeen: Date): boolean {
  const lastSeenDay = dayOf(lastSeen);
  if (hold.cause === 'dosed_after_break')
    return hold.since <= lastSeenDay || wasOnHoldAt(chart, lastSeen);
  return hold.cause !== 'no_dose' || daysBetween(hold.since, lastSeenDay) >= holdAfterDays(chart);
}

export function patientStatus(chart: PatientChart, lastSeenAt: Instant, now: Date): PatientStatus {
  const today = dayOf(now);
  const lastSeen = inZoneOf(lastSeenAt, now);
  const lastSeenDay = dayOf(lastSeen);
  const lockedSince = chart.unlockedSince === null ? chart.lockedSince : null;
  const lockedDay = lockedSince ? dayOf(inZoneOf(lockedSince, now)) : today;
  const [firstOpenDay = today] = [today, lastSeenDay, lockedDay].sort();
  const daysSinceSeen = daysBetween(lastSeenDay, today);
  const daysWithoutSync = daysSinceSeen >= NO_SYNC_AFTER_DAYS ? daysSinceSeen : null;

  const blocks = visibleBlocks(chart, now);
  const pause = blocks.find((block) => block.kind === 'paused')?.pause ?? null;
  const anyHold = blocks.find((block) => block.kind === 'on_hold')?.hold;
  const hold = anyHold && isHoldCertain(anyHold, chart, lastSeen) ? anyHold : null;

  const wasStopped = daysInPeriods(noDosePeriods(chart.entries), ['paused', 'on_hold']);
  function isUnknown(day: Day, status: TodayStatus): boolean {
    if (firstOpenDay === today) return false;
    if (status === 'due') return daysWithoutSync !== null;
    return status === 'none' || (status === 'held' && !hold && !wasStopped(day));
  }

  const todayOnPhone = todayStatus(chart, now);
  const statusOnPhone = dayStatuses(chart, now);
  const isUnknownOn = (day: Day): boolean =>
    day >= firstOpenDay && isUnknown(day, statusOnPhone(day));

  // Unknown days are no break, so they bring no restart rule.
  const knownUntil = isUnknownOn(shiftDay(today, -1)) ? timeOnDay(firstOpenDay, '23:59', now) : now;

  return {
    hold,
    pause,
    lowerDose: lowerDoseInForce(chart, now) && lowerDoseInForce(chart, knownUntil),
    daysWithoutSync,
    firstOpenDay,
    today: isUnknown(today, todayOnPhone) ? 'unknown' : todayOnPhone,
    statusOn: (day) => (isUnknownOn(day) ? 'unknown' : statusOnPhone(day)),
    isUnknownOn,
  };
}
