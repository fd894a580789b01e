export * from './api';
export * from './locks';
export * from './mail';
export * from './phone';
export * from './processes';
export * from './queries';
export * from './samples';
export * from './tables';
