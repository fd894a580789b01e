import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'sync',
    setupFiles: './harness/no-request-timeout.ts',
    testTimeout: 5 * 60_000,
    hookTimeout: 5 * 60_000,
    restoreMocks: true,
  },
});
