import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from '@smidgen/api/src/errors';
import { createSmtpMailer } from '@smidgen/api/src/mailer';
import { DEV_FOLDER, EXPO_CLI } from '../expo-cli';
import type { LocalApiOptions } from '../local-api/start';
import { printMail, startMailCatcher } from '../mail';
import { DEV_PORTS } from '../ports';
import { printSummary, type SummaryLines } from './dev-summary';

/**
 * Starts the mail catcher, the given servers and then Expo, which takes over the terminal.
 * The servers live in this process, so they all stop when Expo does.
 */
export async function runDevSession(
  ports: number[],
  startServers: (apiOptions: LocalApiOptions) => Promise<SummaryLines>,
): Promise<void> {
  try {
    for (const port of ports) await checkPortIsFree(port);
    const catcher = await startMailCatcher(printMail);
    const mailer = createSmtpMailer(catcher.url, 'Smidgen <hello@smidgen.example>');
    // On every address, so that a phone on the same network reaches it.
    printSummary(await startServers({ port: DEV_PORTS.api, host: '0.0.0.0', mailer }));
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
  startExpo();
}

async function checkPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    throw new SetupError(`Port ${port} is taken: stop the program that uses it, and try again.`);
  }
  await once(probe.close(), 'close');
}

function startExpo(): void {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(DEV_PORTS.expo)], {
    cwd: DEV_FOLDER,
    stdio: 'inherit',
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('SIGINT', (signal) => expo.kill(signal));
  process.on('SIGTERM', (signal) => expo.kill(signal));
}
