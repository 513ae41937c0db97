import Big from 'big.js';

export type OcfObject = { object_type: string; id: string } & Record<string, unknown>;

/** The format keeps ten decimal places. */
export const numeric = (value: Big.BigSource) => new Big(value).round(10).toFixed();

export const usd = (amount: Big.BigSource) => ({ amount: numeric(amount), currency: 'USD' });

export const usdIfAny = (amount: string | null) => (amount === null ? undefined : usd(amount));
