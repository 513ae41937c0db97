import Big from 'big.js';
import { readXlsx, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';
import { zipSync } from 'fflate';
import { IMPORT_LIMITS, refuseManyRows, UnreadableFileError } from '../limits';
import { unzip } from '../zip';
import { isFilled, SPARE_ROWS, tidy, type Cell, type Sheet } from './sheet';

// Excel keeps 15 digits; what lies beyond them is binary noise, as in 0.30000000000000004.
const EXCEL_DIGITS = 15;

function cellOf(value: CellValue, format = ''): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if (typeof value !== 'number') return tidy(String(value ?? ''));
  if (!Number.isFinite(value)) return '#NUM!';
  const shown = Number(value.toPrecision(EXCEL_DIGITS));
  const isPercent = format.replace(/"[^"]*"|\\./g, '').includes('%');
  return isPercent ? `${new Big(shown).times(100).toFixed()}%` : shown;
}

function sheetOf({ name, rows, cells, rowDefs }: Worksheet): Sheet {
  const filled = rows
    .map((values, row) => ({
      line: row + 1,
      cells: values.map((value, column) => {
        const cell = cells?.get(`${row},${column}`);
        const wasNeverCalculated = value === null && cell?.formula;
        return wasNeverCalculated ? '#NOT CALCULATED!' : cellOf(value, cell?.style?.numFmt);
      }),
    }))
    .filter((row) => row.cells.some(isFilled));
  refuseManyRows(filled.length - SPARE_ROWS);
  const hasHiddenRows = filled.some(({ line }) => rowDefs?.get(line - 1)?.hidden);
  const notices = hasHiddenRows ? ['Rows that are hidden or filtered out were read too.'] : [];
  return { name, rows: filled, notices };
}

const hasValue = /<(?:\w+:)?(?:v|is)>/;

/** Counts rows in the raw XML, so that a huge sheet is refused before it is parsed. */
function refuseLongSheet(xml: Uint8Array) {
  const rows = new TextDecoder().decode(xml).split(/<\/(?:\w+:)?row>/, 10 * IMPORT_LIMITS.rows);
  refuseManyRows(rows.filter((row) => hasValue.test(row)).length - SPARE_ROWS);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unzip(bytes, () => true);
  for (const [path, part] of Object.entries(parts)) {
    if (/worksheets\/[^/]+\.xml$/.test(path)) refuseLongSheet(part);
  }
  // The reader gets the parts whose sizes were checked, and so inflates nothing itself.
  const workbook = await readXlsx(zipSync(parts, { level: 0 }), { readStyles: true }).catch(() => {
    throw new UnreadableFileError(
      'This is not a readable XLSX file. Save it again as .xlsx or CSV.',
    );
  });
  return workbook.sheets.filter((sheet) => !sheet.hidden && !sheet.veryHidden).map(sheetOf);
}
