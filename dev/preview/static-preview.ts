import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { BrowserContextOptions } from '@playwright/test';
import { listen } from '@smidgen/api/src/http/listen';
import express from 'express';
import { DEV_FOLDER, EXPO_CLI } from '../expo-cli';
import { PREVIEW_KEYS, type PreviewSettings } from './settings';

export interface StaticPreview {
  url: string;
  /** For Playwright's `storageState`: the preview's settings, and any further keys. */
  storageState: (
    settings: Partial<PreviewSettings>,
    stored?: { name: string; value: string }[],
  ) => BrowserContextOptions['storageState'];
  close: () => Promise<void>;
}

/** Exports the browser preview, and serves it on a free loopback port. */
export async function startStaticPreview(): Promise<StaticPreview> {
  const dist = join(DEV_FOLDER, 'dist');
  await mkdir(dist, { recursive: true });
  const folder = await mkdtemp(join(dist, 'web-'));

  const options = ['--platform', 'web', '--no-minify', '--output-dir', folder];
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', ...options], {
    cwd: DEV_FOLDER,
  });

  const pages = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }));
  const listener = await listen(pages, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;

  return {
    url,
    storageState(settings, stored = []) {
      const saved = { name: PREVIEW_KEYS.settings, value: JSON.stringify(settings) };
      return { cookies: [], origins: [{ origin: url, localStorage: [saved, ...stored] }] };
    },
    async close() {
      await listener.close();
      await rm(folder, { recursive: true });
    },
  };
}
