import { formatNumber, LIMITS, type IsoDate } from '../../common';
import type { AuthorizedChange, Split } from '../schemas';
import { splitAccount } from './account';
import {
  availableIn,
  refuse,
  unallocatedIn,
  type Book,
  type ClassBalance,
  type LedgerEntry,
} from './book';
import { scaleShares } from './ratios';

export function changeAuthorized(book: Book, change: AuthorizedChange) {
  const { id, date, shareClassId, authorized } = change;
  Object.assign(book.classes.get(shareClassId)!, { authorized, lastChangedBy: id });
  book.entries.push({
    kind: 'authorized',
    date,
    source: { type: 'authorizedChanges', id },
    shares: authorized,
    issuedChange: 0,
    shareClassId,
  });
}

export function reservePool(
  book: Book,
  source: LedgerEntry['source'],
  { optionPoolId, date, reserved }: { optionPoolId: string; date: IsoDate; reserved: number },
) {
  const balance = book.pools.get(optionPoolId)!;
  const { shareClassId, name, date: opened } = balance.pool;
  if (opened && date < opened)
    return refuse(book, 'before_pool', { id: source.id, date }, `${name} did not exist yet`);
  balance.reserved = reserved;
  book.classes.get(shareClassId)!.lastChangedBy = source.id;
  book.entries.push({
    kind: 'pool',
    date,
    source,
    shares: reserved,
    issuedChange: 0,
    shareClassId,
  });
}

export function splitClass(book: Book, split: Split) {
  const { id, date, shareClassId } = split;
  const balance = book.classes.get(shareClassId)!;
  const authorized = scaleShares(balance.authorized, split);
  if (authorized > LIMITS.shares || scaleShares(balance.issued, split) > LIMITS.shares) {
    const problem = `the split would take ${balance.shareClass.name} past ${formatNumber(LIMITS.shares)}`;
    return refuse(book, 'too_many_shares', split, problem);
  }

  let issued = 0;
  for (const account of book.accounts.values()) {
    splitAccount(account, shareClassId, split, date);
    for (const lot of account.lots) if (lot.shareClassId === shareClassId) issued += lot.shares;
  }
  for (const pool of balance.pools) {
    const available = scaleShares(availableIn(pool), split);
    pool.reserved = scaleShares(pool.reserved, split);
    pool.granted = pool.reserved - available;
  }
  book.entries.push({
    kind: 'split',
    date,
    source: { type: 'splits', id },
    shares: issued,
    issuedChange: issued - balance.issued,
    shareClassId,
    ratio: split,
  });
  Object.assign(balance, { authorized, issued, treasury: scaleShares(balance.treasury, split) });
}

/** Whether the class and its pools are within their limits; says by how much if not. */
export function checkLimits(book: Book, balance: ClassBalance, date: IsoDate | null): boolean {
  const { shareClass, authorized, issued, pools, lastChangedBy: id } = balance;
  const overdrawn = pools.find(({ granted, reserved }) => granted > reserved);
  if (overdrawn) {
    const { pool, granted, reserved } = overdrawn;
    const problem = `${pool.name} would be ${formatNumber(granted - reserved)} over its reserve of ${formatNumber(reserved)}`;
    refuse(book, 'exceeds_pool', { id, date }, problem);
    return false;
  }
  const unallocated = unallocatedIn(balance);
  const excess = issued + unallocated - authorized;
  if (excess <= 0) return true;
  const inPool = unallocated > 0 ? ` and ${formatNumber(unallocated)} held for the pool` : '';
  const problem = `${shareClass.name} would exceed its ${formatNumber(authorized)} authorized by ${formatNumber(excess)}, with ${formatNumber(issued)} issued${inPool}`;
  refuse(book, 'exceeds_authorized', { id, date }, problem);
  return false;
}
