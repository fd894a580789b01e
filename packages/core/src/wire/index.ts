export * from './account';
export * from './link';
export * from './phones';
export * from './record';
export * from './subscription';
export * from './sync';
