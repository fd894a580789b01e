export * from './charts';
export * from './decisions';
export * from './entries';
export * from './plans';
export * from './week';
export * from './treatment';
