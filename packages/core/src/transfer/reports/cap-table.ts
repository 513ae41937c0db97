import { formatDate, sumOf, type IsoDate } from '../../common';
import {
  adjustedPrice,
  capTable,
  className,
  GRANT_KIND_NAMES,
  memberName,
  percentOf,
  safeStatus,
  usesPercentages,
  type CapTable,
} from '../../equity';
import type { EntityRecords } from '../../records';
import { tableOf, type ColumnOf, type Report } from './report';

const NOTES = [
  'Issued counts every grant, options and RSUs included, less what came back. Outstanding is stock actually held. Fully diluted is issued plus the unallocated pool.',
  'Counts and prices are after any splits. SAFEs are not counted until they convert, and each preferred share counts as one.',
];

function holdersTable({ holders, totals }: CapTable) {
  const pool = {
    name: 'Unallocated pool',
    issued: null,
    outstanding: null,
    fullyDiluted: totals.unallocated,
  };
  const lines = [...holders, ...(totals.unallocated > 0 ? [pool] : [])];
  const views = [
    ['issued', 'Issued'],
    ['outstanding', 'Outstanding'],
    ['fullyDiluted', 'Fully diluted'],
  ] as const;
  return tableOf('Holders', lines, [
    ['Holder', 'text', (line) => line.name],
    ...views.flatMap(([basis, name]): ColumnOf<(typeof lines)[number]>[] => [
      [name, 'count', (line) => line[basis], totals[basis]],
      [
        `${name} %`,
        'percent',
        (line) => (line[basis] === null ? null : percentOf(line[basis], totals[basis])),
        totals[basis] && 100,
      ],
    ]),
  ]);
}

function shareTables(records: EntityRecords, table: CapTable) {
  const { classes, holders, pools, totals, asOf } = table;
  const safes = records.safes.filter((safe) => safeStatus(records, safe, asOf) === 'open');
  return [
    ...holdersTable(table),
    ...tableOf('Classes', classes, [
      ['Class', 'text', (line) => line.shareClass.name],
      ['Par value', 'price', (line) => line.shareClass.parValue],
      [
        'Authorized',
        'count',
        (line) => line.authorized,
        sumOf(classes.map((line) => line.authorized)).toFixed(),
      ],
      ['Issued', 'count', (line) => line.issued, totals.issued],
      ['Outstanding', 'count', (line) => line.outstanding, totals.outstanding],
      ['In treasury', 'count', (line) => line.treasury || null],
      ['Available', 'count', (line) => line.available],
    ]),
    ...tableOf(
      'Holdings',
      holders.flatMap(({ holdings }) => holdings),
      [
        ['Holder', 'text', ({ lot }) => memberName(records, lot.memberId)],
        [
          'Certificate',
          'text',
          ({ account, lot }) => (lot === account.lots[0] ? account.grant.certificateNumber : null),
        ],
        ['Kind', 'text', ({ account }) => GRANT_KIND_NAMES[account.kind]],
        ['Class', 'text', ({ lot }) => className(records, lot.shareClassId)],
        ['Granted', 'date', ({ account }) => account.grant.grantDate],
        [
          'Price',
          'price',
          ({ account, lot }) => (lot === account.home ? adjustedPrice(account) : null),
        ],
        ['Stock', 'count', (held) => held.vestedStock + held.unvestedStock, totals.outstanding],
        [
          'Options and RSUs',
          'count',
          (held) => held.vestedOptions + held.unvestedOptions,
          totals.issued - totals.outstanding,
        ],
        ['Vested', 'count', (held) => held.vestedStock + held.vestedOptions, totals.vested],
        [
          'Unvested',
          'count',
          (held) => held.unvestedStock + held.unvestedOptions,
          totals.issued - totals.vested,
        ],
      ],
    ),
    ...tableOf('Pools', pools, [
      ['Pool', 'text', (line) => line.pool.name],
      ['Class', 'text', (line) => className(records, line.pool.shareClassId)],
      ['Reserved', 'count', (line) => line.reserved],
      ['Granted', 'count', (line) => line.granted],
      ['Available', 'count', (line) => line.available],
    ]),
    ...tableOf('Open SAFEs', safes, [
      ['Investor', 'text', (safe) => memberName(records, safe.memberId)],
      ['Signed', 'date', (safe) => safe.date],
      ['Amount', 'money', (safe) => safe.amount, sumOf(safes.map((safe) => safe.amount)).toFixed()],
      ['Post-money cap', 'money', (safe) => safe.postMoneyCap],
      ['Discount', 'percent', (safe) => safe.discountPct],
    ]),
  ];
}

/** Who holds the stock or interests themselves. Units that stand for percentages are never shown. */
export function ownersTable(records: EntityRecords, asOf: IsoDate) {
  const { holders, totals } = capTable(records, asOf);
  const owners = holders
    .filter((line) => line.outstanding > 0)
    .sort((a, b) => b.outstanding - a.outstanding);
  const held: ColumnOf<(typeof owners)[number]>[] = [
    ['Held', 'count', (line) => line.outstanding, totals.outstanding],
  ];
  return tableOf('Owners', owners, [
    ['Owner', 'text', (line) => line.name],
    ...(usesPercentages(records) ? [] : held),
    ['Ownership', 'percent', (line) => percentOf(line.outstanding, totals.outstanding), 100],
  ]);
}

export function capTableReport(records: EntityRecords, asOf: IsoDate): Report {
  const heading = {
    title: records.entity.name,
    subtitle: `Cap table as of ${formatDate(asOf)}`,
    facts: [],
  };
  const table = capTable(records, asOf);
  const empty = table.holders.length === 0 ? ['Nothing was held on this date.'] : [];
  if (usesPercentages(records))
    return { ...heading, tables: ownersTable(records, asOf), notes: empty };
  return {
    ...heading,
    tables: shareTables(records, table),
    notes: [...empty, ...NOTES],
    landscape: true,
  };
}
