import Big from 'big.js';
import { addDays, formatPercent, memoize, sumOf } from '../../common';
import { fiscalYearOn } from '../../entities';
import { entitiesById } from '../../ownership/shares';
import type { EntityRecords, Portfolio } from '../../records';
import { percentOf, proRata, ZERO } from '../calculators/amounts';
import { calendarYear, type TaxPeriod } from '../calculators/due-dates';
import type { BusinessShare } from '../calculators/federal-tax';
import { moneyStep, notesIf, type Explanation } from '../figures';
import { INCOME_KIND_NAMES } from '../names';
import type { EntityTaxYear, IncomeKind } from '../schemas';
import { annualizedProfit, inputsFor, profitOf, taxProfile } from './entity-year';
import { ME, ownersIn, type Owners } from './owners';

/** A share from 0 to 1, and how much of it passes through an S corporation on the way. */
interface Reach {
  share: Big;
  throughS: Big;
}

/** One entity's own profit, and the part of it that one payer is taxed on. */
export interface IncomeSource extends Reach {
  records: EntityRecords;
  inputs: EntityTaxYear;
  profit: Big;
}

const NOTHING: Reach = { share: ZERO, throughS: ZERO };
const ALL: Reach = { share: new Big(1), throughS: ZERO };
const SHARE_PLACES = 20;

/** IRC 706(a), 1366(a): a payer is taxed on the entity's year that ends within the payer's. */
const yearEndingIn = ({ entity }: EntityRecords, period: TaxPeriod) =>
  fiscalYearOn(entity, addDays(period.end, 1)).year - 1;

/** Follows holdings upward. Profit stops at the payer, and at any entity that pays its own tax. */
function reachFinder(portfolio: Portfolio, payerId: string, period: TaxPeriod) {
  const known = new Map<string, Reach>([[payerId, ALL]]);

  function compute(records: EntityRecords): Reach {
    const year = yearEndingIn(records, period);
    const { passesThrough, classification } = taxProfile(records, year);
    if (!passesThrough) return NOTHING;
    const parts = [...ownersIn(records, year).shares].map(([holderId, fraction]) => ({
      fraction,
      ...reachOf(holderId),
    }));
    const weighted = (key: keyof Reach) =>
      sumOf(parts.map((part) => part[key].times(part.fraction))).round(SHARE_PLACES);
    const given = payerId === ME ? inputsFor(records, year)?.mySharePct : null;
    const share = given == null ? weighted('share') : percentOf(1, given);
    if (classification === 's_corporation') return { share, throughS: share };
    return { share, throughS: proRata(share, weighted('throughS'), weighted('share')) };
  }

  function reachOf(entityId: string): Reach {
    const records = entitiesById(portfolio).get(entityId);
    if (records && !known.has(entityId)) {
      // Holdings of different days can form a circle, which must end.
      known.set(entityId, NOTHING);
      known.set(entityId, compute(records));
    }
    return known.get(entityId) ?? NOTHING;
  }
  return reachOf;
}

const withFigures = memoize((portfolio: Portfolio) =>
  portfolio.entities.filter((records) => records.entityTaxYears.length > 0),
);

function sourcesFor(portfolio: Portfolio, payerId: string, period: TaxPeriod): IncomeSource[] {
  const reachOf = reachFinder(portfolio, payerId, period);
  return withFigures(portfolio).flatMap((records) => {
    const inputs = inputsFor(records, yearEndingIn(records, period));
    const profit = profitOf(inputs);
    if (!inputs || !profit || records.entity.id === payerId) return [];
    const reach = reachOf(records.entity.id);
    return reach.share.gt(0) ? [{ records, inputs, profit, ...reach }] : [];
  });
}

/** Each entity whose profit or loss reaches me in a calendar year, once. */
export const myIncomeSources = memoize((portfolio: Portfolio, year: number) =>
  sourcesFor(portfolio, ME, calendarYear(year)),
);

const holderIds = memoize(
  (portfolio: Portfolio) =>
    new Set(
      withFigures(portfolio).flatMap(({ members }) => members.map((row) => row.linkedEntityId)),
    ),
);

/** The pass-throughs whose profit is part of a corporation's own taxable income. */
export const incomeSourcesOf = (portfolio: Portfolio, records: EntityRecords, year: number) =>
  holderIds(portfolio).has(records.entity.id)
    ? sourcesFor(portfolio, records.entity.id, taxProfile(records, year).period)
    : [];

export const incomeOf = ({ profit, share }: IncomeSource) => profit.times(share);

function sharesByKind({ inputs, share, throughS }: IncomeSource): [IncomeKind, Big][] {
  if (inputs.incomeKind) return [[inputs.incomeKind, share]];
  const kinds: [IncomeKind, Big][] = [
    ['self_employment', share.minus(throughS)],
    ['s_corporation', throughS],
  ];
  return kinds.filter(([, part]) => part.gt(0));
}

/** A fiscal year's months do not line up with the owner's periods, so it counts as earned evenly. */
export const actualPace = ({ records, inputs }: IncomeSource, months: number) =>
  records.entity.fiscalYearEndMonth === 12 ? annualizedProfit(inputs, months) : null;

/** With `months`, the profit is that of the year's first months, annualized. */
export function businessShareOf(source: IncomeSource, months?: number): BusinessShare {
  const { inputs, share } = source;
  const profit = (months && actualPace(source, months)) || source.profit;
  return {
    income: Object.fromEntries(sharesByKind(source).map(([kind, of]) => [kind, profit.times(of)])),
    w2Wages: share.times(inputs.w2WagesPaid ?? 0),
    propertyBasis: share.times(inputs.propertyBasis ?? 0),
    isService: inputs.isServiceBusiness,
  };
}

export const incomeKindsOf = (source: IncomeSource) => sharesByKind(source).map(([kind]) => kind);

const SHARE_BASES: Record<Owners['basis'], string> = {
  cap_table: 'By outstanding shares, through any holding companies',
  weighted: 'By outstanding shares and the days they were held, through any holding companies',
  later_cap_table: 'By the first owners on record, who were entered with a later date',
  assumed: 'Assumed, since no owners are recorded',
};

export function explainIncome(source: IncomeSource): Explanation {
  const { records, inputs, profit, share } = source;
  const basis = SHARE_BASES[ownersIn(records, inputs.year).basis];
  return {
    steps: [
      moneyStep(`Profit of ${records.entity.name}`, profit),
      {
        label: 'Your share',
        value: formatPercent(share.times(100)),
        detail: inputs.mySharePct === null ? basis : 'As you entered it',
      },
      ...sharesByKind(source).map(([kind, of]) =>
        moneyStep(INCOME_KIND_NAMES[kind], profit.times(of)),
      ),
    ],
    source: 'IRC 702, 1366 and 1402',
    notes: notesIf(profit.lt(0), 'A loss counts only up to your basis, which is not checked here.'),
  };
}

/** The pass-throughs that could add to my tax for a year, but have no profit entered. */
export const unplannedPassThroughs = memoize((portfolio: Portfolio, year: number) =>
  portfolio.entities.flatMap((records) => {
    const entityYear = yearEndingIn(records, calendarYear(year));
    const { passesThrough, existed } = taxProfile(records, entityYear);
    const isUnplanned = passesThrough && existed && !profitOf(inputsFor(records, entityYear));
    return isUnplanned ? { entity: records.entity, entityYear } : [];
  }),
);
