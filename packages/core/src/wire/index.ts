export * from './account';
export * from './link';
export * from './subscription';
export * from './sync';
