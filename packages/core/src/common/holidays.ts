import { addDays, toIsoDate, weekdayOf, yearOf, type IsoDate } from './dates';

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;

/** District of Columbia legal holidays: D.C. Code 28-2701, checked 2027-01-06. */
const FIXED_HOLIDAYS = [
  { month: 1, day: 1, since: 0 },
  { month: 4, day: 16, since: 2005 },
  { month: 6, day: 19, since: 2021 },
  { month: 7, day: 4, since: 0 },
  { month: 11, day: 11, since: 0 },
  { month: 12, day: 25, since: 0 },
];

/** Each falls on the first such weekday on or after `earliest`. */
const FLOATING_HOLIDAYS = [
  { month: 1, earliest: 15, weekday: MONDAY },
  { month: 2, earliest: 15, weekday: MONDAY },
  { month: 5, earliest: 25, weekday: MONDAY },
  { month: 9, earliest: 1, weekday: MONDAY },
  { month: 10, earliest: 8, weekday: MONDAY },
  { month: 11, earliest: 22, weekday: THURSDAY },
];

const isWeekend = (date: IsoDate) => weekdayOf(date) === SATURDAY || weekdayOf(date) === SUNDAY;

function observedDay(date: IsoDate): IsoDate {
  if (weekdayOf(date) === SATURDAY) return addDays(date, -1);
  return weekdayOf(date) === SUNDAY ? addDays(date, 1) : date;
}

/** Unlike the others, Inauguration Day does not move back from a Saturday. */
function inaugurationDay(year: number): IsoDate[] {
  const date = toIsoDate(year, 1, 20);
  return year % 4 === 1 && weekdayOf(date) !== SATURDAY ? [observedDay(date)] : [];
}

function listHolidays(year: number): IsoDate[] {
  // Next year's January 1 can be observed on this year's December 31.
  const fixed = [year, year + 1].flatMap((inYear) =>
    FIXED_HOLIDAYS.filter(({ since }) => inYear >= since).map(({ month, day }) =>
      observedDay(toIsoDate(inYear, month, day)),
    ),
  );
  const floating = FLOATING_HOLIDAYS.map(({ month, earliest, weekday }) => {
    const first = toIsoDate(year, month, earliest);
    return addDays(first, (weekday - weekdayOf(first) + 7) % 7);
  });
  const all = new Set([...fixed, ...floating, ...inaugurationDay(year)]);
  return [...all].filter((date) => yearOf(date) === year).sort();
}

const holidaysByYear = new Map<number, readonly IsoDate[]>();

/** The weekdays of a year on which a federal tax deadline cannot fall, in order. */
export function legalHolidays(year: number): readonly IsoDate[] {
  const holidays = holidaysByYear.get(year) ?? listHolidays(year);
  holidaysByYear.set(year, holidays);
  return holidays;
}

export const isBusinessDay = (date: IsoDate) =>
  !isWeekend(date) && !legalHolidays(yearOf(date)).includes(date);

/** IRC 7503: a deadline on a weekend or legal holiday moves to the next business day. */
export function rollToBusinessDay(date: IsoDate): IsoDate {
  let rolled = date;
  while (!isBusinessDay(rolled)) rolled = addDays(rolled, 1);
  return rolled;
}
