import {
  formatDate,
  groupBy,
  roundToCents,
  sumOf,
  yearOf,
  toDecimal,
  type Decimal,
  type IsoDate,
  type Working,
} from '../common';
import type { EntityRecords } from '../records';
import { atLeastZero, percentOf } from './calculators/amounts';
import { calendarYear, estimatedDueDates, type PayerKind } from './calculators/due-dates';
import { dueDateSteps, moneyStep } from './figures';
import { taxProfile } from './income/entity-year';
import { HARBOR_SOURCES } from './plans/harbor';
import type { TaxEstimate } from './schemas';

type EstimateFigures = Pick<TaxEstimate, 'estIncome' | 'ratePct' | 'paid'>;

/** Income × rate − paid, and never below zero. */
export const amountOwed = ({ estIncome, ratePct, paid }: EstimateFigures): Decimal =>
  toDecimal(roundToCents(atLeastZero(percentOf(estIncome, ratePct).minus(paid))));

export const explainAmountOwed = (estimate: EstimateFigures & { year?: number }): Working => ({
  title: 'Amount owed',
  taxYear: estimate.year,
  steps: [
    moneyStep("The quarter's income", estimate.estIncome),
    moneyStep(
      `Tax at your rate of ${estimate.ratePct}%`,
      percentOf(estimate.estIncome, estimate.ratePct),
    ),
    moneyStep('Less paid', estimate.paid),
    moneyStep('Amount owed', amountOwed(estimate), 'Never below zero'),
  ],
});

/** A corporation pays by its own tax year; the owner of a pass-through pays by the calendar. */
export function estimateDueDate(records: EntityRecords, year: number, quarter: number) {
  const { passesThrough, period } = taxProfile(records, year);
  const payer: PayerKind = passesThrough ? 'individual' : 'corporation';
  const { start } = passesThrough ? calendarYear(year) : period;
  const due = estimatedDueDates(payer, start)[quarter - 1]!;
  const working: Working = {
    title: `Q${quarter} due date`,
    taxYear: year,
    steps: [
      { label: 'Who pays', value: passesThrough ? 'Its owners' : 'The entity' },
      { label: 'Their tax year begins', value: formatDate(start) },
      ...dueDateSteps(`Installment ${quarter}`, due),
    ],
    source: `${HARBOR_SOURCES[payer]} and 7503`,
  };
  return { date: due.date, working };
}

/** The year and quarter whose payment comes next. */
export function nextQuarter(records: EntityRecords, today: IsoDate) {
  const next = { year: yearOf(today) - 1, quarter: 1 };
  while (estimateDueDate(records, next.year, next.quarter).date < today) {
    next.year += Math.floor(next.quarter / 4);
    next.quarter = (next.quarter % 4) + 1;
  }
  return next;
}

/** Each year's rows, newest year first, with the year's tax less all that was paid. */
export function estimatesByYear({ taxEstimates }: EntityRecords) {
  return [...groupBy(taxEstimates, (estimate) => estimate.year)]
    .sort(([a], [b]) => b - a)
    .map(([year, estimates]) => ({
      year,
      estimates: estimates.sort((a, b) => a.quarter - b.quarter),
      // Losses and overpayments offset other quarters, but never another jurisdiction's tax.
      runningBalance: sumOf(
        [...groupBy(estimates, (estimate) => estimate.jurisdiction).values()].map((rows) =>
          atLeastZero(
            sumOf(rows.map((row) => percentOf(row.estIncome, row.ratePct).minus(row.paid))),
          ),
        ),
      ),
    }));
}
