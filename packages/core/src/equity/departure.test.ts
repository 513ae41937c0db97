import { expect, test } from 'vitest';
import { company } from '../testing/company';
import { afterWrites, capTable, checkEquity, equityDeadlines, planDeparture } from '.';

const YEARLY = { vestingMonths: 48, vestingEveryMonths: 12 };

test.each([
  ['iso', '2027-02-01', '2027-05-01'],
  ['iso', '2027-06-15', '2027-09-13'],
  ['nso', '2027-02-01', '2027-05-02'],
])('an %s holder who left on %s is reminded of %s', (kind, left, date) => {
  const co = company();
  const holder = co.person('A');
  co.grant(holder, 400, '2025-01-01', { ...YEARLY, kind });
  co.leave(holder, left);
  expect(equityDeadlines(co.records(), left)).toMatchObject([
    { date, title: 'Exercise window ends for A' },
  ]);
});

test('grants that share a date share a deadline, and a leaver has no cliff', () => {
  const co = company();
  const people = ['A', 'B', 'C'].map((name) => co.person(name));
  const terms = {
    vestingMonths: 48,
    cliffMonths: 12,
    exercisePrice: 1,
    expirationDate: '2036-01-01',
  };
  for (const person of people) co.grant(person, 100, '2026-01-01', terms);
  co.leave(people[0], '2026-06-01');
  expect(
    equityDeadlines(co.records(), '2026-07-01').map(({ date, title }) => [date, title]),
  ).toEqual([
    ['2027-01-01', 'Vesting cliff for 2 grants'],
    ['2036-01-01', 'Options expire for 2 grants'],
  ]);
});

test('the buy-back follows splits and early exercises, and marks the person as former', () => {
  const co = company();
  const holder = co.person('A');
  co.grant(holder, 400, '2020-01-01', { ...YEARLY, pricePerShare: '0.10' });
  const option = co.grant(holder, 400, '2020-01-01', {
    ...YEARLY,
    exercisePrice: 1,
    earlyExercise: true,
  });
  co.exercise(option, 200, '2020-02-01');
  co.split(2, 1, '2020-06-01');

  const leaving = {
    memberId: holder.id,
    date: '2021-01-01',
    exerciseUntil: null,
    buyBack: 'retire',
  };
  const { totals, writes } = planDeparture(co.records(), leaving, () => crypto.randomUUID());
  expect(totals).toMatchObject({
    keepsStock: 400,
    keepsOptions: 0,
    forfeited: 400,
    unvestedStock: 800,
  });
  expect(totals.cost.toNumber()).toBe(600 * 0.05 + 200 * 0.5);

  const records = afterWrites(co.records(), writes);
  expect(checkEquity(records)).toEqual([]);
  expect(capTable(records, '2030-01-01').totals).toMatchObject({ issued: 400, vested: 400 });
  expect(records.members[0].endDate).toBe('2021-01-01');
});
