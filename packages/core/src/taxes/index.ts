export * from './deadlines';
export * from './estimates';
export * from './schemas';
