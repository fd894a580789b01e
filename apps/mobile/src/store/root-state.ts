import {
  UNCONFIRMED_ACCESS,
  type Access,
  type Account,
  type PatientChart,
  type Instant,
  type Subscription,
} from '@smidgen/core';
import type { LoadedRecords } from '../storage/monthly-log';
import type { StoredRecord } from '../storage/stored-record';
import { DEFAULT_PREFERENCES, type PatientLocal, type Preferences } from '../storage/stored-values';

export interface PatientState extends LoadedRecords {
  chart: PatientChart;
}

/** Whether a stored value could not be read, and if so whether it has been fetched again. */
export type RecoveryState = 'none' | 'refetching' | 'refetched';

export interface SyncStatus {
  syncing: boolean;
  /** Patients may be on their way from the server, so an empty list does not mean there are none. */
  downloading: boolean;
  lastSyncedAt: Instant | null;
  /** Why the last sync stopped short. */
  failure: string | null;
  /** Pending deletions included. */
  pendingCount: number;
  /** Patients who are deleted here, and not yet on the server. */
  pendingDeletionCount: number;
  needsAttention: StoredRecord[];
  /** The records with conflicts that the user has not dismissed. */
  conflicted: StoredRecord[];
  /** Who uses this phone. Null until they are asked, and empty if they would rather not say. */
  phoneName: string | null;
  hasOtherPhones: boolean;
  recovery: RecoveryState;
  /** Some of the account's records can only be read by a later version of the app. */
  needsUpdate: boolean;
}

/** The part of the state that goes when the user signs out. */
interface AccountState {
  account: Account | null;
  subscription: Subscription | null;
  access: Access;
  /** In the order in which they were added. */
  patients: PatientState[];
  /** By patient id. */
  locals: Record<string, PatientLocal>;
  sync: SyncStatus;
}

export interface RootState extends AccountState {
  /** `unreadable`: the phone's storage could not be opened at all, so nobody is signed in. */
  storage: 'opening' | 'open' | 'unreadable';
  preferences: Preferences;
  /** Set where the server ended the last sign-in and the account's records were erased. */
  signedOutReason: string | null;
  /** How many open screens a forced sign-out must wait for. */
  signOutDelays: number;
  /** Rises with each change that the server should hear of. */
  syncRequestCount: number;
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
    pendingDeletionCount: 0,
    needsAttention: [],
    conflicted: [],
    phoneName: null,
    hasOtherPhones: false,
    recovery: 'none',
    needsUpdate: false,
  },
};

export const INITIAL_STATE: RootState = {
  ...SIGNED_OUT_STATE,
  storage: 'opening',
  preferences: DEFAULT_PREFERENCES,
  signedOutReason: null,
  signOutDelays: 0,
  syncRequestCount: 0,
};

export function patientIn(state: RootState, patientId: string): PatientState | undefined {
  return state.patients.find(({ chart }) => chart.patient.id === patientId);
}
