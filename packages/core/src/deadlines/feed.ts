import { compareDates, memoize, type IsoDate } from '../common';
import { entityDeadlines } from '../entities';
import type { EntityRecords, Portfolio } from '../records';
import { DEADLINE_KINDS, type Deadline } from './deadline';

const datesOfEntity = memoize((records: EntityRecords, _today: IsoDate): Deadline[] => [
  ...entityDeadlines(records),
]);

const soonestFirst = (a: Deadline, b: Deadline) =>
  compareDates(a.date, b.date) || DEADLINE_KINDS.indexOf(a.kind) - DEADLINE_KINDS.indexOf(b.kind);

/** Every open date of the owner and of each entity, soonest first. */
export const deadlineFeed = memoize((portfolio: Portfolio, today: IsoDate): Deadline[] =>
  portfolio.entities.flatMap((records) => datesOfEntity(records, today)).sort(soonestFirst),
);
