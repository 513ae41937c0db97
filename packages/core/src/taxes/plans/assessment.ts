import Big from 'big.js';
import { addDays, earlierOf, memoize, sumOf, toDecimal, type IsoDate } from '../../common';
import { registeredStates, trackFrom, tracksDate } from '../../entities';
import type { EntityRecords, OwnerRows, Portfolio } from '../../records';
import { calendarYear, fifteenthOfMonth } from '../calculators/due-dates';
import { incomeTaxForm, returnRuleKey } from '../dates/returns';
import { figureMaker } from '../figures';
import { inputsFor, profitOf, taxProfile } from '../income/entity-year';
import { incomeOf, incomeSourcesOf, myIncomeSources } from '../income/pass-through';
import { CORPORATE_ESTIMATES } from '../law/federal';
import type { PlanKey } from '../links';
import { FEDERAL, type TaxEstimate, type TaxPayment } from '../schemas';
import { corporateLiability, hasCaliforniaRates } from './corporate-liability';
import type { Liability, PlanContext } from './liability';
import { personalLiability, type EntityPart } from './personal-liability';
import { scheduleOf, type Payer, type Schedule } from './schedule';

/** One payer's income tax for a year and jurisdiction. Nothing in it depends on today. */
export interface Assessment extends PlanContext, Liability, Schedule {
  payer: Payer;
  /** For the owner: what each entity brings to the tax. */
  parts: EntityPart[];
  payments: TaxPayment[];
  /** Estimate rows that this plan stands in for. */
  estimates: TaxEstimate[];
  /** Dates that passed before this day were never watched, so they are not called missed. */
  watchedFrom: IsoDate;
  /** The federal return is marked filed, and the year's tax was settled with it. */
  isClosed: boolean;
}

type PayerRows = Pick<OwnerRows, 'taxPlans' | 'taxPayments' | 'taxOverrides' | 'filings'>;

const isFor =
  ({ year, jurisdiction }: PlanKey) =>
  (row: Omit<PlanKey, 'entityId'>) =>
    row.year === year && row.jurisdiction === jurisdiction;

/** Federal first, then states by code. */
function jurisdictionsIn(rows: PayerRows, year: number, implied: string[]): string[] {
  const stored = [...rows.taxPlans, ...rows.taxPayments].filter((row) => row.year === year);
  const all = new Set([...implied, ...stored.map((row) => row.jurisdiction)]);
  return [...(all.delete(FEDERAL) ? [FEDERAL] : []), ...[...all].sort()];
}

const contextOf = (rows: PayerRows, key: PlanKey): PlanContext => ({
  ...key,
  plan: rows.taxPlans.find(isFor(key)) ?? null,
  figures: figureMaker(rows.taxOverrides, { ...key, topic: key.jurisdiction }),
});

// A row's time is in UTC, where the day can be one ahead of the user's.
const firstEntered = (rows: ({ createdAt: string } | null)[], otherwise: IsoDate) => {
  const days = rows.flatMap((row) => (row ? addDays(row.createdAt.slice(0, 10), -1) : []));
  return days.length > 0 ? days.reduce(earlierOf) : otherwise;
};

function assess(rows: PayerRows, context: PlanContext, payer: Payer, liability: Liability) {
  const ruleKey = returnRuleKey(context.year, payer.form);
  const filed = rows.filings.some((row) => row.ruleKey === ruleKey && row.status === 'filed');
  return {
    ...context,
    ...liability,
    ...scheduleOf(context, payer, liability),
    payer,
    payments: rows.taxPayments.filter(isFor(context)),
    isClosed: filed && context.jurisdiction === FEDERAL,
  };
}

/** Tax that follows from the entity's profit or registration, with no plan made for it. */
function impliedJurisdictions(records: EntityRecords, year: number, hasIncome: boolean) {
  const { period, passesThrough, existed } = taxProfile(records, year);
  const firstDue = fifteenthOfMonth(period.start, CORPORATE_ESTIMATES.dueMonths[0]!).date;
  const owesCalifornia =
    hasCaliforniaRates(records, year) &&
    existed &&
    (hasIncome || tracksDate(records.entity, firstDue)) &&
    registeredStates(records, period.start, period.end).includes('CA');
  return [...(hasIncome && !passesThrough ? [FEDERAL] : []), ...(owesCalifornia ? ['CA'] : [])];
}

const assessEntity = memoize(
  (records: EntityRecords, year: number, passedThrough: string | null): Assessment[] => {
    const { entity } = records;
    const { period, classification, passesThrough } = taxProfile(records, year);
    const inputs = inputsFor(records, year);
    const hasIncome = profitOf(inputs) !== null || passedThrough !== null;
    const form = incomeTaxForm(classification) ?? '1040';
    const payer: Payer = { kind: 'corporation', period, form, formed: entity.formationDate };
    const implied = impliedJurisdictions(records, year, hasIncome);
    // A plan made while it was a corporation must not tax a pass-through's profit a second time.
    const applies = (jurisdiction: string) => !passesThrough || jurisdiction !== FEDERAL;
    return jurisdictionsIn(records, year, implied)
      .filter(applies)
      .map((jurisdiction) => {
        const context = contextOf(records, { entityId: entity.id, year, jurisdiction });
        const liability = corporateLiability(context, records, new Big(passedThrough ?? 0));
        const isKnown = (hasIncome || liability.tax.amount.gt(0)) && !liability.needsRate;
        return {
          ...assess(records, context, payer, liability),
          parts: [],
          estimates: isKnown ? records.taxEstimates.filter(isFor(context)) : [],
          watchedFrom: firstEntered([context.plan, inputs], trackFrom(entity)),
        };
      });
  },
);

/** The income taxes that an entity pays itself in the year that begins in `year`. */
export function entityAssessments(portfolio: Portfolio, records: EntityRecords, year: number) {
  const sources = incomeSourcesOf(portfolio, records, year);
  const passedThrough = sources.length > 0 ? toDecimal(sumOf(sources.map(incomeOf))) : null;
  return assessEntity(records, year, passedThrough);
}

/** The income taxes that I pay in person for a calendar year. */
export const myAssessments = memoize((portfolio: Portfolio, year: number): Assessment[] => {
  const { owner } = portfolio;
  const personal = owner.personalTaxYears.find((row) => row.year === year) ?? null;
  const sources = myIncomeSources(portfolio, year);
  const period = calendarYear(year);
  const filingStatus = personal?.filingStatus;
  const payer: Payer = { kind: 'individual', period, form: '1040', filingStatus };
  const entered = [personal, ...sources.map((source) => source.inputs)];

  const estimatesFeeding = (jurisdiction: string) =>
    sources.flatMap(({ records, inputs }) => {
      const rows = records.taxEstimates.filter(isFor({ ...inputs, jurisdiction }));
      const own = rows.length > 0 ? entityAssessments(portfolio, records, inputs.year) : [];
      return own.some((each) => each.jurisdiction === jurisdiction) ? [] : rows;
    });

  const implied = personal || sources.length > 0 ? [FEDERAL] : [];
  return jurisdictionsIn(owner, year, implied).map((jurisdiction) => {
    const context = contextOf(owner, { entityId: null, year, jurisdiction });
    const liability = personalLiability(context, { personal, sources });
    return {
      ...assess(owner, context, payer, liability),
      parts: liability.parts,
      estimates: liability.needsRate ? [] : estimatesFeeding(jurisdiction),
      watchedFrom: firstEntered([context.plan, ...entered], period.start),
    };
  });
});
