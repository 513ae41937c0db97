import { ZodError } from 'zod';
import type { ColumnReader } from './cells';
import { RowError, type Column, type RowInFile } from './kinds/kind';
import { isFilled, type SheetRow } from './sheet';

export interface PreviewRow extends RowInFile {
  errors: string[];
  status: 'new' | 'exists' | 'error' | 'left_out';
}

const LONGEST_QUOTE = 40;

const quote = (text: string) =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

export function readRow({ line, cells }: SheetRow, readers: ColumnReader[], width: number) {
  const row: PreviewRow = { line, values: {}, notes: [], errors: [], status: 'error' };
  if (cells.slice(width).some(isFilled)) {
    row.errors.push(
      `It has ${cells.length} cells under ${width} headings. A value that holds the separator needs quotation marks around it`,
    );
  }
  for (const { column, index, heading, read } of readers) {
    const cell = cells[index] ?? '';
    const reading = read(cell);
    const about = (remark: string) => `${heading} ${quote(String(cell))} ${remark}`;
    row.values[column.key] = 'value' in reading ? reading.value : null;
    if ('error' in reading) row.errors.push(about(reading.error));
    else if (reading.note) row.notes.push(about(reading.note));
    else if (column.required && column.key !== 'name' && reading.value === null) {
      row.errors.push(`${heading} is empty`);
    }
  }
  return row;
}

/** What a rule refused, under the heading of the column at fault. */
export function errorsOf(error: unknown, row: PreviewRow, fields: Column[]): string[] {
  if (error instanceof RowError) return [error.message];
  if (!(error instanceof ZodError)) throw error;
  return error.issues.map(({ path: [key], message }) => {
    const heading = fields.find((field) => field.key === key)?.heading ?? 'Name';
    const value = row.values[String(key)];
    return `${heading}${value == null ? '' : ` ${quote(String(value))}`}: ${message}`;
  });
}
