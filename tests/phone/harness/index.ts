export { TEST_LOGIN } from '@smidgen/dev/situation/situation';
export * from './open-app';
export * from './reminders';
export * from './steps';
