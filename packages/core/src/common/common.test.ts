import {
  addDays as referenceAddDays,
  addMonths as referenceAddMonths,
  format,
  parseISO,
} from 'date-fns';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  daysBetween,
  field,
  formatMoney,
  formatPercent,
  formatPrice,
  isBusinessDay,
  legalHolidays,
  memoize,
  parseTypedDate,
  parseTypedNumber,
  rollToBusinessDay,
} from '.';

const seeded = { seed: 20270106 };
const anyDay = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays('1990-01-01', days));
const iso = (moment) => format(moment, 'yyyy-MM-dd');

describe('dates', () => {
  test('day and month arithmetic agrees with date-fns', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -600, max: 600 }), (day, steps) => {
        expect(addDays(day, steps)).toBe(iso(referenceAddDays(parseISO(day), steps)));
        expect(addMonths(day, steps)).toBe(iso(referenceAddMonths(parseISO(day), steps)));
        expect(daysBetween(day, addDays(day, steps))).toBe(steps);
      }),
      seeded,
    );
  });

  test('a deadline rolls to the first business day and no further', () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        const rolled = rollToBusinessDay(day);
        expect(isBusinessDay(rolled)).toBe(true);
        for (let skipped = day; skipped < rolled; skipped = addDays(skipped, 1))
          expect(isBusinessDay(skipped)).toBe(false);
      }),
      seeded,
    );
  });

  test('New Year’s Day on a Saturday is observed in the old year', () => {
    expect(legalHolidays(2027).at(-1)).toBe('2027-12-31');
    expect(legalHolidays(2028)[0]).toBe('2028-01-17');
  });
});

describe('what people type', () => {
  test.each([
    ['$40,000', '40000'],
    ['25%', '25'],
    ['4,000,000', '4000000'],
    ['4 000 000', '4000000'],
    ['($5,000.00)', '-5000'],
    ['-$5', '-5'],
    ['$ (5)', '-5'],
    ['1E-05', '0.00001'],
    ['.5', '0.5'],
    ['USD 12', '12'],
    [1e-7, '0.0000001'],
  ])('%s is the number %s', (typed, digits) => {
    expect(parseTypedNumber(typed).toFixed()).toBe(digits);
  });

  test.each(['4,00', '0,500', '1.234,56', '12abc', '1$2', '5%0', '', '--5', '1e999', 'NaN'])(
    '“%s” is refused, not guessed',
    (typed) => {
      expect(parseTypedNumber(typed)).toBeNull();
    },
  );

  test.each([
    '2025-01-06',
    '1/6/2025',
    '01-06-25',
    'Jan 6, 2025',
    'january 6th 2025',
    '6-Jan-25',
    '20250106',
    '2025/1/6',
  ])('%s is January 6, 2025', (typed) => {
    expect(parseTypedDate(typed)).toBe('2025-01-06');
  });

  test.each(['2/30/2025', '13/1/2025', '1/6', '1/6/202', 'soon'])('“%s” is not a date', (typed) => {
    expect(parseTypedDate(typed)).toBeNull();
  });

  test('fields refuse what they would otherwise round or garble', () => {
    expect(field.shares().safeParse('250.5').error.issues[0].message).toBe('Enter a whole number');
    expect(field.shares().safeParse('1000000000001').success).toBe(false);
    expect(field.date().safeParse('2027-02-29').success).toBe(false);
    expect(field.text().safeParse('a\0b').success).toBe(false);
    expect(field.text().parse(' Café 🎉 ')).toBe('Café 🎉');
    expect(field.optional(field.text()).parse('  ')).toBeNull();
  });
});

test('figures are shown rounded once, and prices never', () => {
  expect(['4000', '4238.865', '-0.5', '-0.001'].map(formatMoney)).toEqual([
    '$4,000',
    '$4,238.87',
    '-$0.50',
    '$0',
  ]);
  expect(formatPrice('0.00001')).toBe('$0.00001');
  expect(['60', '56.3', '0.001', '99.999'].map(formatPercent)).toEqual([
    '60%',
    '56.30%',
    '<0.01%',
    '>99.99%',
  ]);
});

test('a remembered answer is reused only for the same rows and arguments', () => {
  const wrap = memoize((rows, day) => ({ rows, day }));
  const rows = [];
  expect(wrap(rows, 'a')).toBe(wrap(rows, 'a'));
  expect(wrap(rows, 'b')).not.toBe(wrap(rows, 'a'));
  expect(wrap([], 'a')).not.toBe(wrap(rows, 'a'));
});
