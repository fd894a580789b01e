export * from './advice';
export * from './clock-ahead';
export * from './intake';
export {
  countedAnswer,
  countedDoses,
  doseAnswers,
  doseOn,
  doubleDoseDays,
  earliestBelievableDay,
  entriesInForce,
  firstDayOfLog,
  latestDose,
  newEntryBase,
  repeatedOfficeDoses,
  unfinishedDoseIds,
} from './log';
export * from './logging';
export { MISSED_AFTER_HOURS } from './missed/delays';
export { mayEndBlock } from './missed/late-orders';
export { unacknowledgedMissedDays, unexcusedMissedEntries } from './missed/missed-days';
export { recordMissedDays } from './missed/record-missed';
export { missedEntriesInDoubt } from './missed/unsent-missed';
export * from './notifications/notifications';
export * from './notifications/reminders';
export * from './outdated-entries';
export * from './status/aftercare';
export * from './blocks/clearances';
export * from './status/day-counts';
export * from './status/day-status';
export * from './blocks/dose-blocks';
export * from './status/dose-concern';
export { gapBefore, type Gap } from './blocks/gaps';
export { activeHold, holdAfterDays, type Hold } from './blocks/holds';
export * from './status/next-dose';
export { noDosePeriods, type NoDosePeriod } from './blocks/no-dose-periods';
export { activePause } from './blocks/pauses';
export * from './status/today';
export { cancelVisit, nextVisit, setNextVisit, visitToday } from './blocks/visits';
export { MIN_HOURS_BETWEEN_DOSES } from './blocks/waits';
export * from './treatment/active-treatment';
export * from './treatment/plan-change';
export * from './treatment/progress';
export * from './treatment/standard-steps';
export { latestStepChange, withoutUndoneSteps } from './treatment/step-changes';
export * from './treatment/undo-step-change';
export { restoreUpDose } from './treatment/up-dose-entry';
