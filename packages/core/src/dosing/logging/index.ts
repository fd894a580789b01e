export * from './allergist-clearance';
export * from './clearance-form';
export * from './crossed-orders';
export * from './deferrals';
export * from './dose-flags';
export * from './dose-form';
export { doseStatus, unusualAmount, type DoseInput } from './dose-input';
export {
  BACKDATE_HOURS,
  canRecordMissedDose,
  earliestDoseTime,
  likelyDoseTime,
  likelyOfficeDoseTime,
  needsAcknowledgement,
} from './dose-time';
export * from './editing';
export * from './extra-dose';
export { givenDoseGate, logDose, recordGivenDose, recordOfficeDose } from './log-dose';
export { doubleEntriesOn, recordAsOneDose, restoreLostDose } from './one-dose';
