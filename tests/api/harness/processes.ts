import { execFile } from 'node:child_process';
import {
  API_FOLDER,
  productionEnvironment,
  startProductionApi,
} from '@smidgen/dev/local-api/production';
import { onTestFinished } from 'vitest';

/** The built server, which is killed when the test ends. */
export async function startServer(databaseUrl: string, settings = {}) {
  const server = await startProductionApi({ ...productionEnvironment(databaseUrl), ...settings });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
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
