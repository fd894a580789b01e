export { ageGroup } from './age';
export * from './decisions';
export * from './patient-form';
export * from './plan-form';
