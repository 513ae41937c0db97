import Big from 'big.js';
import { indexById, memoize, sumOf, type IsoDate } from '../common';
import { holdingsOn } from '../equity';
import type { Member } from '../people';
import type { EntityRecords, Portfolio } from '../records';

export interface DirectShare {
  member: Member;
  shares: number;
  /** Of the outstanding shares, from 0 to 1. */
  fraction: Big;
}

const FRACTION_PLACES = 20;

/** Who holds an entity's outstanding shares at the end of a day, largest first. */
export const directShares = memoize((records: EntityRecords, date: IsoDate): DirectShare[] => {
  const { byMember, total } = holdingsOn(records, date);
  const members = indexById(records.members);
  return [...byMember]
    .map(([memberId, shares]) => ({
      member: members.get(memberId)!,
      shares,
      fraction: new Big(shares).div(total),
    }))
    .sort((a, b) => b.shares - a.shares);
});

/** The holders who are me or one of my entities. Most cap tables need no replay to know of none. */
export const insideShares = memoize((records: EntityRecords, date: IsoDate): DirectShare[] => {
  const isInside = (member: Member) => member.isMe || member.linkedEntityId !== null;
  if (!records.members.some(isInside)) return [];
  return directShares(records, date).filter(({ member }) => isInside(member));
});

export const entitiesById = memoize(
  ({ entities }: Portfolio) => new Map(entities.map((records) => [records.entity.id, records])),
);

const lookThrough = memoize((portfolio: Portfolio, date: IsoDate) => {
  const known = new Map<string, Big>();
  return function shareOf(entityId: string): Big {
    const records = entitiesById(portfolio).get(entityId);
    if (records && !known.has(entityId)) {
      // The server refuses a circle, but a half-synced device can hold one for a moment.
      known.set(entityId, new Big(0));
      const parts = insideShares(records, date).map(({ member, fraction }) =>
        member.linkedEntityId ? fraction.times(shareOf(member.linkedEntityId)) : fraction,
      );
      known.set(entityId, sumOf(parts).round(FRACTION_PLACES));
    }
    return known.get(entityId) ?? new Big(0);
  };
});

/** My share from 0 to 1: what I hold myself, plus my share of what each of my entities holds. */
export const myShareOf = (portfolio: Portfolio, entityId: string, date: IsoDate): Big =>
  lookThrough(portfolio, date)(entityId);
