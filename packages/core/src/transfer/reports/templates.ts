import { writeXlsx } from 'hucre/xlsx';
import { KINDS } from '../tables/kinds';
import type { Column, TableKind } from '../tables/kinds/kind';
import { csvOf } from './to-csv';
import { HEADING_STYLE, NUMBER_FORMATS } from './to-xlsx';

const PREPARED_ROWS = 200;

const HINTS: Record<Exclude<Column['type'], 'choice'>, string> = {
  line: 'Text',
  text: 'Text',
  date: 'A date, such as 2027-01-31',
  count: 'A whole number',
  amount: 'US dollars, such as 0.05',
  percent: 'A percentage, such as 25%',
  flag: 'Yes or no',
  ein: 'Nine digits, such as 01-2345678',
  year: 'A year, such as 2027',
  quarter: 'Q1, Q2, Q3 or Q4',
};

// A text format keeps the leading zero of an EIN or a phone number.
const FORMATS: Partial<Record<Column['type'], string>> = {
  line: NUMBER_FORMATS.text,
  ein: NUMBER_FORMATS.text,
  date: NUMBER_FORMATS.date,
  percent: NUMBER_FORMATS.percent,
};

const columnsOf = (kind: TableKind) => KINDS[kind].columns.filter(({ extra }) => !extra);

const hintFor = ({ type, choices = {} }: Column) =>
  type === 'choice'
    ? `One of: ${Object.keys(choices).join(', ').replaceAll('_', ' ')}`
    : HINTS[type];

/** Headings only: an example row would be imported by anyone who forgot to remove it. */
export const csvTemplate = (kind: TableKind) =>
  csvOf([columnsOf(kind).map(({ heading }) => heading)]);

export function xlsxTemplate(kind: TableKind): Promise<Uint8Array> {
  const columns = columnsOf(kind);
  const cells = new Map(
    columns.flatMap(({ heading, type }, column) =>
      Array.from({ length: PREPARED_ROWS }, (_, row) => {
        const cell =
          row === 0
            ? { value: heading, style: HEADING_STYLE }
            : { value: null, style: { numFmt: FORMATS[type] } };
        return [`${row},${column}`, cell] as const;
      }),
    ),
  );
  const guide = columns.map((column) => [
    column.heading,
    `${hintFor(column)}${column.required ? '. Required.' : ''}`,
  ]);
  return writeXlsx({
    sheets: [
      {
        name: 'Import',
        cells,
        columns: columns.map(() => ({ width: 22 })),
        freezePane: { rows: 1 },
      },
      { name: 'Guide', rows: guide, columns: [{ width: 24 }, { width: 100 }] },
    ],
  });
}
