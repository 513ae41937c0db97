import type { Violation } from '../../common';

type RowRule = [isBroken: boolean, field: string, message: string];

export const brokenRules = (code: string, rules: RowRule[]): Violation[] =>
  rules.filter(([isBroken]) => isBroken).map(([, field, message]) => ({ code, field, message }));
