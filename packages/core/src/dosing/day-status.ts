import type { Chart, Day } from '../model';
import { dayAtOffset, dayOf, daysFromTo, shiftDay } from '../time';
import { currentPlan } from './current-plan';
import { restriction } from './gate';
import { HOLD_AFTER_DAYS, holdsIn, pausesIn, restartDays } from './holds';
import { dayAdded, entriesInForce } from './log';
import { standingMissed } from './missed-days';
import { deferralEnd } from './waits';

/** A day is `none` where nothing is known of it, as before the patient was added. */
export type DayStatus = 'taken' | 'reduced' | 'deferred' | 'missed' | 'held' | 'due' | 'none';

/** A patient who must not dose never reads Due. */
function restrictedStatus(chart: Chart, now: Date): 'held' | 'deferred' | null {
  if (chart.reactionOpen || chart.logUnreadable || !currentPlan(chart)) return 'held';
  const kind = restriction(chart, now)?.kind;
  if (kind === undefined || kind === 'too_soon') return null;
  return kind === 'deferred' ? 'deferred' : 'held';
}

/** Reads the log once, and then gives the status of any day. */
export function dayStatuses(chart: Chart, now: Date): (day: Day) => DayStatus {
  const today = dayOf(now);
  const added = dayAdded(chart, now) ?? today;
  const entries = entriesInForce(chart.entries, now);
  const doses = entries.filter((entry) => entry.kind === 'dose');
  const doseStatuses = new Map(doses.map(({ day, status }) => [day, status]));
  const deferrals = entries.filter((entry) => entry.kind === 'deferral');
  const deferralDays = new Set(deferrals.map(({ day }) => day));
  const missedDays = new Set(standingMissed(entries, now).map(({ day }) => day));
  const stoppages = [...pausesIn(entries), ...holdsIn(entries)];
  const restarts = new Set(restartDays(chart, now));

  function wasHeld(day: Day): boolean {
    if (stoppages.some(({ start, end }) => start.day <= day && day <= (end?.day ?? today))) {
      return true;
    }
    const daysBefore = daysFromTo(shiftDay(day, -HOLD_AFTER_DAYS), shiftDay(day, -1));
    return day > added && !daysBefore.some((before) => restarts.has(before));
  }

  function wasUnderDeferral(day: Day): boolean {
    return deferrals.some(
      (it) => it.day < day && day <= dayAtOffset(deferralEnd(it), it.utcOffsetMinutes),
    );
  }

  return (day) => {
    const dosed = doseStatuses.get(day);
    if (dosed) return dosed;
    const restricted = day === today ? restrictedStatus(chart, now) : null;
    if (restricted) return restricted;
    if (deferralDays.has(day)) return 'deferred';
    if (missedDays.has(day)) return 'missed';
    if (day === today) return 'due';
    if (day > today) return 'none';
    if (wasHeld(day)) return 'held';
    return wasUnderDeferral(day) ? 'deferred' : 'none';
  };
}

export function todayStatus(chart: Chart, now: Date): DayStatus {
  return dayStatuses(chart, now)(dayOf(now));
}

/** The last seven days, today last. */
export function weekStatuses(chart: Chart, now: Date): { day: Day; status: DayStatus }[] {
  const statusOn = dayStatuses(chart, now);
  const today = dayOf(now);
  return daysFromTo(shiftDay(today, -6), today).map((day) => ({ day, status: statusOn(day) }));
}
