import type { EntityRecords } from '../records';
import type { EquityViolation } from './book/book';
import { bookOn, END_OF_TIME } from './book/replay';

const MOST_REPORTED = 10;

// Each of these is visited for every grant or every day, so their number bounds the check's cost.
const MOST_ROWS = [
  { type: 'shareClasses', most: 500, name: 'share classes' },
  { type: 'optionPools', most: 100, name: 'option pools' },
  { type: 'splits', most: 50, name: 'splits' },
] as const;

/** Every way in which the entity's equity is impossible on some date, earliest first. */
export function checkEquity(records: EntityRecords): EquityViolation[] {
  const exceeded = MOST_ROWS.find(({ type, most }) => records[type].length > most);
  if (!exceeded) return bookOn(records, END_OF_TIME).violations.slice(0, MOST_REPORTED);
  const message = `An entity can have at most ${exceeded.most} ${exceeded.name}.`;
  return [{ code: 'limit_exceeded', message }];
}
