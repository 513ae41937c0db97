import Big from 'big.js';
import { compareDates, indexById, memoize, type IsoDate } from '../../common';
import type { EntityRecords, Portfolio } from '../../records';
import { memberName } from '../book/book';
import { priceOf } from '../book/grant-steps';
import { bookOn, END_OF_TIME } from '../book/replay';
import { isStockKind, kindOf, type Exercise, type Grant } from '../schemas';
import { vestedOn, type VestingTerms } from '../vesting';
import { electionDates, electionStatus, type ElectionDates, type ElectionStatus } from './clock';

/** One transfer of unvested shares, and its 30 days. */
export interface Election extends ElectionDates, ElectionStatus {
  /** That of `row`. */
  id: string;
  entityId: string;
  type: 'grants' | 'exercises';
  /** The grant or early exercise, which holds what was filed and when. */
  row: Grant | Exercise;
  grant: Grant;
  holderName: string;
  /** Those that were unvested at the transfer. */
  shares: number;
}

const unvestedAtGrant = (terms: VestingTerms) => terms.shares - vestedOn(terms, terms.grantDate);

/** Whether a grant transfers unvested shares, so that an election should be suggested. */
export const electionApplies = (grant: VestingTerms & Pick<Grant, 'kind'>) =>
  isStockKind(grant.kind ?? 'stock') && unvestedAtGrant(grant) > 0;

const hasClock = (grant: Grant) =>
  grant.needs83b || (grant.election83bFiled !== null && isStockKind(kindOf(grant)));

/** What was paid for one share. */
export const pricePaidOf = ({ row }: Election): Big =>
  'pricePaid' in row ? new Big(row.pricePaid).div(row.shares) : new Big(priceOf(row) ?? 0);

/** Those that need attention first, soonest first; then the rest, newest first. */
const byUrgency = (a: Election, b: Election) =>
  Number(b.needsAttention) - Number(a.needsAttention) ||
  Number(a.state === 'unknown') - Number(b.state === 'unknown') ||
  compareDates(a.day30, b.day30) * (a.needsAttention ? 1 : -1);

export const electionsOf = memoize((records: EntityRecords, today: IsoDate): Election[] => {
  const elections: Election[] = [];
  const add = (row: Grant | Exercise, grant: Grant, transferDate: IsoDate, shares: number) => {
    const dates = electionDates(transferDate, row.election83bLastDay);
    elections.push({
      id: row.id,
      entityId: records.entity.id,
      type: row === grant ? 'grants' : 'exercises',
      row,
      grant,
      holderName: memberName(records, grant.memberId),
      shares,
      ...dates,
      ...electionStatus(dates, row, today),
    });
  };

  for (const grant of records.grants) {
    if (hasClock(grant)) add(grant, grant, grant.grantDate, unvestedAtGrant(grant) || grant.shares);
  }
  for (const { kind, source, date, unvested } of bookOn(records, END_OF_TIME).entries) {
    if (kind !== 'exercise' || !unvested) continue;
    const exercise = indexById(records.exercises).get(source.id)!;
    add(exercise, indexById(records.grants).get(exercise.grantId)!, date, unvested);
  }
  return elections.sort(byUrgency);
});

export const allElections = memoize((portfolio: Portfolio, today: IsoDate) =>
  portfolio.entities.flatMap((records) => electionsOf(records, today)).sort(byUrgency),
);
