import Big from 'big.js';
import {
  addDays,
  formatNumber,
  sumOf,
  type Decimal,
  type IsoDate,
  type Violation,
} from '../common';
import type { Change, EntityRecords } from '../records';
import { capTable, holdingsOn, type Holding } from './cap-table';

const UNITS_IN_ALL = 1_000_000;
const UNITS_PER_PERCENT = UNITS_IN_ALL / 100;
// Three owners of 33.33% are equal thirds.
const LEAST_TOTAL = '99.99';

interface OwnerPercent {
  memberId: string;
  percent: Decimal;
}

const unitsOf = (percent: Decimal) => new Big(percent).times(UNITS_PER_PERCENT);

export const percentOfUnits = (units: number): Decimal =>
  new Big(units).div(UNITS_PER_PERCENT).toFixed();

/** The owners are kept as plain percentages, so no share count should be shown. */
export const usesPercentages = (records: EntityRecords) =>
  records.shareClasses.some((shareClass) => shareClass.isPercentage);

/** False once the entity has a class of real shares or units. */
export const canUsePercentages = (records: EntityRecords) =>
  records.shareClasses.every((shareClass) => shareClass.isPercentage);

/** The percentages as they were entered. */
export const percentagesOn = (records: EntityRecords, date: IsoDate): OwnerPercent[] =>
  [...holdingsOn(records, date).byMember].map(([memberId, units]) => ({
    memberId,
    percent: percentOfUnits(units),
  }));

export function checkPercentages(percents: readonly Decimal[]): Violation[] {
  const refusal = (message: string) => [{ code: 'invalid_percentages', message }];
  if (percents.some((percent) => !unitsOf(percent).mod(1).eq(0))) {
    return refusal('Use at most 4 decimal places');
  }
  const total = sumOf(percents);
  if (total.gte(LEAST_TOTAL) && total.lte(100)) return [];
  return refusal(`The percentages add up to ${formatNumber(total)}%, not 100%`);
}

function cancellations(holdings: readonly Holding[], units: number) {
  let left = units;
  return holdings.flatMap(({ account, lot }) => {
    const shares = Math.min(left, lot.shares);
    left -= shares;
    return shares > 0 ? [{ grantId: account.grant.id, memberId: lot.memberId, shares }] : [];
  });
}

/**
 * Makes these the owners from `date` on. What was entered for that day or later is replaced, so
 * the first date corrects a mistake and a later one records a change.
 */
export function percentageChanges(
  records: EntityRecords,
  { owners, date }: { owners: readonly OwnerPercent[]; date: IsoDate },
  newId: () => string,
): Change[] {
  const entityId = records.entity.id;
  const existing = records.shareClasses.find((shareClass) => shareClass.isPercentage);
  const shareClassId = existing?.id ?? newId();
  const changes: Change[] = [];
  if (!existing) {
    const fields = { entityId, name: 'Ownership', authorized: UNITS_IN_ALL, isPercentage: true };
    changes.push({ op: 'create', type: 'shareClasses', id: shareClassId, fields });
  }
  for (const { id, date: on } of records.shareEvents) {
    if (on >= date) changes.push({ op: 'delete', type: 'shareEvents', id });
  }
  for (const { id, grantDate } of records.grants) {
    if (grantDate >= date) changes.push({ op: 'delete', type: 'grants', id });
  }

  const toGrant = new Map<string, number>();
  for (const { memberId, percent } of owners) {
    toGrant.set(memberId, (toGrant.get(memberId) ?? 0) + unitsOf(percent).toNumber());
  }
  for (const { memberId, issued, holdings } of capTable(records, addDays(date, -1)).holders) {
    const gained = (toGrant.get(memberId) ?? 0) - issued;
    toGrant.set(memberId, gained);
    for (const cancelled of cancellations(holdings, -gained)) {
      const fields = { entityId, kind: 'cancellation', date, ...cancelled } as const;
      changes.push({ op: 'create', type: 'shareEvents', id: newId(), fields });
    }
  }
  for (const [memberId, shares] of toGrant) {
    const fields = { entityId, memberId, shareClassId, shares, grantDate: date };
    if (shares > 0) {
      changes.push({
        op: 'create',
        type: 'grants',
        id: newId(),
        fields: { ...fields, kind: 'units' },
      });
    }
  }
  return changes;
}
