import { byTime, type Day, type PatientChart } from '../../model';
import { dayOf, daysFromTo, inZoneOf, shiftDay, timeOnDay, utcOffsetOf } from '../../time';
import { lastIntake } from '../intake';
import { doseOn } from '../log';
import { scheduledDeadline } from '../missed/deadlines';
import { unexcusedMissedEntries } from '../missed/missed-days';
import { missedEntryFor } from '../missed/record-missed';
import { holdAfterDays } from '../blocks/holds';
import { activePause } from '../blocks/pauses';
import { mayDose, todayStatus } from '../status/today';
import { nextVisit } from '../blocks/visits';
import { activeDeferral, endOfDeferral } from '../blocks/waits';
import { activeTreatment } from '../treatment/active-treatment';
import {
  deferralEndWords,
  missedWords,
  reminderWords,
  visitWords,
  type Audience,
  type NotificationWords,
} from './notification-words';
import { enabledReminders } from './reminders';

const NIGHT = { fromHour: 21, untilHour: 7 };
const VISIT_NOTICE_TIMES = { eveningBefore: '18:00', morning: '07:00' };

interface DoseNotification extends NotificationWords {
  kind: 'reminder' | 'missed' | 'deferral_end' | 'visit';
  at: Date;
}

function isAtNight(time: Date): boolean {
  return time.getHours() >= NIGHT.fromHour || time.getHours() < NIGHT.untilHour;
}

/** If nothing more is logged, a hold follows these days, so nothing later could fall due. */
function daysToSchedule(chart: PatientChart, now: Date): Day[] {
  const firstDay = activePause(chart, now)?.resumesOn ?? dayOf(now);
  // Yesterday's deadline can still be ahead, in the small hours.
  return daysFromTo(shiftDay(firstDay, -1), shiftDay(firstDay, holdAfterDays(chart)));
}

/** The chart if nothing more is logged. Each Missed entry counts only once its time has come. */
export function withMissedDays(chart: PatientChart, days: Day[], now: Date): PatientChart {
  const missed = days.flatMap((day) => missedEntryFor(chart, day, now) ?? []);
  return { ...chart, entries: [...chart.entries, ...missed].sort(byTime) };
}

function reminderAt(chart: PatientChart, audience: Audience, at: Date): DoseNotification[] {
  if (lastIntake(chart, at)?.day === dayOf(at)) return [];
  const status = todayStatus(chart, at);
  const words = reminderWords(audience, status);
  return words ? [{ kind: status === 'visit_today' ? 'visit' : 'reminder', at, ...words }] : [];
}

function missedAlert(
  chart: PatientChart,
  audience: Audience,
  day: Day,
  now: Date,
): DoseNotification[] {
  const missed = chart.entries.find((entry) => entry.kind === 'missed' && entry.day === day);
  if (!missed || !scheduledDeadline(chart, day, now)?.followsReminder) return [];
  const at = inZoneOf(missed.deviceTime, now);
  if (!unexcusedMissedEntries(chart.entries, at, day).some((entry) => entry === missed)) return [];

  // After a dose just past midnight, an alert could prompt another.
  if (doseOn(chart.entries, dayOf(at))) return [];
  // The child's deadline must not wake a parent who is in another time zone.
  if (missed.utcOffsetMinutes !== utcOffsetOf(at) && isAtNight(at)) return [];
  return [{ kind: 'missed', at, ...missedWords(audience, todayStatus(chart, at)) }];
}

function deferralEndNotice(chart: PatientChart, audience: Audience, now: Date): DoseNotification[] {
  const deferral = activeDeferral(chart, now);
  if (!deferral) return [];

  const at = inZoneOf(endOfDeferral(deferral, now), now);
  if (isAtNight(at) || !mayDose(todayStatus(chart, at))) return [];
  return [{ kind: 'deferral_end', at, ...deferralEndWords(audience) }];
}

function visitNotices(chart: PatientChart, audience: Audience, now: Date): DoseNotification[] {
  const day = nextVisit(chart, now)?.day;
  if (!day || doseOn(chart.entries, day)) return [];

  const evening = timeOnDay(shiftDay(day, -1), VISIT_NOTICE_TIMES.eveningBefore, now);
  const morning = timeOnDay(day, VISIT_NOTICE_TIMES.morning, now);
  return [
    { kind: 'visit', at: evening, ...visitWords(audience, 'tomorrow') },
    { kind: 'visit', at: morning, ...visitWords(audience, 'today') },
  ];
}

/**
 * The app is usually closed when these fall due, so each is scheduled ahead and worded for the status
 * that Today will show then if nothing is logged first.
 */
export function doseNotifications(
  chart: PatientChart,
  audience: Audience,
  now: Date,
): DoseNotification[] {
  if (!activeTreatment(chart) || chart.unlockedSince === null) return [];

  const days = daysToSchedule(chart, now);
  const ahead = withMissedDays(chart, days, now);
  const reminderTimes = enabledReminders(chart)
    .flatMap(({ timeOfDay }) => days.map((day) => timeOnDay(day, timeOfDay, now)))
    .filter((at) => at > now);

  return [
    ...reminderTimes.flatMap((at) => reminderAt(ahead, audience, at)),
    ...days.flatMap((day) => missedAlert(ahead, audience, day, now)),
    ...deferralEndNotice(ahead, audience, now),
    ...visitNotices(chart, audience, now),
  ].filter(({ at }) => at > now);
}
