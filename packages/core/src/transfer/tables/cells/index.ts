import type { Column } from '../kinds/kind';
import type { Layout } from '../layout';
import type { Answers, Question } from '../questions';
import { isFilled, type Cell } from '../sheet';
import { dateReader, surveyDates } from './dates';
import { numberReader, rateReader, surveyNumbers } from './numbers';
import type { CellReader } from './reading';
import * as words from './words';

export interface ColumnReader {
  column: Column;
  index: number;
  heading: string;
  read: CellReader;
}

const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0 ]+[!?]|#+)$/;
const DASH = /^[-–—]+$/;
const NO_VALUE = /^(?:n\/a|n\.a\.|none|null|tbd|pending|unknown|applied for)$/i;

const WORD_READERS = {
  line: words.readLine,
  text: words.readText,
  flag: words.readFlag,
  ein: words.readEin,
  year: words.readYear,
  quarter: words.readQuarter,
};

/** What every column does with an empty cell, a stand-in for one, or a formula's error. */
function guarded({ required }: Column, read: CellReader): CellReader {
  return (cell) => {
    const text = String(cell);
    if (text === '' || DASH.test(text)) return { value: null };
    if (SPREADSHEET_ERROR.test(text)) return { error: 'is a spreadsheet error, not a value' };
    if (!required && NO_VALUE.test(text)) return { value: null, note: 'was read as empty' };
    return read(cell);
  };
}

/** Looks down whole columns first, since one cell rarely shows how its file writes dates and numbers. */
export function columnReaders(
  layout: Layout,
  fields: Column[],
  separator: string | undefined,
  answers: Answers,
) {
  const surveyed = layout.columns.flatMap(({ key, index, heading }) => {
    const column = fields.find((field) => field.key === key);
    if (!column) return [];
    const cells: Cell[] = layout.rows.map((row) => row.cells[index]).filter(isFilled);
    const isNumber = ['count', 'amount', 'percent'].includes(column.type);
    const dates = column.type === 'date' ? surveyDates(cells) : null;
    const numbers = isNumber ? surveyNumbers(cells, column) : null;
    return { column, index, heading: heading || column.heading, cells, dates, numbers };
  });
  const fileMarks = new Set(surveyed.flatMap(({ numbers }) => [...(numbers?.marks ?? [])]));
  const fileOrders = new Set(surveyed.flatMap(({ dates }) => [...(dates?.orders ?? [])]));
  const looksEuropean = fileMarks.size === 1 && fileMarks.has('comma');
  const file = { fileMarks, fileOrders, looksEuropean, hasSemicolons: separator === ';' };

  const questions: Question[] = [];
  const asking = ({ read, question }: { read: CellReader; question?: Question }) => {
    if (question) questions.push(question);
    return read;
  };
  const readerOf = ({ column, heading, cells, dates, numbers }: (typeof surveyed)[number]) => {
    const around = { ...file, heading };
    if (dates) return asking(dateReader(`${column.key}.order`, dates, around, answers));
    if (column.choices) return words.choiceReader(column.choices, column.otherwise);
    if (!numbers) return WORD_READERS[column.type as keyof typeof WORD_READERS];
    const read = asking(numberReader(column, numbers, around, answers));
    if (column.type !== 'percent') return read;
    return asking(rateReader(`${column.key}.scale`, cells, read, answers));
  };
  const readers: ColumnReader[] = surveyed.map((survey) => {
    const { column, index, heading } = survey;
    return { column, index, heading, read: guarded(column, readerOf(survey)) };
  });
  const notices = looksEuropean ? ['Numbers were read with a decimal comma, as in 1.234,50.'] : [];
  return { readers, questions, notices };
}
