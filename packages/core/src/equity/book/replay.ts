import { addDays, groupBy, memoize, type IsoDate } from '../../common';
import type { EntityRecords } from '../../records';
import { openBook, type Book, type ClassBalance } from './book';
import { changeAuthorized, checkLimits, reservePool, splitClass } from './class-steps';
import { applyShareEvent } from './event-steps';
import {
  exerciseOptions,
  issueGrant,
  lapseOptions,
  recordDeparture,
  windowEndOf,
} from './grant-steps';

export const END_OF_TIME: IsoDate = '9999-12-31';

type Step = (book: Book) => void;

/** Steps by day, leaving out those after `until`. */
class Agenda {
  readonly days = new Map<IsoDate, Step[]>();

  constructor(private readonly until: IsoDate) {}

  on(date: IsoDate, step: Step) {
    const steps = this.days.get(date);
    if (steps) steps.push(step);
    else if (date <= this.until) this.days.set(date, [step]);
  }
}

/**
 * Each day's steps, in the order in which they are added here. A split opens its day, so that
 * day's other numbers are after it; an acceleration on the day of leaving still counts.
 */
function stepsByDay(records: EntityRecords, until: IsoDate): Map<IsoDate, Step[]> {
  const agenda = new Agenda(until);
  const grantsByHolder = groupBy(
    records.departures.length > 0 ? records.grants : [],
    (grant) => grant.memberId,
  );

  for (const split of records.splits) agenda.on(split.date, (book) => splitClass(book, split));
  for (const change of records.authorizedChanges) {
    agenda.on(change.date, (book) => changeAuthorized(book, change));
  }
  for (const { id, date, reserved } of records.optionPools) {
    if (!date) continue;
    const opening = { optionPoolId: id, date, reserved };
    agenda.on(date, (book) => reservePool(book, { type: 'optionPools', id }, opening));
  }
  for (const change of records.poolChanges) {
    agenda.on(change.date, (book) =>
      reservePool(book, { type: 'poolChanges', id: change.id }, change),
    );
  }
  for (const [date, grants] of groupBy(records.grants, (grant) => grant.grantDate)) {
    agenda.on(date, (book) => grants.forEach((grant) => issueGrant(book, grant)));
  }
  for (const event of records.shareEvents) {
    if (event.kind === 'acceleration')
      agenda.on(event.date, (book) => applyShareEvent(book, event));
  }
  for (const exercise of records.exercises) {
    agenda.on(exercise.date, (book) => exerciseOptions(book, exercise));
  }
  for (const departure of records.departures) {
    const grants = grantsByHolder.get(departure.memberId) ?? [];
    agenda.on(departure.date, (book) => recordDeparture(book, departure, grants));
  }
  for (const event of records.shareEvents) {
    if (event.kind !== 'acceleration')
      agenda.on(event.date, (book) => applyShareEvent(book, event));
  }
  for (const departure of records.departures) {
    const date = addDays(windowEndOf(departure), 1);
    const grants = grantsByHolder.get(departure.memberId) ?? [];
    agenda.on(date, (book) => grants.forEach((grant) => lapseOptions(book, grant, date)));
  }
  for (const grant of records.grants) {
    if (!grant.expirationDate || grant.expirationDate >= until) continue;
    const date = addDays(grant.expirationDate, 1);
    agenda.on(date, (book) => lapseOptions(book, grant, date));
  }
  return agenda.days;
}

function closeDay(book: Book, withinLimits: Set<ClassBalance>, date: IsoDate | null) {
  for (const balance of withinLimits) {
    if (!checkLimits(book, balance, date)) withinLimits.delete(balance);
  }
}

/**
 * The books at the end of a day. Limits are checked as each day closes, so shares that come back
 * can be granted again that day. A class is reported once, on the first day that it is over.
 */
export function replay(records: EntityRecords, until: IsoDate): Book {
  const book = openBook(records);
  const withinLimits = new Set(book.classes.values());
  closeDay(book, withinLimits, null);
  const days = stepsByDay(records, until);
  for (const date of [...days.keys()].sort()) {
    for (const step of days.get(date)!) step(book);
    closeDay(book, withinLimits, date);
  }
  return book;
}

export const bookOn = memoize(replay);
