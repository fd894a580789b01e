import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'api',
    globalSetup: './harness/build.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
