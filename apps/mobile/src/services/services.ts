import type { ComponentType } from 'react';
import type { ApiClient } from './api-client';
import type { SetAppearance } from './appearance';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Dialer } from './dialer';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keep-awake';
import type { Lifecycle } from './lifecycle';
import type { LocaleSettings } from './locale';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';

/** All that the app takes from the world outside it. The entry point hands these in. */
export interface Services {
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
  storage: KeyValueStorage;
  network: Network;
  lifecycle: Lifecycle;
  api: ApiClient;
  billing: Billing;
  notifier: Notifier;
  locale: LocaleSettings;
  haptics: Haptics;
  dialer: Dialer;
  keepAwake: KeepAwake;
  sharing: Sharing;
  setAppearance: SetAppearance;
  appVersion: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
