import { expect, test } from 'vitest';
import { formatMoney, formatPercent } from '../common';
import { company } from '../testing/company';
import {
  afterWrites,
  capTable,
  checkEquity,
  compareIncome,
  delawareShareCounts,
  describeEntry,
  electionIncome,
  electionsOf,
  equityDeadlines,
  ledger,
  ownershipView,
  planDeparture,
  valueOfHoldings,
} from '.';

const TODAY = '2027-01-06';
const FOUR_YEARS = { vestingMonths: 48, cliffMonths: 12 };

function labs(buyBack = 'retire') {
  const co = company({ name: 'Example Labs, Inc.', authorized: 10_000_000 });
  const optionPoolId = co.pool(1_000_000).id;
  const founding = {
    ...FOUR_YEARS,
    pricePerShare: '0.00001',
    needs83b: true,
    election83bFiled: '2025-02-10',
  };
  const option = { exercisePrice: '0.05', optionPoolId };
  const founderB = co.person('Founder B');
  co.grant(co.person('Founder A'), 4_000_000, '2025-02-03', founding);
  co.grant(founderB, 4_000_000, '2025-02-03', founding);
  co.add('valuations', { date: '2026-02-16', pricePerShare: '0.05', method: '409A' });
  const nso = co.grant(co.person('Advisor'), 100_000, '2026-03-02', {
    ...option,
    vestingMonths: 24,
    earlyExercise: true,
  });
  co.exercise(nso, 100_000, '2026-06-03', { pricePaid: 5_000, election83bFiled: '2026-07-06' });
  const safe = { memberId: co.person('Investor').id, date: '2026-07-15' };
  co.add('safes', { ...safe, amount: 500_000, postMoneyCap: 5_000_000 });
  co.add('safes', { ...safe, amount: 250_000, postMoneyCap: 10_000_000 });
  co.grant(co.person('Employee'), 200_000, '2026-09-01', { ...option, ...FOUR_YEARS, kind: 'iso' });
  co.grant(co.person('Director'), 50_000, '2026-12-11', {
    pricePerShare: 0,
    vestingMonths: 24,
    needs83b: true,
  });

  const leaving = { memberId: founderB.id, date: '2026-04-10', exerciseUntil: null, buyBack };
  const plan = planDeparture(co.records(), leaving, () => crypto.randomUUID());
  return { plan, records: afterWrites(co.records(), plan.writes) };
}

const { plan, records } = labs();
const electionOf = (name) => electionsOf(records, TODAY).find((each) => each.holderName === name);

test('the whole history is valid', () => {
  expect(checkEquity(records)).toEqual([]);
});

test.each([
  [TODAY, 'issued', 5_516_666, '72.51%', '21.15%'],
  [TODAY, 'outstanding', 5_316_666, '75.24%', '21.94%'],
  [TODAY, 'fullyDiluted', 6_216_666, '64.34%', '18.77%'],
  [TODAY, 'withSafes', 7_104_761, '56.30%', '16.42%'],
  ['2025-12-31', 'issued', 8_000_000, '50%', '50%'],
])('on %s, %s is %d', (date, basis, total, founderA, founderB) => {
  const view = ownershipView(records, date, basis);
  expect(view.total).toBe(total);
  expect(
    view.stakes.slice(0, 2).map(({ name, percent }) => [name, formatPercent(percent)]),
  ).toEqual([
    ['Founder A', founderA],
    ['Founder B', founderB],
  ]);
});

test('vesting, value, the pool and the SAFEs', () => {
  const { holders, pools } = capTable(records, TODAY);
  expect(holders[0].vested).toBe(1_916_666);
  expect(formatMoney(valueOfHoldings(records, holders[0].holdings, TODAY))).toBe('$200,000');
  expect(pools[0]).toMatchObject({ reserved: 1_000_000, granted: 300_000, available: 700_000 });
  const safes = ownershipView(records, TODAY, 'withSafes').stakes.filter(
    ({ kind }) => kind === 'safe',
  );
  expect(safes.map(({ percent }) => percent)).toEqual([10, 2.5]);
});

test('the founder who left keeps 14 months, and the rest is bought back at cost', () => {
  expect(plan.totals).toMatchObject({ keepsStock: 1_166_666, unvestedStock: 2_833_334 });
  expect(plan.totals.cost.toFixed()).toBe('28.33');
  expect(
    describeEntry(
      records,
      ledger(records).find(({ kind }) => kind === 'repurchase'),
    ),
  ).toEqual({
    title: 'Bought back 2,833,334 from Founder B',
    detail: 'Common · $28.33 at $0.00001 · retired',
  });
});

test('Delaware counts treasury shares as issued, and retired ones not', () => {
  expect(delawareShareCounts(records, '2026-12-31').issued).toBe(5_316_666);
  expect(delawareShareCounts(labs('treasury').records, '2026-12-31').issued).toBe(8_150_000);
});

test.each([
  ['Founder A', '2025-03-05', '2025-03-05', 'filed_on_time', 4_000_000, '0'],
  ['Advisor', '2026-07-03', '2026-07-06', 'filed_on_time', 87_500, '0'],
  ['Director', '2027-01-10', '2027-01-11', 'open', 50_000, '2500'],
])("%s's election", (name, day30, lastTimelyDay, state, shares, income) => {
  expect(electionOf(name)).toMatchObject({ day30, lastTimelyDay, state, shares });
  expect(electionIncome(records, electionOf(name)).income.toFixed()).toBe(income);
});

test('with no growth an election changes only the timing of income', () => {
  const flat = compareIncome(records, electionOf('Director'), 0);
  expect([flat.withElection, flat.withoutElection].map(formatMoney)).toEqual(['$2,500', '$2,500']);
});

test('the open dates', () => {
  expect(equityDeadlines(records, TODAY).map(({ date, title }) => [date, title])).toEqual([
    ['2027-01-10', '83(b) election for Director'],
    ['2027-09-01', 'Vesting cliff for Employee'],
    ['2027-02-16', 'Valuation goes stale'],
  ]);
});
