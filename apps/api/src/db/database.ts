import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, defaults, Pool, type PoolClient, type PoolConfig } from 'pg';
import { SetupError } from '../errors';
import { describeError, type Logger } from '../logger';
import { isDatabaseUnavailable, throwAsQueryError } from './errors';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const POOL_OPTIONS: PoolConfig = {
  connectionTimeoutMillis: 5000,
  // A machine can vanish without closing its connections. These free its locks and our pool.
  idle_in_transaction_session_timeout: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // JIT compilation and join reordering would take longer than our queries themselves.
  options: '-c jit=off -c join_collapse_limit=1',
};

export type TimeLimits = Pick<
  PoolConfig,
  | 'connectionTimeoutMillis'
  | 'idle_in_transaction_session_timeout'
  | 'lock_timeout'
  | 'statement_timeout'
  | 'query_timeout'
>;

/**
 * In milliseconds, each under the 10 seconds that a phone waits. PostgreSQL enforces the first
 * two. The driver enforces the last, for a database that does not answer at all.
 */
export const REQUEST_TIME_LIMITS: TimeLimits = {
  lock_timeout: 4000,
  statement_timeout: 6000,
  query_timeout: 7000,
};

/** When every address of a host refuses, Node's error has a code and no message. */
function reasonOf(error: unknown): string | undefined {
  return (error instanceof Error && error.message) || describeError(error).errorCode;
}

/** Close it with `database.$client.end()`. */
export async function openDatabase(
  url: string,
  logger: Logger,
  timeLimits?: TimeLimits,
): Promise<Database> {
  const pool = new Pool({ connectionString: url, ...POOL_OPTIONS, ...timeLimits });

  // An error event with no listener would end the process. The pool replaces the connection.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn(describeError(error), 'database connection lost')),
  );
  // The pool repeats the error of an idle connection, which is logged above.
  pool.on('error', () => undefined);

  try {
    // With no user in the address, pg takes $USER, which a service often lacks. Do as psql does.
    if (!new Client(url).user) defaults.user = userInfo().username;
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new SetupError(
      `PostgreSQL could not be reached (${reasonOf(error)}): start it, or correct DATABASE_URL.`,
    );
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** False if the connection may still be inside the transaction. */
async function tryRollback(client: PoolClient, error: unknown): Promise<boolean> {
  if (isDatabaseUnavailable(error)) return false;
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}

/**
 * Use this, not `database.transaction`. After a timeout, that puts its connection back in the pool
 * with the transaction still open, and the next request's writes would never be committed.
 */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch(throwAsQueryError);
  let isReusable = true;
  try {
    await client.query('begin').catch(throwAsQueryError);
    const result = await work(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit').catch(throwAsQueryError);
    return result;
  } catch (error) {
    isReusable = await tryRollback(client, error);
    throw error;
  } finally {
    // With true, the pool closes the connection, and PostgreSQL rolls back whatever is open.
    client.release(!isReusable);
  }
}
