import type { ComponentType } from 'react';
import type { ApiClient } from './api/client';
import type { Billing } from './api/billing';
import type { Clock } from './device/clock';
import type { DateTimePickerProps } from './device/DateTimePicker';
import type { Dialer } from './device/dialer';
import type { Haptics } from './device/haptics';
import type { KeepAwake, SetAppearance } from './device/display';
import type { Lifecycle } from './device/lifecycle';
import type { LocaleSettings } from './device/locale';
import type { Network } from './device/network';
import type { Notifier } from './device/notifier';
import type { Sharing } from './device/sharing';
import type { KeyValueStorage } from './device/storage';
import type { ErrorReporter } from './error-reporter';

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
  errors: ErrorReporter;
  appVersion: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
