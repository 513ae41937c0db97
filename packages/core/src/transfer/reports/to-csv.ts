import Big from 'big.js';
import Papa from 'papaparse';
import type { Figure, FigureType, Report } from './report';

const PERCENT_PLACES = 4;
// A spreadsheet would run such text as a formula; a negative number is left as a number.
const FORMULA_START = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

function written(figure: Figure, type: FigureType): string {
  if (figure === null) return '';
  return type === 'percent'
    ? `${new Big(figure).round(PERCENT_PLACES).toFixed()}%`
    : String(figure);
}

/** The byte-order mark tells Excel that the file is UTF-8. */
export const csvOf = (rows: string[][]) =>
  new TextEncoder().encode(`\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`);

/** The first table starts on line 1; each further one follows an empty line and its title. */
export const toCsv = ({ tables }: Report) =>
  csvOf(
    tables.flatMap(({ title, columns, rows, total }, index) => [
      ...(index > 0 ? [[], [title]] : []),
      columns.map(({ heading }) => heading),
      ...(total ? [...rows, total] : rows).map((row) =>
        columns.map(({ type }, at) => written(row[at] ?? null, type)),
      ),
    ]),
  );
