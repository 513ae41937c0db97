import Big from 'big.js';
import { laterOf, roundToCents, type Decimal, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { findLot, holdingOf, tranchesOf } from './book/account';
import { reachOf } from './book/event-steps';
import { exercisableOn } from './book/grant-steps';
import { scaleShares } from './book/ratios';
import { bookOn, END_OF_TIME } from './book/replay';
import { lastDayToExercise } from './departure';
import { ledger } from './ledger';
import type { Exercise, Grant, ShareEvent } from './schemas';
import { adjustedPrice } from './valuations';

/** Where a grant stands today, or on its own date if that is still to come. */
export function grantStanding(records: EntityRecords, grant: Grant, today: IsoDate) {
  const date = laterOf(today, grant.grantDate);
  const account = bookOn(records, date).accounts.get(grant.id);
  if (!account) return null;
  const final = bookOn(records, END_OF_TIME).accounts.get(grant.id)!;
  const tranches = tranchesOf(final);
  const vested = tranches.reduce((sum, each) => sum + (each.date <= today ? each.shares : 0), 0);
  const { unvestedStock, unvestedOptions } = holdingOf(account, account.home, date);
  return {
    holdings: account.lots
      .filter((lot) => lot.shares > 0)
      .map((lot) => holdingOf(account, lot, date)),
    splitAdjusted: account.ratios.reduce(scaleShares, grant.shares),
    tranches,
    vested,
    unvested: unvestedStock + unvestedOptions,
    unexercised: account.options,
    exercisable: exercisableOn(account, today),
    lastDayToExercise: lastDayToExercise(final),
    departure: final.departure,
    price: adjustedPrice(account),
    entries: ledger(records).filter(({ grantId }) => grantId === grant.id),
  };
}

export type GrantStanding = NonNullable<ReturnType<typeof grantStanding>>;

const without = <Row extends { id: string }>(rows: readonly Row[], id: string) =>
  rows.filter((row) => row.id !== id);

/** What an exercise has to work with on its day, leaving the exercise itself aside. */
export function roomToExercise(
  records: EntityRecords,
  { id, grantId, date }: Pick<Exercise, 'id' | 'grantId' | 'date'>,
) {
  const others = { ...records, exercises: without(records.exercises, id) };
  const account = bookOn(others, date).accounts.get(grantId);
  if (!account) return null;
  const vested = holdingOf(account, account.home, date).vestedOptions;
  return { exercisable: exercisableOn(account, date), vested, strike: adjustedPrice(account) };
}

type EventTarget = Pick<
  ShareEvent,
  'id' | 'grantId' | 'kind' | 'date' | 'memberId' | 'shareClassId' | 'vestedOnly'
>;

/** The holdings of an event's grant on its day, and how much the event can take from its own. */
export function roomForEvent(records: EntityRecords, event: EventTarget) {
  const others = { ...records, shareEvents: without(records.shareEvents, event.id) };
  const account = bookOn(others, event.date).accounts.get(event.grantId);
  if (!account) return null;
  const { memberId, shareClassId } = account.grant;
  const lot = findLot(account, event.memberId ?? memberId, event.shareClassId ?? shareClassId);
  const reach = lot
    ? reachOf(holdingOf(account, lot, event.date), event)
    : { shares: 0, unvested: 0 };
  return { ...reach, lots: account.lots, cost: adjustedPrice(account) };
}

/** What is paid for a number of shares, to the cent. */
export const costOf = (shares: number, price: Decimal): Decimal =>
  roundToCents(new Big(price).times(shares)).toFixed();
