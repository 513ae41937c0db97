import { compareDates, foldText, type IsoDate } from '@entitybook/core/common';
import {
  ledger,
  memberName,
  ownershipView,
  type Grant,
  type LedgerEntry,
  type OwnershipBasis,
  type Stake,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';

export type ListItem = { key: string } & (
  { stake: Stake } | { grant: Grant } | { entry: LedgerEntry }
);

interface Listing {
  records: EntityRecords;
  view: 'summary' | 'holders' | 'grants' | 'ledger';
  asOf: IsoDate;
  isToday: boolean;
  basis: OwnershipBasis;
  query: string;
}

/** Today's lists hold what was entered for a later date too, so that it can be found and edited. */
export function listItems({ records, view, asOf, isToday, basis, query }: Listing): ListItem[] {
  const wanted = foldText(query);
  const matches = (name: string) => !wanted || foldText(name).includes(wanted);
  const involves = (memberId?: string) => matches(memberId ? memberName(records, memberId) : '');

  switch (view) {
    case 'summary':
      return [];
    case 'holders':
      return ownershipView(records, asOf, basis)
        .stakes.filter(({ name }) => matches(name))
        .map((stake) => ({ key: stake.id, stake }));
    case 'grants':
      return records.grants
        .filter((grant) => (isToday || grant.grantDate <= asOf) && involves(grant.memberId))
        .sort((a, b) => compareDates(b.grantDate, a.grantDate))
        .map((grant) => ({ key: grant.id, grant }));
    case 'ledger':
      return ledger(records)
        .filter((entry) => entry.date <= asOf || (isToday && !isDerived(entry)))
        .filter((entry) => involves(entry.memberId) || involves(entry.toMemberId))
        .map((entry) => ({ key: entryKey(entry), entry }))
        .reverse();
  }
}

/** An expiry that follows from a grant's dates: before its day it is only a forecast. */
export const isDerived = ({ kind, source }: LedgerEntry) =>
  kind === 'expiry' && source.type === 'grants';

export const entryKey = ({ kind, source, grantId }: LedgerEntry) =>
  `${kind}:${source.id}:${grantId}`;
