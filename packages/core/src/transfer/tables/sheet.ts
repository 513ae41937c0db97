/** A number is one that the workbook stored as a number, so its separators are not in doubt. */
export type Cell = string | number;

export interface SheetRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: Cell[];
}

/** The rows that hold something. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  separator?: string;
  notices: string[];
}

/** Title, heading and total rows that a file at the row limit may have besides its data. */
export const SPARE_ROWS = 50;

/** Undoes what spreadsheets and web pages add to text without showing it. */
export const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]|\0+$/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@]|[\d-]+$)/, '');

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';
