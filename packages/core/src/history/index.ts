export * from './describe-entry';
export * from './dose-chart';
export * from './entry-flags';
export * from './export-file-name';
export * from './log-csv';
export * from './log-filter';
export { logItems, type AddedNote, type LogItem, type LogReader } from './log-items';
