import { authorizedChanges, optionPools, poolChanges, shareClasses, splits } from './classes';
import { departures, exercises, shareEvents } from './events';
import { grants } from './grants';
import { safes, valuations } from './pricing';

export const equityRecordTypes = {
  shareClasses,
  authorizedChanges,
  splits,
  optionPools,
  poolChanges,
  grants,
  exercises,
  departures,
  shareEvents,
  valuations,
  safes,
};

export type { AuthorizedChange, OptionPool, PoolChange, ShareClass, Split } from './classes';
export { CLASS_KINDS } from './classes';
export { ELECTION_METHODS, ELECTION_OUTCOMES } from './election';
export type { Departure, Exercise, ShareEvent, ShareEventKind } from './events';
export { SHARE_EVENT_KINDS } from './events';
export type { Allocation, Grant, GrantKind } from './grants';
export { ALLOCATIONS, GRANT_KINDS, isOptionKind, isStockKind, kindOf } from './grants';
export type { Safe, Valuation } from './pricing';
