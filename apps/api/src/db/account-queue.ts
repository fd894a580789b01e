import { databaseUnavailable } from '../errors';
import { inTransaction, type Database, type Queryable } from './database';

/** For each account that has writers in this process: settles when the last of them has finished. */
const lastWriters = new Map<string, Promise<unknown>>();

/**
 * Runs the writers of one account one at a time. They wait for their turn here, holding no
 * connection, so an account whose row is locked cannot fill the pool. That wait has the same
 * limit as the wait for a lock.
 */
export async function inAccountQueue<Result>(
  database: Database,
  accountId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + (database.$client.options.lock_timeout ?? Infinity);
  const previous = lastWriters.get(accountId) ?? Promise.resolve();
  const written = previous.then(() => {
    if (performance.now() > deadline) throw databaseUnavailable();
    return write();
  });

  const finished = Promise.allSettled([written]);
  lastWriters.set(accountId, finished);
  await finished;
  if (lastWriters.get(accountId) === finished) lastWriters.delete(accountId);
  return written;
}

/** For a transaction that locks the account's row. */
export function inAccountTransaction<Result>(
  database: Database,
  accountId: string,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return inAccountQueue(database, accountId, () => inTransaction(database, work));
}
