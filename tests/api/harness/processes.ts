import { execFile } from 'node:child_process';
import {
  API_FOLDER,
  productionEnvironment,
  startProductionApi,
} from '@smidgen/dev/local-api/production';
import { startMailCatcher } from '@smidgen/dev/mail';
import { onTestFinished } from 'vitest';
import { patiently, withLongDatabaseLimits, withLongMailLimits } from './time-limits';

const SLOW_TIMERS = new URL('./slow-timers.js', import.meta.url);

/** Settings with no time limit that a busy machine could pass, and a mail server for this test. */
async function prepareProgram(databaseUrl: string, settings: object) {
  const mail = await startMailCatcher();
  onTestFinished(() => mail.close());
  const env = {
    ...productionEnvironment(withLongDatabaseLimits(databaseUrl)),
    SMTP_URL: withLongMailLimits(mail.url),
    NODE_OPTIONS: `--import=${SLOW_TIMERS.href}`,
    ...settings,
  };
  return { env, sentMail: mail.caught };
}

/** The built server. It is stopped when the test ends. */
export async function startServer(databaseUrl: string, settings = {}) {
  const { env, sentMail } = await prepareProgram(databaseUrl, settings);
  const server = await startProductionApi(env);
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, sentMail };
}

/** For a test that expects a limit to pass. Whatever must succeed there needs `patiently`. */
export function startWithRealLimits(databaseUrl: string) {
  return patiently(() => startServer(databaseUrl, { DATABASE_URL: databaseUrl, NODE_OPTIONS: '' }));
}

/** Runs a built program, such as `['dist/operator.js', 'after-restore']`, to its end. */
export async function runToEnd(args: string[], databaseUrl: string, settings = {}) {
  const { env } = await prepareProgram(databaseUrl, settings);
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      args,
      { cwd: API_FOLDER, env },
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout: stdout.trim(), stderr: stderr.trim() }),
    );
    onTestFinished(() => child.kill('SIGKILL'));
  });
}
