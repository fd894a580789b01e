import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices } from '../../services/context';
import { useActions, useCharts, useIsStorageOpen } from '../../store';
import { createQueue } from '../../store/queue';
import { matchNotifications } from './match-notifications';

/** All that reminders need of the app as a whole. The shell calls it once, signed in or not. */
export function useNotifications(): void {
  const wakeCount = useWakeCount();
  useMatchingNotifications(wakeCount);
  useReloadInNewTimeZone(wakeCount);
  useMissedAlerts();
  useNotificationTaps();
}

/** Rises each time that the app returns to the foreground or the clock jumps. */
function useWakeCount(): number {
  const { clock, lifecycle } = useServices();
  const [count, wake] = useReducer((previous: number) => previous + 1, 0);
  useEffect(() => lifecycle.onForeground(wake), [lifecycle]);
  useEffect(() => clock.subscribe(wake), [clock]);
  return count;
}

function useMatchingNotifications(wakeCount: number): void {
  const { clock, notifier } = useServices();
  const charts = useCharts();
  const isStorageOpen = useIsStorageOpen();
  const [inTurn] = useState(createQueue);

  useEffect(() => {
    // With the storage unread, an empty list of patients does not mean that there are none.
    if (!isStorageOpen) return;

    let isNewest = true;
    void inTurn(async () => {
      if (isNewest) await matchNotifications(notifier, charts, clock.now());
    });
    return () => {
      isNewest = false;
    };
  }, [charts, clock, inTurn, isStorageOpen, notifier, wakeCount]);
}

/** After travel, a reload moves days and reminders to local time. It waits out a reaction. */
function useReloadInNewTimeZone(wakeCount: number): void {
  const { lifecycle } = useServices();
  const isGuideShowing = usePathname().endsWith('/reaction');
  const isInReaction = useCharts().some((chart) => chart.reactionOpen) || isGuideShowing;

  useEffect(() => {
    if (!isInReaction && lifecycle.hasTimeZoneChanged()) void lifecycle.reload();
  }, [isInReaction, lifecycle, wakeCount]);
}

/** The log says Missed as soon as the alert does. */
function useMissedAlerts(): void {
  const { notifier } = useServices();
  const { recordMissedDays } = useActions();
  useEffect(() => notifier.onMissed(() => void recordMissedDays()), [notifier, recordMissedDays]);
}

function useNotificationTaps(): void {
  const { notifier } = useServices();
  const charts = useCharts();
  const router = useRouter();

  const openPatient = useEffectEvent((patientId: string) => {
    const isOnThisPhone = charts.some(({ patient }) => patient.id === patientId);
    if (isOnThisPhone) router.navigate(`/patients/${patientId}`);
  });
  useEffect(() => notifier.onTap((patientId) => openPatient(patientId)), [notifier]);
}
