import { periodEndNotice } from '../../access';
import { shortName, type OpenReaction, type PatientChart } from '../../model';
import {
  openReactionOf,
  secondDoseAlertAt,
  secondDoseDueAt,
} from '../../reaction/guide/current-reaction';
import { dayOf, shiftDay } from '../../time';
import type { Subscription } from '../../wire';
import { unexcusedMissedEntries } from '../missed/missed-days';
import { mayDose, todayStatus } from '../status/today';
import { nextVisit } from '../blocks/visits';
import { doseNotifications, withMissedDays } from './dose-notifications';
import { secondDoseWords, type Audience, type NotificationWords } from './notification-words';

/** iOS keeps 64. */
const MAX_PENDING_NOTIFICATIONS = 60;

export const NOTIFICATION_KINDS = [
  'reminder',
  'missed',
  'deferral_end',
  'visit',
  'second_dose',
  'period_end',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a notification is about, which decides where a tap on it leads. */
export interface NotificationSubject {
  kind: NotificationKind;
  /** Null for one about the account, or about the guide with no patient. */
  patientId: string | null;
}

export interface PlannedNotification extends NotificationSubject, NotificationWords {
  /** The same for as long as the subject and the time are. The words can change. */
  id: string;
  at: Date;
}

type NotificationContent = Omit<PlannedNotification, 'id'>;

function notificationId(owner: string, kind: NotificationKind, at: Date): string {
  return `${owner}:${kind}:${at.getTime()}`;
}

export function timeOfNotification(id: string): Date {
  return new Date(Number(id.split(':').at(-1)));
}

function patientNotifications(
  chart: PatientChart,
  audience: Audience,
  now: Date,
): NotificationContent[] {
  const patientId = chart.patient.id;
  const notifications = doseNotifications(chart, audience, now).map((it) => ({ ...it, patientId }));
  const at = secondDoseAlertAt(chart, now);
  if (!at) return notifications;
  return [{ kind: 'second_dose', patientId, at, ...secondDoseWords(audience) }, ...notifications];
}

/** The notifications that should be pending, soonest first. */
export function plannedNotifications(
  charts: PatientChart[],
  now: Date,
  subscription: Subscription | null = null,
): PlannedNotification[] {
  const patients = charts.map(({ patient }) => patient);
  const notifications = charts.flatMap((chart) => {
    const name = shortName(chart.patient, patients);
    const hasOtherPhones = chart.phone?.hasOtherPhones ?? false;
    return patientNotifications(chart, { name, hasOtherPhones }, now);
  });
  const periodEnd = periodEndNotice(subscription, now);
  if (periodEnd) notifications.push({ kind: 'period_end', patientId: null, ...periodEnd });

  // A clock change can put two reminders at one instant.
  const byId = new Map<string, PlannedNotification>();
  for (const notification of notifications) {
    const id = notificationId(
      notification.patientId ?? 'account',
      notification.kind,
      notification.at,
    );
    byId.set(id, { ...notification, id });
  }
  return [...byId.values()]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_PENDING_NOTIFICATIONS);
}

/** The second-dose timer of the guide that was opened with no patient, if it is still ahead. */
export function standardGuideNotifications(
  draft: OpenReaction | null | undefined,
  now: Date,
): PlannedNotification[] {
  const at = draft && secondDoseDueAt(draft);
  if (!at || at <= now) return [];
  const id = notificationId('standard', 'second_dose', at);
  return [{ id, kind: 'second_dose', patientId: null, at, ...secondDoseWords({ name: 'them' }) }];
}

/** Whether today or yesterday is Missed. An alert can arrive just before its entry is saved. */
function isStillMissed(chart: PatientChart, now: Date): boolean {
  const yesterday = shiftDay(dayOf(now), -1);
  const { entries } = withMissedDays(chart, [yesterday, dayOf(now)], now);
  return unexcusedMissedEntries(entries, now, yesterday).length > 0;
}

/** A delivered notification stays in the tray only while what it asks for is still right. */
export function staysInTray(
  { kind, patientId }: NotificationSubject,
  charts: PatientChart[],
  now: Date,
): boolean {
  if (kind === 'period_end') return true;
  const chart = charts.find(({ patient }) => patient.id === patientId);
  if (!chart) return false;

  switch (kind) {
    case 'second_dose': {
      const reaction = openReactionOf(chart, now);
      return reaction !== null && secondDoseDueAt(reaction) !== null;
    }
    case 'visit': {
      const visit = nextVisit(chart, now);
      return visit !== null && visit.day <= shiftDay(dayOf(now), 1);
    }
    case 'reminder':
    case 'deferral_end':
      return mayDose(todayStatus(chart, now));
    case 'missed': {
      const status = todayStatus(chart, now);
      return isStillMissed(chart, now) && (mayDose(status) || status === 'contact_allergist');
    }
  }
}
