import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import type { AppState } from './app-state';
import type { Disk } from './disk/disk';
import type { Queue } from './queue';
import type { Session } from './session';

export interface StoreServices extends Pick<Services, 'newId' | 'storage' | 'api' | 'billing'> {
  clock: Pick<Services['clock'], 'now'>;
  locale: Pick<Services['locale'], 'timeZone'>;
}

/** What the actions of one store share. */
export interface StoreContext {
  services: StoreServices;
  state: StoreApi<AppState>;
  /** Every use of the disk takes its turn here. A task must not wait for a later one. */
  writeQueue: Queue;
  openDisk: () => Promise<Disk>;
  session: Session | null;
}
