import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SetupError } from '../errors';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';

/** Holds a lock, so that with several processes starting at once each migration runs once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('smidgen migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new SetupError(
      `The database could not be migrated (${error.cause?.message}): check that DATABASE_URL names a database that is Smidgen’s alone, and its owner.`,
    );
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
