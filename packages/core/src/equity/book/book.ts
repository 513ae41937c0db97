import { formatDate, indexById, type Decimal, type IsoDate, type Violation } from '../../common';
import type { EntityRecordName, EntityRecords } from '../../records';
import type { OptionPool, ShareClass, ShareEventKind } from '../schemas';
import type { Account } from './account';
import type { Ratio } from './ratios';

export interface ClassBalance {
  shareClass: ShareClass;
  authorized: number;
  issued: number;
  treasury: number;
  pools: PoolBalance[];
  /** The row that last issued shares, or changed the limit or a reserve. */
  lastChangedBy: string;
}

interface PoolBalance {
  pool: OptionPool;
  reserved: number;
  granted: number;
}

export type LedgerKind =
  | ShareEventKind
  | 'grant'
  | 'exercise'
  | 'departure'
  | 'forfeiture'
  | 'split'
  | 'authorized'
  | 'pool';

/** One line of the ledger. Forfeitures and expiries that follow from dates have lines too. */
export interface LedgerEntry {
  kind: LedgerKind;
  date: IsoDate;
  /** The row that caused it. */
  source: { type: EntityRecordName; id: string };
  /** For a split, the class's issued shares after it; for a limit or a pool, the new total. */
  shares: number;
  /** What it added to the entity's issued shares. */
  issuedChange: number;
  /** How many of the shares were unvested. */
  unvested?: number;
  grantId?: string;
  memberId?: string;
  shareClassId?: string;
  toMemberId?: string;
  toShareClassId?: string;
  resultingShares?: number;
  pricePerShare?: Decimal | null;
  ratio?: Ratio;
}

/** `rowId` is the grant or event at fault; for a limit, the last one that took room. */
export type EquityViolation = Violation & { rowId?: string };

/** An entity's equity after its events have been applied in order. */
export interface Book {
  records: EntityRecords;
  classes: Map<string, ClassBalance>;
  pools: Map<string, PoolBalance>;
  /** By grant id, in order of grant date. */
  accounts: Map<string, Account>;
  /** Every ledger line but the grants, which are many and which only `ledger` needs. */
  entries: LedgerEntry[];
  violations: EquityViolation[];
}

export function openBook(records: EntityRecords): Book {
  const classes = new Map<string, ClassBalance>();
  for (const shareClass of records.shareClasses) {
    const { id, authorized } = shareClass;
    classes.set(id, {
      shareClass,
      authorized,
      issued: 0,
      treasury: 0,
      pools: [],
      lastChangedBy: id,
    });
  }
  const pools = new Map<string, PoolBalance>();
  for (const pool of records.optionPools) {
    const balance = { pool, reserved: pool.date ? 0 : pool.reserved, granted: 0 };
    pools.set(pool.id, balance);
    classes.get(pool.shareClassId)!.pools.push(balance);
  }
  return { records, classes, pools, accounts: new Map(), entries: [], violations: [] };
}

export const availableIn = ({ reserved, granted }: PoolBalance) => Math.max(0, reserved - granted);

export const unallocatedIn = ({ pools }: ClassBalance) =>
  pools.reduce((sum, pool) => sum + availableIn(pool), 0);

export const memberName = (records: EntityRecords, memberId: string) =>
  indexById(records.members).get(memberId)?.name ?? 'This person';

export function refuse(
  book: Book,
  code: string,
  { id: rowId, date }: { id: string; date: IsoDate | null },
  problem: string,
) {
  const when = date ? `On ${formatDate(date)}` : 'From the start';
  book.violations.push({ code, rowId, message: `${when}, ${problem}.` });
}
