import { randomUUID } from 'node:crypto';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { renderPdf } from '../../pdf';
import { EMPTY_PORTFOLIO } from '../../records';
import { company } from '../../testing/company';
import { pdfFonts, pdfPages } from '../../testing/pdf';
import { TABLE_KINDS } from '..';
import { calendarFile } from '../calendar';
import { previewTable, readSpreadsheet } from '../tables';
import {
  capTableReport,
  csvTemplate,
  factSheetReport,
  ledgerReport,
  taxYearReport,
  toCsv,
  toPdfDocument,
  toXlsx,
  xlsxTemplate,
} from '.';

const TODAY = '2027-01-06';

const co = company({ ein: '012345678', jurisdiction: 'DE', notes: 'Private remark' });
co.pool(200);
const first = co.grant(co.person('=1+1', { role: 'officer', canSign: true }), 700, '2025-02-03', {
  pricePerShare: '0.00001',
});
co.grant(co.person('Zoë'), 100, '2026-03-02', { exercisePrice: '0.05' });
co.event('repurchase', first, 400, '2026-04-10');
co.add('taxEstimates', {
  year: 2026,
  quarter: 1,
  estIncome: 40_000,
  ratePct: 25,
  paid: 6_000,
  dueDate: '2026-04-15',
});
co.add('taxEstimates', {
  year: 2026,
  quarter: 2,
  estIncome: -5_000,
  ratePct: 25,
  dueDate: '2026-06-15',
});
const records = co.records();
const portfolio = { ...EMPTY_PORTFOLIO, entities: [records] };

const linesOf = (bytes) => new TextDecoder().decode(bytes).split('\r\n');
const textOf = async (report) =>
  (await pdfPages((await renderPdf(toPdfDocument(report), pdfFonts)).bytes)).join(' ');

test('a workbook holds real numbers and dates, and a name is never a formula', async () => {
  const { sheets } = await readXlsx(await toXlsx(ledgerReport(records, TODAY)), {
    readStyles: true,
  });
  expect(sheets[0].rows[1].slice(0, 8)).toEqual([
    new Date('2025-02-03T00:00:00Z'),
    'Grant',
    '=1+1',
    null,
    'Stock',
    'Common',
    700,
    0.00001,
  ]);
  expect([...sheets[0].cells.values()].filter((cell) => cell.formula)).toEqual([]);
});

test('a CSV keeps a name as text and a negative number as a number', () => {
  expect(linesOf(toCsv(ledgerReport(records, TODAY)))[3]).toMatch(
    /^2026-04-10,Repurchase,"'=1\+1",,Stock,Common,400,,,-400,400,/,
  );
});

test('the cap table is as of its date, in each view', () => {
  expect(linesOf(toCsv(capTableReport(records, TODAY))).slice(1, 5)).toEqual([
    `"'=1+1",300,75%,300,100%,300,50%`,
    'Zoë,100,25%,0,0%,100,16.6667%',
    'Unallocated pool,,,,,200,33.3333%',
    'Total,400,100%,300,100%,600,100%',
  ]);
  expect(capTableReport(records, '2025-12-31').tables[0].total[1]).toBe(700);
});

test('the PDFs say what the records say, and the fact sheet leaves out private notes', async () => {
  const facts = await textOf(factSheetReport(records, TODAY));
  expect(facts).toMatch(/Formed in Delaware.*EIN 01-2345678.*=1\+1 300 100%.*=1\+1 Officer Yes/);
  expect(facts).not.toContain('Private remark');
  expect(await textOf(capTableReport(records, TODAY))).toMatch(
    /as of Jan 6, 2027.*Zoë 100 25%.*\$0\.00001/,
  );
  expect(await textOf(taxYearReport(portfolio, records.entity.id, 2026, TODAY))).toMatch(
    /\$40,000 25% \$6,000.*-\$5,000.*\$4,000/,
  );
});

test.each(TABLE_KINDS)('every column of the %s templates is recognised', async (kind) => {
  for (const bytes of [csvTemplate(kind), await xlsxTemplate(kind)]) {
    const sheets = await readSpreadsheet(bytes);
    const { columns, rows, notices } = await previewTable({
      kind,
      sheets,
      portfolio,
      newId: randomUUID,
    });
    expect(columns.length).toBeGreaterThan(5);
    expect([...columns.filter(({ key }) => !key), ...rows, ...notices]).toEqual([]);
  }
});

test('a deadline is an all-day event with a stable id, and its text stays text', () => {
  const deadline = {
    id: 'filing:1',
    entityId: records.entity.id,
    date: '2027-12-31',
    title: 'Report;\nEND:VEVENT',
    amount: '850',
  };
  const lines = linesOf(calendarFile(portfolio, [deadline], '2027-01-06T12:00:00.000Z'));
  expect(lines.slice(3, 9)).toEqual([
    'BEGIN:VEVENT',
    'UID:filing:1@entity-book',
    'DTSTAMP:20270106T120000Z',
    'DTSTART;VALUE=DATE:20271231',
    'DTEND;VALUE=DATE:20280101',
    'SUMMARY:Report\\;\\nEND:VEVENT (Example\\, Inc.)',
  ]);
  expect(lines.join()).not.toContain('850');
});
