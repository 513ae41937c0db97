import { memoize, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { memberName } from './book/book';
import { capTable, percentOf, type ShareBasis } from './cap-table';
import { safeEstimate } from './safes';

/** `withSafes` is fully diluted, with each open SAFE converted at its cap. */
export type OwnershipBasis = ShareBasis | 'withSafes';

export interface Stake {
  kind: 'holder' | 'pool' | 'safe';
  /** Of the member or the SAFE. */
  id: string;
  name: string;
  shares: number;
  percent: number;
}

interface OwnershipView {
  total: number;
  /** Holders, largest first, then the unallocated pool and the SAFEs. */
  stakes: Stake[];
}

export const ownershipView = memoize(
  (records: EntityRecords, asOf: IsoDate, basis: OwnershipBasis): OwnershipView => {
    const { holders, totals } = capTable(records, asOf);
    const counted = basis === 'withSafes' ? 'fullyDiluted' : basis;
    const estimate = basis === 'withSafes' ? safeEstimate(records, asOf) : null;
    const stakes: Stake[] = [];
    const add = (kind: Stake['kind'], id: string, name: string, shares: number) => {
      const percent = percentOf(shares, totals[counted]) * (estimate?.remainder ?? 1);
      if (shares > 0) stakes.push({ kind, id, name, shares, percent });
    };

    for (const holder of holders) add('holder', holder.memberId, holder.name, holder[counted]);
    if (counted === 'outstanding') stakes.sort((a, b) => b.shares - a.shares);
    if (counted === 'fullyDiluted') add('pool', 'pool', 'Unallocated pool', totals.unallocated);
    for (const { safe, shares, percent } of estimate?.safes ?? []) {
      const name = `${memberName(records, safe.memberId)} (SAFE)`;
      stakes.push({ kind: 'safe', id: safe.id, name, shares, percent });
    }
    return { total: estimate?.totalShares ?? totals[counted], stakes };
  },
);

export interface Dilution {
  memberId: string;
  name: string;
  before: number;
  after: number;
}

/** Each holder's percentage of issued shares without and with a change; gainers come first. */
export function dilution(before: EntityRecords, after: EntityRecords, asOf: IsoDate): Dilution[] {
  const lines = new Map<string, Dilution>();
  for (const { id, name, percent } of ownershipView(after, asOf, 'issued').stakes) {
    lines.set(id, { memberId: id, name, before: 0, after: percent });
  }
  for (const { id, name, percent } of ownershipView(before, asOf, 'issued').stakes) {
    lines.set(id, { memberId: id, name, before: percent, after: lines.get(id)?.after ?? 0 });
  }
  const gains = (line: Dilution) => Number(line.after > line.before);
  return [...lines.values()].sort((a, b) => gains(b) - gains(a));
}
