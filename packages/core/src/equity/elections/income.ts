import Big from 'big.js';
import {
  daysBetween,
  formatDate,
  formatMoney,
  formatNumber,
  formatPrice,
  maxOf,
  sumOf,
  type Decimal,
  type Working,
} from '../../common';
import type { EntityRecords } from '../../records';
import { holdingOf, tranchesOf } from '../book/account';
import { bookOn } from '../book/replay';
import { kindOf } from '../schemas';
import { isValuationStale, sharePriceOn } from '../valuations';
import type { Tranche } from '../vesting';
import { pricePaidOf, type Election } from './elections';

const DAYS_IN_YEAR = 365.25;
const SHOWN_PLACES = 8;

interface IncomeFacts {
  shares: number;
  pricePaidPerShare: Big.BigSource;
  fmvAtTransfer: Big.BigSource;
  elected: boolean;
  vesting?: readonly { shares: number; fmv: Big.BigSource }[];
}

/** Treas. Reg. 1.83-1(a) and 1.83-2(a). */
export function transferIncome(facts: IncomeFacts) {
  const { shares, pricePaidPerShare, fmvAtTransfer, elected, vesting = [] } = facts;
  const spread = (fmv: Big.BigSource, count: number) =>
    maxOf(new Big(fmv).minus(pricePaidPerShare), 0).times(count);
  const incomeAtTransfer = spread(fmvAtTransfer, elected ? shares : 0);
  const incomeAtVesting = sumOf(
    elected ? [] : vesting.map((each) => spread(each.fmv, each.shares)),
  );
  const paid = new Big(pricePaidPerShare).times(shares);
  return {
    incomeAtTransfer,
    incomeAtVesting,
    basis: paid.plus(incomeAtTransfer).plus(incomeAtVesting),
  };
}

/** The value of one share at the transfer, and where it came from. Null if nothing says. */
function valueAtTransfer(records: EntityRecords, election: Election) {
  const { row, grant, transferDate } = election;
  if (row.fairMarketValue !== null) return { fmv: row.fairMarketValue, from: 'As you entered it.' };
  if (kindOf(grant) === 'profits_interest') {
    return { fmv: '0', from: 'A profits interest has no liquidation value when it is granted.' };
  }
  const price = sharePriceOn(records, grant.shareClassId, transferDate);
  if (price) {
    const { date } = price.valuation;
    const age = isValuationStale(date, transferDate) ? ', then over 12 months old' : '';
    return { fmv: price.pricePerShare, from: `The valuation of ${formatDate(date)}${age}.` };
  }
  const paid = pricePaidOf(election);
  if (paid.eq(0)) return null;
  return {
    fmv: paid.toFixed(),
    from: 'The price paid, as no valuation is on record for that day.',
  };
}

interface ElectionIncome {
  fmv: Decimal;
  fmvSource: string;
  pricePaid: Decimal;
  totalValue: Big;
  totalPaid: Big;
  income: Big;
}

/** What the election puts in income; null until the shares' value is known. */
export function electionIncome(records: EntityRecords, election: Election): ElectionIncome | null {
  const value = valueAtTransfer(records, election);
  if (!value) return null;
  const { shares } = election;
  const pricePaidPerShare = pricePaidOf(election);
  const facts = { shares, pricePaidPerShare, fmvAtTransfer: value.fmv, elected: true };
  return {
    fmv: new Big(value.fmv).round(12).toFixed(),
    fmvSource: value.from,
    pricePaid: pricePaidPerShare.round(12).toFixed(),
    totalValue: new Big(value.fmv).times(shares),
    totalPaid: pricePaidPerShare.times(shares),
    income: transferIncome(facts).incomeAtTransfer,
  };
}

/** When the election's shares were due to vest, as things stood on the day of the transfer. */
function coveredTranches(records: EntityRecords, { grant, transferDate, shares }: Election) {
  const account = bookOn(records, transferDate).accounts.get(grant.id)!;
  let earlier = Math.max(0, holdingOf(account, account.home, transferDate).unvestedStock - shares);
  let left = shares;
  const covered: Tranche[] = [];
  for (const tranche of tranchesOf(account)) {
    if (tranche.date <= transferDate) continue;
    const taken = Math.min(left, Math.max(0, tranche.shares - earlier));
    earlier = Math.max(0, earlier - tranche.shares);
    left -= taken;
    if (taken > 0) covered.push({ date: tranche.date, shares: taken });
  }
  return { covered, undated: left };
}

interface IncomeComparison {
  withElection: Big;
  withoutElection: Big;
  working: Working;
}

/** Income with the election beside income without it, if the value grows at a yearly rate. */
export function compareIncome(
  records: EntityRecords,
  election: Election,
  growthPct: number,
): IncomeComparison | null {
  const elected = electionIncome(records, election);
  if (!elected) return null;
  const { fmv, fmvSource, pricePaid, income } = elected;
  const { shares, transferDate } = election;
  const { covered, undated } = coveredTranches(records, election);
  const grown = covered.map((tranche) => {
    const years = daysBetween(transferDate, tranche.date) / DAYS_IN_YEAR;
    const factor = Math.min((1 + growthPct / 100) ** years, Number.MAX_SAFE_INTEGER);
    return { ...tranche, fmv: new Big(fmv).times(factor) };
  });
  const { incomeAtVesting } = transferIncome({
    shares,
    pricePaidPerShare: pricePaid,
    fmvAtTransfer: fmv,
    elected: false,
    vesting: [...grown, { shares: undated, fmv }],
  });

  const last = grown[grown.length - 1];
  const steps = [
    { label: 'Unvested at the transfer', value: formatNumber(shares) },
    { label: 'Value of each', value: formatPrice(fmv), detail: fmvSource },
    { label: 'Paid for each', value: formatPrice(pricePaid) },
    {
      label: 'Income with the election',
      value: formatMoney(income),
      detail: 'Value less price, never below zero, times the count.',
    },
    ...(last
      ? [
          {
            label: `Value of each on ${formatDate(last.date)}`,
            value: formatPrice(last.fmv.round(SHOWN_PLACES)),
            detail: `At ${formatNumber(growthPct)}% a year, compounded, on the last vesting day.`,
          },
        ]
      : []),
    {
      label: 'Income without it',
      value: formatMoney(incomeAtVesting),
      detail: 'For each tranche, its value on the day it vests less its price.',
    },
  ];
  const notes = [
    'These are amounts of income, not of tax. Tax paid on an election is not refunded if the shares are forfeited.',
    ...(undated > 0
      ? [`${formatNumber(undated)} have no vesting date, and count with no growth.`]
      : []),
    ...(kindOf(election.grant) === 'iso'
      ? ['For an ISO this income counts only toward the alternative minimum tax.']
      : []),
  ];
  const working = { title: '83(b) income', steps, notes, source: 'Treas. Reg. 1.83-1 and 1.83-2' };
  return { withElection: income, withoutElection: incomeAtVesting, working };
}
