import { seedMemoryDemo } from '../demo/memory';
import { startMemoryServer } from '../memory-server';
import { DEV_PORTS } from '../ports';
import { runDevSession } from './dev-session';

await runDevSession([DEV_PORTS.api, DEV_PORTS.expo], async (apiOptions) => {
  await seedMemoryDemo(await startMemoryServer(apiOptions));
  return { Server: 'in memory, so it forgets everything when it stops' };
});
