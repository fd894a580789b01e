import { availableParallelism } from 'node:os';
import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'api',
    globalSetup: './harness/build.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // More would pass PostgreSQL's default of 100 connections. A limit needs a group of its own.
    maxWorkers: Math.min(4, availableParallelism()),
    sequence: { groupOrder: 1 },
  },
});
