import Big from 'big.js';
import { formatPercent, type WorkingStep } from '../../common';
import { atLeastZero, percentOf, ZERO } from '../calculators/amounts';
import { stepIfAny, type Explanation, type Figure, type FigureMaker } from '../figures';
import type { PlanKey } from '../links';
import { taxAdjective } from '../names';
import { FEDERAL, type TaxPlan } from '../schemas';

export interface PlanContext extends PlanKey {
  plan: TaxPlan | null;
  figures: FigureMaker;
}

/** A year's income tax, before any thought of when it is paid. */
export interface Liability {
  tax: Figure;
  /** The figures that lead to the tax, in reading order. */
  lines: Figure[];
  /** There is no table and no rate from the user, so the tax is unknown. */
  needsRate: boolean;
  /** For the annualized method: a year's tax at the pace of each period. */
  taxByPeriod: { months: number; tax: Big }[] | null;
  /** What the first installment must cover. */
  minimum: number;
  /** Said beside the figures: a missing table, secondhand amounts, assumptions. */
  notes: string[];
}

export const adjusted = ({ plan }: PlanContext, tax: Big) =>
  atLeastZero(tax.plus(plan?.adjustment ?? 0));

export function taxFigure(context: PlanContext, tax: Big, explain: () => Explanation): Figure {
  const label = `${context.year} ${taxAdjective(context.jurisdiction)} tax`;
  return context.figures.amount('tax', label, adjusted(context, tax), () => {
    const { steps, ...rest } = explain();
    return {
      ...rest,
      steps: [...steps, ...stepIfAny('Your adjustment', context.plan?.adjustment)],
    };
  });
}

/** A state taxes only the part of the income that is earned in it. */
export function apportion({ plan, jurisdiction }: PlanContext, income: Big) {
  if (jurisdiction === FEDERAL) return { income, steps: [] };
  const sharePct = plan?.incomeSharePct ?? null;
  const step: WorkingStep = {
    label: `Share in ${taxAdjective(jurisdiction)}`,
    value: formatPercent(sharePct ?? 100),
    detail: sharePct === null ? 'Assumed, until you enter one' : undefined,
  };
  return { income: percentOf(income, sharePct ?? 100), steps: [step] };
}

/** For a state, and for a federal year that has no table. */
export function liabilityAtOwnRate(context: PlanContext, income: Figure): Liability {
  const { plan, jurisdiction, year } = context;
  const ratePct = plan?.ratePct ?? null;
  const apportioned = apportion(context, income.amount);
  const fallback = ratePct === null ? 'Enter your own rate.' : 'Your own rate is used.';
  const notes =
    jurisdiction === FEDERAL
      ? [`There is no federal tax table for ${year}. ${fallback}`]
      : [`${taxAdjective(jurisdiction)}'s brackets and deductions are not built in. ${fallback}`];
  const tax = ratePct === null ? ZERO : percentOf(atLeastZero(apportioned.income), ratePct);
  const figure = taxFigure(context, tax, () => ({
    steps: [
      ...stepIfAny(income.label, income.amount),
      ...apportioned.steps,
      { label: 'Your rate', value: ratePct === null ? 'Not entered' : `${ratePct}%` },
    ],
    notes,
  }));
  const needsRate = ratePct === null && !figure.override;
  return { tax: figure, lines: [income], needsRate, taxByPeriod: null, minimum: 0, notes };
}
