export * from './digits';
export * from './food-amount';
export * from './food-formats';
export * from './format-amount';
export * from './parse-amount';
export * from './reduced-dose';
