import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { capTable, vestingSchedule } from '../../../equity';
import { EMPTY_PORTFOLIO } from '../../../records';
import { portfolioBuilder } from '../../../testing';
import { planOcfImport, readOcfZip } from '..';
import { checksumOf } from '../vocabulary';

const tx = (type, security_id, date, fields) => ({
  object_type: `TX_${type}`,
  id: randomUUID(),
  security_id,
  custom_id: security_id,
  date,
  ...fields,
});
const stock = (id, quantity, date, fields) =>
  tx('STOCK_ISSUANCE', id, date, {
    stakeholder_id: 'a',
    stock_class_id: 'common',
    quantity,
    ...fields,
  });
const option = (id, quantity, date, fields) =>
  tx('PLAN_SECURITY_ISSUANCE', id, date, {
    stakeholder_id: 'a',
    compensation_type: 'OPTION',
    quantity,
    ...fields,
  });
const exercise = (id, quantity, date, resulting) =>
  tx('PLAN_SECURITY_EXERCISE', id, date, { quantity, resulting_security_ids: [resulting] });

function zipOf(lists, manifest = {}) {
  const files = {};
  const listed = Object.entries({
    stakeholders: ['a', 'b'].map((id) => ({
      id,
      name: { legal_name: `Holder ${id.toUpperCase()}` },
    })),
    stock_classes: [
      { id: 'common', name: 'Common', class_type: 'COMMON', initial_shares_authorized: '1000' },
    ],
    ...lists,
  }).map(([list, items]) => {
    const bytes = (files[`Example/${list}.json`] = strToU8(JSON.stringify({ items })));
    return [`${list}_files`, [{ filepath: `./${list}.json`, md5: checksumOf(bytes) }]];
  });
  const issuer = { legal_name: 'Example, Inc.', country_of_formation: 'CA' };
  const head = {
    file_type: 'OCF_MANIFEST_FILE',
    ocf_version: '1.1.0',
    as_of: '2025-01-01',
    issuer,
  };
  const text = JSON.stringify({ ...head, ...Object.fromEntries(listed), ...manifest });
  return zipSync({
    ...files,
    'Example/Manifest.json': strToU8(text),
    '__MACOSX/._Manifest.json': strToU8('x'),
  });
}

async function imported(lists, job = {}) {
  const ocf = readOcfZip(zipOf(Array.isArray(lists) ? { transactions: lists } : lists));
  const preview = await planOcfImport({
    ocf,
    portfolio: EMPTY_PORTFOLIO,
    newId: randomUUID,
    ...job,
  });
  const { holders } = capTable(preview.records, '2025-01-01');
  return {
    ...preview,
    held: Object.fromEntries(
      holders.map(({ name, outstanding, issued }) => [name.at(-1), [outstanding, issued]]),
    ),
    told: preview.report.flatMap(({ text, about }) => [text, ...about]).join('\n'),
  };
}

test('a transfer with a balance certificate stays one grant', async () => {
  const { held, records, told } = await imported([
    stock('S-1', '100', '2020-01-01'),
    stock('S-2', '30', '2021-01-01', { stakeholder_id: 'b' }),
    stock('S-3', '70', '2020-01-01'),
    tx('STOCK_TRANSFER', 'S-1', '2021-01-01', {
      quantity: '30',
      resulting_security_ids: ['S-2'],
      balance_security_id: 'S-3',
    }),
  ]);
  expect(held).toEqual({ A: [70, 70], B: [30, 30] });
  expect(records).toMatchObject({
    grants: [{ shares: 100 }],
    shareEvents: [{ kind: 'transfer' }],
    entity: { jurisdiction: 'Canada' },
  });
  expect(told).toBe('');
});

test.each([
  [
    'a broken link',
    [
      option('O-1', '100', '2020-01-01'),
      exercise('O-1', '40', '2021-01-01', 'gone'),
      stock('S-1', '40', '2021-01-03'),
    ],
    [40, 100],
    /broken link/,
  ],
  [
    'an exercise before its grant',
    [
      option('O-1', '100', '2022-01-01'),
      exercise('O-1', '40', '2021-01-01', 'S-1'),
      stock('S-1', '40', '2021-01-01'),
    ],
    [40, 100],
    /opening balances[^]*comes before its issue/,
  ],
  [
    'an exercise with no stock',
    [option('O-1', '100', '2020-01-01'), exercise('O-1', '40', '2021-01-01', 'gone')],
    [0, 60],
    /matched by 0 shares/,
  ],
  [
    'more stock than was exercised',
    [
      option('O-1', '100', '2020-01-01'),
      exercise('O-1', '40', '2021-01-01', 'S-1'),
      stock('S-1', '400', '2021-01-01'),
    ],
    [400, 460],
    /matched by 400 shares/,
  ],
  [
    'stock cancelled and repurchased',
    [
      stock('S-1', '5', '2020-01-01'),
      stock('S-2', '100', '2020-01-01'),
      tx('STOCK_CANCELLATION', 'S-2', '2021-01-01', { quantity: '100' }),
      tx('STOCK_REPURCHASE', 'S-2', '2022-01-01', { quantity: '100' }),
    ],
    [5, 5],
    /ended twice/,
  ],
  [
    'a balance that does not add up',
    [
      stock('S-1', '100', '2020-01-01'),
      stock('S-2', '75', '2021-01-01'),
      tx('STOCK_CANCELLATION', 'S-1', '2021-01-01', { quantity: '30', balance_security_id: 'S-2' }),
    ],
    [75, 75],
    /do not add up/,
  ],
  [
    'RSUs that were never released',
    [option('R-1', '100', '2020-01-01', { compensation_type: 'RSU' })],
    [0, 100],
    /without being issued/,
  ],
  ['a fraction of a share', [stock('S-1', '10.5', '2020-01-01')], [10, 10], /rounded down/],
  [
    'more shares than are authorized',
    [stock('S-1', '1234', '2020-01-01')],
    [1234, 1234],
    /raised to at least 1,234/,
  ],
  [
    'a price in euros',
    [stock('S-1', '1', '2020-01-01', { share_price: { amount: '2', currency: 'EUR' } })],
    [1, 1],
    /EUR/,
  ],
  [
    'missing vesting terms',
    [stock('S-1', '1', '2020-01-01', { vesting_terms_id: 'gone' })],
    [1, 1],
    /terms are missing/,
  ],
  [
    'an impossible date',
    [stock('S-1', '1', '2020-01-01'), stock('S-2', '1', '2020-02-30')],
    [1, 1],
    /no readable date/,
  ],
  [
    'a convertible note',
    [
      stock('S-1', '1', '2020-01-01'),
      tx('CONVERTIBLE_ISSUANCE', 'N-1', '2020-01-01', {
        stakeholder_id: 'a',
        convertible_type: 'NOTE',
      }),
    ],
    [1, 1],
    /other than a SAFE/,
  ],
])(
  '%s is listed, and the stock is as the package states',
  async (_, transactions, expected, listed) => {
    const { held, told, plan } = await imported(transactions);
    expect(held).toEqual({ A: expected });
    expect(told).toMatch(listed);
    expect(plan.problems).toEqual([]);
  },
);

test('uneven vesting keeps its dates, and a milestone that is not met waits', async () => {
  const after = (id, length, occurrences) => ({
    type: 'VESTING_SCHEDULE_RELATIVE',
    relative_to_condition_id: id,
    period: { type: 'DAYS', length, occurrences },
  });
  const vesting_conditions = [
    {
      id: 'start',
      quantity: '0',
      trigger: { type: 'VESTING_START_DATE' },
      next_condition_ids: ['days'],
    },
    {
      id: 'days',
      portion: { numerator: '1', denominator: '3' },
      trigger: after('start', 10, 2),
      next_condition_ids: ['launch'],
    },
    {
      id: 'launch',
      portion: { numerator: '1', denominator: '1', remainder: true },
      trigger: { type: 'VESTING_EVENT' },
    },
  ];
  const { records } = await imported({
    vesting_terms: [{ id: 'terms', allocation_type: 'CUMULATIVE_ROUND_DOWN', vesting_conditions }],
    transactions: [
      stock('S-1', '100', '2020-01-01', { vesting_terms_id: 'terms' }),
      tx('VESTING_START', 'S-1', '2020-02-01'),
    ],
  });
  expect(vestingSchedule(records.grants[0])).toEqual([
    { date: '2020-02-11', shares: 33 },
    { date: '2020-02-21', shares: 33 },
  ]);
  expect(records.grants[0]).toMatchObject({
    needs83b: true,
    tranches: [{}, {}, { date: null, shares: 34 }],
  });
});

test('importing twice adds nothing, and a different cap table is not merged', async () => {
  const portfolio = (await imported([stock('S-1', '100', '2020-01-01')])).plan.after;
  const again = await imported([stock('S-1', '100', '2020-01-01')], { portfolio });
  expect(again.plan).toMatchObject({ changes: [], problems: [] });
  const other = await imported([stock('S-1', '99', '2020-01-01')], { portfolio });
  expect(other.plan).toMatchObject({
    changes: [],
    problems: [expect.stringContaining('different cap table')],
  });
});

test('an entity of the same name is filled, and its people are not doubled', async () => {
  const builder = portfolioBuilder();
  const entity = builder.add('entities', { name: 'example inc' });
  builder.add('members', { entityId: entity.id, name: 'holder a' });
  const { plan } = await imported([stock('S-1', '100', '2020-01-01')], {
    portfolio: builder.portfolio(),
  });
  expect(plan.changes.map(({ type }) => type)).toEqual(['members', 'shareClasses', 'grants']);
});

test.each([
  [strToU8('not a zip'), /damaged/],
  [zipSync({ 'notes.json': strToU8('{}') }), /no manifest/],
  [zipOf({}, { transactions_files: [{ filepath: 'gone.json' }] }), /gone.json, which is missing/],
])('a package that cannot give a whole cap table is refused: %#', (bytes, message) => {
  expect(() => readOcfZip(bytes)).toThrow(message);
});
