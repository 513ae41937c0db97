import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { localDateOf, type IsoDate } from './dates';

export type DateOrder = 'month-first' | 'day-first';

const NAMED_MONTH_LAYOUTS = ['MMMM d', 'd MMMM'];
// Two-digit years fall within 50 years of this one: 1950 to 2049.
const CENTURY_REFERENCE = new Date(2000, 0, 1);

function layoutsFor(words: string, order: DateOrder): string[] {
  if (/^\d{8}$/.test(words)) return ['yyyyMMdd'];
  if (/^\d{4} /.test(words)) return ['yyyy M d', 'yyyy MMMM d'];
  const year = / \d{4}$/.test(words) ? 'yyyy' : / \d{2}$/.test(words) ? 'yy' : null;
  if (!year) return [];
  const numeric = order === 'month-first' ? 'M d' : 'd M';
  return [numeric, ...NAMED_MONTH_LAYOUTS].map((layout) => `${layout} ${year}`);
}

/** Reads `2025-01-06`, `1/6/2025`, `Jan 6, 2025` or `6-Jan-25`; null if it names no real day. */
export function parseTypedDate(typed: string, order: DateOrder = 'month-first'): IsoDate | null {
  const words = typed
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const day = layoutsFor(words, order)
    .map((layout) => parse(words, layout, CENTURY_REFERENCE))
    .find((parsed) => isValid(parsed) && parsed.getFullYear() >= 1000);
  return day ? localDateOf(day) : null;
}
