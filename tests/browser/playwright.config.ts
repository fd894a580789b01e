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
    // Opening a window takes as long as most tests. Each has a clinic and a session of its own.
    reuseContext: true,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
