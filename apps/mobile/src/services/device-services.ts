import { randomUUID } from 'expo-crypto';
import { version } from '../../package.json';
import { createApiClient } from './api/client';
import { createBilling } from './api/billing';
import { deviceClock } from './device/clock';
import { createDeviceDateTimePicker } from './device/DateTimePicker';
import { deviceDialer } from './device/dialer';
import { deviceHaptics } from './device/haptics';
import { keepDeviceAwake, setDeviceAppearance } from './device/display';
import { deviceLifecycle } from './device/lifecycle';
import { readDeviceLocale } from './device/locale';
import { deviceNetwork } from './device/network';
import { createDeviceNotifier } from './device/notifier';
import { createErrorReporter } from './error-reporter';
import type { Services } from './services';
import { createDeviceSharing } from './device/sharing';
import { deviceStorage } from './device/storage';
import { deviceTokens } from './device/tokens';

export function createDeviceServices(apiUrl: string): Services {
  const api = createApiClient({ baseUrl: apiUrl, fetch, tokens: deviceTokens });
  const locale = readDeviceLocale();
  const errors = createErrorReporter({
    storage: deviceStorage,
    clock: deviceClock,
    appVersion: version,
  });
  return {
    clock: deviceClock,
    newId: randomUUID,
    storage: deviceStorage,
    network: deviceNetwork,
    lifecycle: deviceLifecycle,
    api,
    billing: createBilling(api),
    notifier: createDeviceNotifier(errors),
    locale,
    haptics: deviceHaptics,
    dialer: deviceDialer,
    keepAwake: keepDeviceAwake,
    sharing: createDeviceSharing(errors),
    setAppearance: setDeviceAppearance,
    errors,
    appVersion: version,
    DateTimePicker: createDeviceDateTimePicker(locale),
  };
}
