import { once } from 'node:events';
import { createApp } from './app';
import { SetupError } from './errors';
import { PORTAL_FOLDER } from './files';
import { listen } from './listen';
import { describeError } from './logger';
import { createPortalRouter } from './portal/router';
import { runProgram } from './run-program';

await runProgram(async (services, database) => {
  const { logger, settings } = services;
  const portal = { api: createPortalRouter(services, database), pagesFolder: PORTAL_FOLDER };
  const app = createApp(services, portal);

  const listener = await listen(app, settings.port, settings.host).catch((error: unknown) => {
    const { errorCode } = describeError(error);
    throw new SetupError(
      `Port ${settings.port} is not available (${errorCode}): change PORT or LISTEN_HOST.`,
    );
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: listener.port }, 'listening');

  await stopSignal;
  logger.info('stopping');
  await listener.close();
});
