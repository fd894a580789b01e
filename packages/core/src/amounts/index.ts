export * from './format-amount';
export * from './parse-amount';
export * from './reduced-dose';
