import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '@smidgen/dev/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './harness/global-setup.ts',
  reporter: 'dot',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reportSlowTests: null,
  use: {
    launchOptions: chromiumLaunchOptions(),
    locale: 'en-US',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
