import Big from 'big.js';
import { roundToCents } from '../../common';

export type Amount = Big.BigSource;

export const ZERO = new Big(0);

export const percentOf = (amount: Amount, percent: Amount) =>
  new Big(amount).times(percent).times('0.01');

export const atLeastZero = (amount: Big) => (amount.gt(0) ? amount : ZERO);

/** Whole cents from running totals. Rounding the totals makes the parts add up exactly. */
export function partsOfRunningTotals(totals: readonly Big[]): Big[] {
  const rounded = totals.map(roundToCents);
  return rounded.map((total, index) => total.minus(rounded[index - 1] ?? 0));
}

export function runningTotals(parts: readonly Big[]): Big[] {
  let total = ZERO;
  return parts.map((part) => (total = total.plus(part)));
}

/** `amount` × `part` ÷ `whole`, and nothing where there is no whole. */
export const proRata = (amount: Big, part: Big, whole: Big) =>
  whole.eq(0) ? ZERO : amount.times(part).div(whole);
