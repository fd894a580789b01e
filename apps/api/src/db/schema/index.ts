export * from './access';
export * from './accounts';
export * from './clinics';
export * from './links';
export * from './records';
export * from './sync-records';
