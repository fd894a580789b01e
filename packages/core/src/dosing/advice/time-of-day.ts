import { addMinutes } from 'date-fns/addMinutes';
import type { PatientChart, Protocol } from '../../model';
import { dayOf, shiftDay, timeOnDay, wallClock } from '../../time';
import { entriesInForce } from '../log';
import { enabledReminders } from '../notifications/reminders';

const NIGHT_HOURS = { from: 21, until: 5 };

/** Already the next day, though people still think of it as the evening before. */
export function isSmallHours(time: Date): boolean {
  return time.getHours() < NIGHT_HOURS.until;
}

export function isLateForDose(time: Date): boolean {
  return time.getHours() >= NIGHT_HOURS.from || isSmallHours(time);
}

export function startOfNextDay(time: Date): Date {
  return timeOnDay(shiftDay(dayOf(time), 1), '00:00', time);
}

/** Sleep would hide a reaction, so the patient stays up for both the watch and the rest. */
export function awakeUntil({ watchMinutes, restMinutes }: Protocol, givenAt: Date): Date {
  return addMinutes(givenAt, Math.max(watchMinutes, restMinutes));
}

/** As 19:00: the day's last reminder, or with none, when the last dose at home was given. */
export function usualTimeOfDay(chart: PatientChart, now: Date): string | null {
  const reminder = enabledReminders(chart).at(-1);
  if (reminder) return reminder.timeOfDay;

  const dose = entriesInForce(chart.entries, now).findLast(
    (entry) => entry.kind === 'dose' && entry.place === 'home',
  );
  if (!dose) return null;
  return wallClock(dose.deviceTime, dose.utcOffsetMinutes).toISOString().slice(11, 16);
}
