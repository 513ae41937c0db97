import { compareDates, type IsoDate } from '../../common';
import { isOptionKind, kindOf, type Departure, type Grant, type GrantKind } from '../schemas';
import { vestedOn, vestingSchedule, type Tranche } from '../vesting';
import { scaleShares, type Ratio } from './ratios';

/** The part of one grant that one person holds in one class. */
export interface Lot {
  memberId: string;
  shareClassId: string;
  /** Stock, unexercised options and unvested RSUs together. */
  shares: number;
}

/** All that has become of one grant. Counts are in today's shares, after any splits. */
export interface Account {
  grant: Grant;
  kind: GrantKind;
  /** The first is the grant's own holder and class. */
  lots: Lot[];
  /** The lot with the unexercised options and whatever is unvested. */
  home: Lot;
  options: number;
  /** Where the schedule now stops: shares taken back or accelerated come off its end. */
  vestingTarget: number;
  /** The splits and conversions between the grant's own numbers and the home lot's. */
  ratios: readonly Ratio[];
  accelerations: readonly Tranche[];
  /** Where unvested shares and unexercised options go back to. */
  optionPoolId: string | null;
  departure: Departure | null;
  lastExerciseDay: IsoDate | null;
}

/** A lot on a day, in four parts that add up to its shares. */
export interface Holding {
  account: Account;
  lot: Lot;
  vestedStock: number;
  unvestedStock: number;
  vestedOptions: number;
  /** Unvested RSUs count here: like options, they are not stock yet. */
  unvestedOptions: number;
}

const NONE: readonly never[] = [];

export function openAccount(grant: Grant): Account {
  const kind = kindOf(grant);
  const isOption = isOptionKind(kind);
  const home = { memberId: grant.memberId, shareClassId: grant.shareClassId, shares: grant.shares };
  return {
    grant,
    kind,
    lots: [home],
    home,
    options: isOption ? grant.shares : 0,
    vestingTarget: grant.shares,
    ratios: NONE,
    accelerations: NONE,
    optionPoolId: grant.optionPoolId,
    departure: null,
    lastExerciseDay: isOption ? grant.expirationDate : null,
  };
}

export const findLot = (account: Account, memberId: string, shareClassId: string) =>
  account.lots.find((lot) => lot.memberId === memberId && lot.shareClassId === shareClassId);

function scheduledBy({ grant, departure, ratios }: Account, date: IsoDate): number {
  return ratios.reduce(scaleShares, vestedOn(grant, date, departure?.date));
}

const unvestedOn = (account: Account, date: IsoDate) =>
  Math.max(0, account.vestingTarget - scheduledBy(account, date));

/** What has vested and will vest, after accelerations, buy-backs, a departure and splits. */
export function tranchesOf(account: Account): (Tranche & { isAccelerated: boolean })[] {
  let vested = 0;
  const scheduled = vestingSchedule(account.grant, account.departure?.date).map(({ date }) => {
    const shares = Math.min(scheduledBy(account, date), account.vestingTarget) - vested;
    vested += shares;
    return { date, shares, isAccelerated: false };
  });
  return [...scheduled, ...account.accelerations.map((each) => ({ ...each, isAccelerated: true }))]
    .filter(({ shares }) => shares > 0)
    .sort((a, b) => compareDates(a.date, b.date));
}

/** Exercises take the earliest-vesting shares, so the options left are the last to vest. */
export function holdingOf(account: Account, lot: Lot, date: IsoDate): Holding {
  const isHome = lot === account.home;
  const unvested = isHome ? unvestedOn(account, date) : 0;
  const options = account.kind === 'rsu' ? unvested : isHome ? account.options : 0;
  const unvestedOptions = Math.min(unvested, options);
  const unvestedStock = unvested - unvestedOptions;
  return {
    account,
    lot,
    vestedStock: lot.shares - options - unvestedStock,
    unvestedStock,
    vestedOptions: options - unvestedOptions,
    unvestedOptions,
  };
}

/** Scales the schedule along with the home lot, whose shares must be scaled already. */
export function scaleVesting(account: Account, ratio: Ratio, date: IsoDate) {
  account.ratios = [...account.ratios, ratio];
  account.accelerations = account.accelerations.map((tranche) => ({
    ...tranche,
    shares: scaleShares(tranche.shares, ratio),
  }));
  // Rounding must not leave more unvested than is held.
  account.vestingTarget = Math.min(
    scaleShares(account.vestingTarget, ratio),
    scheduledBy(account, date) + account.home.shares,
  );
}

export function splitAccount(account: Account, shareClassId: string, ratio: Ratio, date: IsoDate) {
  for (const lot of account.lots) {
    if (lot.shareClassId !== shareClassId) continue;
    const options = lot === account.home ? account.options : 0;
    const scaledOptions = scaleShares(options, ratio);
    lot.shares = scaleShares(lot.shares - options, ratio) + scaledOptions;
    if (lot !== account.home) continue;
    account.options = scaledOptions;
    scaleVesting(account, ratio, date);
  }
}
