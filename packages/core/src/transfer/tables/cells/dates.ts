import { addDays, formatDate, parseTypedDate, type DateOrder } from '../../../common';
import type { Answers, Question } from '../questions';
import type { Cell } from '../sheet';
import { plain, type CellReader } from './reading';

const SPREADSHEET_DAY_ZERO = '1899-12-30';
// From 1927 to 2119: a smaller or larger number is more likely something else.
const SERIAL = /^[1-7]\d{4}(?:\.\d+)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_OF_DAY = /(?:T|,? (?:at )?)\d{1,2}:\d{2}.*$/i;
const JOINED_MONTH = /^(\d{1,2})([a-z]{3,9})(\d{2,4})$/i;

const withoutTrimmings = (cell: Cell) =>
  plain(cell)
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/ (?:day )?of /, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(JOINED_MONTH, '$1 $2 $3');

/** A column's distinct dates, each read both ways. */
export function surveyDates(cells: Cell[]) {
  const readings = new Map<Cell, Record<DateOrder, string | null>>();
  const orders = new Set<DateOrder>();
  let doubtful: Cell | null = null;
  for (const cell of new Set(cells)) {
    const typed = withoutTrimmings(cell);
    const monthFirst = parseTypedDate(typed, 'month-first');
    const dayFirst = /^\d{4}/.test(typed) ? monthFirst : parseTypedDate(typed, 'day-first');
    readings.set(cell, { 'month-first': monthFirst, 'day-first': dayFirst });
    if (monthFirst === dayFirst) continue;
    if (monthFirst && dayFirst) doubtful ??= cell;
    else orders.add(monthFirst ? 'month-first' : 'day-first');
  }
  return { readings, orders, doubtful };
}

type Survey = ReturnType<typeof surveyDates>;

interface Surroundings {
  heading: string;
  /** What all of the file's date columns show. */
  fileOrders: Set<DateOrder>;
  /** The file writes numbers as Europe does, so month first cannot be taken for granted. */
  looksEuropean: boolean;
}

function usualOrder({ orders, doubtful }: Survey, around: Surroundings): DateOrder | null {
  const shown = orders.size > 0 ? orders : around.fileOrders;
  if (shown.size > 0) return shown.size === 1 ? [...shown][0]! : null;
  if (/\bdd?[/.-]mm?\b/i.test(around.heading) && !/y[/.-]/i.test(around.heading))
    return 'day-first';
  return around.looksEuropean || String(doubtful).includes('.') ? null : 'month-first';
}

export function dateReader(
  id: string,
  survey: Survey,
  around: Surroundings,
  answers: Answers,
): { read: CellReader; question?: Question } {
  const { readings, orders, doubtful } = survey;
  const order = (answers[id] as DateOrder | undefined) ?? usualOrder(survey, around);

  const read: CellReader = (cell) => {
    if (SERIAL.test(plain(cell))) {
      const value = addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(plain(cell))));
      return { value, note: `is a spreadsheet’s number for ${formatDate(value)}` };
    }
    const { 'month-first': monthFirst, 'day-first': dayFirst } = readings.get(cell)!;
    if (!monthFirst && !dayFirst) return { error: 'is not a real date, such as 2027-01-31' };
    if (!order && monthFirst && dayFirst && monthFirst !== dayFirst) {
      return {
        error: `could be ${formatDate(monthFirst)} or ${formatDate(dayFirst)}. Say whether the day or the month comes first, or write it as ${monthFirst}`,
      };
    }
    const value = order === 'day-first' ? dayFirst : monthFirst;
    if (value) return { value };
    const [first, second] = monthFirst ? ['month', 'day'] : ['day', 'month'];
    return { error: `has the ${first} first, while other dates here have the ${second} first` };
  };

  if (doubtful === null || orders.size === 1) return { read };
  const options = Object.entries(readings.get(doubtful)!).map(([value, date]) => ({
    value,
    label: formatDate(date!),
  }));
  const text = `Under “${around.heading}”, which day is ${doubtful}?`;
  return { read, question: { id, text, options, answer: order } };
}
