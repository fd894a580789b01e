import type {
  Entry,
  PatientChart,
  ServerRecord,
  SubscriptionState,
  RecordContent,
} from '@smidgen/core';
import type { NotificationPermission } from '@smidgen/mobile/src/services/device/notifier';
import type { Actions } from '@smidgen/mobile/src/store/root-store';
import type { MemoryServer } from '../memory-server';
import type { MemoryStorage } from '../stand-ins/memory-storage';
import type { StandIns } from '../stand-ins/stand-ins';

export const TEST_LOGIN = { email: 'parent@example.com', password: 'a smidgen every day' };

/** The evening of the day that the samples are built around, in the local zone. */
export const DEFAULT_NOW = new Date('2027-01-07T18:30');

/** The in-memory server, holding the account of `TEST_LOGIN`. */
export interface SeededServer extends MemoryServer {
  accountId: string;
  /** Writes as the clinic or a second phone would. */
  write: (...changes: RecordContent[]) => Promise<void>;
  records: () => Promise<ServerRecord[]>;
  entries: () => Promise<Entry[]>;
}

export interface TestServices extends StandIns {
  storage: MemoryStorage;
  keychain: MemoryStorage;
}

/** How things stand when a test or a screenshot opens the app. */
export interface Situation {
  now?: Date;
  /** The account's patients. */
  charts?: PatientChart[];
  /** Active by default. */
  subscription?: SubscriptionState;
  /** True by default. */
  emailConfirmed?: boolean;
  path?: string;
  /** True by default. Signed out or not, the server knows `TEST_LOGIN`. */
  signedIn?: boolean;
  /** By default, accepted if signed in. */
  disclaimerAccepted?: boolean;
  /** The names of the account's other phones. None by default. */
  otherPhones?: string[];
  online?: boolean;
  notifications?: NotificationPermission;
  /** An earlier use of the app, after it has synced. */
  prepare?: (phone: { services: TestServices; actions: Actions; server: SeededServer }) => unknown;
}
