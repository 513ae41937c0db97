import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../common';
import { company } from '../testing/company';
import { ALLOCATIONS, vestedOn, vestingSchedule } from '.';

const terms = (given) => ({
  grantDate: '2024-01-15',
  vestingStart: null,
  cliffMonths: 0,
  vestingEveryMonths: 1,
  allocation: 'CUMULATIVE_ROUND_DOWN',
  tranches: [],
  ...given,
});
const pairs = (given) => vestingSchedule(terms(given)).map(({ date, shares }) => [date, shares]);

// The Open Cap Format's own example, in its AllocationType schema.
test.each([
  ['CUMULATIVE_ROUNDING', [5, 4, 5, 4]],
  ['CUMULATIVE_ROUND_DOWN', [4, 5, 4, 5]],
  ['FRONT_LOADED', [5, 5, 4, 4]],
  ['BACK_LOADED', [4, 4, 5, 5]],
  ['FRONT_LOADED_TO_SINGLE_TRANCHE', [6, 4, 4, 4]],
  ['BACK_LOADED_TO_SINGLE_TRANCHE', [4, 4, 4, 6]],
])('%s divides 18 shares as %j, and a cliff gathers its steps', (allocation, amounts) => {
  const given = { shares: 18, vestingMonths: 4, allocation };
  expect(pairs(given).map(([, shares]) => shares)).toEqual(amounts);
  expect(pairs({ ...given, cliffMonths: 2 })[0]).toEqual(['2024-03-15', amounts[0] + amounts[1]]);
});

test('a start on the 30th falls back in February and then returns', () => {
  const schedule = pairs({
    shares: 480,
    grantDate: '2021-01-30',
    vestingMonths: 48,
    cliffMonths: 12,
  });
  expect(schedule).toHaveLength(37);
  expect([...schedule.slice(0, 3), schedule.at(-1)]).toEqual([
    ['2022-01-30', 120],
    ['2022-02-28', 10],
    ['2022-03-30', 10],
    ['2025-01-30', 10],
  ]);
});

test('a last step that is short ends with the schedule', () => {
  expect(
    pairs({ shares: 700, grantDate: '2025-08-31', vestingMonths: 7, vestingEveryMonths: 3 }),
  ).toEqual([
    ['2025-11-30', 300],
    ['2026-02-28', 300],
    ['2026-03-31', 100],
  ]);
});

test('months served before the grant arrive on its date', () => {
  const given = {
    shares: 4_800,
    vestingStart: '2024-01-01',
    grantDate: '2024-06-15',
    vestingMonths: 48,
  };
  expect(vestedOn(terms(given), '2024-06-14')).toBe(0);
  expect(pairs(given).slice(0, 2)).toEqual([
    ['2024-06-15', 500],
    ['2024-07-01', 100],
  ]);
});

test('custom tranches are sorted, and a milestone never vests by itself', () => {
  const tranches = [
    { date: '2025-06-01', shares: 30 },
    { date: null, shares: 60 },
    { date: '2024-06-01', shares: 10 },
  ];
  expect(pairs({ shares: 100, tranches })).toEqual([
    ['2024-06-01', 10],
    ['2025-06-01', 30],
  ]);
  expect(vestedOn(terms({ shares: 100, tranches }), '2099-01-01')).toBe(40);
});

test('custom tranches must add up to the grant', () => {
  const co = company();
  const tranches = [{ date: '2025-01-01', shares: 99 }];
  expect(() => co.grant(co.person('A'), 100, '2024-01-01', { tranches })).toThrow(/add up to 99/);
});

test('tranches sum to the grant, and agree with the total on every day', () => {
  const day = fc.integer({ min: 0, max: 1_500 }).map((days) => addDays('2023-01-01', days));
  const anyTerms = fc.record({
    shares: fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 1e12 })),
    grantDate: day,
    vestingStart: day,
    vestingMonths: fc.integer({ min: 12, max: 600 }),
    cliffMonths: fc.integer({ min: 0, max: 12 }),
    vestingEveryMonths: fc.constantFrom(1, 3, 12),
    allocation: fc.constantFrom(...ALLOCATIONS),
  });
  const holds = (given) => {
    let vested = 0;
    for (const [date, shares] of pairs(given)) {
      const before = vestedOn(terms(given), addDays(date, -1));
      if (shares <= 0 || before !== vested) return false;
      vested += shares;
      if (vestedOn(terms(given), date) !== vested) return false;
    }
    return vested === given.shares;
  };
  fc.assert(fc.property(anyTerms, holds), { seed: 83, numRuns: 300 });
});
