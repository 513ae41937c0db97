export * from './read';
export * from './schema';
export * from './without-rows';
