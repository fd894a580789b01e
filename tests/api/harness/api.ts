import { tz } from '@date-fns/tz';
import type { Database } from '@smidgen/api/src/db/database';
import { createLogger } from '@smidgen/api/src/logger';
import { createScratchDatabase, startPostgresApi } from '@smidgen/dev/local-api/postgres';
import type { LocalApi, LocalApiOptions } from '@smidgen/dev/local-api/start';
import { startMemoryServer } from '@smidgen/dev/memory-server';
import type { Memory } from '@smidgen/dev/memory-server/memory';
import { add, type Duration } from 'date-fns';
import { afterEach, beforeAll, beforeEach, onTestFailed } from 'vitest';
import { tableNames } from './tables';

export const STORAGES = ['PostgreSQL', 'memory'] as const;
export const START = '2027-03-01T12:00:00.000Z';

export interface TestApi extends LocalApi {
  /** On PostgreSQL only. */
  database: Database;
  databaseUrl: string;
  /** In memory only. */
  memory: Memory;
  /** The server's clock, which stands still until a test moves it. */
  now: Date;
  advance(duration: Duration): void;
  logLines: string[];
}

function setUpDatabase(api: TestApi) {
  beforeAll(async () => {
    const scratch = await createScratchDatabase();
    api.database = scratch.database;
    api.databaseUrl = scratch.url;
    return () => scratch.drop();
  });
  afterEach(async () => {
    // One statement needs no order among the tables, and is far quicker than TRUNCATE.
    const names = await tableNames(api.database);
    const deletions = names.map((name) => `emptied_${name} as (delete from ${name})`);
    await api.database.execute(`with ${deletions.join(', ')} select`);
  });
}

/** Gives each test of the file or `describe` block a running API with nothing stored. */
export function setUpApi(
  storage: (typeof STORAGES)[number],
  options: () => LocalApiOptions & { pagesFolder?: string } = () => ({}),
): TestApi {
  const api = {
    advance(duration) {
      api.now = new Date(add(api.now, duration, { in: tz('UTC') }));
    },
  } as TestApi;
  if (storage === 'PostgreSQL') setUpDatabase(api);

  beforeEach(async () => {
    api.now = new Date(START);
    api.logLines = [];
    const logger = createLogger('info', { write: (line) => api.logLines.push(line) });
    const allOptions = { now: () => api.now, logger, ...options() };
    const started =
      storage === 'PostgreSQL'
        ? await startPostgresApi(api.database, allOptions)
        : await startMemoryServer(allOptions);
    Object.assign(api, started);
    onTestFailed(() =>
      console.error(api.logLines.filter((line) => line.includes('errorType')).join('')),
    );
  });
  afterEach(() => api.close());

  return api;
}
