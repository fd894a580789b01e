import { isWellAfter } from '@smidgen/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/device/lifecycle';
import type { RootState } from './root-state';
import type { RootStore } from './root-store';

const FIRST_RETRY_MS = 2000;
/** How long an open app goes without syncing, and so the longest wait before a retry. */
const IDLE_SYNC_MS = 5 * millisecondsInMinute;

interface Signals extends Pick<Services, 'clock' | 'network'> {
  lifecycle: Pick<Services['lifecycle'], 'onForeground'>;
}

/** Syncs and records missed days whenever either is due, from now until it is stopped. */
export function keepUpToDate(
  store: RootStore,
  { clock, network, lifecycle }: Signals,
): Unsubscribe {
  const { actions } = store;
  let retryMs = FIRST_RETRY_MS;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function syncAndResetBackoff(): void {
    retryMs = FIRST_RETRY_MS;
    void actions.syncNow();
  }

  function scheduleNextSync(hasFailed: boolean): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(() => void actions.syncNow(), hasFailed ? retryMs : IDLE_SYNC_MS);
    retryMs = hasFailed ? Math.min(retryMs * 2, IDLE_SYNC_MS) : FIRST_RETRY_MS;
  }

  function onStateChange(state: RootState, previous: RootState): void {
    if (state.account?.id !== previous.account?.id) syncAndResetBackoff();
    if (state.syncRequestCount !== previous.syncRequestCount) void actions.syncRecords();
    if (previous.sync.syncing && !state.sync.syncing) scheduleNextSync(state.sync.failure !== null);
  }

  // On the minute, since that is when deadlines fall.
  function scheduleNextMinute(): void {
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(
      onTimePassed,
      millisecondsInMinute - (clock.now().getTime() % millisecondsInMinute),
    );
  }

  // A check from a clock that was ahead would stand in for the questions on that later day.
  function forgetChecksDatedAhead(): void {
    for (const [patientId, { safetyCheck }] of Object.entries(store.getState().locals)) {
      if (safetyCheck && isWellAfter(safetyCheck.checkedAt, clock.now())) {
        void actions.setPatientLocal(patientId, { safetyCheck: null });
      }
    }
  }

  function onTimePassed(): void {
    forgetChecksDatedAhead();
    // A lapsed reaction can bring a hold, and a day on hold is not missed.
    void actions.logIdleReactions();
    void actions.updateLog();
    scheduleNextMinute();
  }

  function onForeground(): void {
    if (store.getState().storage === 'unreadable') void store.open();
    onTimePassed();
    syncAndResetBackoff();
  }

  const subscriptions = [
    store.subscribe(onStateChange),
    clock.subscribe(onTimePassed),
    network.onReconnect(syncAndResetBackoff),
    lifecycle.onForeground(onForeground),
  ];
  forgetChecksDatedAhead();
  scheduleNextMinute();
  syncAndResetBackoff();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(syncTimer);
    clearTimeout(minuteTimer);
  };
}
