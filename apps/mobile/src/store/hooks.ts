import type { Access, Account, Chart, Subscription } from '@smidgen/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppState, SyncStatus } from './app-state';
import type { Actions } from './app-store';
import type { Preferences } from './disk/stored-values';
import { useAppStore } from './StoreProvider';

export function useAppState<Slice>(select: (state: AppState) => Slice): Slice {
  return useStore(useAppStore(), select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useAccount(): Account | null {
  return useAppState((state) => state.account);
}

/** What Welcome should say when the user did not choose to be there. */
export function useSignedOutNotice(): string | null {
  return useAppState(({ storage, signedOutReason }) =>
    storage === 'unreadable'
      ? 'Smidgen can’t open its storage on this phone. Nothing was erased. Restart the phone and try again.'
      : signedOutReason,
  );
}

/** False when the phone's storage could not be opened: there may be patients that don't show. */
export function useIsStorageOpen(): boolean {
  return useAppState((state) => state.storage === 'open');
}

export function usePreferences(): Preferences {
  return useAppState((state) => state.preferences);
}

export function useAccess(): Access {
  return useAppState(useShallow((state) => state.access));
}

/** As Billing last gave it. `useAccess` says what it allows now. */
export function useSubscription(): Subscription | null {
  return useAppState((state) => state.subscription);
}

export function useSyncStatus(): SyncStatus {
  return useAppState((state) => state.sync);
}

export function useCharts(): Chart[] {
  return useAppState(useShallow((state) => state.patients.map(({ chart }) => chart)));
}
