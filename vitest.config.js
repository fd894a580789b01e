import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'unit', include: ['{apps,packages,dev}/**/*.test.ts'], testTimeout: 30_000 },
      },
      'tests/*/vitest.config.ts',
    ],
  },
});
