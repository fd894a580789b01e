export * from './disclaimer';
export * from './emergency-numbers';
export * from './epinephrine';
export * from './medication-forms';
export * from './medicine-names';
export * from './standard-action-plan';
export * from './symptoms';
export * from './standard-protocol';
