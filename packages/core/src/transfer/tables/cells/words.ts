import { formatEin } from '../../../entities';
import { wordKey } from '../headings';
import { plain, type CellReader } from './reading';

const YES = ['y', 'yes', 'true', 'x', '1'];
const NO = ['n', 'no', 'false', '0'];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

export const readText: CellReader = (cell) =>
  /[^\P{Cc}\n]|\ufffd/u.test(String(cell))
    ? { error: 'has a character that is not text' }
    : { value: String(cell) };

export const readLine: CellReader = (cell) => readText(String(cell).replace(/\s*\n\s*/g, ' '));

export const readFlag: CellReader = (cell) => {
  const word = wordKey(cell);
  if (YES.includes(word) || NO.includes(word)) return { value: YES.includes(word) };
  return { error: 'is not yes or no' };
};

/** `spellings` lists the other ways to write each value. */
export function choiceReader(spellings: Record<string, string[]>, otherwise?: string): CellReader {
  const values = new Map(
    Object.entries(spellings).flatMap(([value, others]) =>
      [value, ...others].map((spelling) => [wordKey(spelling), value] as const),
    ),
  );
  return (cell) => {
    const value = values.get(wordKey(cell));
    if (value) return { value };
    if (otherwise) return { value: otherwise, note: `was read as “${otherwise}”` };
    const known = Object.keys(spellings).join(', ').replaceAll('_', ' ');
    return { error: `is not one of: ${known}` };
  };
}

/** No EIN starts with 00, so only one lost zero is put back. */
export const readEin: CellReader = (cell) => {
  const typed = plain(cell).replace(/[.,]0$/, '');
  if (!/^\d{8}$/.test(typed)) return { value: typed };
  const value = `0${typed}`;
  return { value, note: `had lost its leading zero, and was repaired to ${formatEin(value)}` };
};

export const readYear: CellReader = (cell) => {
  const year = /^(?:[fct]y ?)?(\d),?(\d{3})(?:[.,]0+)?$/i.exec(plain(cell));
  return year ? { value: year[1]! + year[2]! } : { error: 'is not a year, such as 2027' };
};

/** Gives `3`, or `3 2026` where the cell names the year too. */
export const readQuarter: CellReader = (cell) => {
  const typed = plain(cell).toLowerCase();
  const year = /(?:19|2[01])\d\d/.exec(typed)?.[0] ?? '';
  const word = wordKey(typed.replace(year, '').replace(/[.,]0+$/, '')).replace(/quarter|qtr|q/, '');
  const quarter = ORDINALS.indexOf(word) + 1 || /^0?([1-4])(?:st|nd|rd|th)?$/.exec(word)?.[1];
  return quarter ? { value: `${quarter} ${year}`.trim() } : { error: 'is not a quarter, Q1 to Q4' };
};
