import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../common';
import { capTable, className, ledger } from '../../equity';
import { EMPTY_PORTFOLIO } from '../../records';
import { company } from '../../testing/company';
import { accepted, ANY_HISTORY, DAYS, dayOf } from '../../testing/histories';
import { ocfDefaults, ocfDetailsSchema } from '..';
import { exportOcf, planOcfImport, readOcfZip } from '.';

async function throughOcf(records, today) {
  const given = { formationDate: '2020-01-01', jurisdiction: 'DE', missingPrice: 0 };
  const details = ocfDetailsSchema(records).parse({ ...ocfDefaults(records), ...given });
  const ocf = readOcfZip(exportOcf(records, details, today, `${today}T12:00:00.000Z`));
  const { plan, report } = await planOcfImport({
    ocf,
    portfolio: EMPTY_PORTFOLIO,
    newId: randomUUID,
  });
  expect([...plan.problems, ...report]).toEqual([]);
  return plan.after.entities[0];
}

function positionOn(records, date) {
  const { holders, classes, pools } = capTable(records, date);
  const holdings = holders.flatMap(({ name, holdings }) =>
    holdings.map(({ lot, account, ...parts }) =>
      JSON.stringify([name, className(records, lot.shareClassId), account.kind, parts]),
    ),
  );
  return {
    date,
    holdings: holdings.sort(),
    classes: classes.map(({ shareClass, ...counts }) => [shareClass.name, counts]),
    pools: pools.map(({ pool, ...counts }) => [pool.name, counts]),
  };
}

function expectSameOnEveryDate(before, after) {
  const eventDays = [...ledger(before), ...ledger(after)].flatMap(({ date }) => [
    addDays(date, -1),
    date,
  ]);
  for (const date of new Set([...DAYS, ...eventDays])) {
    expect(positionOn(after, date)).toEqual(positionOn(before, date));
  }
}

test('any cap table comes back with the same holdings on every date', async () => {
  const holds = async (attempts, today) => {
    const records = accepted(attempts);
    expectSameOnEveryDate(records, await throughOcf(records, dayOf(today)));
  };
  await fc.assert(fc.asyncProperty(ANY_HISTORY, fc.nat(29), holds), { seed: 2027, numRuns: 100 });
}, 120_000);

test.each([
  { vestingMonths: 48, cliffMonths: 12, vestingStart: '2023-08-31' },
  { vestingMonths: 48, cliffMonths: 12, vestingEveryMonths: 3, allocation: 'FRONT_LOADED' },
  { vestingMonths: 12, cliffMonths: 12, allocation: 'BACK_LOADED' },
  { vestingMonths: 10, cliffMonths: 4, vestingEveryMonths: 3 },
  {
    tranches: [
      { date: '2024-06-01', shares: 97 },
      { shares: 500 },
      { date: '2025-01-01', shares: 400 },
    ],
  },
])('vesting of %j survives', async (terms) => {
  const co = company();
  co.grant(co.person('A'), 997, '2024-01-31', terms);
  expectSameOnEveryDate(co.records(), await throughOcf(co.records(), '2025-01-01'));
});

test('prices, 83(b) filings, SAFEs and valuations survive', async () => {
  const co = company({ ein: '01-2345678' });
  const terms = {
    pricePerShare: '0.00001',
    vestingMonths: 48,
    needs83b: true,
    election83bFiled: '2024-02-10',
  };
  const grant = co.grant(
    co.person('Founder Zoë', { email: 'a@example.com', role: 'founder' }),
    900,
    '2024-02-03',
    terms,
  );
  const safe = { date: '2024-01-15', amount: '500000', postMoneyCap: '5000000', discountPct: '20' };
  co.add('safes', { ...safe, memberId: grant.memberId, convertedGrantId: grant.id });
  co.add('valuations', { date: '2024-03-01', pricePerShare: '0.05', method: 'Board' });

  const after = await throughOcf(co.records(), '2025-01-01');
  expect(after).toMatchObject({
    entity: {
      name: 'Example, Inc.',
      ein: '012345678',
      jurisdiction: 'DE',
      formationDate: '2020-01-01',
    },
    members: [{ name: 'Founder Zoë', email: 'a@example.com', role: 'founder' }],
    shareClasses: [{ parValue: '0.00001' }],
    grants: [terms],
    safes: [{ ...safe, convertedGrantId: after.grants[0].id }],
    valuations: [{ pricePerShare: '0.05', method: 'Board' }],
  });
});

test('it asks for a formation date, a place and missing prices', () => {
  const co = company();
  co.grant(co.person('A'), 1, '2024-01-01');
  const { error } = ocfDetailsSchema(co.records()).safeParse(ocfDefaults(co.records()));
  expect(error.issues.map(({ path }) => path[0])).toEqual([
    'formationDate',
    'jurisdiction',
    'missingPrice',
  ]);
});
