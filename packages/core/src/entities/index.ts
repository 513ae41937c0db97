export * from './calendar';
export * from './deadlines';
export * from './ein';
export * from './registrations';
export * from './schemas';
