import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

export type Unsubscribe = () => void;

export interface Lifecycle {
  onForeground: (listener: () => void) => Unsubscribe;
  onBackground: (listener: () => void) => Unsubscribe;
  /** Hermes keeps the time zone that it started in, so only a reload follows the phone's. */
  hasTimeZoneChanged: () => boolean;
  reload: () => Promise<void>;
}

const timeZoneAtStart = getCalendars()[0].timeZone;

function onAppState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const deviceLifecycle: Lifecycle = {
  onForeground: (listener) => onAppState('active', listener),
  onBackground: (listener) => onAppState('background', listener),
  hasTimeZoneChanged: () => getCalendars()[0].timeZone !== timeZoneAtStart,
  reload: () => reloadAppAsync('The time zone changed'),
};
