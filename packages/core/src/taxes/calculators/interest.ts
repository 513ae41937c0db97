import Big from 'big.js';
import {
  addDays,
  dateParts,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  earlierOf,
  sumOf,
  yearOf,
  type IsoDate,
} from '../../common';
import { EARLIER_UNDERPAYMENT_RATES_PCT, FEDERAL_YEARS } from '../law/federal';
import { percentOf, type Amount } from './amounts';
import { fifteenthOfMonth, type PayerKind } from './due-dates';

interface InterestPeriod {
  from: IsoDate;
  to: IsoDate;
  days: number;
  ratePct: number;
  /** The IRS rate for these days is not in the table, so the nearest one stands in. */
  isAssumed: boolean;
  principal: Big;
  interest: Big;
}

const FIRST_RATE_YEAR = Math.min(...Object.keys(EARLIER_UNDERPAYMENT_RATES_PCT).map(Number));
const QUARTERLY_RATES = [
  ...Object.values(EARLIER_UNDERPAYMENT_RATES_PCT),
  ...Object.values(FEDERAL_YEARS).map((table) => table.underpaymentRatesPct),
].flat();

function rateOf(year: number, quarter: number) {
  const wanted = (year - FIRST_RATE_YEAR) * 4 + quarter - 1;
  const nearest = Math.min(Math.max(wanted, 0), QUARTERLY_RATES.length - 1);
  return { ratePct: QUARTERLY_RATES[nearest]!, isAssumed: nearest !== wanted };
}

export interface Underpayment {
  payer: PayerKind;
  yearEnd: IsoDate;
  amount: Amount;
  dueDate: IsoDate;
  paidDate: IsoDate;
}

/** Simple interest by calendar quarter, until payment or the 15th of month 4 after year end. */
export function underpaymentInterest({ payer, yearEnd, amount, dueDate, paidDate }: Underpayment) {
  const lastDay = earlierOf(paidDate, fifteenthOfMonth(yearEnd, 5).nominal);
  const periods: InterestPeriod[] = [];
  for (let from = addDays(dueDate, 1); from <= lastDay;) {
    const { year, month } = dateParts(from);
    const quarter = Math.ceil(month / 3);
    const to = earlierOf(lastDay, dayOfMonth(year, quarter * 3, 31));
    // IRC 6621(b)(2)(B): an individual's last 15 days keep the January to March rate.
    const rate = rateOf(year, payer === 'individual' && year > yearOf(yearEnd) ? 1 : quarter);
    const days = daysBetween(from, to) + 1;
    const daysInYear = daysInMonth(year, 2) === 29 ? 366 : 365;
    const interest = percentOf(amount, rate.ratePct).times(days).div(daysInYear);
    periods.push({ from, to, days, ...rate, principal: new Big(amount), interest });
    from = addDays(to, 1);
  }
  return {
    periods,
    days: periods.reduce((total, period) => total + period.days, 0),
    interest: sumOf(periods.map((period) => period.interest)),
  };
}

interface DatedAmount {
  date: IsoDate;
  amount: Big;
}

/**
 * Applies payments, in date order, to the oldest unpaid installment, and lists the parts paid
 * late. What is still unpaid counts as paid on `today`.
 */
export function lateParts(
  installments: readonly DatedAmount[],
  payments: readonly DatedAmount[],
  today: IsoDate,
) {
  const unspent = payments.map(({ date, amount }) => ({ date, amount }));
  const parts: Pick<Underpayment, 'amount' | 'dueDate' | 'paidDate'>[] = [];
  for (const { date: dueDate, amount } of installments) {
    let unpaid = amount;
    for (const payment of [...unspent, { date: today, amount }]) {
      const applied = payment.amount.lt(unpaid) ? payment.amount : unpaid;
      payment.amount = payment.amount.minus(applied);
      unpaid = unpaid.minus(applied);
      const paidDate = earlierOf(payment.date, today);
      if (applied.gt(0) && paidDate > dueDate) parts.push({ amount: applied, dueDate, paidDate });
    }
  }
  return parts;
}
