import { eq } from 'drizzle-orm';
import type { StoredSubscription, SubscriptionRepository } from '../../repositories';
import { inTransaction, type Database, type Queryable } from '../database';
import { subscriptions } from '../schema';
import { lockAccountRecords } from './account-records';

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
      inTransaction(database, async (transaction) => {
        // Before the trial there is no subscription row to lock.
        await lockAccountRecords(transaction, accountId);
        const changed = decide(await find(transaction, accountId));
        if (!changed) return changed;

        await transaction
          .insert(subscriptions)
          .values({ ...changed, accountId })
          .onConflictDoUpdate({ target: subscriptions.accountId, set: changed });
        return changed;
      }),
  };
}
