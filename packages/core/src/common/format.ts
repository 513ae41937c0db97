import Big from 'big.js';
import { dateParts, type IsoDate } from './dates';
import { roundToCents } from './decimal';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const monthName = (month: number) => MONTH_NAMES[month - 1]!;

// Intl would pass the digits through a float on Hermes, and is slow in long lists.
function groupThousands(digits: string): string {
  const [whole = '', fraction] = digits.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction === undefined ? grouped : `${grouped}.${fraction}`;
}

function dollars(amount: Big): string {
  const places = amount.abs().toFixed().split('.')[1]?.length ?? 0;
  const digits = amount.abs().toFixed(places === 1 ? 2 : places);
  return `${amount.lt(0) ? '-' : ''}$${groupThousands(digits)}`;
}

/** `4,000,000`; any decimal places are kept. */
export const formatNumber = (value: Big.BigSource) => groupThousands(new Big(value).toFixed());

/** `$4,000` or `$4,238.87`, rounded to the cent. */
export const formatMoney = (amount: Big.BigSource) => dollars(roundToCents(amount));

/** `$0.00001`: a price per share is never rounded. */
export const formatPrice = (price: Big.BigSource) => dollars(new Big(price));

/** `72.51%` or `60%`, from a value between 0 and 100. A sliver is never shown as nothing or all. */
export function formatPercent(percent: Big.BigSource): string {
  const rounded = new Big(percent).round(2, Big.roundHalfUp);
  if (rounded.eq(0) && rounded.lt(percent)) return '<0.01%';
  if (rounded.eq(100) && rounded.gt(percent)) return '>99.99%';
  return `${rounded.toFixed(rounded.round().eq(rounded) ? 0 : 2)}%`;
}

/** `Jan 6, 2027`. */
export function formatDate(date: IsoDate): string {
  const { year, month, day } = dateParts(date);
  return `${monthName(month).slice(0, 3)} ${day}, ${year}`;
}

/** `January 2027`. */
export function formatMonth(date: IsoDate): string {
  const { year, month } = dateParts(date);
  return `${monthName(month)} ${year}`;
}

/** For matching text whatever its letter case and accents. */
export const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
