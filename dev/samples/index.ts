export * from './charts';
export * from './entries';
export * from './plans';
