import { compareDates, earlierOf, laterOf, memoize, type IsoDate } from '../common';
import { holdingsOn } from '../equity/cap-table';
import { identityOf, isFormer } from '../people/identity';
import type { EntityRecords } from '../records';
import { isAbroad, type TaxClassification } from './schemas';

export interface TaxStatus {
  classification: TaxClassification;
  /** Nothing was recorded for this day, so the type and the owners decided. */
  isDefault: boolean;
  effectiveDate: IsoDate | null;
}

/** By the cap table, or by the members' roles while there is none. */
function countOwners(records: EntityRecords, date: IsoDate): number {
  const [first, ...others] = records.grants.map((grant) => grant.grantDate);
  const holdings = first && holdingsOn(records, laterOf(date, others.reduce(earlierOf, first)));
  const owners = records.members.filter((member) =>
    holdings
      ? holdings.byMember.has(member.id)
      : ['founder', 'llc_member'].includes(member.role) && !isFormer(member, date),
  );
  return new Set(owners.map(identityOf)).size;
}

/** 26 CFR 301.7701-3(b). */
function defaultClassification(records: EntityRecords, date: IsoDate): TaxClassification {
  switch (records.entity.type) {
    case 'C-corp':
      return 'c_corporation';
    case 'S-corp':
      return 's_corporation';
    case 'LP':
      return 'partnership';
    case 'nonprofit':
      return 'exempt';
    default:
      if (isAbroad(records.entity.jurisdiction)) return 'c_corporation';
      return countOwners(records, date) > 1 ? 'partnership' : 'disregarded';
  }
}

/** A day before formation is answered as the day of formation. */
export const taxStatusOn = memoize((records: EntityRecords, date: IsoDate): TaxStatus => {
  const day = laterOf(date, records.entity.formationDate ?? date);
  const recorded = records.entity.taxClassifications
    .filter(({ effectiveDate }) => (effectiveDate ?? day) <= day)
    .sort((a, b) => compareDates(b.effectiveDate ?? '', a.effectiveDate ?? ''))[0];
  if (recorded) return { ...recorded, isDefault: false };
  return {
    classification: defaultClassification(records, day),
    isDefault: true,
    effectiveDate: null,
  };
});

export const taxClassificationOn = (records: EntityRecords, date: IsoDate) =>
  taxStatusOn(records, date).classification;
