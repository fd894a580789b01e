import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/unsubscribe';
import type { AppState } from '../store/app-state';
import type { AppStore } from '../store/app-store';

const MINUTE_MS = 60_000;
const FIRST_RETRY_MS = 2000;
/** How long an open app goes without syncing, and so the longest wait before a retry. */
const IDLE_SYNC_MS = 5 * MINUTE_MS;

interface Signals extends Pick<Services, 'clock' | 'network'> {
  lifecycle: Pick<Services['lifecycle'], 'onForeground'>;
}

/** Syncs and records missed days whenever either is due, from now until it is stopped. */
export function keepUpToDate(store: AppStore, { clock, network, lifecycle }: Signals): Unsubscribe {
  const { actions } = store;
  let retryMs = FIRST_RETRY_MS;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function syncAfresh(): void {
    retryMs = FIRST_RETRY_MS;
    void actions.syncNow();
  }

  function scheduleNextSync(hasFailed: boolean): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(() => void actions.syncNow(), hasFailed ? retryMs : IDLE_SYNC_MS);
    retryMs = hasFailed ? Math.min(retryMs * 2, IDLE_SYNC_MS) : FIRST_RETRY_MS;
  }

  function onStateChange(state: AppState, previous: AppState): void {
    if (state.account?.id !== previous.account?.id) syncAfresh();
    if (state.changeCount !== previous.changeCount) void actions.syncRecords();
    if (previous.sync.syncing && !state.sync.syncing) scheduleNextSync(state.sync.failure !== null);
  }

  // On the minute, since that is when deadlines fall.
  function scheduleNextMinute(): void {
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(onTimePassed, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  }

  function onTimePassed(): void {
    void actions.recordMissedDays();
    scheduleNextMinute();
  }

  function onForeground(): void {
    if (store.getState().storage === 'unreadable') void store.open();
    onTimePassed();
    syncAfresh();
  }

  const subscriptions = [
    store.subscribe(onStateChange),
    clock.subscribe(onTimePassed),
    network.onReconnect(syncAfresh),
    lifecycle.onForeground(onForeground),
  ];
  scheduleNextMinute();
  syncAfresh();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(syncTimer);
    clearTimeout(minuteTimer);
  };
}
