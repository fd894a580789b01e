import type { Services } from '../services/services';
import type { VersionedStorage } from '../storage/versioned-storage';
import type { SyncServices } from '../sync/sync-session';
import type { SessionContext } from './session';

export type StoreServices = SyncServices &
  Pick<Services, 'newId' | 'storage' | 'api' | 'billing' | 'errors'>;

/** What the actions of one store share. */
export interface StoreContext extends SessionContext {
  services: StoreServices;
  openStorage: () => Promise<VersionedStorage>;
}
