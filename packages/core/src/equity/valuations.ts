import Big from 'big.js';
import {
  addMonths,
  compareDates,
  maxOf,
  memoize,
  sumOf,
  type Decimal,
  type IsoDate,
} from '../common';
import type { EntityRecords } from '../records';
import type { Account } from './book/account';
import { priceOf } from './book/grant-steps';
import { scalePrice } from './book/ratios';
import type { Holding } from './cap-table';
import type { Valuation } from './schemas';

/** Treas. Reg. 1.409A-1(b)(5)(iv)(B). */
const MONTHS_A_VALUATION_LASTS = 12;

export const valuationGoodUntil = (valuationDate: IsoDate) =>
  addMonths(valuationDate, MONTHS_A_VALUATION_LASTS);

export const isValuationStale = (valuationDate: IsoDate, on: IsoDate) =>
  on > valuationGoodUntil(valuationDate);

/** Newest first; of two on one day, the one entered later. */
export const valuationHistory = memoize((valuations: readonly Valuation[]) =>
  [...valuations].reverse().sort((a, b) => compareDates(b.date, a.date)),
);

interface SharePrice {
  valuation: Valuation;
  /** Adjusted for splits since the valuation. */
  pricePerShare: Decimal;
}

/** The value of one share of a class, by the latest valuation on or before a day. */
export const sharePriceOn = memoize(
  (records: EntityRecords, shareClassId: string, date: IsoDate): SharePrice | null => {
    const valuation = valuationHistory(records.valuations).find(
      (each) => each.date <= date && (each.shareClassId ?? shareClassId) === shareClassId,
    );
    if (!valuation) return null;
    const splits = records.splits.filter(
      (split) =>
        split.shareClassId === shareClassId && split.date > valuation.date && split.date <= date,
    );
    return { valuation, pricePerShare: scalePrice(valuation.pricePerShare, splits) };
  },
);

/** The price or strike of one of today's shares; null where the grant names none. */
export function adjustedPrice({ grant, ratios }: Account): Decimal | null {
  const price = priceOf(grant);
  return price === null ? null : scalePrice(price, ratios);
}

/** A profits interest that names no hurdle shares only in growth since its grant. */
function hurdleOf(records: EntityRecords, { grant, kind, ratios }: Account): Decimal | null {
  if (kind !== 'profits_interest') return null;
  const hurdle =
    grant.hurdlePrice ?? sharePriceOn(records, grant.shareClassId, grant.grantDate)?.pricePerShare;
  return hurdle === undefined ? null : scalePrice(hurdle, ratios);
}

function holdingValue(records: EntityRecords, holding: Holding, date: IsoDate): Big | null {
  const { account, lot } = holding;
  const price = sharePriceOn(records, lot.shareClassId, date)?.pricePerShare;
  if (price === undefined) return null;
  const above = (floor: Decimal | null) => maxOf(new Big(price).minus(floor ?? 0), 0);
  const stock = above(hurdleOf(records, account));
  const option = above(account.kind === 'rsu' ? null : adjustedPrice(account));
  return stock
    .times(holding.vestedStock + holding.unvestedStock)
    .plus(option.times(holding.vestedOptions + holding.unvestedOptions));
}

/** At the latest valuation, options net of their strike. Null if a class has no valuation. */
export function valueOfHoldings(
  records: EntityRecords,
  holdings: readonly Holding[],
  date: IsoDate,
): Big | null {
  const values = holdings.map((holding) => holdingValue(records, holding, date));
  return values.every((value) => value !== null) ? sumOf(values) : null;
}
