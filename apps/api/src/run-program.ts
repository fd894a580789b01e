import { openDatabase, type Database, type TimeLimits } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createRepositories } from './db/repositories';
import { ApiError, SetupError } from './errors';
import { createLogger, describeError, type Logger } from './logger';
import { createSmtpMailer } from './mailer';
import { createPasswordHasher } from './auth/passwords';
import type { Services } from './services';
import { readSettings, type Settings } from './settings';

export type Program = (
  services: Services & { settings: Settings },
  database: Database,
) => Promise<void>;

/** On connections of its own, since a migration may take as long as it needs. */
async function migrate(databaseUrl: string, logger: Logger): Promise<void> {
  const database = await openDatabase(databaseUrl, logger);
  await migrateDatabase(database).finally(() => database.$client.end());
}

async function withRealServices(program: Program, timeLimits?: TimeLimits): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  await migrate(settings.databaseUrl, logger);
  const database = await openDatabase(settings.databaseUrl, logger, timeLimits);

  try {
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
export async function runProgram(program: Program, timeLimits?: TimeLimits): Promise<void> {
  try {
    await withRealServices(program, timeLimits);
  } catch (error) {
    if (error instanceof SetupError || error instanceof ApiError) console.error(error.message);
    else createLogger('error', process.stderr).fatal(describeError(error), 'stopped');
    process.exitCode = 1;
  }
}
