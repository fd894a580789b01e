import { execFile } from 'node:child_process';
import { REQUEST_TIME_LIMITS } from '@smidgen/api/src/db/database';
import {
  API_FOLDER,
  productionEnvironment,
  startProductionApi,
} from '@smidgen/dev/local-api/production';
import { startMailCatcher } from '@smidgen/dev/mail';
import { onTestFinished } from 'vitest';

/** `pg` puts limits in the address before the server's own, and these outlast any test. */
function withLongTimeLimits(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  for (const limit of Object.keys(REQUEST_TIME_LIMITS)) url.searchParams.set(limit, '600000');
  return url.href;
}

/**
 * The built server, with a mail server of its own. Both are stopped when the test ends.
 * To keep its real time limits, give the database's address in `settings`.
 */
export async function startServer(databaseUrl: string, settings = {}) {
  const mail = await startMailCatcher();
  const server = await startProductionApi({
    ...productionEnvironment(withLongTimeLimits(databaseUrl)),
    SMTP_URL: mail.url,
    ...settings,
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    await mail.close();
  });
  return { ...server, sentMail: mail.caught };
}

/** Runs a built program, such as `['dist/operator.js', 'after-restore']`, to its end. */
export function runToEnd(args: string[], databaseUrl: string, settings = {}) {
  const env = { ...productionEnvironment(databaseUrl), ...settings };
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      args,
      { cwd: API_FOLDER, env, timeout: 50_000 },
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout: stdout.trim(), stderr: stderr.trim() }),
    );
  });
}
