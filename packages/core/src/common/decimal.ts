import Big from 'big.js';

/** Money, a price or a rate in plain digits, such as `0.00001`. */
export type Decimal = string;

export const sumOf = (values: Iterable<Big.BigSource>): Big => {
  let total = new Big(0);
  for (const value of values) total = total.plus(value);
  return total;
};

export const maxOf = (a: Big.BigSource, b: Big.BigSource): Big => new Big(new Big(a).gt(b) ? a : b);
export const minOf = (a: Big.BigSource, b: Big.BigSource): Big => new Big(new Big(a).lt(b) ? a : b);

/** Half a cent rounds away from zero. */
export const roundToCents = (amount: Big.BigSource): Big =>
  new Big(amount).round(2, Big.roundHalfUp);

export const toDecimal = (value: Big.BigSource): Decimal => new Big(value).toFixed();
