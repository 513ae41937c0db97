export * from './deadline';
export * from './feed';
export * from './timing';
