import { randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, test } from 'vitest';
import { company } from '../../testing/company';
import { EMPTY_PORTFOLIO } from '../../records';
import { previewTable, readSpreadsheet } from '.';

const utf8 = (text) => new TextEncoder().encode(text);

async function preview(
  kind,
  file,
  { records = company({ authorized: 1e9 }).records(), ...choices } = {},
) {
  const sheets = await readSpreadsheet(typeof file === 'string' ? utf8(file) : file);
  const portfolio = { ...EMPTY_PORTFOLIO, entities: [records] };
  const result = await previewTable({
    kind,
    sheets,
    choices,
    portfolio,
    entityId: records.entity.id,
    newId: randomUUID,
  });
  return {
    ...result,
    values: result.rows.map((row) => row.values),
    errors: result.rows.flatMap(({ line, errors }) => errors.map((error) => `${line}: ${error}`)),
  };
}

const grant = (heading, ...cells) =>
  `Holder,Shares,Grant date,${heading}\n${cells.map((cell) => `A,1,2025-02-03,"${cell}"`).join('\n')}`;
const dated = (...dates) =>
  `Holder,Shares,Grant date\n${dates.map((date) => `A,1,"${date}"`).join('\n')}`;

describe('files as people save them', () => {
  const CLEAN = 'Holder,Shares,Grant date,Price\n"Zoë, Jr.",4000000,2025-02-13,0.05\n';
  test.each([
    ['clean', CLEAN],
    ['with a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
    [
      'in UTF-16 with tabs',
      Buffer.from(
        '\ufeffHolder\tShares\tGrant date\tPrice\nZoë, Jr.\t4000000\t2025-02-13\t0.05',
        'utf16le',
      ),
    ],
    ['from Europe', 'sep=;\nName;Quantity;Issue date;Price\nZoë, Jr.;4.000.000;13.02.2025;0,05'],
    [
      'with spaces after commas',
      'Shares, Holder, Grant date, Price\n4000000, "Zoë, Jr.", 2025-02-13, 0.05',
    ],
    [
      'as a Markdown table',
      '```\n| Holder | Shares | Date | Price ($) |\n|---|---|---|---|\n| Zoë, Jr. | 4,000,000 | 13 Feb 2025 | 5E-02 |\n```',
    ],
    [
      'with titles, totals and notes',
      'Ledger\n\nSTAKEHOLDER NAME,Number Of Shares,Date Issued,Price/Share\n"Zoë, Jr.","4,000,000",2/13/25 0:00,$0.05\nTotal issued,"4,000,000",,\nNote: unaudited',
    ],
  ])('%s', async (_, file) => {
    const { values, errors } = await preview('grants', file);
    expect(errors).toEqual([]);
    expect(values).toMatchObject([
      { holder: 'Zoë, Jr.', shares: 4_000_000, grantDate: '2025-02-13', pricePerShare: '0.05' },
    ]);
  });

  test('a workbook’s dates, percentages and float noise, on the sheet that has the table', async () => {
    const rows = [
      ['Year', 'Quarter', 'Income', 'Rate', 'Due'],
      [2026, 1, 0.1 + 0.2, 0.255, new Date('2026-04-15T00:00:00Z')],
    ];
    const cells = new Map([['1,3', { value: 0.255, style: { numFmt: '0.0%' } }]]);
    const file = await writeXlsx({
      sheets: [
        { name: 'Read me', rows: [['Hello']] },
        { name: 'Taxes', rows, cells },
      ],
    });
    expect((await preview('taxEstimates', file)).values).toMatchObject([
      { estIncome: '0.3', ratePct: '25.5', dueDate: '2026-04-15' },
    ]);
  });

  test('a column for each class becomes a grant for each holding', async () => {
    const file =
      'Example Detailed Capitalization Table\nAs of 12/31/2026\nName,Common (CS),Series A Preferred (PA),Outstanding Shares\nA,"1,000",0,"1,000"\nB,5,7,12\nTotal shares outstanding,"1,005",7,\nPrice per share,$0.01,$2,';
    const { values, errors } = await preview('grants', file);
    expect(errors).toEqual([]);
    expect(
      values.map(({ holder, shareClass, shares, grantDate }) =>
        [holder, shareClass, shares, grantDate].join(),
      ),
    ).toEqual([
      'A,Common,1000,2026-12-31',
      'B,Common,5,2026-12-31',
      'B,Series A Preferred,7,2026-12-31',
    ]);
  });

  test('entities: repairs are shown, and a name that starts with Total is not a total', async () => {
    const { values, rows, skipped } = await preview(
      'entities',
      'Company,Tax ID,State\n"Total Example, Inc.",12345678,delaware\nTotal: 1,,',
    );
    expect(values).toMatchObject([
      { name: 'Total Example, Inc.', ein: '012345678', jurisdiction: 'DE', type: 'C-corp' },
    ]);
    expect(rows[0].notes[0]).toContain('repaired to 01-2345678');
    expect(skipped).toMatchObject([{ line: 3, reason: 'total' }]);
  });

  test('a heading with two meanings is settled by what is under it', async () => {
    const keysFor = async (row) =>
      (await preview('grants', `Security,Type\n${row}`)).columns.map(({ key }) => key);
    expect(await keysFor('Series A,ISO')).toEqual(['shareClass', 'kind']);
    expect(await keysFor('CS-1,Individual')).toEqual([null, null]);
  });

  test('people: names and addresses in parts', async () => {
    const { values } = await preview(
      'people',
      'First name,Last name,Association,Street address,City\nFounder,A,Co-founder,1 Example St,Dover',
    );
    expect(values).toMatchObject([
      { name: 'Founder A', role: 'founder', address: '1 Example St, Dover' },
    ]);
  });

  test('tax estimates: a loss in brackets, the year in the quarter, and no due dates', async () => {
    const { values } = await preview(
      'taxEstimates',
      'Period,Income,Rate\nQ2 2026,"($5,000.00)",25%',
    );
    expect(values).toMatchObject([
      {
        year: 2026,
        quarter: 2,
        estIncome: '-5000',
        ratePct: '25',
        paid: '0',
        dueDate: '2026-06-15',
      },
    ]);
  });

  test.each([
    ['4 years, 1 year cliff', { vestingMonths: 48, cliffMonths: 12 }],
    ['1/48 monthly, one-year cliff', { vestingMonths: 48, cliffMonths: 12 }],
    ['1/16 quarterly, no cliff', { vestingMonths: 48, vestingEveryMonths: 3 }],
    ['48/12', { vestingMonths: 48, cliffMonths: 12 }],
  ])('vesting written as “%s” starts an 83(b) clock', async (words, expected) => {
    const { plan } = await preview('grants', grant('Vesting', words));
    expect(plan.after.entities[0].grants).toMatchObject([{ ...expected, needs83b: true }]);
  });
});

describe('doubt', () => {
  test.each([
    [['02/03/2025'], '2025-02-03'],
    [['02/03/2025', '13/03/2025'], '2025-03-02'],
    [['Monday, February 3rd, 2025'], '2025-02-03'],
    [['2025-02-03T23:30:00-08:00'], '2025-02-03'],
    [['03FEB2025'], '2025-02-03'],
    [['45691'], '2025-02-03'],
  ])('in a column of %j the first is %s', async (dates, expected) => {
    expect((await preview('grants', dated(...dates))).values[0].grantDate).toBe(expected);
  });

  test.each([
    ['grants', dated('02.03.2025'), 'grantDate.order', 'day-first', { grantDate: '2025-03-02' }],
    [
      'grants',
      dated('02/03/2025', '13/03/2025', '03/13/2025'),
      'grantDate.order',
      'month-first',
      { grantDate: '2025-02-03' },
    ],
    [
      'grants',
      'Holder,Shares,Date\nA,100.000,2025-02-03',
      'shares.decimal',
      'comma',
      { shares: 100_000 },
    ],
    [
      'grants',
      'Holder;Shares;Date;Price\nA;1;2025-02-03;1,250',
      'pricePerShare.decimal',
      'comma',
      { pricePerShare: '1.25' },
    ],
    [
      'taxEstimates',
      'Year,Quarter,Income,Rate\n2026,1,100,0.25',
      'ratePct.scale',
      'fraction',
      { ratePct: '25' },
    ],
  ])(
    '%s in %j is asked about, and blocks until answered',
    async (kind, file, id, answer, expected) => {
      const asked = await preview(kind, file);
      expect(asked.questions).toMatchObject([{ id, answer: null }]);
      expect(asked.errors[0]).toMatch(/^2: .* could be /);
      expect((await preview(kind, file, { answers: { [id]: answer } })).values[0]).toMatchObject(
        expected,
      );
    },
  );
});

describe('errors name their line and cause', () => {
  test.each([
    [
      'Holder,Shares,Date\n"Two\nlines",1,2025-02-03\n\nB,250.5,2025-02-03',
      /^5: Shares “250.5”: Enter a whole number/,
    ],
    ['Holder,Date,Shares\nA,2025-02-03,4,000', /^2: It has 4 cells under 3 headings/],
    ['Holder,Date,Shares\nA,2025-02-03,60%', /is a percentage/],
    ['Holder,Date,Shares\nA,2025-02-03,"4,00"', /is not a number/],
    [dated('2025-02-30'), /not a real date/],
    [grant('Price', '€5'), /is not a number/],
    [grant('Notes', '#REF!'), /spreadsheet error/],
    [grant('Vesting', '4 years, double trigger'), /was not understood/],
    [grant('Status', 'Cancelled'), /does not say when/],
    [grant('Entity', 'Another LLC'), /No single entity of yours is named Another LLC/],
    ['Holder,Date,Shares (thousands)\nA,2025-02-03,4', /No column is matched to “Shares”/],
  ])('%j', async (file, message) => {
    const { errors, plan } = await preview('grants', file);
    expect(errors).toEqual([expect.stringMatching(message)]);
    expect(plan.problems).not.toEqual([]);
  });

  test('a column can be corrected, and a row left out', async () => {
    const file = 'Who,Shares,Date\nA,1,2025-02-03\nB,x,2025-02-03';
    const { plan } = await preview('grants', file, { columns: { 0: 'holder' }, leftOutLines: [3] });
    expect(plan.problems).toEqual([]);
    expect(plan.after.entities[0].members).toMatchObject([{ name: 'A' }]);
  });
});

describe('the plan', () => {
  test.each([
    ['people', 'Name,Email\nA,a@example.com\nA,other@example.com\nB,\nb,', 3],
    [
      'grants',
      'Holder,Class,Shares,Date\nA,Preferred,5,2025-02-03\nA,preferred stock,5,2025-02-03',
      4,
    ],
    ['taxEstimates', 'Year,Quarter,Income,Rate,State\n2026,1,9,25,\n2026,1,9,25,federal', 1],
  ])('importing %s twice adds nothing', async (kind, file, count) => {
    const { plan } = await preview(kind, file);
    expect(plan.changes).toHaveLength(count);
    const again = await preview(kind, file, { records: plan.after.entities[0] });
    expect(again.plan).toMatchObject({ changes: [], problems: [] });
  });

  test('missing holders and classes are offered, and can be declined', async () => {
    const file = 'Holder,Class,Shares,Date\nA,Series A,5,2025-02-03';
    expect(await preview('grants', file)).toMatchObject({
      newHolders: ['A'],
      newClasses: [{ name: 'Series A', authorized: 5 }],
    });
    expect((await preview('grants', file, { createMissing: false })).errors).toEqual([
      '2: A is not in Example, Inc. yet',
    ]);
  });

  test('grants past the authorized count are refused, as in the form', async () => {
    const { plan } = await preview(
      'grants',
      'Holder,Shares,Date\nA,900,2025-02-03\nB,200,2025-03-03',
      { records: company().records() },
    );
    expect(plan.problems).toEqual([expect.stringContaining('exceed its 1,000 authorized by 100')]);
  });
});

test.each([
  ['over 20 MB', () => new Uint8Array(21 * 2 ** 20), /20 MB/],
  ['over 20,000 rows', () => `Name\n${'A\n'.repeat(20_001)}`, /20,000 rows/],
  [
    'over 100 MB unzipped',
    () => zipSync({ 'xl/big.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
    /100 MB/,
  ],
  ['with an open quotation', () => 'Name\nA\n"B\nC', /Line 3/],
  ['that is a PDF', () => '%PDF-1.7', /is a PDF/],
  [
    'that is an old workbook',
    () => new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1]),
    /Save it as .xlsx/,
  ],
  ['that is another zip', () => zipSync({ 'a.txt': utf8('a') }), /not a readable XLSX/],
])('a file %s is refused', async (_, make, message) => {
  await expect(preview('people', make())).rejects.toThrow(message);
});
