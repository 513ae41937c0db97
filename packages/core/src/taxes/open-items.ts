import { addMonths, compareDates, memoize, yearOf, type IsoDate } from '../common';
import { fiscalYear, trackFrom } from '../entities';
import type { EntityRecords, OwnerRows, Portfolio } from '../records';
import { entityTaxDates, myTaxDates } from './dates/calendar';
import { yearOfRule, type TaxDate } from './dates/tax-date';
import { amountOwed } from './estimates';
import { entityAssessments, myAssessments, type Assessment } from './plans/assessment';
import { standingOf, type Due } from './plans/standing';
import type { TaxEstimate } from './schemas';

/** Something that is still to be paid or filed. */
export type OpenItem = { date: IsoDate; year: number } & (
  | { kind: 'plan'; assessment: Assessment; due: Due }
  | { kind: 'date'; taxDate: TaxDate }
  | { kind: 'estimate'; estimate: TaxEstimate }
);

/** How far ahead dates are generated. */
export const MONTHS_AHEAD = 12;
// A tax year's dates fall between its third month and the sixth month after its end.
const MONTHS_BEFORE_FIRST_DATE = 2;
const MONTHS_TO_LAST_DATE = 6;

const ascending = (years: number[]) => [...new Set(years)].sort((a, b) => a - b);

function storedYears(rows: Pick<OwnerRows, 'taxPlans' | 'taxPayments' | 'filings'>) {
  const filed = rows.filings.flatMap(({ ruleKey }) => (ruleKey ? yearOfRule(ruleKey) : []));
  return [...filed, ...[...rows.taxPlans, ...rows.taxPayments].map(({ year }) => year)];
}

/** The tax years that have figures, or a date between the start of tracking and a year ahead. */
export const entityYears = memoize((records: EntityRecords, today: IsoDate): number[] => {
  const from = trackFrom(records.entity);
  const years = [...storedYears(records), ...records.entityTaxYears.map(({ year }) => year)];
  const lastYear = yearOf(addMonths(today, MONTHS_AHEAD - MONTHS_BEFORE_FIRST_DATE));
  for (let year = Math.min(yearOf(from), yearOf(today)) - 2; year <= lastYear; year += 1) {
    const lastDate = addMonths(fiscalYear(records.entity, year).end, MONTHS_TO_LAST_DATE);
    if (lastDate >= from || lastDate >= today) years.push(year);
  }
  return ascending(years);
});

export const myYears = memoize((portfolio: Portfolio, today: IsoDate): number[] => {
  const { owner, entities } = portfolio;
  const endingYears = ({ entity, entityTaxYears }: EntityRecords) =>
    entityTaxYears.map(({ year }) => yearOf(fiscalYear(entity, year).end));
  return ascending([
    yearOf(today),
    ...storedYears(owner),
    ...owner.personalTaxYears.map(({ year }) => year),
    ...entities.flatMap((records) => [...entityYears(records, today), ...endingYears(records)]),
  ]);
});

export const planItems = (assessments: Assessment[], today: IsoDate) =>
  assessments.flatMap((assessment) =>
    standingOf(assessment, today).dues.map((due): OpenItem => ({
      kind: 'plan',
      date: due.date,
      year: assessment.year,
      assessment,
      due,
    })),
  );

function dateItems(dates: TaxDate[], today: IsoDate): OpenItem[] {
  const horizon = addMonths(today, MONTHS_AHEAD);
  return dates
    .filter(({ state, amount }) => state === 'open' && !amount?.amount.eq(0))
    .filter(({ date, filing }) => filing || date <= horizon)
    .map((taxDate) => ({ kind: 'date', date: taxDate.date, year: taxDate.year, taxDate }));
}

const byDate = (a: OpenItem, b: OpenItem) => compareDates(a.date, b.date);

const myPlans = (portfolio: Portfolio, today: IsoDate) =>
  myYears(portfolio, today).flatMap((year) => myAssessments(portfolio, year));

const entityPlans = (portfolio: Portfolio, records: EntityRecords, today: IsoDate) =>
  entityYears(records, today).flatMap((year) => entityAssessments(portfolio, records, year));

const coveredByMyPlans = memoize(
  (portfolio: Portfolio, today: IsoDate) =>
    new Map(myPlans(portfolio, today).flatMap((plan) => plan.estimates.map((row) => [row, plan]))),
);

/** The plan that an estimate row counts toward, in which case the row has no deadline of its own. */
export function planCovering(
  portfolio: Portfolio,
  records: EntityRecords,
  estimate: TaxEstimate,
  today: IsoDate,
): Assessment | undefined {
  return (
    entityAssessments(portfolio, records, estimate.year).find(({ estimates }) =>
      estimates.includes(estimate),
    ) ?? coveredByMyPlans(portfolio, today).get(estimate)
  );
}

const entityDateItems = memoize((records: EntityRecords, today: IsoDate) =>
  entityYears(records, today).flatMap((year) => dateItems(entityTaxDates(records, year), today)),
);

const estimateItems = memoize((records: EntityRecords) =>
  records.taxEstimates
    .filter((estimate) => amountOwed(estimate) !== '0')
    .map((estimate) => ({
      kind: 'estimate' as const,
      date: estimate.dueDate,
      year: estimate.year,
      estimate,
    })),
);

/** What an entity itself has to pay or file, earliest first. */
export const entityOpenItems = (portfolio: Portfolio, records: EntityRecords, today: IsoDate) =>
  [
    ...planItems(entityPlans(portfolio, records, today), today),
    ...estimateItems(records).filter(
      (each) => !planCovering(portfolio, records, each.estimate, today),
    ),
    ...entityDateItems(records, today),
  ].sort(byDate);

/** What I have to pay or file in person, earliest first. */
export const myOpenItems = memoize((portfolio: Portfolio, today: IsoDate) =>
  [
    ...planItems(myPlans(portfolio, today), today),
    ...myYears(portfolio, today).flatMap((year) => dateItems(myTaxDates(portfolio, year), today)),
  ].sort(byDate),
);

/** An entity's own items, with the payments of mine that its profit feeds. */
export function itemsConcerning(portfolio: Portfolio, records: EntityRecords, today: IsoDate) {
  const fed = myOpenItems(portfolio, today).filter(
    (item) =>
      item.kind === 'plan' &&
      item.assessment.parts.some(({ source }) => source.records === records),
  );
  return [...entityOpenItems(portfolio, records, today), ...fed].sort(byDate);
}
