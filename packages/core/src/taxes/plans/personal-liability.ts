import Big from 'big.js';
import { sumOf } from '../../common';
import { partsOfRunningTotals, proRata, runningTotals, ZERO } from '../calculators/amounts';
import {
  countedIncome,
  OWNER_TAX_LINES,
  ownerFederalTax,
  totalIncome,
  type OwnerFederalTax,
  type OwnerIncome,
  type OwnerTaxLine,
} from '../calculators/federal-tax';
import { annualizingMonths } from '../calculators/installments';
import { moneyStep, notesIf, SECONDHAND_NOTE, stepIfAny, type Figure } from '../figures';
import {
  actualPace,
  businessShareOf,
  explainIncome,
  incomeOf,
  type IncomeSource,
} from '../income/pass-through';
import { FEDERAL_YEARS, type FederalYear } from '../law/federal';
import { FEDERAL, type PersonalTaxYear } from '../schemas';
import {
  adjusted,
  liabilityAtOwnRate,
  taxFigure,
  type Liability,
  type PlanContext,
} from './liability';
import { EXPLAIN_LINE, incomeSteps, LINE_LABELS } from './personal-lines';

/** What one entity brings to the owner's tax. */
export interface EntityPart {
  source: IncomeSource;
  income: Figure;
  tax: Figure;
  /** Null where there is no profit to take a rate of. */
  effectiveRatePct: Big | null;
}

interface PersonalFacts {
  personal: PersonalTaxYear | null;
  sources: readonly IncomeSource[];
}

type PersonalLiability = Liability & { parts: EntityPart[] };

export const LEFT_OUT_NOTE =
  'Leaves out credits, AMT, net investment income tax, itemized deductions and capital gains rates. Enter an adjustment for them.';

const TAX_LINES: OwnerTaxLine[] = ['incomeTax', 'seTax', 'additionalMedicareTax'];

const ownerIncome = ({ personal, sources }: PersonalFacts, months?: number): OwnerIncome => ({
  filingStatus: 'single',
  ...personal,
  businesses: sources.map((source) => businessShareOf(source, months)),
});

/**
 * The entities together answer for what they add to the tax on wages and other income. Each bears
 * its own self-employment tax, and the rest in proportion to its income.
 */
function entityParts(
  { figures }: PlanContext,
  { sources }: PersonalFacts,
  split: { added: Big; seTaxOfEach?: Big[] },
): EntityPart[] {
  const counted = countedIncome(sources.map((source) => businessShareOf(source)));
  const seTaxes = split.seTaxOfEach ?? sources.map(() => ZERO);
  const rest = split.added.minus(sumOf(seTaxes));
  const ofRest = counted.each.map(({ total }) => proRata(rest, total, counted.total));
  const taxes = partsOfRunningTotals(runningTotals(ofRest.map((of, at) => of.plus(seTaxes[at]!))));
  return sources.map((source, index) => {
    const income = incomeOf(source);
    const tax = taxes[index]!;
    return {
      source,
      income: figures.amount(null, 'Your share of its profit', income, () => explainIncome(source)),
      tax: figures.amount(null, 'Its part of your tax', tax, () => ({
        steps: [
          moneyStep(
            'Tax that all your entities add',
            split.added,
            'To the tax on your other income',
          ),
          ...stepIfAny('Self-employment tax on this one', seTaxes[index]),
          moneyStep('Its share of the rest', ofRest[index]!, 'In proportion to income'),
        ],
      })),
      effectiveRatePct: income.gt(0) ? tax.times(100).div(income) : null,
    };
  });
}

function federalLiability(context: PlanContext, facts: PersonalFacts, table: FederalYear) {
  const { figures } = context;
  const owner = ownerIncome(facts);
  const given = Object.fromEntries(OWNER_TAX_LINES.map((name) => [name, figures.given(name)]));
  const result: OwnerFederalTax = ownerFederalTax(table, owner, given);
  const tableNotes = notesIf(table.secondhand, SECONDHAND_NOTE);
  const lineOf = (name: OwnerTaxLine) =>
    figures.amount(name, LINE_LABELS[name], result.lines[name], () => {
      const { steps, source, notes = [] } = EXPLAIN_LINE[name]({ ...result, table, owner });
      return { steps, source: `${source}; ${table.source}`, notes: [...notes, ...tableNotes] };
    });
  const tax = taxFigure(context, result.total, () => ({
    steps: TAX_LINES.map(lineOf).map(({ label, amount }) => moneyStep(label, amount)),
    source: table.source,
    notes: [LEFT_OUT_NOTE, 'Cents are rounded once, at the end.', ...tableNotes],
  }));

  const taxOn = (income: OwnerIncome) => adjusted(context, ownerFederalTax(table, income).total);
  const periods = annualizingMonths('individual');
  const hasActuals = (months: number) => facts.sources.some((each) => actualPace(each, months));
  const taxByPeriod = periods.some((months) => months < 12 && hasActuals(months))
    ? periods.map((months) => ({
        months,
        tax: months < 12 && hasActuals(months) ? taxOn(ownerIncome(facts, months)) : tax.amount,
      }))
    : null;
  const added = tax.amount.minus(taxOn({ ...owner, businesses: [] }));
  const assumed = 'Assumes that you are single, with no wages or other income.';
  return {
    tax,
    lines: OWNER_TAX_LINES.map(lineOf),
    needsRate: false,
    taxByPeriod,
    minimum: 0,
    notes: [...notesIf(!facts.personal, assumed), ...tableNotes],
    parts: entityParts(context, facts, { added, seTaxOfEach: result.seTaxOfEach }),
  };
}

export function personalLiability(context: PlanContext, facts: PersonalFacts): PersonalLiability {
  const table = context.jurisdiction === FEDERAL ? FEDERAL_YEARS[context.year] : undefined;
  if (table) return federalLiability(context, facts, table);

  const owner = ownerIncome(facts);
  const business = countedIncome(owner.businesses);
  const income = context.figures.amount('income', 'Total income', totalIncome(owner), () => ({
    steps: incomeSteps(owner, business),
  }));
  const liability = liabilityAtOwnRate(context, income);
  const added = proRata(liability.tax.amount, business.total, totalIncome(owner));
  return { ...liability, parts: entityParts(context, facts, { added }) };
}
