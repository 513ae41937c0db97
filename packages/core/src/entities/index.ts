export * from './calendar';
export * from './classification';
export * from './completeness';
export * from './deadlines';
export * from './ein';
export * from './registrations';
export * from './schemas';
export * from './search';
