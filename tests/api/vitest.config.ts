import { availableParallelism } from 'node:os';
import { defineProject } from 'vitest/config';

/** Only a test that hangs takes this long, even on a busy machine. */
const TIMEOUT_MS = 5 * 60_000;

export default defineProject({
  test: {
    name: 'api',
    globalSetup: './harness/build.ts',
    setupFiles: '../sync/harness/no-request-timeout.ts',
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS } },
    // More would pass PostgreSQL's default of 100 connections. A limit needs a group of its own.
    maxWorkers: Math.min(4, availableParallelism()),
    sequence: { groupOrder: 1 },
  },
});
