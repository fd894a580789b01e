import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'sync', testTimeout: 30_000, restoreMocks: true } });
