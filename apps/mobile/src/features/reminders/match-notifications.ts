import { doseGate, plannedNotifications, type Chart } from '@smidgen/core';
import { subHours } from 'date-fns/subHours';
import type { Notifier } from '../../services/notifier';

/** How late Android can be without exact alarms. */
const LATE_HOURS = 1;

/** Makes the phone's pending notifications the ones that the rules plan. */
export async function matchNotifications(
  notifier: Notifier,
  charts: Chart[],
  now: Date,
): Promise<void> {
  const pendingIds = await notifier.pendingIds();
  const planned = plannedNotifications(charts, now);
  const unplannedIds = pendingIds.filter((id) => !planned.some((booking) => booking.id === id));
  const staleIds = withoutOverdue(unplannedIds, charts, now);

  // One refusal must not hold up the others, and the next run tries it again.
  await Promise.allSettled(staleIds.map((id) => notifier.cancel(id)));
  // Pending ones are booked again: their words can change, and Android still lists the alarms
  // that it dropped at a forced stop.
  await Promise.allSettled(
    planned.map(({ patientId, at, ...message }) => notifier.schedule(patientId, at, message)),
  );

  // A reminder left in the tray must not prompt a dose that was given, or must not be.
  const stillTrue = charts.filter((chart) =>
    ['open', 'contact_allergist'].includes(doseGate(chart, now).kind),
  );
  await notifier.dismissAllBut(stillTrue.map(({ patient }) => patient.id));
}

/** One whose time has just come may not have been shown yet. It stays if it is still true. */
function withoutOverdue(ids: string[], charts: Chart[], now: Date): string[] {
  if (ids.length === 0) return ids;
  const plannedEarlier = plannedNotifications(charts, subHours(now, LATE_HOURS));
  const overdueIds = plannedEarlier.filter(({ at }) => at <= now).map(({ id }) => id);
  return ids.filter((id) => !overdueIds.includes(id));
}
