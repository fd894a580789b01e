import { clamp } from 'date-fns/clamp';
import { differenceInHours } from 'date-fns/differenceInHours';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { refuse, type Chart, type Day, type DoseFlag, type Refusal } from '../model';
import { inZoneOf, timeOnDay } from '../time';
import { CONTACT_ALLERGIST, restriction, type Restriction } from './gate';
import { chartAsOf, doseOn, entriesInForce } from './log';
import { unacknowledgedMissedDays } from './missed-days';
import { enabledReminders } from './reminders';
import { MIN_HOURS_BETWEEN_DOSES, wasEaten } from './waits';

/** How far back a dose may be dated. */
export const BACKDATE_HOURS = 24;

export function timeRefusal(givenAt: Date, enteredAt: Date, now: Date): Refusal | null {
  if (givenAt > now) return refuse('That time is still to come.', 'givenAt');
  if (givenAt >= subHours(enteredAt, BACKDATE_HOURS)) return null;
  return refuse(`Choose a time in the past ${BACKDATE_HOURS} hours.`, 'givenAt');
}

function restrictionAt(chart: Chart, givenAt: Date, now: Date): Restriction | null {
  const then = chartAsOf(chart, givenAt);
  // Missed days that have been acknowledged since no longer stand in the way.
  const entries = unacknowledgedMissedDays(chart, now)
    ? then.entries
    : then.entries.filter(({ kind }) => kind !== 'missed');
  return restriction({ ...then, entries }, inZoneOf(givenAt, now));
}

function isNearAnotherDose(chart: Chart, givenAt: Date, now: Date): boolean {
  return entriesInForce(chart.entries, now)
    .filter(wasEaten)
    .some((it) => Math.abs(differenceInHours(it.deviceTime, givenAt)) < MIN_HOURS_BETWEEN_DOSES);
}

/**
 * Judges a dose by its own time and day. One given in a pause, in a hold or too soon has
 * happened, and the clinic needs to know of it, so it is flagged and not refused.
 */
export function judgeDoseTime(
  chart: Chart,
  { givenAt, day }: { givenAt: Date; day: Day },
  now: Date,
): { ok: true; flags: DoseFlag[] } | Refusal {
  if (doseOn(chart.entries, day)) {
    return refuse('A dose is already logged for that day, and a day has only one.', 'givenAt');
  }

  const spacing: DoseFlag[] = isNearAnotherDose(chart, givenAt, now) ? ['too_soon'] : [];
  switch (restrictionAt(chart, givenAt, now)?.kind) {
    case 'paused':
      return { ok: true, flags: ['during_pause', ...spacing] };
    case 'on_hold':
      return { ok: true, flags: ['during_hold', ...spacing] };
    case 'contact_allergist':
      return refuse(`Two days in a row were missed by then. ${CONTACT_ALLERGIST}.`, 'givenAt');
    case 'deferred':
      return refuse('The dose was deferred at that time.', 'givenAt');
    default:
      return { ok: true, flags: spacing };
  }
}

/** A first guess at when an unlogged dose was given: at the day's last reminder, or at dinner. */
export function likelyDoseTime(chart: Chart, day: Day, now: Date): Date {
  const usualTime = timeOnDay(day, enabledReminders(chart).at(-1)?.timeOfDay ?? '18:00', now);
  // An hour inside the limit, so that the guess is still allowed when the form is saved.
  const earliest = min([subHours(now, BACKDATE_HOURS - 1), timeOnDay(day, '23:59', now)]);
  return clamp(usualTime, { start: earliest, end: now });
}
