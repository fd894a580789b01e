import { signUp } from '@smidgen/api/src/services/accounts';
import type { ServerChange } from '@smidgen/api/src/services/sync/write-as-server';
import type { Entry, ServerRecord } from '@smidgen/core';
import { addMonths } from 'date-fns';
import { setSubscription, storedEntries, storedRecords, writeRecords } from '../local-api/seed';
import { startMemoryServer, type MemoryServer } from '../memory-server';
import { recordsOf } from '../samples';
import { TEST_LOGIN, type Situation } from './situation';

/** The in-memory server, holding the account of `TEST_LOGIN`. */
export interface SeededServer extends MemoryServer {
  accountId: string;
  /** Writes as the clinic or a second phone would. */
  write: (...changes: ServerChange[]) => Promise<void>;
  records: () => Promise<ServerRecord[]>;
  entries: () => Promise<Entry[]>;
}

export async function startSeededServer(
  { charts = [], subscription = 'active' }: Situation,
  now: () => Date,
): Promise<SeededServer> {
  const server = await startMemoryServer({ now });
  const { services } = server;
  const { account } = await signUp(services, TEST_LOGIN);

  if (subscription === 'active') {
    // Long enough that moving the clock does not end it.
    const periodEndsAt = addMonths(now(), 10).toISOString();
    await setSubscription(services, account.id, 'active', { plan: 'yearly', periodEndsAt });
  } else if (subscription !== 'none') {
    await setSubscription(services, account.id, subscription);
  }
  await writeRecords(services, account.id, charts.flatMap(recordsOf));

  return {
    ...server,
    accountId: account.id,
    write: (...changes) => writeRecords(services, account.id, changes),
    records: () => storedRecords(services, account.id),
    entries: () => storedEntries(services, account.id),
  };
}
