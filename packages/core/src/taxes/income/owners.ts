import Big from 'big.js';
import { addDays, daysBetween, memoize, type IsoDate } from '../../common';
import { ledger } from '../../equity';
import { directShares } from '../../ownership';
import type { EntityRecords } from '../../records';
import { ZERO } from '../calculators/amounts';
import { taxProfile } from './entity-year';

/** Stands for the owner among the ids of the entities that hold a share. */
export const ME = 'me';

export interface Owners {
  /** From 0 to 1, for me and for each of my entities. */
  shares: ReadonlyMap<string, Big>;
  basis: 'cap_table' | 'weighted' | 'later_cap_table' | 'assumed';
}

// Each day costs a replay of the ledger. Past this many, a month's changes count from its last.
const MOST_CHANGES = 24;

function daysOfChange(dates: IsoDate[], start: IsoDate, end: IsoDate) {
  const days = [...new Set(dates.filter((date) => date > start && date <= end))];
  if (days.length <= MOST_CHANGES) return days;
  return [...new Map(days.map((day) => [day.slice(0, 7), day])).values()];
}

function weightedShares(records: EntityRecords, spans: { from: IsoDate; days: number }[]) {
  const held = spans
    .map(({ from, days }) => ({ days, holders: directShares(records, from) }))
    .filter(({ holders }) => holders.length > 0);
  const allDays = held.reduce((total, { days }) => total + days, 0);
  const shares = new Map<string, Big>();
  for (const { days, holders } of held) {
    for (const { member, fraction } of holders) {
      const holder = member.linkedEntityId ?? (member.isMe ? ME : null);
      const part = fraction.times(days).div(allDays);
      if (holder) shares.set(holder, part.plus(shares.get(holder) ?? ZERO));
    }
  }
  return { shares, spansHeld: held.length };
}

/** With no cap table, the one entity named among its people holds it, or else I do. */
function assumedOwners({ members }: EntityRecords): Owners {
  const [only, ...others] = members.filter((member) => member.linkedEntityId || member.isMe);
  const holder = (others.length === 0 ? only?.linkedEntityId : null) ?? ME;
  return { shares: new Map([[holder, new Big(1)]]), basis: 'assumed' };
}

/** Who a year's profit belongs to, by outstanding shares and the days for which they were held. */
export const ownersIn = memoize((records: EntityRecords, year: number): Owners => {
  const { period, lastDay } = taxProfile(records, year);
  const dates = ledger(records).map((entry) => entry.date);
  const starts = [period.start, ...daysOfChange(dates, period.start, lastDay)];
  const { shares, spansHeld } = weightedShares(
    records,
    starts.map((from, index) => ({
      from,
      days: Math.max(daysBetween(from, starts[index + 1] ?? addDays(lastDay, 1)), 1),
    })),
  );
  if (spansHeld > 0) return { shares, basis: spansHeld > 1 ? 'weighted' : 'cap_table' };

  const firstLater = dates.find((date) => date > lastDay);
  const later = firstLater ? weightedShares(records, [{ from: firstLater, days: 1 }]) : null;
  return later?.spansHeld
    ? { shares: later.shares, basis: 'later_cap_table' }
    : assumedOwners(records);
});
