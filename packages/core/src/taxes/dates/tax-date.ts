import type { IsoDate } from '../../common';
import type { Filing } from '../../compliance/schemas';
import type { Explanation, Figure } from '../figures';

/** A return or a state tax that a rule says is due. */
export interface RuleDate {
  /** Starts with the tax year. A Filing with this key replaces the date. */
  ruleKey: string;
  title: string;
  jurisdiction: string;
  kind: 'tax_return' | 'tax_payment';
  date: IsoDate;
  /** Where an automatic extension exists. */
  extendedDate?: IsoDate;
  /** Null where it is owed but cannot be worked out yet. */
  amount?: Figure | null;
  detail?: string;
  explain(): Explanation;
}

export type TaxDateState = 'open' | 'done' | 'not_applicable' | 'untracked';

export interface TaxDate extends RuleDate {
  entityId: string | null;
  year: number;
  /** The rule's own date. `date` is the Filing's, where there is one. */
  ruleDate: IsoDate;
  filing: Filing | null;
  state: TaxDateState;
}

export const ruleKeyOf = (year: number, name: string) => `${year}:${name}`;

export const yearOfRule = (ruleKey: string) => Number(/^\d{4}(?=:)/.exec(ruleKey)?.[0] ?? 0);
