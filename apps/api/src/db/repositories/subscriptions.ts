import type { BillingPlan, Instant } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { inAccountTransaction } from '../account-queue';
import type { Database, Queryable } from '../database';
import { subscriptions, type Payment } from '../schema';
import { lockAccountRecords } from './account-records';

export interface StoredSubscription {
  plan: BillingPlan;
  periodEndsAt: Instant;
  unlockedSince: Instant;
  lockedSince: Instant | null;
  payments: Payment[];
  /** Null during the free month. */
  lastPaidAt: Instant | null;
  cancelledAt: Instant | null;
}

export interface SubscriptionRepository {
  find(accountId: string): Promise<StoredSubscription | undefined>;
  /** Reads, decides and writes with no other change in between. Undefined means no subscription. */
  change<Changed extends StoredSubscription | undefined>(
    accountId: string,
    decide: (stored: StoredSubscription | undefined) => Changed,
  ): Promise<Changed>;
}

async function find(from: Queryable, accountId: string): Promise<StoredSubscription | undefined> {
  const [stored] = await from
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.accountId, accountId));
  return stored;
}

export function createSubscriptionRepository(database: Database): SubscriptionRepository {
  return {
    find: (accountId) => find(database, accountId),

    change: (accountId, decide) =>
      inAccountTransaction(database, accountId, async (transaction) => {
        // Before the trial there is no subscription row to lock.
        await lockAccountRecords(transaction, accountId);
        const changed = decide(await find(transaction, accountId));
        if (!changed) {
          await transaction.delete(subscriptions).where(eq(subscriptions.accountId, accountId));
          return changed;
        }

        await transaction
          .insert(subscriptions)
          .values({ ...changed, accountId })
          .onConflictDoUpdate({ target: subscriptions.accountId, set: changed });
        return changed;
      }),
  };
}
