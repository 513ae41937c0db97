import type { IsoDate } from '../common';
import { taxClassificationOn, type TaxClassification } from '../entities';
import type { Member, MemberKind } from '../people';
import type { EntityRecords, Portfolio } from '../records';
import { directShares, entitiesById } from './shares';

const KIND_BY_CLASSIFICATION: Record<TaxClassification, MemberKind> = {
  c_corporation: 'corporation',
  s_corporation: 'corporation',
  partnership: 'partnership',
  disregarded: 'other',
  exempt: 'other',
};

/** What one of my entities is when it is a member of another. */
export const memberKindOf = (records: EntityRecords, date: IsoDate) =>
  KIND_BY_CLASSIFICATION[taxClassificationOn(records, date)];

/**
 * The holders of an S corporation that are corporations or partnerships, which IRC 1361(b)(1)(B)
 * does not allow. A disregarded entity is what its owner is.
 */
export function ineligibleHolders(portfolio: Portfolio, records: EntityRecords, date: IsoDate) {
  if (taxClassificationOn(records, date) !== 's_corporation') return [];

  function isIneligible(member: Member, path: EntityRecords[]): boolean {
    const holder = entitiesById(portfolio).get(member.linkedEntityId ?? '');
    if (holder && path.includes(holder)) return false;
    if (holder && taxClassificationOn(holder, date) === 'disregarded') {
      return directShares(holder, date).some((each) =>
        isIneligible(each.member, [...path, holder]),
      );
    }
    const kind = holder ? memberKindOf(holder, date) : member.kind;
    return !member.isMe && (kind === 'corporation' || kind === 'partnership');
  }

  return directShares(records, date)
    .map(({ member }) => member)
    .filter((member) => isIneligible(member, [records]));
}
