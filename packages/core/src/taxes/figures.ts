import Big from 'big.js';
import {
  formatDate,
  formatMoney,
  weekdayOf,
  type Decimal,
  type IsoDate,
  type Working,
  type WorkingStep,
} from '../common';
import type { Amount } from './calculators/amounts';
import type { DueDate } from './calculators/due-dates';
import type { TaxOverride } from './schemas';

export type Explanation = Omit<Working, 'title' | 'taxYear'>;

/** Where an override of a figure is stored. */
export type OverrideSlot = Pick<TaxOverride, 'entityId' | 'year' | 'figure'>;

interface Explained {
  label: string;
  /** Built on demand: the deadline feed computes many figures and shows no working. */
  explain(): Working;
  /** Null for a sum of other figures, which changes when they do. */
  slot: OverrideSlot | null;
  override: TaxOverride | null;
}

export interface Figure extends Explained {
  amount: Big;
}

export interface DateFigure extends Explained {
  date: IsoDate;
}

export const SECONDHAND_NOTE = 'These figures are secondhand: check against the official notice.';

export const moneyStep = (label: string, amount: Amount, detail?: string): WorkingStep => ({
  label,
  value: formatMoney(amount),
  detail,
});

/** A step that is left out when there is nothing to show. */
export const stepIfAny = (label: string, amount: Amount | null | undefined, detail?: string) =>
  new Big(amount ?? 0).eq(0) ? [] : [moneyStep(label, amount ?? 0, detail)];

export const notesIf = (applies: unknown, note: string) => (applies ? [note] : []);

export function dueDateSteps(rule: string, { nominal, date }: DueDate): WorkingStep[] {
  const steps = [{ label: rule, value: formatDate(nominal) }];
  if (date === nominal) return steps;
  const closed = { 0: 'a Sunday', 6: 'a Saturday' }[weekdayOf(nominal)] ?? 'a legal holiday';
  const detail = `${formatDate(nominal)} is ${closed}. District of Columbia holidays count.`;
  return [...steps, { label: 'Next business day', value: formatDate(date), detail }];
}

/** Makes the figures of one payer, year and topic, with the user's overrides applied. */
export function figureMaker(
  overrides: readonly TaxOverride[],
  { entityId, year, topic }: { entityId: string | null; year: number; topic: string },
) {
  const slotOf = (name: string) => ({ entityId, year, figure: `${topic}.${name}` });
  const overrideOf = (name: string) =>
    overrides.find((row) => row.year === year && row.figure === `${topic}.${name}`) ?? null;

  function explained(name: string | null, label: string, explain: () => Explanation): Explained {
    const override = name === null ? null : overrideOf(name);
    return {
      label,
      slot: name === null ? null : slotOf(name),
      override,
      explain() {
        const { steps, ...rest } = explain();
        const own = override && [
          override.date
            ? { label: 'Your own date, used instead', value: formatDate(override.date) }
            : moneyStep('Your own figure, used instead', override.amount ?? 0),
        ];
        return { title: label, taxYear: year, steps: [...steps, ...(own ?? [])], ...rest };
      },
    };
  }

  const given = (name: string): Decimal | null => overrideOf(name)?.amount ?? null;

  return {
    given,
    /** The computed amount closes the working, under the figure's label. */
    amount: (name: string | null, label: string, computed: Amount, explain: () => Explanation) =>
      ({
        amount: new Big((name && given(name)) ?? computed),
        ...explained(name, label, () => {
          const { steps, ...rest } = explain();
          return { ...rest, steps: [...steps, moneyStep(label, computed)] };
        }),
      }) satisfies Figure,
    date: (name: string, label: string, computed: IsoDate, explain: () => Explanation) =>
      ({
        date: overrideOf(name)?.date ?? computed,
        ...explained(name, label, explain),
      }) satisfies DateFigure,
  };
}

export type FigureMaker = ReturnType<typeof figureMaker>;
