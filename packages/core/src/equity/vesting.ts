import { addMonths, compareDates, dateParts, dayOfMonth, laterOf, type IsoDate } from '../common';
import type { Grant } from './schemas';

export type VestingTerms = Pick<
  Grant,
  | 'shares'
  | 'grantDate'
  | 'vestingStart'
  | 'vestingMonths'
  | 'cliffMonths'
  | 'vestingEveryMonths'
  | 'allocation'
  | 'tranches'
>;

export interface Tranche {
  date: IsoDate;
  shares: number;
}

export const hasVesting = (terms: Pick<VestingTerms, 'vestingMonths' | 'tranches'>) =>
  terms.tranches.length > 0 || Boolean(terms.vestingMonths);

const startOf = (terms: VestingTerms) => terms.vestingStart ?? terms.grantDate;

/** The day of a regular schedule's cliff, unless it had passed when the grant was made. */
export function cliffDate(terms: VestingTerms): IsoDate | null {
  if (!terms.cliffMonths || terms.tranches.length > 0) return null;
  const date = addMonths(startOf(terms), terms.cliffMonths);
  return date > terms.grantDate ? date : null;
}

/** Worked out directly, so that a cap table never has to list tranches. */
function vestedAfterMonths(terms: VestingTerms, elapsed: number): number {
  const { shares, vestingEveryMonths: every, allocation } = terms;
  const months = terms.vestingMonths ?? 0;
  if (elapsed >= months) return shares;
  if (elapsed < every || elapsed < (terms.cliffMonths ?? 0)) return 0;

  const done = Math.floor(elapsed / every);
  if (allocation === 'CUMULATIVE_ROUND_DOWN') return Math.floor((shares * done * every) / months);
  if (allocation === 'CUMULATIVE_ROUNDING') return Math.round((shares * done * every) / months);

  const steps = Math.ceil(months / every);
  const even = Math.floor(shares / steps) * done;
  const left = shares % steps;
  switch (allocation) {
    case 'FRONT_LOADED':
      return even + Math.min(left, done);
    case 'BACK_LOADED':
      return even + Math.max(0, left - (steps - done));
    case 'FRONT_LOADED_TO_SINGLE_TRANCHE':
      return even + left;
    case 'BACK_LOADED_TO_SINGLE_TRANCHE':
      return even;
  }
}

// Grants share few distinct days, and writing one out costs more than all of a tranche's sums.
const writtenDays = new Map<number, IsoDate>();

function vestingDay(monthsSinceYearZero: number, day: number): IsoDate {
  const key = monthsSinceYearZero * 32 + day;
  let date = writtenDays.get(key);
  if (date === undefined) writtenDays.set(key, (date = dayOfMonth(0, monthsSinceYearZero, day)));
  return date;
}

function wholeMonthsBetween(start: IsoDate, end: IsoDate): number {
  const from = dateParts(start);
  const to = dateParts(end);
  const months = (to.year - from.year) * 12 + to.month - from.month;
  return vestingDay(to.year * 12 + to.month, from.day) <= end ? months : months - 1;
}

/** What the terms alone have vested by the end of a day. Nothing vests before the grant exists. */
export function vestedOn(terms: VestingTerms, asOf: IsoDate, endedOn?: IsoDate): number {
  const date = endedOn && endedOn < asOf ? endedOn : asOf;
  if (date < terms.grantDate) return 0;
  if (!hasVesting(terms)) return terms.shares;
  if (terms.tranches.length === 0) {
    return vestedAfterMonths(terms, wholeMonthsBetween(startOf(terms), date));
  }
  let vested = 0;
  for (const tranche of terms.tranches) {
    if (tranche.date !== null && tranche.date <= date) vested += tranche.shares;
  }
  return vested;
}

function regularTranches(terms: VestingTerms, months: number): Tranche[] {
  const { year, month, day } = dateParts(startOf(terms));
  const tranches: Tranche[] = [];
  let vested = 0;
  for (let elapsed = terms.cliffMonths || 1; elapsed <= months; elapsed++) {
    const shares = vestedAfterMonths(terms, elapsed) - vested;
    if (shares === 0) continue;
    tranches.push({ date: vestingDay(year * 12 + month + elapsed, day), shares });
    vested += shares;
  }
  return tranches;
}

/** One tranche a day, with those from before the grant arriving on its date. */
function gathered(tranches: Tranche[], grantDate: IsoDate): Tranche[] {
  const byDate = new Map<IsoDate, number>();
  for (const { date, shares } of tranches) {
    const arrives = laterOf(date, grantDate);
    byDate.set(arrives, (byDate.get(arrives) ?? 0) + shares);
  }
  return [...byDate].map(([date, shares]) => ({ date, shares }));
}

/** The dated tranches that the terms give, in order, up to the day that service ended. */
export function vestingSchedule(terms: VestingTerms, endedOn?: IsoDate): Tranche[] {
  if (endedOn) return vestingSchedule(terms).filter(({ date }) => date <= endedOn);
  if (terms.tranches.length > 0) {
    const dated = terms.tranches.filter((tranche): tranche is Tranche => tranche.date !== null);
    dated.sort((a, b) => compareDates(a.date, b.date));
    return gathered(dated, terms.grantDate);
  }
  if (!terms.vestingMonths) return [{ date: terms.grantDate, shares: terms.shares }];
  const tranches = regularTranches(terms, terms.vestingMonths);
  return tranches[0]!.date < terms.grantDate ? gathered(tranches, terms.grantDate) : tranches;
}
