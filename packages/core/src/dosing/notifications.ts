import { byTime, firstName, type Chart, type Day } from '../model';
import { dayOf, daysFromTo, inZoneOf, shiftDay, timeOnDay } from '../time';
import { currentPlan } from './current-plan';
import { isMissedAt, missedEntryFor, reminderDeadline } from './deadlines';
import { recentExtraDose } from './extra-dose';
import { doseGate } from './gate';
import {
  deferralEndWords,
  missedWords,
  reminderWords,
  type NotificationWords,
} from './notification-words';
import { enabledReminders } from './reminders';
import { activeDeferral, deferralEnd } from './waits';

/** A fourth day with no dose is always a hold, so nothing later could fall due. */
const DAYS_BOOKED_AHEAD = 4;
/** iOS keeps 64. */
const MAX_PENDING_NOTIFICATIONS = 60;
const NIGHT = { fromHour: 21, untilHour: 7 };

export interface PlannedNotification extends NotificationWords {
  /** The same for as long as the patient, the kind and the time are. The words can change. */
  id: string;
  patientId: string;
  kind: 'reminder' | 'missed' | 'deferral_end';
  at: Date;
}

type Booking = Omit<PlannedNotification, 'id' | 'patientId'>;

/** The chart if nothing more is logged. Each Missed entry counts only once its time has come. */
function withMissedDays(chart: Chart, days: Day[], now: Date): Chart {
  const missed = days.flatMap((day) => missedEntryFor(chart, day, now) ?? []);
  return { ...chart, entries: [...chart.entries, ...missed].sort(byTime) };
}

function doseReminders(chart: Chart, day: Day, now: Date): Booking[] {
  return enabledReminders(chart).flatMap(({ timeOfDay }): Booking[] => {
    const at = timeOnDay(day, timeOfDay, now);
    if (at <= now) return [];
    const words = reminderWords(firstName(chart.patient.name), doseGate(chart, at));
    return words ? [{ kind: 'reminder', at, ...words }] : [];
  });
}

function missedAlert(chart: Chart, day: Day, now: Date): Booking[] {
  const at = reminderDeadline(chart, day, now);
  if (!at || at <= now || !isMissedAt(chart, day, at)) return [];

  // After a dose just past midnight, or one given in a deferral, an alert could prompt another.
  const gate = doseGate(chart, at);
  if (gate.kind === 'already_taken' || recentExtraDose(chart, at)?.day === day) return [];
  return [{ kind: 'missed', at, ...missedWords(firstName(chart.patient.name), gate) }];
}

function deferralEndNotice(chart: Chart, now: Date): Booking[] {
  const deferral = activeDeferral(chart, now);
  if (!deferral) return [];

  const at = inZoneOf(deferralEnd(deferral), now);
  if (isAtNight(at) || doseGate(chart, at).kind !== 'open') return [];
  return [{ kind: 'deferral_end', at, ...deferralEndWords(firstName(chart.patient.name)) }];
}

function isAtNight(time: Date): boolean {
  return time.getHours() >= NIGHT.fromHour || time.getHours() < NIGHT.untilHour;
}

function notificationsFor(chart: Chart, now: Date): PlannedNotification[] {
  if (!currentPlan(chart)) return [];

  // Yesterday's deadline can still be ahead, in the small hours.
  const today = dayOf(now);
  const days = daysFromTo(shiftDay(today, -1), shiftDay(today, DAYS_BOOKED_AHEAD));
  const ahead = withMissedDays(chart, days, now);
  const bookings = [
    ...days.flatMap((day) => doseReminders(ahead, day, now)),
    ...days.flatMap((day) => missedAlert(ahead, day, now)),
    ...deferralEndNotice(ahead, now),
  ];

  const patientId = chart.patient.id;
  return bookings.map((booking) => ({
    ...booking,
    patientId,
    id: `${patientId}:${booking.kind}:${booking.at.getTime()}`,
  }));
}

/**
 * The notifications that should be pending, soonest first. The app is usually closed when they
 * fall due, so each is booked ahead and worded for what will be true if nothing is logged first.
 */
export function plannedNotifications(charts: Chart[], now: Date): PlannedNotification[] {
  const planned = charts.flatMap((chart) => notificationsFor(chart, now));
  // A clock change, or two phones, can put two reminders at one instant.
  const distinct = new Map(planned.map((notification) => [notification.id, notification]));
  return [...distinct.values()]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_PENDING_NOTIFICATIONS);
}
