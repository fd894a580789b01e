import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/context';
import type { NotificationPermission } from '../../services/device/notifier';
import { useScheduling } from './scheduling/NotificationsProvider';

/** Brings up the phone's prompt, and then schedules whatever the phone refused without permission. */
export function useRequestPermission(): () => Promise<NotificationPermission> {
  const { notifier } = useServices();
  const { reschedule } = useScheduling();
  return useCallback(async () => {
    const permission = await notifier.requestPermission();
    reschedule();
    return permission;
  }, [reschedule, notifier]);
}

/**
 * Null until it is known. It is read again on each return to the app, as from the phone's
 * settings. With `ask`, opening the screen brings up the phone's prompt.
 */
export function useNotificationPermission({
  ask,
}: {
  ask: boolean;
}): NotificationPermission | null {
  const { lifecycle, notifier } = useServices();
  const requestPermission = useRequestPermission();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const answer = ask ? requestPermission() : notifier.getPermission();
      void answer.then(setPermission);
      return lifecycle.onForeground(() => void notifier.getPermission().then(setPermission));
    }, [ask, lifecycle, notifier, requestPermission]),
  );

  return permission;
}
