export * from './dose-outcome';
export * from './new-step';
export * from './today-lead';
export * from './today-notices';
