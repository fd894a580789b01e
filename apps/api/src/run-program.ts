import { openDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createRepositories } from './db/repositories';
import { ApiError, SetupError } from './errors';
import { createLogger, describeError } from './logger';
import { createSmtpMailer } from './services/mailer';
import { createPasswordHasher } from './services/passwords';
import type { Services } from './services/services';
import { readSettings, type Settings } from './settings';

type Program = (services: Services & { settings: Settings }, database: Database) => Promise<void>;

async function withRealServices(program: Program): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const database = await openDatabase(settings.databaseUrl, logger);

  try {
    await migrateDatabase(database);
    const services = {
      repositories: createRepositories(database),
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      passwords: createPasswordHasher(),
      clock: { now: () => new Date() },
      logger,
      settings,
    };
    await program(services, database);
  } finally {
    await database.$client.end();
  }
}

/** Runs the server or an operator command, with checked settings and a migrated database. */
export async function runProgram(program: Program): Promise<void> {
  try {
    await withRealServices(program);
  } catch (error) {
    if (error instanceof SetupError || error instanceof ApiError) console.error(error.message);
    else createLogger('error', process.stderr).fatal(describeError(error), 'stopped');
    process.exitCode = 1;
  }
}
