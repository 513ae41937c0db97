/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type IsoDate = string;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const MS_PER_DAY = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

export const toIsoDate = (year: number, month: number, day: number): IsoDate =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;

const digit = (date: IsoDate, index: number) => date.charCodeAt(index) - 48;

export function dateParts(date: IsoDate): DateParts {
  return {
    year: digit(date, 0) * 1000 + digit(date, 1) * 100 + digit(date, 2) * 10 + digit(date, 3),
    month: digit(date, 5) * 10 + digit(date, 6),
    day: digit(date, 8) * 10 + digit(date, 9),
  };
}

export const yearOf = (date: IsoDate) => dateParts(date).year;

export function daysInMonth(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : MONTH_LENGTHS[month - 1]!;
}

/** The given day of a month. Months outside 1 to 12 carry; a day past the end falls back to it. */
export function dayOfMonth(year: number, month: number, day: number): IsoDate {
  const carriedYear = year + Math.floor((month - 1) / 12);
  const carriedMonth = month - (carriedYear - year) * 12;
  return toIsoDate(
    carriedYear,
    carriedMonth,
    Math.min(day, daysInMonth(carriedYear, carriedMonth)),
  );
}

export function addMonths(date: IsoDate, months: number): IsoDate {
  const { year, month, day } = dateParts(date);
  return dayOfMonth(year, month + months, day);
}

function utcMidnight(date: IsoDate): number {
  const { year, month, day } = dateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  const moved = new Date(utcMidnight(date) + days * MS_PER_DAY);
  return toIsoDate(moved.getUTCFullYear(), moved.getUTCMonth() + 1, moved.getUTCDate());
}

/** Negative when `to` is before `from`. */
export const daysBetween = (from: IsoDate, to: IsoDate) =>
  (utcMidnight(to) - utcMidnight(from)) / MS_PER_DAY;

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate) => new Date(utcMidnight(date)).getUTCDay();

/** The calendar day that a moment falls on where the device is. */
export const localDateOf = (moment: Date): IsoDate =>
  toIsoDate(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

export const compareDates = (a: IsoDate, b: IsoDate) => (a < b ? -1 : a > b ? 1 : 0);
export const earlierOf = (a: IsoDate, b: IsoDate) => (a < b ? a : b);
export const laterOf = (a: IsoDate, b: IsoDate) => (a > b ? a : b);
