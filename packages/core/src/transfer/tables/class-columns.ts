import { formatDate, parseTypedDate, parseTypedNumber } from '../../common';
import { matchHeadings } from './headings';
import { KINDS } from './kinds';
import { findHeadings, isTotalLabel, textOf } from './layout';
import { isFilled, type Cell, type Sheet, type SheetRow } from './sheet';

const CLASS_HEADING = /\b(?:common|preferred|class|series|ordinary)\b/i;
const DERIVED_HEADING = /%|\b(?:conversion|converted|outstanding|diluted|total|ownership|price)\b/i;
const CERTIFICATE_PREFIX = /\s*\([A-Z]{1,4}\d?\)$/;

const holdsShares = (cell: Cell | undefined) =>
  isFilled(cell) && cell !== '-' && !parseTypedNumber(cell)?.eq(0);

/**
 * A cap table with a row per holder and a column per class, as one row per holding, dated by its
 * "As of" line. Any other sheet comes back as it is.
 */
export function withRowPerHolding(sheet: Sheet): Sheet {
  const { columns } = KINDS.grants;
  const { index: headingIndex } = findHeadings(sheet, columns);
  const headingRow = sheet.rows[headingIndex];
  if (!headingRow) return sheet;
  const headings = headingRow.cells.map(String);
  const keys = matchHeadings(headings, columns);
  const classIndexes = headings.flatMap((heading, index) =>
    !keys[index] && CLASS_HEADING.test(heading) && !DERIVED_HEADING.test(heading) ? index : [],
  );
  const holderIndex = keys.indexOf('holder');
  if (keys.includes('shares') || holderIndex < 0 || classIndexes.length === 0) return sheet;

  const titles = sheet.rows.slice(0, headingIndex);
  const asOf = titles
    .map(({ cells }) => /\bas of:?[ ·]+([^·•]+)/i.exec(textOf(cells))?.[1])
    .map((typed) => (typed ? parseTypedDate(typed) : null))
    .find(Boolean);
  const date = keys.includes('grantDate') ? null : asOf;
  const rowOf = ({ line, cells }: SheetRow, added: Cell[]) => ({
    line,
    cells: [
      ...headings.flatMap((_, index) => (classIndexes.includes(index) ? [] : (cells[index] ?? ''))),
      ...added,
    ],
  });
  const holdings = sheet.rows.slice(headingIndex + 1).flatMap((row) => {
    if (isTotalLabel(String(row.cells.find(isFilled)))) return rowOf(row, []);
    return classIndexes
      .filter((index) => holdsShares(row.cells[index]))
      .map((index) => {
        const shareClass = headings[index]!.replace(CERTIFICATE_PREFIX, '');
        return rowOf(row, [shareClass, row.cells[index]!, ...(date ? [date] : [])]);
      });
  });
  const dated = date ? `, dated ${formatDate(date)} as the sheet is` : '';
  return {
    ...sheet,
    rows: [
      ...titles,
      rowOf(headingRow, ['Share class', 'Shares', ...(date ? ['Grant date'] : [])]),
      ...holdings,
    ],
    notices: [...sheet.notices, `Each figure under a class became one grant${dated}.`],
  };
}
