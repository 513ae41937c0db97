import Big from 'big.js';
import type { Decimal } from '../../common';

export interface Ratio {
  newShares: number;
  oldShares: number;
}

const PRICE_PLACES = 12;

/** Rounds down. The product can pass 2^53, hence BigInt. */
export const scaleShares = (shares: number, { newShares, oldShares }: Ratio) =>
  Number((BigInt(shares) * BigInt(newShares)) / BigInt(oldShares));

export const scalePrice = (price: Decimal, ratios: readonly Ratio[]): Decimal =>
  ratios
    .reduce((scaled, ratio) => scaled.times(ratio.oldShares).div(ratio.newShares), new Big(price))
    .round(PRICE_PLACES)
    .toFixed();
