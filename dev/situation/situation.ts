import type { Chart, SubscriptionState } from '@smidgen/core';
import type { NotificationPermission } from '@smidgen/mobile/src/services/notifier';
import type { Actions } from '@smidgen/mobile/src/store/app-store';
import type { MemoryStorage } from '../stand-ins/memory-storage';
import type { StandIns } from '../stand-ins/stand-ins';
import type { SeededServer } from './seeded-server';

export const TEST_LOGIN = { email: 'parent@example.com', password: 'a smidgen every day' };

/** The evening of the day that the samples are built around, in the local zone. */
export const DEFAULT_NOW = new Date('2027-01-07T18:30');

export interface TestServices extends StandIns {
  storage: MemoryStorage;
  keychain: MemoryStorage;
}

/** How things stand when a test or a screenshot opens the app. */
export interface Situation {
  now?: Date;
  /** The account's patients. */
  charts?: Chart[];
  /** Active by default. */
  subscription?: SubscriptionState;
  path?: string;
  /** True by default. Signed out or not, the server knows `TEST_LOGIN`. */
  signedIn?: boolean;
  /** By default, accepted if signed in. */
  disclaimerAccepted?: boolean;
  online?: boolean;
  notifications?: NotificationPermission;
  /** An earlier use of the app, after it has synced. */
  prepare?: (phone: { services: TestServices; actions: Actions; server: SeededServer }) => unknown;
}
