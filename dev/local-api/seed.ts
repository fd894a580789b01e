import { randomUUID } from 'node:crypto';
import type { StoredSubscription } from '@smidgen/api/src/db/repositories';
import { acceptDisclaimer, signUp } from '@smidgen/api/src/family/account/accounts';
import type { Services } from '@smidgen/api/src/services';
import { writeAsServer } from '@smidgen/api/src/family/sync/write-as-server';
import {
  LIMITS,
  type Account,
  type Entry,
  type ServerRecord,
  type SignedIn,
  type SubscriptionState,
  type RecordContent,
} from '@smidgen/core';
import { addDays, subDays, subYears } from 'date-fns';

export const SEEDED_PASSWORD = 'a smidgen every day';

export interface AccountSeed {
  email?: string;
  password?: string;
  /** A trial by default. */
  subscription?: SubscriptionState;
  /** A patient must come before their records. */
  records?: RecordContent[];
}

/** An account that has confirmed its email and accepted the disclaimer, with the tokens of one phone. */
export async function addAccount(services: Services, seed: AccountSeed = {}): Promise<SignedIn> {
  const { email = `${randomUUID()}@example.com`, password = SEEDED_PASSWORD } = seed;
  const { subscription = 'trial', records = [] } = seed;

  const signedIn = await signUp(services, { email, password });
  await markEmailConfirmed(services, signedIn.account);
  const account = await acceptDisclaimer(services, signedIn.account.id);
  if (subscription !== 'none') await setSubscription(services, account.id, subscription);
  await writeRecords(services, account.id, records);
  return { ...signedIn, account };
}

export async function markEmailConfirmed(
  { repositories, clock }: Services,
  { id, email }: Account,
): Promise<void> {
  await repositories.accounts.confirmEmail(id, email, clock.now().toISOString());
}

export async function setSubscription(
  { repositories, clock }: Services,
  accountId: string,
  state: Exclude<SubscriptionState, 'none'>,
  overrides: Partial<StoredSubscription> = {},
): Promise<void> {
  const now = clock.now();
  const yesterday = subDays(now, 1).toISOString();
  await repositories.subscriptions.change(accountId, (): StoredSubscription => ({
    plan: 'monthly',
    periodEndsAt: state === 'past_due' ? yesterday : addDays(now, 20).toISOString(),
    // Before any seeded history, so that none of its days counts as locked.
    unlockedSince: subYears(now, 20).toISOString(),
    lockedSince: null,
    payments: [],
    lastPaidAt: state === 'active' ? yesterday : null,
    cancelledAt: state === 'cancelled' ? yesterday : null,
    ...overrides,
  }));
}

/** Writes as the server does, so it takes clinic plans and clinic entries too. */
export async function writeRecords(
  { repositories, clock }: Services,
  accountId: string,
  changes: RecordContent[],
): Promise<void> {
  for (let start = 0; start < changes.length; start += LIMITS.recordsPerPush) {
    const batch = changes.slice(start, start + LIMITS.recordsPerPush);
    await repositories.records.withLock(accountId, (account) =>
      writeAsServer(account, batch, clock.now()),
    );
  }
}

export async function storedRecords(
  services: Services,
  accountId: string,
): Promise<ServerRecord[]> {
  const { records } = services.repositories;
  const changes = await records.changesAfter(accountId, 0, Number.MAX_SAFE_INTEGER);
  return changes.flatMap((change) => ('stored' in change ? change.stored : []));
}

export async function storedEntries(services: Services, accountId: string): Promise<Entry[]> {
  const stored = await storedRecords(services, accountId);
  return stored.flatMap(({ record }) => (record.type === 'entry' ? [record.data] : []));
}
