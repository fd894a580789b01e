import {
  createContext,
  use,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../../../services/context';
import {
  useActions,
  useCharts,
  useIsStorageOpen,
  usePreferences,
  useSubscription,
} from '../../../store';
import { createQueue } from '../../../store/queue';
import { matchNotifications } from './match-notifications';
import { useNotificationTaps } from './use-notification-taps';
import { useReloadInNewTimeZone } from './use-reload-in-new-time-zone';

interface Scheduling {
  /** The phone refused part of the last run. */
  hasFailed: boolean;
  reschedule: () => void;
}

const SchedulingContext = createContext<Scheduling | null>(null);

/** All that notifications need of the app as a whole. The shell renders it signed in or not. */
export function NotificationsProvider({ children }: { children: ReactNode }): ReactElement {
  const scheduling = useMatchingNotifications();
  useReloadInNewTimeZone();
  useMissedAlerts();
  useNotificationTaps();
  return <SchedulingContext value={scheduling}>{children}</SchedulingContext>;
}

export function useScheduling(): Scheduling {
  const scheduling = use(SchedulingContext);
  if (!scheduling) throw new Error('useScheduling needs a NotificationsProvider above it.');
  return scheduling;
}

function useMatchingNotifications(): Scheduling {
  const { clock, errors, lifecycle, notifier } = useServices();
  const charts = useCharts();
  const subscription = useSubscription();
  const { standardReaction } = usePreferences();
  const isStorageOpen = useIsStorageOpen();
  const [enqueue] = useState(createQueue);
  const [hasFailed, setFailed] = useState(false);
  const [requestCount, reschedule] = useReducer((count: number) => count + 1, 0);
  useEffect(() => lifecycle.onForeground(reschedule), [lifecycle]);
  useEffect(() => clock.subscribe(reschedule), [clock]);

  useEffect(() => {
    // With the storage unread, an empty list of patients does not mean that there are none.
    if (!isStorageOpen) return;

    let isNewest = true;
    void enqueue(async () => {
      if (!isNewest) return;
      const run = matchNotifications(
        notifier,
        { charts, subscription, standardReaction },
        clock.now(),
      );
      const failures = await run.catch((error: unknown) => [error]);
      for (const error of failures) errors.report('notifications', error);
      setFailed(failures.length > 0);
    });
    return () => {
      isNewest = false;
    };
  }, [
    charts,
    clock,
    errors,
    enqueue,
    isStorageOpen,
    notifier,
    requestCount,
    standardReaction,
    subscription,
  ]);

  return useMemo(() => ({ hasFailed, reschedule }), [hasFailed]);
}

/** The log says Missed as soon as the alert does. */
function useMissedAlerts(): void {
  const { notifier } = useServices();
  const { updateLog } = useActions();
  useEffect(() => notifier.onMissed(() => void updateLog()), [notifier, updateLog]);
}
