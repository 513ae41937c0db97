import type { PdfTable } from './document';
import type { Flow } from './flow';
import { COLORS, lineHeight, type TextStyle } from './typesetter';

const PAD_X = 5;
const PAD_Y = 3;
const MOST_ROWS_KEPT_TOGETHER = 8;
const LABEL_SHARE = 0.34;

const BODY: TextStyle = { weight: 'regular', size: 9, color: COLORS.text };
const HEADING: TextStyle = { weight: 'bold', size: 8, color: COLORS.navy };
const TOTAL: TextStyle = { ...BODY, weight: 'bold' };
const LABEL: TextStyle = { weight: 'regular', size: 10, color: COLORS.muted };
const VALUE: TextStyle = { ...LABEL, color: COLORS.text };

interface Cell {
  text: string;
  style: TextStyle;
  width: number;
  align?: 'left' | 'right';
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** A row moves whole to the next page; only one taller than a page is split. */
function drawRow(flow: Flow, cells: Cell[], { shaded = false, afterBreak = () => {} } = {}) {
  const wrapped = cells.map(({ text, style, width }) =>
    flow.type.wrap(text, style, width - 2 * PAD_X),
  );
  const step = lineHeight(cells[0]!.style);
  const lineCount = Math.max(...wrapped.map((lines) => lines.length));
  const height = lineCount * step + 2 * PAD_Y;
  const breakUnless = (needed: number) => {
    if (needed <= flow.roomLeft) return;
    flow.newPage();
    afterBreak();
  };

  breakUnless(height < flow.height / 2 ? height : step + 2 * PAD_Y);
  if (shaded) flow.shade(height);
  flow.skip(PAD_Y);
  for (let line = 0; line < lineCount; line++) {
    breakUnless(step);
    let left = 0;
    cells.forEach(({ style, width, align }, column) => {
      const x = left + (align === 'right' ? width - PAD_X : PAD_X);
      flow.print(wrapped[column]![line] ?? '', style, x, align);
      left += width;
    });
    flow.skip(step);
  }
  flow.skip(PAD_Y);
  flow.rule();
}

/** Each column gets its longest word or figure; the room left goes to those that would wrap. */
function columnWidths(flow: Flow, { columns, rows, total }: PdfTable): number[] {
  const widest = (texts: string[], style: TextStyle) =>
    texts
      .flatMap((text) => flow.type.wrap(text, style))
      .reduce((most, line) => Math.max(most, flow.type.width(line, style)), 0) +
    2 * PAD_X;
  const words = (texts: string[]) => texts.flatMap((text) => text.split(' '));
  const needs = columns.map(({ heading, align }, column) => {
    const texts = [...new Set([...rows, total ?? []].map((row) => row[column] ?? ''))];
    const whole = widest(texts, TOTAL);
    const unbroken = align === 'right' ? whole : Math.min(widest(words(texts), TOTAL), 90);
    return {
      least: Math.max(unbroken, widest(words([heading]), HEADING)),
      most: Math.max(whole, widest([heading], HEADING)),
    };
  });
  const least = sum(needs.map((need) => need.least));
  const most = sum(needs.map((need) => need.most));
  if (most <= flow.width) return needs.map((need) => (need.most * flow.width) / most);
  if (least >= flow.width) return needs.map((need) => (need.least * flow.width) / least);

  // Columns that lack little are filled first, so that one long name does not wrap every date.
  const widths = needs.map((need) => need.least);
  const lacks = needs.map((need, column) => ({ column, lack: need.most - need.least }));
  let spare = flow.width - least;
  lacks
    .sort((a, b) => a.lack - b.lack)
    .forEach(({ column, lack }, filled) => {
      const given = Math.min(lack, spare / (lacks.length - filled));
      widths[column]! += given;
      spare -= given;
    });
  return widths;
}

/** The room that a table wants where it starts: all of a short one, or a long one's first rows. */
export const openingHeight = ({ rows, total }: PdfTable) =>
  (1 + Math.min(rows.length + (total ? 1 : 0), MOST_ROWS_KEPT_TOGETHER)) *
  (lineHeight(BODY) + 2 * PAD_Y);

export function drawTable(flow: Flow, table: PdfTable) {
  const widths = columnWidths(flow, table);
  const cellsOf = (texts: string[], style: TextStyle) =>
    table.columns.map(({ align }, column) => ({
      text: texts[column] ?? '',
      style,
      width: widths[column]!,
      align,
    }));
  const headings = table.columns.map((column) => column.heading);
  const drawHeadings = () => drawRow(flow, cellsOf(headings, HEADING), { shaded: true });

  flow.makeRoom(openingHeight(table));
  drawHeadings();
  for (const row of table.rows) drawRow(flow, cellsOf(row, BODY), { afterBreak: drawHeadings });
  if (!table.total) return;
  flow.rule(COLORS.navy, 0.8);
  drawRow(flow, cellsOf(table.total, TOTAL), { afterBreak: drawHeadings });
}

export function drawFacts(flow: Flow, facts: { label: string; value: string }[]) {
  for (const { label, value } of facts) {
    drawRow(flow, [
      { text: label, style: LABEL, width: flow.width * LABEL_SHARE },
      { text: value, style: VALUE, width: flow.width * (1 - LABEL_SHARE) },
    ]);
  }
}
