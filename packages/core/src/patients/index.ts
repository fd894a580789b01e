export { ageGroup } from './age';
export * from './allergist';
export * from './allergist-form';
export * from './clinic-notes';
export * from './decisions';
export * from './first-dose';
export * from './patient-form';
export * from './plan-form';
export * from './weight';
