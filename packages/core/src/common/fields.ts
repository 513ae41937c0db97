import type Big from 'big.js';
import { z } from 'zod';
import { formatNumber } from './format';
import { LIMITS } from './limits';
import { parseTypedNumber } from './typed-number';

interface Range {
  min?: number;
  max?: number;
}

const REQUIRED = 'Required';
const LARGEST_AMOUNT = 1e15;
const MOST_DECIMAL_PLACES = 12;
// NUL and half a surrogate pair cannot be stored alike in every database.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const isBlank = (value: unknown) => value == null || (typeof value === 'string' && !value.trim());

const requiredOr = (message: string) => ({
  error: (issue: { input?: unknown }) => (isBlank(issue.input) ? REQUIRED : message),
});

/** May be left out, null or blank; each is stored as null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess((value) => (isBlank(value) ? null : value), schema.nullable())
    .default(null as never);

export const id = () => z.guid(requiredOr('Not a valid id')).toLowerCase();

export const text = (maxLength = 120) =>
  z
    .string(requiredOr('Enter text'))
    .trim()
    .min(1, REQUIRED)
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');

export const longText = () => text(20_000);

export const email = () =>
  text(254).regex(z.regexes.unicodeEmail, 'Enter an e-mail address, such as name@example.com');

export const choice = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values, requiredOr(`Choose one of: ${values.join(', ')}`));

export const flag = () => z.boolean('Must be true or false').default(false);

export const date = () =>
  z.iso
    .date({ ...requiredOr('Enter a real date, such as 2027-01-31'), abort: true })
    .refine((day) => day >= '1800' && day < '2200', 'Enter a year from 1800 to 2199');

export const timestamp = () => z.iso.datetime();

function typedNumber<Output>(
  { min, max }: Required<Range>,
  precision: { places: number; message: string },
  convert: (value: Big) => Output,
) {
  const notANumber = 'Enter a number, such as 1,234.50';
  return z.union([z.number(), z.string()], requiredOr(notANumber)).transform((typed, context) => {
    const refuse = (message: string) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const value = parseTypedNumber(typed);
    if (!value) return refuse(isBlank(typed) ? REQUIRED : notANumber);
    if (value.lt(min)) return refuse(`Must be at least ${formatNumber(min)}`);
    if (value.gt(max)) return refuse(`Must be at most ${formatNumber(max)}`);
    return value.round(precision.places).eq(value) ? convert(value) : refuse(precision.message);
  });
}

/** Takes a number, or text as people type it (`4,000,000`). */
export const wholeNumber = ({ min = 0, max = LIMITS.shares }: Range = {}) =>
  typedNumber({ min, max }, { places: 0, message: 'Enter a whole number' }, (value) =>
    value.toNumber(),
  ).pipe(z.int());

/** Takes a number, or text as people type it (`$40,000`), and gives plain digits. */
export const decimal = ({ min = 0, max = LARGEST_AMOUNT }: Range = {}) =>
  typedNumber(
    { min, max },
    { places: MOST_DECIMAL_PLACES, message: `Use at most ${MOST_DECIMAL_PLACES} decimal places` },
    (value) => value.toFixed(),
  ).pipe(z.string());

export const signedDecimal = () => decimal({ min: -LARGEST_AMOUNT });
export const percent = () => decimal({ max: 100 });
export const shares = () => wholeNumber({ min: 1 });

export const listOf = <Item extends z.ZodType>(item: Item, maxLength = 200) =>
  z
    .array(item)
    .max(maxLength, `Use at most ${formatNumber(maxLength)} entries`)
    .default([]);
