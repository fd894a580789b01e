export * from './days';
export * from './formats';
