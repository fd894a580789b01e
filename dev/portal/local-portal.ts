import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import type { Database } from '@smidgen/api/src/db/database';
import { createScratchDatabase, startPostgresApi } from '../local-api/postgres';
import { SEEDED_PASSWORD } from '../local-api/seed';
import type { LocalApi } from '../local-api/start';
import { DEFAULT_NOW } from '../situation/situation';
import { createMovableClock, type MovableClock } from '../stand-ins/movable-clock';

export const PORTAL_FOLDER = fileURLToPath(new URL('../../apps/portal', import.meta.url));

export interface LocalPortal extends LocalApi {
  database: Database;
  clock: MovableClock;
  /** Gives the page a seeded staff member's session, without the form. */
  signIn: (page: Page, email: string) => Promise<void>;
}

/** The real API on a database of its own, serving what `buildPortal` made. */
export async function startLocalPortal(): Promise<LocalPortal> {
  const scratch = await createScratchDatabase();
  const clock = createMovableClock(DEFAULT_NOW, { frozen: false });
  const api = await startPostgresApi(scratch.database, {
    now: clock.now,
    pagesFolder: `${PORTAL_FOLDER}/dist`,
  });

  return {
    ...api,
    database: scratch.database,
    clock,
    async signIn(page, email) {
      const data = { email, password: SEEDED_PASSWORD };
      await page.request.post(`${api.url}/portal-api/session`, { data, failOnStatusCode: true });
    },
    async close() {
      await api.close();
      await scratch.drop();
    },
  };
}
