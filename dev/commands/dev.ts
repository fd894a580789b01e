import { fileURLToPath } from 'node:url';
import { startJobs } from '@smidgen/api/src/jobs';
import { createServer } from 'vite';
import { DEMO_LOGINS } from '../demo/logins';
import { seedDemo } from '../demo/postgres';
import { openDevDatabase, startPostgresApi } from '../local-api/postgres';
import { DEV_PORTS } from '../ports';
import { runDevSession } from './dev-session';
import { loginText } from './dev-summary';

async function startPortal(apiUrl: string): Promise<void> {
  const portal = await createServer({
    root: fileURLToPath(new URL('../../apps/portal', import.meta.url)),
    server: { port: DEV_PORTS.portal, strictPort: true, proxy: { '/portal-api': apiUrl } },
    clearScreen: false,
    logLevel: 'warn',
  });
  await portal.listen();
}

await runDevSession(Object.values(DEV_PORTS), async (apiOptions) => {
  const database = await openDevDatabase();
  const buildId = crypto.randomUUID();
  const api = await startPostgresApi(database, { ...apiOptions, buildId });
  await seedDemo(api.services, database);
  startJobs({ ...api.services, database, buildId });
  await startPortal(api.url);

  return {
    'Clinic portal': `http://localhost:${DEV_PORTS.portal}`,
    'Admin login': loginText(DEMO_LOGINS.admin),
    'Nurse login': loginText(DEMO_LOGINS.nurse),
  };
});
