import { expect, test } from 'vitest';
import { company } from '../testing/company';
import { capTable, dilution, grantWarnings, safeEstimate, valueOfHoldings } from '.';

test.each([
  ['2027-03-01', '0.05', []],
  ['2027-03-02', '0.05', [/over 12 months old/]],
  ['2026-06-01', '0.04', [/\$0.04 strike is below the \$0.05 valuation/]],
  ['2026-02-28', '0.05', [/No valuation/]],
])('an option of %s at $%s warns %s', (date, exercisePrice, expected) => {
  const co = company();
  co.add('valuations', { date: '2026-03-01', pricePerShare: '0.05', method: '409A' });
  const grant = co.grant(co.person('A'), 10, date, { exercisePrice });
  expect(grantWarnings(co.records(), grant)).toEqual(
    expected.map((each) => expect.stringMatching(each)),
  );
});

test('options are valued net of their strike, and a profits interest above its hurdle', () => {
  const co = company();
  co.add('valuations', { date: '2026-01-01', pricePerShare: 5, method: 'Board' });
  const kinds = [
    {},
    { kind: 'rsu', vestingMonths: 48 },
    { exercisePrice: 2 },
    { exercisePrice: 9 },
    { kind: 'profits_interest', hurdlePrice: 4 },
  ];
  for (const fields of kinds) co.grant(co.person('A'), 10, '2025-01-01', fields);
  const valuesOn = (date) =>
    capTable(co.records(), date).holders.map(({ holdings }) =>
      valueOfHoldings(co.records(), holdings, date)?.toNumber(),
    );
  expect(valuesOn('2026-01-01')).toEqual([50, 50, 30, 0, 10]);
  expect(valuesOn('2025-12-31')[0]).toBeUndefined();
});

test('a profits interest with no hurdle is worth only the growth since its grant', () => {
  const co = company();
  co.add('valuations', { date: '2025-01-01', pricePerShare: 4, method: 'Board' });
  co.add('valuations', { date: '2026-01-01', pricePerShare: 5, method: 'Board' });
  co.grant(co.person('A'), 10, '2025-06-01', { kind: 'profits_interest' });
  const [{ holdings }] = capTable(co.records(), '2026-01-01').holders;
  expect(valueOfHoldings(co.records(), holdings, '2026-01-01').toNumber()).toBe(10);
});

// Y Combinator's post-money SAFE user guide, appendix II, example 1.
test('SAFEs convert at their caps, and leave the estimate once they are shares', () => {
  const co = company({ authorized: 20_000_000 });
  const investor = co.person('Investor');
  co.grant(co.person('A'), 10_000_000, '2025-01-01');
  const convertedGrantId = co.grant(investor, 588_235, '2027-01-01').id;
  const safe = { memberId: investor.id, date: '2026-01-01' };
  co.add('safes', { ...safe, amount: 200_000, postMoneyCap: 4_000_000, convertedGrantId });
  co.add('safes', { ...safe, amount: 800_000, postMoneyCap: 8_000_000 });

  expect(safeEstimate(co.records(), '2025-12-31')).toBeNull();
  expect(safeEstimate(co.records(), '2026-01-01')).toMatchObject({
    totalShares: 11_764_705,
    safes: [
      { percent: 5, shares: 588_235 },
      { percent: 10, shares: 1_176_470 },
    ],
  });
  expect(safeEstimate(co.records(), '2027-01-01').safes).toHaveLength(1);
});

test('dilution shows everyone before and after, the new holder first', () => {
  const co = company();
  co.grant(co.person('A'), 300, '2025-01-01');
  const before = co.records();
  co.grant(co.person('B'), 100, '2026-01-01');
  expect(dilution(before, co.records(), '2026-01-01')).toMatchObject([
    { name: 'B', before: 0, after: 25 },
    { name: 'A', before: 100, after: 75 },
  ]);
});
