export * from './categories';
export * from './formats';
export * from './keys';
export * from './schemas';
export * from './sealed';
