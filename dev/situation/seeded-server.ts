import { randomUUID } from 'node:crypto';
import { signUp } from '@smidgen/api/src/family/account/accounts';
import { endSession } from '@smidgen/api/src/family/account/sessions';
import type { Services } from '@smidgen/api/src/services';
import { addMonths } from 'date-fns';
import {
  markEmailConfirmed,
  setSubscription,
  storedEntries,
  storedRecords,
  writeRecords,
} from '../local-api/seed';
import { startMemoryServer } from '../memory-server';
import { recordsOf } from '../samples';
import { TEST_LOGIN, type SeededServer, type Situation } from './situation';

async function addPhone(services: Services, accountId: string, name: string): Promise<void> {
  const { sessions } = services.repositories;
  const phone = { accountId, sessionId: randomUUID() };
  const now = services.clock.now().toISOString();
  await sessions.add(phone, { usedTokenHash: null, successorHashes: [] }, now);
  await sessions.rename(phone, name);
  await sessions.reportPull(phone, { cursor: null, lastSyncAt: now, timeZone: null });
}

export async function startSeededServer(
  { charts = [], otherPhones = [], subscription = 'active', emailConfirmed = true }: Situation,
  now: () => Date,
): Promise<SeededServer> {
  const server = await startMemoryServer({ now });
  const { services } = server;
  const { account, refreshToken } = await signUp(services, TEST_LOGIN);
  // The phone that signs in next is then the account's only one.
  await endSession(services, refreshToken);
  if (emailConfirmed) await markEmailConfirmed(services, account);

  if (subscription === 'active') {
    // Long enough that moving the clock does not end it.
    const periodEndsAt = addMonths(now(), 10).toISOString();
    await setSubscription(services, account.id, 'active', { plan: 'yearly', periodEndsAt });
  } else if (subscription !== 'none') {
    await setSubscription(services, account.id, subscription);
  }
  await writeRecords(services, account.id, charts.flatMap(recordsOf));
  for (const name of otherPhones) await addPhone(services, account.id, name);

  return {
    ...server,
    accountId: account.id,
    write: (...changes) => writeRecords(services, account.id, changes),
    records: () => storedRecords(services, account.id),
    entries: () => storedEntries(services, account.id),
  };
}
