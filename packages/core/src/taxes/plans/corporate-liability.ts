import Big from 'big.js';
import { formatMoney, type IsoDate } from '../../common';
import { registrationsOf } from '../../entities';
import type { EntityRecords } from '../../records';
import { californiaCorporationTax } from '../calculators/california';
import { corporateTax } from '../calculators/federal-tax';
import { annualizingMonths } from '../calculators/installments';
import { moneyStep, stepIfAny, type Figure } from '../figures';
import { annualizedProfit, inputsFor, profitOf, taxProfile } from '../income/entity-year';
import { FEDERAL_YEARS, type FederalYear } from '../law/federal';
import { CALIFORNIA } from '../law/states';
import { FEDERAL } from '../schemas';
import {
  adjusted,
  apportion,
  liabilityAtOwnRate,
  taxFigure,
  type Liability,
  type PlanContext,
} from './liability';

/** The day on which an entity was first formed or qualified in a state, if that is known. */
export const registeredOn = (records: EntityRecords, state: string): IsoDate | null =>
  registrationsOf(records)
    .flatMap(({ jurisdiction, startDate }) => (jurisdiction === state && startDate) || [])
    .sort()
    .at(0) ?? null;

/** Other entities that pay California income tax do so at a rate that the user gives. */
export const hasCaliforniaRates = (records: EntityRecords, year: number) =>
  ['c_corporation', 's_corporation'].includes(taxProfile(records, year).classification);

function californiaLiability(context: PlanContext, records: EntityRecords, income: Figure) {
  const { period, classification } = taxProfile(records, context.year);
  const firstYear = (registeredOn(records, 'CA') ?? '') >= period.start;
  const apportioned = apportion(context, income.amount);
  const { ratePct, minimum, onIncome, tax } = californiaCorporationTax({
    netIncome: apportioned.income,
    sCorp: classification === 's_corporation',
    firstYear,
  });
  const figure = taxFigure(context, tax, () => ({
    steps: [
      moneyStep(income.label, income.amount),
      ...apportioned.steps,
      moneyStep(`Tax at ${ratePct}%`, onIncome),
      moneyStep('Minimum tax', minimum, firstYear ? 'Waived in the first year' : undefined),
    ],
    source: CALIFORNIA.corporationSource,
  }));
  const notes =
    (context.plan?.incomeSharePct ?? null) === null && income.amount.gt(0)
      ? [`All ${formatMoney(income.amount)} of profit is assumed to be earned in California.`]
      : [];
  return { tax: figure, lines: [income], needsRate: false, taxByPeriod: null, minimum, notes };
}

function federalLiability(
  context: PlanContext,
  table: FederalYear,
  income: Figure,
  paces: { months: number; income: Big | null }[],
): Liability {
  const tax = taxFigure(context, corporateTax(table, income.amount), () => ({
    steps: [
      moneyStep(income.label, income.amount),
      { label: 'Corporate rate', value: `${table.corporateRatePct}%` },
    ],
    source: 'IRC 11(b)',
    notes: [
      'Leaves out credits and losses carried from other years. Enter an adjustment for them.',
    ],
  }));
  const taxByPeriod = paces.some((pace) => pace.income)
    ? paces.map((pace) => ({
        months: pace.months,
        tax: pace.income ? adjusted(context, corporateTax(table, pace.income)) : tax.amount,
      }))
    : null;
  return { tax, lines: [income], needsRate: false, taxByPeriod, minimum: 0, notes: [] };
}

/** `passedThrough` is what reaches the corporation from the pass-throughs that it owns. */
export function corporateLiability(
  context: PlanContext,
  records: EntityRecords,
  passedThrough: Big,
): Liability {
  const inputs = inputsFor(records, context.year);
  const profit = profitOf(inputs) ?? new Big(0);
  const income = context.figures.amount(
    'income',
    'Taxable profit',
    passedThrough.plus(profit),
    () => ({
      steps: [
        moneyStep('Its own profit', profit),
        ...stepIfAny('Its share of the entities that it owns', passedThrough),
      ],
    }),
  );
  if (context.jurisdiction === 'CA' && hasCaliforniaRates(records, context.year))
    return californiaLiability(context, records, income);
  const table = context.jurisdiction === FEDERAL ? FEDERAL_YEARS[context.year] : undefined;
  if (!table) return liabilityAtOwnRate(context, income);
  const paces = annualizingMonths('corporation', inputs?.annualizingOption).map((months) => ({
    months,
    income: annualizedProfit(inputs, months)?.plus(passedThrough) ?? null,
  }));
  return federalLiability(context, table, income, paces);
}
