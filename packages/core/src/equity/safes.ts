import Big from 'big.js';
import { indexById, sumOf, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { capTable } from './cap-table';
import type { Safe } from './schemas';

type SafeStatus = 'future' | 'open' | 'converted' | 'ended';

export function safeStatus(records: EntityRecords, safe: Safe, date: IsoDate): SafeStatus {
  const grant = indexById(records.grants).get(safe.convertedGrantId ?? '');
  if (grant && grant.grantDate <= date) return 'converted';
  if (safe.endedOn && safe.endedOn <= date) return 'ended';
  return safe.date <= date ? 'open' : 'future';
}

/** What a post-money SAFE buys if it converts at its cap, from 0 to 100. */
export const percentAtCap = (amount: Big.BigSource, postMoneyCap: Big.BigSource) =>
  new Big(amount).times(100).div(postMoneyCap);

interface SafeEstimate {
  safes: { safe: Safe; percent: number; shares: number }[];
  /** Fully diluted shares with the SAFEs converted. */
  totalShares: number;
  /** The part of the company, from 0 to 1, left to everyone else. */
  remainder: number;
}

/** Null when no open SAFE has a cap, or when together they would take the whole company. */
export function safeEstimate(records: EntityRecords, asOf: IsoDate): SafeEstimate | null {
  const capped = records.safes.flatMap((safe) =>
    safe.postMoneyCap && safeStatus(records, safe, asOf) === 'open'
      ? [{ safe, percent: percentAtCap(safe.amount, safe.postMoneyCap) }]
      : [],
  );
  const remainder = new Big(1).minus(sumOf(capped.map(({ percent }) => percent)).div(100));
  if (capped.length === 0 || remainder.lte(0)) return null;
  const total = new Big(capTable(records, asOf).totals.fullyDiluted).div(remainder);
  const whole = (shares: Big) => shares.round(0, Big.roundDown).toNumber();
  return {
    safes: capped.map(({ safe, percent }) => ({
      safe,
      percent: percent.toNumber(),
      shares: whole(total.times(percent).div(100)),
    })),
    totalShares: whole(total),
    remainder: remainder.toNumber(),
  };
}
