import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/context';
import type { NotificationPermission } from '../../services/notifier';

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
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const answer = ask ? notifier.requestPermission() : notifier.getPermission();
      void answer.then(setPermission);
      return lifecycle.onForeground(() => void notifier.getPermission().then(setPermission));
    }, [ask, lifecycle, notifier]),
  );

  return permission;
}
