import { formatDate, formatNumber, formatPrice } from '../../common';
import { formatEin } from '../../entities';
import { inWords } from '../names';
import { KINDS } from './kinds';
import type { Column, TableKind, Values } from './kinds/kind';

const INITIALS = ['iso', 'nso', 'rsu'];

const FORMATS: Partial<Record<Column['type'], (value: string) => string>> = {
  date: formatDate,
  count: formatNumber,
  amount: formatPrice,
  percent: (rate) => `${rate}%`,
  quarter: (quarter) => `Q${quarter}`,
  ein: (ein) => (/^\d{9}$/.test(ein) ? formatEin(ein) : ein),
  flag: (flag) => (flag === 'true' ? 'yes' : 'no'),
  choice: (word) => (INITIALS.includes(word) ? word.toUpperCase() : inWords(word)),
};

/** A row as it was understood, with nothing rounded. The first value names it. */
export function describeValues(kind: TableKind, values: Values) {
  const facts = KINDS[kind].columns.flatMap(({ key, heading, type }) => {
    const value = values[key];
    if (value == null || value === '') return [];
    return { label: heading, text: (FORMATS[type] ?? String)(String(value)) };
  });
  const [year, quarter, ...rest] = facts;
  const isDated = kind === 'taxEstimates' && values.year && values.quarter;
  return isDated ? [{ ...quarter!, text: `${quarter!.text} ${year!.text}` }, ...rest] : facts;
}
