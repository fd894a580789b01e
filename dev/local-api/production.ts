import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_SETTINGS } from './start';

export const API_FOLDER = fileURLToPath(new URL('../../apps/api', import.meta.url));

export async function buildApi(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: API_FOLDER });
}

/** It shares its secret with the local API, so it takes the tokens of seeded accounts. */
export function productionEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: DEV_SETTINGS.tokenSecret,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Smidgen <hello@smidgen.example>',
    PUBLIC_URL: 'https://smidgen.example',
    LISTEN_HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
}

interface ServerProcess {
  url: string;
  /** Returns the exit code, which is null if the signal ended it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with these arguments, and waits for a line of output that gives a port. */
export async function startServerProcess(
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');

  let port: string | undefined;
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    port = /"port":(\d+)/.exec(line)?.[1];
    if (port) break;
  }
  lines.close();
  // A full pipe would stall the server.
  child.stdout.resume();
  if (!port) throw new Error('The server ended before it listened.');

  return {
    url: `http://127.0.0.1:${port}`,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** What `npm start` runs. Call `buildApi` first. */
export function startProductionApi(env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  return startServerProcess([`${API_FOLDER}/dist/server.js`], env);
}
