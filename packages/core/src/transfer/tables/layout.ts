import { matchHeadings } from './headings';
import type { Column } from './kinds/kind';
import { isFilled, SPARE_ROWS, type Cell, type Sheet, type SheetRow } from './sheet';

export interface SheetColumn {
  /** Empty where the file gives none. */
  heading: string;
  /** The field that it fills; null if it is unused. */
  key: string | null;
  index: number;
  sample: string;
}

export interface SkippedLine {
  line: number;
  text: string;
  reason: 'title' | 'heading' | 'total' | 'note';
}

/** Where a sheet's headings and data are. */
export interface Layout {
  columns: SheetColumn[];
  /** How many cells the heading row has. */
  width: number;
  rows: SheetRow[];
  skipped: SkippedLine[];
}

const TOTAL_ALONE =
  /^(?:(?:grand |sub[- ]?)?totals?|sum)(?:[\s:(\d)]|entities|companies|people)*$/i;
const TOTAL_PHRASE =
  /^(?:grand |sub[- ]?)?totals?\b|\btotals?:?$|\b(?:outstanding|available|unallocated|unissued|fully[- ]diluted|price per)\b/i;
const NOTE =
  /^(?:```|\*+ ?\S|# |(?:notes?|source):|(?:generated|exported|printed|prepared|updated|as of)\b.*(?:\d|\bby\b))/i;
const RULE_OR_UNIT =
  /^(?:[-=_:\s]+|[([]?(?:\$|%|#|usd|shares|units|months|date|text|number|required|optional|[mdy]{1,4}(?:[/.-][mdy]{1,4}){2})[)\]]?)$/i;

export const textOf = (cells: Cell[]) => cells.filter(isFilled).join(' · ');

/** The row that names the most fields, and how many it names. */
export function findHeadings(sheet: Sheet, fields: Column[]) {
  let best = { index: -1, matches: 0 };
  sheet.rows.slice(0, SPARE_ROWS).forEach(({ cells }, index) => {
    const matches = matchHeadings(cells, fields).filter(Boolean).length;
    if (matches > best.matches) best = { index, matches };
  });
  return best;
}

export const isTotalLabel = (label: string) => TOTAL_ALONE.test(label) || TOTAL_PHRASE.test(label);

/** "Total Example LLC" is a name: a total also has no date, and lacks something that a record needs. */
function isTotal(cells: Cell[], used: (Column & { index: number })[]): boolean {
  const label = String(cells.find(isFilled));
  if (!isTotalLabel(label)) return false;
  const holdsData = ({ index }: { index: number }) =>
    isFilled(cells[index]) && cells[index] !== label;
  if (used.some((column) => column.type === 'date' && holdsData(column))) return false;
  const lacksRequired = ({ required, index }: (typeof used)[number]) =>
    required && !isFilled(cells[index]);
  return TOTAL_ALONE.test(label) || used.some(lacksRequired);
}

/** `corrections` gives the user's choice of field for a column, by its index. */
export function layOut(
  sheet: Sheet,
  fields: Column[],
  corrections: Record<number, string | null> = {},
): Layout {
  const { index: headingIndex } = findHeadings(sheet, fields);
  const headings = sheet.rows[headingIndex]?.cells ?? [];
  const body = sheet.rows.slice(headingIndex + 1);
  const widest = body.reduce((most, row) => Math.max(most, row.cells.length), headings.length);
  const width = headings.length || widest;

  const matched = matchHeadings(headings, fields);
  const chosen = new Set(Object.values(corrections));
  const columns = Array.from({ length: width }, (_, index) => {
    const sample = String(body.find((row) => isFilled(row.cells[index]))?.cells[index] ?? '');
    const field = fields.find(({ key }) => key === matched[index]);
    const guess = field && !field.notLike?.test(sample) ? field.key : null;
    const corrected = corrections[index];
    return {
      index,
      heading: String(headings[index] ?? ''),
      key: corrected !== undefined ? corrected : chosen.has(guess) ? null : guess,
      sample,
    };
  }).filter((column) => column.heading || column.sample);
  const used = columns.flatMap(({ key, index }) =>
    fields.filter((field) => field.key === key).map((field) => ({ ...field, index })),
  );

  const headingText = textOf(headings);
  const reasonToSkip = ({ cells }: SheetRow, index: number): SkippedLine['reason'] | null => {
    const filled = cells.filter(isFilled).map(String);
    if (index < headingIndex) return 'title';
    if (textOf(cells) === headingText) return 'heading';
    if (filled.every((cell) => RULE_OR_UNIT.test(cell))) return 'heading';
    if (filled.length === 1 && NOTE.test(filled[0]!)) return 'note';
    return isTotal(cells, used) ? 'total' : null;
  };
  const rows: SheetRow[] = [];
  const skipped: SkippedLine[] = [];
  sheet.rows.forEach((row, index) => {
    if (index === headingIndex) return;
    const reason = reasonToSkip(row, index);
    if (reason) skipped.push({ line: row.line, text: textOf(row.cells), reason });
    else rows.push(row);
  });
  return { columns, width, rows, skipped };
}
