import { compareDates, memoize, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import type { LedgerEntry } from './book/book';
import { priceOf } from './book/grant-steps';
import { bookOn, END_OF_TIME } from './book/replay';
import type { Grant } from './schemas';

const grantEntry = (grant: Grant): LedgerEntry => ({
  kind: 'grant',
  date: grant.grantDate,
  source: { type: 'grants', id: grant.id },
  shares: grant.shares,
  issuedChange: grant.shares,
  grantId: grant.id,
  memberId: grant.memberId,
  shareClassId: grant.shareClassId,
  pricePerShare: priceOf(grant),
});

const opensItsDay = ({ kind }: LedgerEntry) =>
  kind === 'split' || kind === 'authorized' || kind === 'pool';

const ledgerUntil = memoize((records: EntityRecords, until: IsoDate): readonly LedgerEntry[] => {
  const { accounts, entries } = bookOn(records, until);
  return [
    ...entries.filter(opensItsDay),
    ...Array.from(accounts.values(), ({ grant }) => grantEntry(grant)),
    ...entries.filter((entry) => !opensItsDay(entry)),
  ].sort((a, b) => compareDates(a.date, b.date));
});

/** What happened to the entity's equity up to the end of a day, oldest first. */
export const ledger = (records: EntityRecords, until = END_OF_TIME) => ledgerUntil(records, until);
