export * from './describe-entry';
export * from './dose-chart';
export * from './entry-actions';
export * from './entry-flags';
export * from './export-file-name';
export * from './log-csv';
export * from './log-filter';
export { doseOfReaction, logItems, type LogItem } from './log-items';
export { visitSummaryHtml } from './visit-summary/visit-summary';
