import { version } from '@smidgen/mobile/package.json';
import { createApiClient } from '@smidgen/mobile/src/services/api/client';
import { createBilling } from '@smidgen/mobile/src/services/api/billing';
import { createErrorReporter } from '@smidgen/mobile/src/services/error-reporter';
import type { Services } from '@smidgen/mobile/src/services/services';
import type { KeyValueStorage } from '@smidgen/mobile/src/services/device/storage';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import { createMemoryStorage } from './memory-storage';
import type { MovableClock } from './movable-clock';
import { createNetworkSwitch, type NetworkSwitch } from './network-switch';
import {
  createRecordingDialer,
  createRecordingHaptics,
  createRecordingKeepAwake,
  createRecordingSharing,
  type RecordingDialer,
  type RecordingHaptics,
  type RecordingKeepAwake,
  type RecordingSharing,
} from './recorders';
import { createStoredTokens } from './stored-tokens';

/** The app's services, each with the controls of its stand-in. */
export interface StandIns extends Services, RecordingKeepAwake {
  clock: MovableClock;
  network: NetworkSwitch;
  lifecycle: FakeLifecycle;
  billing: FakeBilling;
  notifier: FakeNotifier;
  haptics: RecordingHaptics;
  dialer: RecordingDialer;
  sharing: RecordingSharing;
}

export interface StandInOptions {
  apiUrl: string;
  fetch: typeof fetch;
  clock: MovableClock;
  storage: KeyValueStorage;
  keychain: KeyValueStorage;
  DateTimePicker: Services['DateTimePicker'];
}

export function createStandIns(options: StandInOptions): StandIns {
  const { apiUrl, clock, storage, keychain, DateTimePicker } = options;
  const tokens = createStoredTokens(keychain);
  const network = createNetworkSwitch(options.fetch);
  const api = createApiClient({ baseUrl: apiUrl, fetch: network.fetch, tokens });

  return {
    clock,
    newId: () => crypto.randomUUID(),
    storage,
    network,
    lifecycle: createFakeLifecycle(),
    api,
    billing: createFakeBilling(createBilling(api), clock),
    notifier: createFakeNotifier(clock),
    locale: {
      locale: 'en-US',
      region: 'US',
      decimalMark: '.',
      uses24HourClock: false,
      firstWeekday: 0,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    haptics: createRecordingHaptics(),
    dialer: createRecordingDialer(),
    ...createRecordingKeepAwake(),
    sharing: createRecordingSharing(),
    setAppearance: () => {},
    errors: createErrorReporter({ storage: createMemoryStorage(), clock, appVersion: version }),
    appVersion: version,
    DateTimePicker,
  };
}
