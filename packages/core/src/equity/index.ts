export type { LedgerEntry, LedgerKind } from './book/book';
export { priceOf } from './book/grant-steps';
export * from './cap-table';
export * from './check';
export * from './percentages';
export * from './schemas';
export * from './vesting';
