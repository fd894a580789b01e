import {
  UNCONFIRMED_ACCESS,
  type Access,
  type Account,
  type Chart,
  type Instant,
  type Subscription,
} from '@smidgen/core';
import type { Page, StoredRecord } from './disk/stored-record';
import { DEFAULT_PREFERENCES, type PatientLocal, type Preferences } from './disk/stored-values';

export interface PatientState {
  chart: Chart;
  /** By page name. */
  pages: ReadonlyMap<string, Page>;
  /** Older months are still being read. */
  loading: boolean;
}

/** Whether a stored value could not be read, and how far the server has made up for it. */
export type Damage = 'none' | 'refetching' | 'refetched';

export interface SyncStatus {
  syncing: boolean;
  /** Patients may be on their way from the server, so an empty list does not mean there are none. */
  downloading: boolean;
  lastSyncedAt: Instant | null;
  /** Why the last sync stopped short. */
  failure: string | null;
  pendingCount: number;
  needsAttention: StoredRecord[];
  damage: Damage;
}

/** The part of the state that goes when the user signs out. */
export interface AccountState {
  account: Account | null;
  subscription: Subscription | null;
  access: Access;
  /** In the order in which they were added. */
  patients: PatientState[];
  /** By patient id. */
  locals: Record<string, PatientLocal>;
  sync: SyncStatus;
}

export interface AppState extends AccountState {
  /** `unreadable`: the phone's storage could not be opened at all, so nobody is signed in. */
  storage: 'opening' | 'open' | 'unreadable';
  preferences: Preferences;
  /** Why the server ended the last sign-in. Null if the user did, or none has ended. */
  signedOutReason: string | null;
  /** Rises with each change that the server should hear of. */
  changeCount: number;
}

export const SIGNED_OUT_STATE: AccountState = {
  account: null,
  subscription: null,
  access: UNCONFIRMED_ACCESS,
  patients: [],
  locals: {},
  sync: {
    syncing: false,
    downloading: false,
    lastSyncedAt: null,
    failure: null,
    pendingCount: 0,
    needsAttention: [],
    damage: 'none',
  },
};

export const INITIAL_STATE: AppState = {
  ...SIGNED_OUT_STATE,
  storage: 'opening',
  preferences: DEFAULT_PREFERENCES,
  signedOutReason: null,
  changeCount: 0,
};
