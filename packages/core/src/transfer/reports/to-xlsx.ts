import Big from 'big.js';
import { writeXlsx, type Cell, type CellStyle, type CellValue, type WriteSheet } from 'hucre/xlsx';
import type { Figure, FigureType, Report, ReportTable } from './report';
import { printed } from './to-pdf';

export const NUMBER_FORMATS: Record<FigureType, string> = {
  text: '@',
  date: 'yyyy-mm-dd',
  count: '#,##0',
  money: '"$"#,##0.00',
  price: '"$"#,##0.00##########',
  percent: '0.00%',
};

const BOLD = { name: 'Calibri', size: 11, bold: true };

export const HEADING_STYLE: CellStyle = {
  font: { ...BOLD, color: { rgb: 'FFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: '1C2A4E' } },
};

const WIDEST_COLUMN = 60;
const LONGEST_SHEET_NAME = 31;
// Spreadsheets count days from 1900, and get its first two months wrong.
const FIRST_REAL_DATE = '1900-03-01';

function valueOf(figure: Figure, type: FigureType): CellValue {
  if (figure === null) return null;
  if (type === 'date' && String(figure) >= FIRST_REAL_DATE) return new Date(`${figure}T00:00:00Z`);
  if (type === 'text' || type === 'date') return String(figure);
  return new Big(figure).div(type === 'percent' ? 100 : 1).toNumber();
}

function sheetOf({ title, columns, rows, total }: ReportTable): WriteSheet {
  const cells = new Map<string, Partial<Cell>>();
  const widths = columns.map(({ heading }) => heading.length);
  columns.forEach(({ heading, type }, column) => {
    const alignment = { horizontal: type === 'text' ? 'left' : 'right' } as const;
    cells.set(`0,${column}`, { value: heading, style: { ...HEADING_STYLE, alignment } });
  });
  (total ? [...rows, total] : rows).forEach((figures, row) => {
    columns.forEach((_, column) => {
      const figure = figures[column] ?? null;
      const type = figures === total && column === 0 ? 'text' : columns[column]!.type;
      const style = {
        numFmt: NUMBER_FORMATS[type],
        ...(figures === total && { font: BOLD }),
      };
      cells.set(`${row + 1},${column}`, { value: valueOf(figure, type), style });
      widths[column] = Math.max(widths[column]!, printed(figure, type).length);
    });
  });
  return {
    name: title.slice(0, LONGEST_SHEET_NAME),
    cells,
    columns: widths.map((width) => ({ width: Math.min(width + 5, WIDEST_COLUMN) })),
    freezePane: { rows: 1 },
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToWidth: 1, fitToHeight: 0 },
  };
}

/** A sheet for each table, then one that says what the file is. Text is never a formula. */
export function toXlsx({ title, subtitle, facts, tables, notes }: Report): Promise<Uint8Array> {
  const about = {
    name: 'About',
    columns: [{ width: 32 }, { width: WIDEST_COLUMN }],
    rows: [
      [title],
      [subtitle],
      [],
      ...facts.map(({ label, value }) => [label, value]),
      [],
      ...notes.map((note) => [note]),
    ],
  };
  return writeXlsx({ sheets: [...tables.map(sheetOf), about], properties: { title } });
}
