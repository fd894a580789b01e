export * from './emergency-numbers';
export * from './epinephrine';
export * from './standard-action-plan';
export * from './symptoms';
export * from './standard-protocol';
