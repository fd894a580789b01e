import type { PatientChart } from '@smidgen/core';
import type { AccountApi } from '../services/api/client';
import type { Services } from '../services/services';
import type { AccountStorage } from '../storage/account-storage';

/** What a sync needs of the signed-in account. The store provides it. */
export interface SyncSession {
  storage: AccountStorage;
  server: AccountApi;
  /** Every change to `storage` runs through this, one at a time. */
  write: <Result>(task: () => Promise<Result>) => Promise<Result>;
  chartOf: (patientId: string, now: Date) => Promise<PatientChart | null>;
}

export interface SyncServices {
  clock: Pick<Services['clock'], 'now'>;
  locale: Pick<Services['locale'], 'timeZone'>;
}
