import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createApp } from './app';
import { REQUEST_TIME_LIMITS } from './db/database';
import { SetupError } from './errors';
import { PORTAL_FOLDER } from './paths';
import { listen } from './http/listen';
import { startJobs } from './jobs';
import { describeError, type Logger } from './logger';
import { createPortalRouter } from './clinic/router';
import { runProgram, type Program } from './run-program';

// Once built, this file holds the whole server and core, so any change of a rule changes its hash.
const buildId = hash('sha256', await readFile(new URL(import.meta.url))).slice(0, 16);

/** Under the 10 seconds after which most supervisors kill a process. */
const STOP_DEADLINE_MS = 9000;

/** A silent database or mail server never closes its connections, which would keep us running. */
function exitAtDeadline(logger: Logger): void {
  setTimeout(() => {
    logger.error('stopped with connections still open');
    process.exit(1);
  }, STOP_DEADLINE_MS).unref();
}

const serve: Program = async (services, database) => {
  const { logger, settings } = services;
  const portal = {
    api: createPortalRouter(services, database, buildId),
    pagesFolder: PORTAL_FOLDER,
  };
  const app = createApp(services, portal);

  const listener = await listen(app, settings.port, settings.host).catch((error: unknown) => {
    const { errorCode } = describeError(error);
    throw new SetupError(
      `Port ${settings.port} is not available (${errorCode}): change PORT or LISTEN_HOST.`,
    );
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const jobs = startJobs({ ...services, database, buildId });
  logger.info({ port: listener.port }, 'listening');

  await stopSignal;
  logger.info('stopping');
  exitAtDeadline(logger);
  await Promise.all([listener.close(), jobs.stop()]);
};

await runProgram(serve, REQUEST_TIME_LIMITS);
