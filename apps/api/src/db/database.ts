import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, defaults, Pool, type PoolConfig } from 'pg';
import { SetupError } from '../errors';
import { describeError, type Logger } from '../logger';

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
  // Compiling a query, or searching for a better order of its joins, costs more than ours take.
  options: '-c jit=off -c join_collapse_limit=1',
};

/** A refusal at each of a host's addresses comes with a code and no message. */
function reasonOf(error: unknown): string | undefined {
  return (error instanceof Error && error.message) || describeError(error).errorCode;
}

/** Close it with `database.$client.end()`. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = new Pool({ connectionString: url, ...POOL_OPTIONS });

  // An error event with no listener would end the process. The pool replaces the connection.
  const onLost = (error: Error): void =>
    logger.warn(describeError(error), 'database connection lost');
  pool.on('error', onLost);
  pool.on('acquire', (client) => client.on('error', onLost));
  pool.on('release', (_error, client) => client.off('error', onLost));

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

/** Use this, not `database.transaction`, which keeps its connection for good if BEGIN fails. */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
  } finally {
    client.release();
  }
}
