export { expect } from '@playwright/test';
export { press } from '@smidgen/dev/portal/press';
export * from './editors';
export * from './fixtures';
export * from './patients';
