import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '@smidgen/dev/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './harness/global-setup.ts',
  reporter: 'dot',
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reportSlowTests: null,
  use: { launchOptions: chromiumLaunchOptions(), viewport: { width: 768, height: 720 } },
});
