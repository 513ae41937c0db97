export * from './error-handler';
export * from './openapi';
export * from './problem';
export * from './schemas';
export * from './json-body';
