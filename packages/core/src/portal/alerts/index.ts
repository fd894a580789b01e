export type { PatientAlert } from './alert';
export * from './alert-mail';
export { clinicHoldLabel } from './reaction-alerts';
export * from './reviews';
