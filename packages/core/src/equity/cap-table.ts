import { memoize, type Decimal, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { holdingOf, type Holding } from './book/account';
import { availableIn, unallocatedIn } from './book/book';
import { replay } from './book/replay';
import type { OptionPool, ShareClass } from './schemas';

export const SHARE_BASES = ['issued', 'outstanding', 'fullyDiluted'] as const;
export type ShareBasis = (typeof SHARE_BASES)[number];
type ShareCounts = Record<ShareBasis, number>;

export type { Holding };

interface HolderLine extends ShareCounts {
  memberId: string;
  name: string;
  /** Of `issued`, so vested options count. */
  vested: number;
  holdings: Holding[];
}

interface ClassLine extends ShareCounts {
  shareClass: ShareClass;
  authorized: number;
  treasury: number;
  /** Neither issued nor reserved for a pool. */
  available: number;
}

export interface PoolLine {
  pool: OptionPool;
  reserved: number;
  granted: number;
  available: number;
}

export interface CapTable {
  asOf: IsoDate;
  totals: ShareCounts & { vested: number; unallocated: number };
  classes: ClassLine[];
  /** Those who hold something, largest first. */
  holders: HolderLine[];
  pools: PoolLine[];
}

const NO_HOLDINGS: Holding[] = [];

/** From 0 to 100. */
export const percentOf = (shares: number, total: number) => (total ? (shares * 100) / total : 0);

export const capTable = memoize((records: EntityRecords, asOf: IsoDate): CapTable => {
  const book = replay(records, asOf);
  const totals = { issued: 0, outstanding: 0, fullyDiluted: 0, vested: 0, unallocated: 0 };

  const classes = new Map<string, ClassLine>();
  for (const balance of book.classes.values()) {
    const { shareClass, authorized, issued, treasury } = balance;
    const unallocated = unallocatedIn(balance);
    const fullyDiluted = issued + unallocated;
    const available = authorized - fullyDiluted;
    const counts = { issued, outstanding: 0, fullyDiluted };
    classes.set(shareClass.id, { shareClass, authorized, treasury, available, ...counts });
    totals.issued += issued;
    totals.fullyDiluted += fullyDiluted;
    totals.unallocated += unallocated;
  }

  const lines = new Map<string, HolderLine>();
  for (const { id: memberId, name } of records.members) {
    const holdings = NO_HOLDINGS;
    lines.set(memberId, {
      memberId,
      name,
      issued: 0,
      outstanding: 0,
      fullyDiluted: 0,
      vested: 0,
      holdings,
    });
  }
  const holders: HolderLine[] = [];
  for (const account of book.accounts.values()) {
    for (const lot of account.lots) {
      if (lot.shares === 0) continue;
      const holder = lines.get(lot.memberId)!;
      const holding = holdingOf(account, lot, asOf);
      const stock = holding.vestedStock + holding.unvestedStock;
      const vested = holding.vestedStock + holding.vestedOptions;
      if (holder.holdings === NO_HOLDINGS) {
        // Most people have one holding, and pushing to an empty list reserves room for many.
        holder.holdings = [holding];
        holders.push(holder);
      } else holder.holdings.push(holding);
      holder.issued += lot.shares;
      holder.fullyDiluted += lot.shares;
      holder.outstanding += stock;
      holder.vested += vested;
      classes.get(lot.shareClassId)!.outstanding += stock;
      totals.outstanding += stock;
      totals.vested += vested;
    }
  }

  return {
    asOf,
    totals,
    classes: [...classes.values()],
    holders: holders.sort((a, b) => b.issued - a.issued),
    pools: [...book.pools.values()].map((pool) => ({ ...pool, available: availableIn(pool) })),
  };
});

export interface Holdings {
  byMember: ReadonlyMap<string, number>;
  total: number;
}

/** Stock actually held at the end of a day: what ownership and tax shares go by. */
export const holdingsOn = memoize((records: EntityRecords, date: IsoDate): Holdings => {
  const { holders, totals } = capTable(records, date);
  const byMember = new Map<string, number>();
  for (const { memberId, outstanding } of holders) {
    if (outstanding > 0) byMember.set(memberId, outstanding);
  }
  return { byMember, total: totals.outstanding };
});

interface DelawareShareCounts {
  issued: number;
  classes: { name: string; authorized: number; parValue: Decimal | null; issued: number }[];
}

/** Delaware's "issued" is outstanding plus treasury. */
export function delawareShareCounts(records: EntityRecords, date: IsoDate): DelawareShareCounts {
  const classes = capTable(records, date).classes.map((line) => ({
    name: line.shareClass.name,
    authorized: line.authorized,
    parValue: line.shareClass.parValue,
    // Past the limit, later grants can only have come out of the treasury.
    issued: Math.min(line.outstanding + line.treasury, line.authorized),
  }));
  return { classes, issued: classes.reduce((sum, { issued }) => sum + issued, 0) };
}

const holdersById = memoize(
  ({ holders }: CapTable) => new Map(holders.map((holder) => [holder.memberId, holder])),
);

/** Undefined for someone who holds nothing that day. */
export const holderOn = (records: EntityRecords, memberId: string, date: IsoDate) =>
  holdersById(capTable(records, date)).get(memberId);

/** How much of one grant someone holds that day, in all classes together. */
export function heldOfGrant(
  records: EntityRecords,
  memberId: string,
  grantId: string,
  date: IsoDate,
) {
  const holdings = holderOn(records, memberId, date)?.holdings ?? [];
  return holdings.reduce(
    (sum, { account, lot }) => sum + (account.grant.id === grantId ? lot.shares : 0),
    0,
  );
}
