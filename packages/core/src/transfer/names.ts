import { foldText } from '../common';

/** The same for `Example Labs, Inc.` and `example labs inc`. */
export const nameKey = (name: string) =>
  foldText(name.normalize('NFKC'))
    .replace(/[.'’]/g, '')
    .replace(/[\s,]+/g, ' ')
    .trim();

/** Two values can describe one thing unless both are known and differ. */
export const agree = (a: string | null | undefined, b: string | null | undefined) =>
  !a || !b || a.toLowerCase() === b.toLowerCase();

/** `llc_member` as `LLC member`. */
export const inWords = (code: string) =>
  code.replaceAll('_', ' ').replace(/^llc\b|^./, (start) => start.toUpperCase());
