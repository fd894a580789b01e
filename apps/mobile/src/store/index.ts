export type { KeptCopy } from './actions/phone-actions';
export type { Decide } from './actions/record-actions';
export type { SyncStatus } from './root-state';
export type { StoredRecord } from '../storage/stored-record';
export type { Preferences } from '../storage/stored-values';
export {
  useAccess,
  useAccount,
  useActions,
  useCharts,
  useDelaySignOut,
  useIsStorageOpen,
  usePreferences,
  useRecordsAtOpening,
  useSignedOutNotice,
  useSubscription,
  useSyncCheck,
  useSyncStatus,
} from './hooks';
export type { Outcome } from './outcome';
export * from './patient-hooks';
export { StoreProvider } from './StoreProvider';
