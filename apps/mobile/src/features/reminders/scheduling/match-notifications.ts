import {
  plannedNotifications,
  secondDoseDueAt,
  standardGuideNotifications,
  staysInTray,
  timeOfNotification,
  type NotificationSubject,
  type OpenReaction,
  type PatientChart,
  type PlannedNotification,
  type Subscription,
} from '@smidgen/core';
import { subHours } from 'date-fns/subHours';
import type { Notifier } from '../../../services/device/notifier';

/** How late Android can be without exact alarms. */
const LATE_HOURS = 1;

interface Family {
  charts: PatientChart[];
  subscription: Subscription | null;
  standardReaction?: OpenReaction | null;
}

/**
 * Makes the phone's pending notifications the ones that the rules plan.
 * Resolves to the errors of those that the phone refused to schedule or cancel.
 */
export async function matchNotifications(
  notifier: Notifier,
  family: Family,
  now: Date,
): Promise<unknown[]> {
  const pendingIds = await notifier.pendingIds();
  const planned = planFor(family, now);
  const unplannedIds = pendingIds.filter((id) => !planned.some((wanted) => wanted.id === id));
  const staleIds = withoutOverdue(unplannedIds, family, now);

  // One refusal must not hold up the others, and the next run tries it again.
  const cancelled = await Promise.allSettled(staleIds.map((id) => notifier.cancel(id)));
  // Pending ones are scheduled again: their words can change, and Android still lists the alarms
  // that it dropped at a forced stop.
  const scheduled = await Promise.allSettled(
    planned.map(({ patientId, at, ...message }) => notifier.schedule(patientId, at, message)),
  );

  await notifier.dismissAllBut((subject) => isStillTrue(subject, family, now));

  const refused = [...cancelled, ...scheduled].filter((result) => result.status === 'rejected');
  return refused.map(({ reason }): unknown => reason);
}

function planFor(
  { charts, subscription, standardReaction }: Family,
  now: Date,
): PlannedNotification[] {
  return [
    ...standardGuideNotifications(standardReaction, now),
    ...plannedNotifications(charts, now, subscription),
  ];
}

function isStillTrue(
  subject: NotificationSubject,
  { charts, standardReaction }: Family,
  now: Date,
): boolean {
  const isOfStandardGuide = subject.kind === 'second_dose' && subject.patientId === null;
  if (!isOfStandardGuide) return staysInTray(subject, charts, now);
  return Boolean(standardReaction && secondDoseDueAt(standardReaction));
}

/** One whose time has just come may not have been shown yet. It stays if it is still true. */
function withoutOverdue(ids: string[], family: Family, now: Date): string[] {
  if (ids.every((id) => timeOfNotification(id) > now)) return ids;
  const overdueIds = planFor(family, subHours(now, LATE_HOURS))
    .filter((notification) => notification.at <= now && isStillTrue(notification, family, now))
    .map(({ id }) => id);
  return ids.filter((id) => !overdueIds.includes(id));
}
