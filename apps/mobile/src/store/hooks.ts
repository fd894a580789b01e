import type { Access, Account, PatientChart, Subscription } from '@smidgen/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { patientIn, type RootState, type SyncStatus } from './root-state';
import type { Actions } from './root-store';
import type { Bucket } from '../storage/stored-record';
import type { Preferences } from '../storage/stored-values';
import { useRootStore } from './StoreProvider';

export function useRootState<Slice>(select: (state: RootState) => Slice): Slice {
  return useStore(useRootStore(), select);
}

export function useActions(): Actions {
  return useRootStore().actions;
}

export function useAccount(): Account | null {
  return useRootState((state) => state.account);
}

/** What Welcome should say when the user did not choose to be there. */
export function useSignedOutNotice(): string | null {
  return useRootState(({ storage, signedOutReason }) =>
    storage === 'unreadable'
      ? 'Smidgen can’t open its storage on this phone. Restart the phone and try again.'
      : signedOutReason,
  );
}

/** A sign-out that the server forces waits until the calling screen has closed. */
export function useDelaySignOut(): void {
  const { delaySignOut } = useActions();
  useEffect(() => delaySignOut(), [delaySignOut]);
}

/** False when the phone's storage could not be opened: there may be patients that don't show. */
export function useIsStorageOpen(): boolean {
  return useRootState((state) => state.storage === 'open');
}

export function usePreferences(): Preferences {
  return useRootState((state) => state.preferences);
}

export function useAccess(): Access {
  return useRootState(useShallow((state) => state.access));
}

/** As Billing last gave it. `useAccess` says what it allows now. */
export function useSubscription(): Subscription | null {
  return useRootState((state) => state.subscription);
}

export function useSyncStatus(): SyncStatus {
  return useRootState((state) => state.sync);
}

/** Renders again only when the answer changes, and not at each step of every sync. */
export function useSyncCheck(check: (status: SyncStatus) => boolean): boolean {
  return useRootState((state) => check(state.sync));
}

export function useCharts(): PatientChart[] {
  return useRootState(useShallow((state) => state.patients.map(({ chart }) => chart)));
}

/** The patient's records as they were when the calling component was first drawn. */
export function useRecordsAtOpening(patientId: string): Bucket[] {
  const store = useRootStore();
  const [buckets] = useState(() => {
    const patient = patientIn(store.getState(), patientId);
    return [...(patient?.buckets.values() ?? [])];
  });
  return buckets;
}
