export * from './access';
export * from './accounts';
export * from './records';
export * from './sync-records';
