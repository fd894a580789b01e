import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'simulation', testTimeout: 5 * 60_000 } });
