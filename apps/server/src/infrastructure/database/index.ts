export * from './migrate';
export * from './open';
export * from './tables';
