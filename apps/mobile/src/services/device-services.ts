import { randomUUID } from 'expo-crypto';
import { version } from '../../package.json';
import { createApiClient } from './api-client';
import { setDeviceAppearance } from './appearance';
import { createBilling } from './billing';
import { deviceClock } from './clock';
import { DeviceDateTimePicker } from './DateTimePicker';
import { deviceDialer } from './dialer';
import { deviceHaptics } from './haptics';
import { keepDeviceAwake } from './keep-awake';
import { deviceLifecycle } from './lifecycle';
import { readDeviceLocale } from './locale';
import { deviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';
import { deviceTokens } from './tokens';

export function createDeviceServices(apiUrl: string): Services {
  const api = createApiClient({ baseUrl: apiUrl, fetch, tokens: deviceTokens });
  return {
    clock: deviceClock,
    newId: randomUUID,
    storage: deviceStorage,
    network: deviceNetwork,
    lifecycle: deviceLifecycle,
    api,
    billing: createBilling(api),
    notifier: createDeviceNotifier(),
    locale: readDeviceLocale(),
    haptics: deviceHaptics,
    dialer: deviceDialer,
    keepAwake: keepDeviceAwake,
    sharing: deviceSharing,
    setAppearance: setDeviceAppearance,
    appVersion: version,
    DateTimePicker: DeviceDateTimePicker,
  };
}
