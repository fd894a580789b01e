export * from './access';
export * from './accounts';
export * from './clinics';
export * from './links';
export * from './patient-rows';
export * from './records';
export * from './sync-records';
