import { compareDates, memoize, type IsoDate } from '../common';
import { complianceDeadlines } from '../compliance';
import { entityDeadlines } from '../entities';
import { equityDeadlines } from '../equity';
import type { EntityRecords, Portfolio } from '../records';
import { taxDeadlines } from '../taxes';
import { DEADLINE_KINDS, type Deadline } from './deadline';

const datesOfEntity = memoize((records: EntityRecords, today: IsoDate): Deadline[] => [
  ...entityDeadlines(records),
  ...equityDeadlines(records, today),
  ...complianceDeadlines(records),
]);

const soonestFirst = (a: Deadline, b: Deadline) =>
  compareDates(a.date, b.date) || DEADLINE_KINDS.indexOf(a.kind) - DEADLINE_KINDS.indexOf(b.kind);

/** Every open date of the owner and of each entity, soonest first. */
export const deadlineFeed = memoize((portfolio: Portfolio, today: IsoDate): Deadline[] =>
  [
    ...portfolio.entities.flatMap((records) => datesOfEntity(records, today)),
    ...taxDeadlines(portfolio, today),
  ].sort(soonestFirst),
);
