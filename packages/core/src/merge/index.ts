export * from './clinic-orders';
export * from './conflicts';
export * from './edits';
export * from './merge-versions';
