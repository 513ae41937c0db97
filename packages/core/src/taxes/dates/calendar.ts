import { compareDates, formatDate, memoize, type IsoDate } from '../../common';
import type { Filing } from '../../compliance/schemas';
import { tracksDate } from '../../entities';
import type { EntityRecords, Portfolio } from '../../records';
import { calendarYear } from '../calculators/due-dates';
import { taxProfile } from '../income/entity-year';
import { californiaLlcDates } from './california';
import { delawareDates } from './delaware';
import { federalReturns, returnDate } from './returns';
import { yearOfRule, type RuleDate, type TaxDate, type TaxDateState } from './tax-date';

function stateOf(filing: Filing): TaxDateState {
  if (filing.notApplicable) return 'not_applicable';
  return filing.status === 'filed' ? 'done' : 'open';
}

/** A stored date outlives its rule, as when the entity is reclassified after an extension. */
const ruleLeftBy = (filing: Filing, ruleKey: string): RuleDate => ({
  ruleKey,
  title: filing.title ?? 'Tax filing',
  jurisdiction: filing.jurisdiction,
  kind: filing.kind === 'franchise_tax' ? 'tax_payment' : 'tax_return',
  date: filing.dueDate,
  explain: () => ({
    steps: [{ label: 'As you saved it', value: formatDate(filing.dueDate) }],
    notes: ["The entity's facts no longer call for this date."],
  }),
});

function withFilings(
  rules: RuleDate[],
  filings: readonly Filing[],
  home: { entityId: string | null; year: number; isTracked(date: IsoDate): boolean },
): TaxDate[] {
  const { entityId, year, isTracked } = home;
  const stored = new Map(
    filings.flatMap((filing) =>
      filing.ruleKey && yearOfRule(filing.ruleKey) === year ? [[filing.ruleKey, filing]] : [],
    ),
  );
  const left = [...stored]
    .filter(([ruleKey]) => !rules.some((rule) => rule.ruleKey === ruleKey))
    .map(([ruleKey, filing]) => ruleLeftBy(filing, ruleKey));
  return [...rules, ...left]
    .map((rule) => {
      const filing = stored.get(rule.ruleKey) ?? null;
      const unmarked: TaxDateState = isTracked(rule.date) ? 'open' : 'untracked';
      const state = filing ? stateOf(filing) : unmarked;
      const date = filing?.dueDate ?? rule.date;
      return { ...rule, entityId, year, ruleDate: rule.date, date, filing, state };
    })
    .sort((a, b) => compareDates(a.date, b.date));
}

/** An entity's returns and state taxes for one tax year, in date order. */
export const entityTaxDates = memoize((records: EntityRecords, year: number): TaxDate[] => {
  const rules = [federalReturns, delawareDates, californiaLlcDates].flatMap((rulesOf) =>
    rulesOf(records, year),
  );
  const isTracked = (date: IsoDate) => tracksDate(records.entity, date);
  return withFilings(rules, records.filings, { entityId: records.entity.id, year, isTracked });
});

/** My Form 1040, which is watched once I have entered the year or own a pass-through. */
export const myTaxDates = memoize(({ entities, owner }: Portfolio, year: number): TaxDate[] => {
  const feedsReturn = (records: EntityRecords) => {
    const { passesThrough, existed } = taxProfile(records, year);
    return passesThrough && existed;
  };
  const isTracked = (date: IsoDate) =>
    owner.personalTaxYears.some((row) => row.year === year && row.createdAt.slice(0, 10) <= date) ||
    entities.some((records) => tracksDate(records.entity, date) && feedsReturn(records));
  const rules = [returnDate('1040', year, calendarYear(year))];
  return withFilings(rules, owner.filings, { entityId: null, year, isTracked });
});
