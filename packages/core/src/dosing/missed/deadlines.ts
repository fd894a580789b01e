import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Day, Instant, PatientChart } from '../../model';
import { inZoneOf, instantOf, shiftDay, timeOnDay, utcOffsetOf } from '../../time';
import { countedDoses, dayAdded, firstDayOfLog } from '../log';
import { enabledReminders } from '../notifications/reminders';
import { MISSED_AFTER_HOURS, type Deadline } from './delays';

/** A day's deadline by the clock alone, before any block puts it off. */
interface ScheduledDeadline {
  /** Where the child is, which is where the last dose was logged. */
  atHome: Deadline;
  /** Where this phone is. The child may have travelled with it since that dose. */
  here: Deadline;
  followsReminder: boolean;
}

/** When any reminder was last made, moved, switched or deleted. Empty if none ever was. */
function lastReminderChange({ reminders }: PatientChart, now: Date): Instant {
  const present = instantOf(now);
  const changes = reminders.map(({ activeFrom, removedAt }) => removedAt ?? activeFrom);
  const past = changes.filter((time) => time <= present);
  return past.sort().at(-1) ?? '';
}

/**
 * How far this phone's clock is ahead of the one that logged the last dose before that day.
 * Comparing both at the dose's own instant keeps a change to summer time from looking like travel.
 */
function minutesAheadOfHome({ entries }: PatientChart, day: Day, now: Date): number {
  const dose = countedDoses(entries).findLast((it) => it.author === 'family' && it.day < day);
  return dose ? utcOffsetOf(inZoneOf(dose.deviceTime, now)) - dose.utcOffsetMinutes : 0;
}

/**
 * Four hours after the day's last reminder. It is midnight where there is none, and where the
 * reminders were changed after that time, so that a change never moves it into the past.
 */
export function scheduledDeadline(
  chart: PatientChart,
  day: Day,
  now: Date,
): ScheduledDeadline | null {
  const firstDay = dayAdded(chart, now) ?? firstDayOfLog(chart, now);
  if (day < firstDay) return null;
  const minutesAhead = minutesAheadOfHome(chart, day, now);

  function scheduledAt(time: Date, followsReminder: boolean): ScheduledDeadline {
    const later = (minutes: number): Deadline => ({
      day,
      deviceTime: instantOf(addMinutes(time, minutes)),
      utcOffsetMinutes: utcOffsetOf(time) - minutes,
    });
    return { atHome: later(minutesAhead), here: later(0), followsReminder };
  }

  const reminder = enabledReminders(chart).at(-1);
  if (reminder) {
    const reminderTime = timeOnDay(day, reminder.timeOfDay, now);
    const scheduled = scheduledAt(addHours(reminderTime, MISSED_AFTER_HOURS), true);
    if (laterDeadline(scheduled).deviceTime > lastReminderChange(chart, now)) return scheduled;
  }
  return day > firstDay ? scheduledAt(timeOnDay(shiftDay(day, 1), '00:00', now), false) : null;
}

/** A phone calls a day Missed only once the deadline has passed in both places. */
export function laterDeadline({ atHome, here }: ScheduledDeadline): Deadline {
  return atHome.deviceTime > here.deviceTime ? atHome : here;
}
