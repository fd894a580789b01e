export type { Decide } from './actions/record-actions';
export type { SyncStatus } from './app-state';
export type { StoredRecord } from './disk/stored-record';
export type { Preferences } from './disk/stored-values';
export {
  useAccess,
  useAccount,
  useActions,
  useCharts,
  useIsStorageOpen,
  usePreferences,
  useSignedOutNotice,
  useSubscription,
  useSyncStatus,
} from './hooks';
export type { Outcome } from './outcome';
export * from './patient-hooks';
export { StoreProvider } from './StoreProvider';
