import Big from 'big.js';

const DIGITS = /^(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d{1,2})?$/;
const LONGEST_NUMBER = 64;

/**
 * Reads `$40,000`, `25%`, `4 000 000`, `(5,000)` or `1E-05`. Anything else gives null, as does a
 * comma that is not between thousands: `4,00` could be 4 or 4,000.
 */
export function parseTypedNumber(typed: string | number): Big | null {
  const text = String(typed).trim().toLowerCase();
  if (text.length > LONGEST_NUMBER) return null;
  const bare = text
    .replace(/^([^\d.]*?)(?:usd|us\$|\$)/, '$1')
    .replace(/(?:usd|[$%])([^\d.]*)$/, '$1')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1,')
    .replace(/^[\s+]+|\s+$/g, '');
  const negative = /^\(\s*(.*?)\s*\)$/.exec(bare) ?? /^[-−–]\s*(.*)$/.exec(bare);
  const digits = negative?.[1] ?? bare;
  if (!DIGITS.test(digits)) return null;
  const value = new Big(digits.replaceAll(',', ''));
  return negative && !value.eq(0) ? value.neg() : value;
}
