import { randomBytes, randomUUID } from 'node:crypto';
import { openDatabase, type Database } from '@smidgen/api/src/db/database';
import { migrateDatabase } from '@smidgen/api/src/db/migrate';
import { createRepositories } from '@smidgen/api/src/db/repositories';
import { createLogger } from '@smidgen/api/src/logger';
import { createPortalRouter } from '@smidgen/api/src/clinic/router';
import { sql, type SQL } from 'drizzle-orm';
import { startLocalApi, type LocalApi, type LocalApiOptions } from './start';

const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/smidgen_dev';

const silent = createLogger('silent');

/** The server's own limits are short enough for a busy machine to fail a test with. */
const LONG_LIMITS = {
  connectionTimeoutMillis: 120_000,
  idle_in_transaction_session_timeout: 600_000,
};

/** Runs one statement in the `postgres` database of the server that DATABASE_URL names. */
async function administer(statement: SQL): Promise<unknown[]> {
  const database = await openDatabase(urlOfDatabase('postgres'), silent, LONG_LIMITS);
  try {
    return (await database.execute(statement)).rows;
  } finally {
    await database.$client.end();
  }
}

function urlOfDatabase(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Creates the database if it is missing, and migrates it. */
export async function openDevDatabase(): Promise<Database> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)) || 'smidgen_dev';
  const found = await administer(sql`select from pg_database where datname = ${name}`);
  if (found.length === 0) await administer(sql`create database ${sql.identifier(name)}`);

  const database = await openDatabase(urlOfDatabase(name), silent);
  await migrateDatabase(database);
  return database;
}

export interface ScratchDatabase {
  url: string;
  database: Database;
  drop(): Promise<void>;
}

export async function createEmptyDatabase(): Promise<ScratchDatabase> {
  const name = `smidgen_scratch_${randomBytes(6).toString('hex')}`;
  await administer(sql`create database ${sql.identifier(name)}`);
  const url = urlOfDatabase(name);
  const database = await openDatabase(url, silent, LONG_LIMITS);

  return {
    url,
    database,
    async drop() {
      await database.$client.end();
      // A server that is still running would connect again.
      await administer(sql`alter database ${sql.identifier(name)} allow_connections false`);
      // Not `with (force)`, which fails for an ordinary user while autovacuum is at work there.
      await administer(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = ${name} and usename = current_user`);
      await administer(sql`drop database ${sql.identifier(name)}`);
    },
  };
}

/** A migrated database of its own, for a test, a benchmark or screenshots. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const scratch = await createEmptyDatabase();
  try {
    await migrateDatabase(scratch.database);
  } catch (error) {
    await scratch.drop();
    throw error;
  }
  return scratch;
}

/** The whole API, the portal's routes included. Closing it leaves the database open. */
export function startPostgresApi(
  database: Database,
  options: LocalApiOptions & { pagesFolder?: string; buildId?: string } = {},
): Promise<LocalApi> {
  return startLocalApi(createRepositories(database), options, (services) => ({
    // The source may have changed since the last start, so each start counts as a new build.
    api: createPortalRouter(services, database, options.buildId ?? randomUUID()),
    pagesFolder: options.pagesFolder,
  }));
}
