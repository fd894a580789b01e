export * from './aftercare';
export * from './clearances';
export * from './current-plan';
export * from './day-status';
export { MISSED_AFTER_HOURS, recordMissedDays } from './deadlines';
export {
  doseFormSchema,
  type DoseFormResult,
  type DoseFormValues,
  type DoseInput,
} from './dose-input';
export { BACKDATE_HOURS, likelyDoseTime } from './dose-time';
export * from './editing';
export * from './gate';
export { HOLD_AFTER_DAYS, activeHold, activePause, type Hold } from './holds';
export { doseOn, doubleDoseDays, latestDose, newEntryBase } from './log';
export {
  logDose,
  recordDeferral,
  recordExtraDose,
  recordGivenDose,
  stepAt,
  type ExtraDoseInput,
} from './log-dose';
export * from './missed-days';
export * from './next-dose';
export * from './notifications';
export * from './plan-change';
export * from './reminders';
export * from './safety-check';
export * from './standard-steps';
export * from './streak';
export { MIN_HOURS_BETWEEN_DOSES, deferralEnd } from './waits';
