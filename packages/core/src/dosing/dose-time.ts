import { clamp } from 'date-fns/clamp';
import { differenceInHours } from 'date-fns/differenceInHours';
import { endOfMinute } from 'date-fns/endOfMinute';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { refuse, type Chart, type Day, type DoseFlag, type Refusal } from '../model';
import { inZoneOf, instantOf, timeOnDay } from '../time';
import { CONTACT_ALLERGIST, restriction, type Restriction } from './gate';
import { chartAsOf, doseOn } from './log';
import { unacknowledgedMissedDays } from './missed-days';
import { enabledReminders } from './reminders';
import { MIN_HOURS_BETWEEN_DOSES, allergenEaten } from './waits';

/** How far back a dose may be dated. */
export const BACKDATE_HOURS = 24;

const AFTER_MISSED_DAYS = `${CONTACT_ALLERGIST}: two days in a row were missed by then. Tap “I understand” on Today, and this dose can be recorded.`;

/** In an edit, the 24 hours count back from when the entry was made. */
export function timeRefusal(givenAt: Date, now: Date, enteredAt = now): Refusal | null {
  if (givenAt > now) return refuse('That time is still to come.', 'givenAt');
  if (givenAt >= subHours(enteredAt, BACKDATE_HOURS)) return null;
  return refuse(`Choose a time in the past ${BACKDATE_HOURS} hours.`, 'givenAt');
}

/**
 * Screens and pickers show no seconds, so a wait that ended within the dose's minute does not
 * count against it.
 */
function restrictionAt(chart: Chart, givenAt: Date, now: Date): Restriction | null {
  const missedDaysStand = unacknowledgedMissedDays(chart, now) !== null;
  const minuteStart = instantOf(startOfMinute(givenAt));
  const entries = chart.entries.filter(({ kind, deviceTime }) => {
    // Missed days that have been acknowledged since no longer stand in the way.
    if (kind === 'missed') return missedDaysStand;
    // A reaction in the same minute followed the dose.
    return kind !== 'reaction' || deviceTime < minuteStart;
  });

  const at = (time: Date): Restriction | null =>
    restriction(chartAsOf({ ...chart, entries }, time), inZoneOf(time, now));
  return at(givenAt) ? at(min([endOfMinute(givenAt), now])) : null;
}

function isNearAnotherDose(chart: Chart, givenAt: Date, now: Date): boolean {
  return allergenEaten(chart, now).some(({ deviceTime }) => {
    const hours = differenceInHours(startOfMinute(deviceTime), startOfMinute(givenAt));
    return Math.abs(hours) < MIN_HOURS_BETWEEN_DOSES;
  });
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
  // Doses that can't be read would pass for a break.
  if (chart.logUnreadable) return { ok: true, flags: spacing };

  switch (restrictionAt(chart, givenAt, now)?.kind) {
    case 'paused':
      return { ok: true, flags: ['during_pause', ...spacing] };
    case 'on_hold':
      return { ok: true, flags: ['during_hold', ...spacing] };
    case 'contact_allergist':
      return refuse(AFTER_MISSED_DAYS, 'givenAt');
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
