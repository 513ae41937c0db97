import Big from 'big.js';
import { formatNumber, parseTypedNumber } from '../../../common';
import type { Column } from '../kinds/kind';
import type { Answers, Question } from '../questions';
import type { Cell } from '../sheet';
import { plain, type CellReader, type Reading } from './reading';

export type DecimalMark = 'point' | 'comma';

const UNIT =
  /\s*(?:shares?|shs?|units?|options?|months?|mos?|dollars|(?:\/|per )\s*(?:share|sh|unit))\.?$/i;
const ACCOUNTING_ZERO = /^\$\s*[-–—]$/;
const TRAILING_MINUS = /^([^-]*\d)-$/;

const swapMarks = (text: string) => text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));

function parseWith(cell: Cell, mark: DecimalMark): Big | null {
  if (typeof cell === 'number') return new Big(cell);
  const typed = plain(cell)
    .replace(UNIT, '')
    .replace(ACCOUNTING_ZERO, '0')
    .replace(TRAILING_MINUS, '-$1');
  return parseTypedNumber(mark === 'comma' ? swapMarks(typed) : typed);
}

/** The decimal marks that a column proves, and a figure that reads differently with each. */
export function surveyNumbers(cells: Cell[], { type }: Column) {
  const marks = new Set<DecimalMark>();
  let doubtful: string | null = null;
  for (const cell of new Set(cells)) {
    if (typeof cell === 'number' || !/[.,，．]/.test(cell)) continue;
    const [point, comma] = [parseWith(cell, 'point'), parseWith(cell, 'comma')];
    if (point && comma) doubtful ??= cell;
    else if (point) marks.add('point');
    // In a count, "4,00" is more likely a slip than a decimal comma.
    else if (comma && (type !== 'count' || cell.includes('.'))) marks.add('comma');
  }
  return { marks, doubtful };
}

type Survey = ReturnType<typeof surveyNumbers>;

interface Surroundings {
  heading: string;
  /** What all of the file's number columns show. */
  fileMarks: Set<DecimalMark>;
  hasSemicolons: boolean;
}

function usualMark(column: Column, { marks, doubtful }: Survey, around: Surroundings) {
  if (marks.size > 0) return marks.has('point') ? 'point' : 'comma';
  if (around.fileMarks.size === 1) return [...around.fileMarks][0]!;
  if (doubtful === null || doubtful.includes('$')) return 'point';
  const isOpen =
    column.type === 'count'
      ? doubtful.includes('.')
      : around.hasSemicolons || around.fileMarks.size > 1;
  return isOpen ? null : 'point';
}

export function numberReader(
  column: Column,
  survey: Survey,
  around: Surroundings,
  answers: Answers,
): { read: CellReader; question?: Question } {
  const id = `${column.key}.decimal`;
  const usual = usualMark(column, survey, around);
  const mark = (answers[id] as DecimalMark | undefined) ?? usual;
  const bothWays = (cell: Cell) =>
    (['point', 'comma'] as const).map((value) => {
      const number = parseWith(cell, value);
      return { value, label: number ? formatNumber(number) : '' };
    });

  const read: CellReader = (cell) => {
    const number = parseWith(cell, mark ?? 'point');
    if (!number) return { error: 'is not a number' };
    if (column.type !== 'percent' && plain(cell).includes('%')) {
      return { error: `is a percentage, not ${column.type === 'count' ? 'a count' : 'an amount'}` };
    }
    if (mark || (parseWith(cell, 'comma') ?? number).eq(number)) return { value: number.toFixed() };
    const [point, comma] = bothWays(cell);
    return {
      error: `could be ${point!.label} or ${comma!.label}. Say which, or write it without a thousands separator`,
    };
  };

  if (usual || survey.doubtful === null) return { read };
  const text = `Under “${around.heading}”, how much is ${survey.doubtful}?`;
  return { read, question: { id, text, options: bothWays(survey.doubtful), answer: mark } };
}

/** A rate of 0.25 with no % sign is 25% in many spreadsheets, and a quarter of a percent in some. */
export function rateReader(
  id: string,
  cells: Cell[],
  readNumber: CellReader,
  answers: Answers,
): { read: CellReader; question?: Question } {
  const fractionIn = (cell: Cell, reading: Reading) => {
    if ('error' in reading || plain(cell).includes('%')) return null;
    const rate = new Big(String(reading.value));
    return rate.gt(0) && rate.lt(1) ? rate : null;
  };
  const example = cells.map((cell) => fractionIn(cell, readNumber(cell))).find(Boolean);
  if (!example) return { read: readNumber };

  const answer = answers[id] ?? null;
  const read: CellReader = (cell) => {
    const reading = readNumber(cell);
    const rate = fractionIn(cell, reading);
    if (!rate || answer === 'percent') return reading;
    if (answer) return { value: rate.times(100).toFixed() };
    return { error: `could be ${rate.times(100)}% or ${rate}%. Say which, or add a % sign` };
  };
  const options = [
    { value: 'fraction', label: `${example.times(100)}%` },
    { value: 'percent', label: `${example}%` },
  ];
  return { read, question: { id, text: `Which rate is ${example}?`, options, answer } };
}
