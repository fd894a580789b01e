import { once } from 'node:events';
import { createApp } from './app';
import { SetupError } from './errors';
import { PORTAL_FOLDER } from './files';
import { listen } from './listen';
import { describeError } from './logger';
import { runProgram } from './run-program';

await runProgram(async (services, database) => {
  const { logger, settings } = services;
  const app = createApp(services, { pagesFolder: PORTAL_FOLDER });

  const listener = await listen(app, settings.port).catch((error: unknown) => {
    const { errorCode } = describeError(error);
    throw new SetupError(
      `Port ${settings.port} is not available (${errorCode}): set PORT to another.`,
    );
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: listener.port }, 'listening');

  await stopSignal;
  logger.info('stopping');
  await listener.close();
});
