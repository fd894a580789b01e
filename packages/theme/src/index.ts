export * from './colors';
export * from './mark';
export * from './measures';
export * from './type';
