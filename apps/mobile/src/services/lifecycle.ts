import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import type { Unsubscribe } from './unsubscribe';

export interface Lifecycle {
  onForeground: (listener: () => void) => Unsubscribe;
  /** Hermes keeps the time zone that it started in, so only a reload follows the phone's. */
  hasTimeZoneChanged: () => boolean;
  reload: () => Promise<void>;
}

const timeZoneAtStart = getCalendars()[0].timeZone;

export const deviceLifecycle: Lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  hasTimeZoneChanged: () => getCalendars()[0].timeZone !== timeZoneAtStart,
  reload: () => reloadAppAsync('The time zone changed'),
};
