import {
  formatDate,
  formatMoney,
  formatPercent,
  roundToCents,
  sumOf,
  toDecimal,
  yearOf,
  type Decimal,
  type IsoDate,
} from '../common';
import { fiscalYear } from '../entities';
import { findEntity, type EntityRecords, type Portfolio } from '../records';
import type { Amount } from './calculators/amounts';
import { entityTaxDates, myTaxDates } from './dates/calendar';
import { owesFranchiseTax } from './dates/delaware';
import { franchiseTaxOf } from './dates/franchise-tax';
import type { TaxDate, TaxDateState } from './dates/tax-date';
import { estimateTitle } from './deadlines';
import { amountOwed } from './estimates';
import type { Figure } from './figures';
import { taxAdjective, taxJurisdictionName } from './names';
import { entityYears, itemsConcerning, myOpenItems, myYears, planCovering } from './open-items';
import { entityAssessments, myAssessments, type Assessment } from './plans/assessment';
import type { EntityPart } from './plans/personal-liability';
import { creditLabel, standingOf } from './plans/standing';
import { FEDERAL } from './schemas';

export interface SummaryLine {
  label: string;
  amount?: Decimal;
  date?: IsoDate;
  note?: string;
}

export interface SummarySection {
  heading: string;
  lines: SummaryLine[];
  notes: string[];
}

const STATE_NAMES: Record<TaxDateState, string> = {
  open: 'Open',
  done: 'Done',
  not_applicable: 'Not applicable',
  untracked: 'Not tracked',
};

/** The income taxes that an entity, or with null the owner, pays for a year. */
export function assessmentsOf(portfolio: Portfolio, entityId: string | null, year: number) {
  const records = findEntity(portfolio, entityId);
  if (entityId === null) return myAssessments(portfolio, year);
  return records ? entityAssessments(portfolio, records, year) : [];
}

export function taxDatesOf(portfolio: Portfolio, entityId: string | null, year: number) {
  const records = findEntity(portfolio, entityId);
  if (entityId === null) return myTaxDates(portfolio, year);
  return records ? entityTaxDates(records, year) : [];
}

/** The years worth showing, newest first, and the one to open on: that of the next payment. */
export function taxYearsOf(portfolio: Portfolio, entityId: string | null, today: IsoDate) {
  const records = findEntity(portfolio, entityId);
  const items = records
    ? itemsConcerning(portfolio, records, today)
    : myOpenItems(portfolio, today);
  const known = records
    ? [...entityYears(records, today), ...records.taxEstimates.map(({ year }) => year)]
    : myYears(portfolio, today);
  const thisYear = yearOf(today);
  const years = [...new Set([...known, thisYear, thisYear - 1])].filter((year) => year > 0);
  const next = items.find((item) => item.kind === 'plan' && !records) ?? items[0];
  const current = next && years.includes(next.year) ? next.year : thisYear;
  return { years: years.sort((a, b) => b - a), current };
}

/** What a pass-through's year brings to my federal tax; null if none of its profit reaches me. */
export function partOfMyTax(portfolio: Portfolio, records: EntityRecords, year: number) {
  const myYear = yearOf(fiscalYear(records.entity, year).end);
  const assessment = myAssessments(portfolio, myYear).find((each) => each.jurisdiction === FEDERAL);
  const part = assessment?.parts.find(({ source }) => source.records === records);
  return assessment && part ? { assessment, part } : null;
}

const cents = (amount: Amount) => toDecimal(roundToCents(amount));

const lineOf = ({ label, amount, override }: Figure): SummaryLine => ({
  label,
  amount: cents(amount),
  note: override ? 'Your own figure' : undefined,
});

const rateOf = ({ effectiveRatePct }: EntityPart) =>
  effectiveRatePct ? `${formatPercent(effectiveRatePct)} effective rate` : undefined;

function planSection(assessment: Assessment, today: IsoDate): SummarySection {
  const { jurisdiction, parts, lines, tax, harbor, plan, settlement, notes } = assessment;
  const { installments, credits, paid, totals, balance, interest } = standingOf(assessment, today);
  return {
    heading: `${taxJurisdictionName(jurisdiction)} income tax`,
    notes,
    lines: [
      ...parts.map((part) => ({
        ...lineOf(part.income),
        label: `Share of ${part.source.records.entity.name}`,
        note: `${formatMoney(part.tax.amount)} of the tax`,
      })),
      ...[...lines, tax, ...(harbor ? [harbor.required] : [])].map(lineOf),
      ...(plan?.withholding ? [{ label: 'Withholding', amount: plan.withholding }] : []),
      ...installments.map(({ required, due }) => ({ ...lineOf(required), date: due.date })),
      ...credits.map((credit) => ({
        label: creditLabel(credit),
        amount: cents(credit.amount),
        date: credit.date,
        note: (credit.kind === 'payment' && credit.row.confirmation) || undefined,
      })),
      { label: 'Paid in all', amount: cents(paid) },
      { label: 'Installments still to pay', amount: cents(totals.remaining.amount) },
      { ...lineOf(balance), date: settlement.date },
      ...(interest ? [lineOf(interest.figure)] : []),
    ],
  };
}

const dateLine = ({ title, date, amount, state, filing }: TaxDate): SummaryLine => ({
  label: title,
  date,
  amount: amount ? cents(amount.amount) : undefined,
  note: state === 'open' && filing?.extended ? 'Extended' : STATE_NAMES[state],
});

function entitySections(
  portfolio: Portfolio,
  records: EntityRecords,
  year: number,
  today: IsoDate,
) {
  const part = partOfMyTax(portfolio, records, year)?.part;
  const franchise = owesFranchiseTax(records, year) ? franchiseTaxOf(records, year) : null;
  const methods =
    franchise && franchise.needs !== 'share_classes'
      ? [franchise.byAuthorizedShares, franchise.byAssumedPar, !franchise.needs && franchise.tax]
      : [];
  const estimates = records.taxEstimates.filter((estimate) => estimate.year === year);
  return [
    {
      heading: 'Passed through to you',
      lines: part ? [lineOf(part.income), { ...lineOf(part.tax), note: rateOf(part) }] : [],
    },
    {
      heading: 'Delaware franchise tax',
      lines: methods.flatMap((each) => (each ? lineOf(each) : [])),
    },
    {
      heading: 'Owed on quarterly estimates',
      lines: estimates.map((estimate) => ({
        label: estimateTitle(estimate),
        amount: amountOwed(estimate),
        date: estimate.dueDate,
        note: planCovering(portfolio, records, estimate, today) && 'Covered by the plan',
      })),
    },
  ].map((section) => ({ ...section, notes: [] }));
}

/** A tax year as plain lines, for an export or an assistant. A null entity is the owner. */
export function taxYearSummary(
  portfolio: Portfolio,
  entityId: string | null,
  year: number,
  today: IsoDate,
): SummarySection[] {
  const records = findEntity(portfolio, entityId);
  const dates = taxDatesOf(portfolio, entityId, year).map(dateLine);
  return [
    ...assessmentsOf(portfolio, entityId, year).map((each) => planSection(each, today)),
    ...(records ? entitySections(portfolio, records, year, today) : []),
    { heading: 'Returns and state taxes', lines: dates, notes: [] },
  ].filter(({ lines }) => lines.length > 0);
}

/** One line on an entity's tax year; null while nothing has been entered for it. */
export function taxPosition(
  portfolio: Portfolio,
  records: EntityRecords,
  year: number,
  today: IsoDate,
): string | null {
  const mine = partOfMyTax(portfolio, records, year);
  if (mine && !mine.assessment.needsRate) {
    const { income, tax } = mine.part;
    const effect = tax.amount.lt(0) ? 'lowers your federal tax by' : 'adds federal tax of';
    return `${year}: your ${formatMoney(income.amount)} share ${effect} ${formatMoney(tax.amount.abs())}`;
  }
  const plans = entityAssessments(portfolio, records, year).filter((each) => !each.needsRate);
  if (plans.length > 0) {
    const taxes = plans.map(
      (each) => `${formatMoney(each.tax.amount)} ${taxAdjective(each.jurisdiction)}`,
    );
    const dues = plans.flatMap((each) => standingOf(each, today).dues);
    const next = dues.map(({ date }) => date).sort()[0];
    const left = formatMoney(sumOf(dues.map(({ payment }) => payment.amount)));
    const rest = next ? `${left} to pay, from ${formatDate(next)}` : 'nothing left to pay';
    return `${year}: ${taxes.join(' and ')} tax, ${rest}`;
  }
  const estimates = records.taxEstimates.filter((estimate) => estimate.year === year);
  if (estimates.length === 0) return null;
  return `${year}: ${formatMoney(sumOf(estimates.map(amountOwed)))} owed on quarterly estimates`;
}
