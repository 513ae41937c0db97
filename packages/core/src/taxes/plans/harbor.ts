import { formatMoney } from '../../common';
import {
  corporateSafeHarbor,
  individualSafeHarbor,
  type PriorYearBar,
  type SafeHarbor,
} from '../calculators/safe-harbor';
import { moneyStep, notesIf, type Figure } from '../figures';
import { INDIVIDUAL_ESTIMATES } from '../law/federal';
import type { PlanContext } from './liability';
import type { Payer } from './schedule';

export interface Harbor extends SafeHarbor {
  /** What must be paid in the year, withholding included, to owe no interest. */
  required: Figure;
}

export const HARBOR_SOURCES = { individual: 'IRC 6654', corporation: 'IRC 6655' };

export const PRIOR_YEAR_BARS: Record<PriorYearBar, string> = {
  not_given: "Enter last year's tax to use this route",
  short_year: 'Last year was not a full 12 months',
  no_tax: 'A corporation with no tax last year cannot use this route',
};

export function harborOf({ plan, figures }: PlanContext, payer: Payer, tax: Figure): Harbor {
  const isIndividual = payer.kind === 'individual';
  const { filingStatus = 'single' } = payer;
  const facts = {
    ...plan,
    filingStatus,
    currentYearTax: tax.amount,
    priorYearMonths: plan?.priorYearWasShort ? 0 : 12,
  };
  const harbor = isIndividual ? individualSafeHarbor(facts) : corporateSafeHarbor(facts);
  const { currentYear, priorYear, priorYearBar, requiredAnnualPayment } = harbor;
  const agiLimit = formatMoney(INDIVIDUAL_ESTIMATES.highIncomeAgi[filingStatus]);

  const required = figures.amount(
    'required',
    'Required for the year',
    requiredAnnualPayment,
    () => ({
      steps: [
        moneyStep(
          `${currentYear.percent}% of this year's tax`,
          currentYear.amount,
          `This year's tax is ${formatMoney(tax.amount)}`,
        ),
        priorYear
          ? moneyStep(
              `${priorYear.percent}% of last year's tax`,
              priorYear.amount,
              `Last year's tax was ${formatMoney(plan?.priorYearTax ?? 0)}`,
            )
          : {
              label: "Last year's tax",
              value: 'Not available',
              detail: PRIOR_YEAR_BARS[priorYearBar ?? 'not_given'],
            },
      ],
      source: HARBOR_SOURCES[payer.kind],
      notes: [
        harbor.firstInstallmentCap
          ? "A large corporation must pay this year's tax in full."
          : 'The lower of the two routes is enough to avoid underpayment interest.',
        ...notesIf(
          priorYear && priorYear.percent > 100,
          plan?.priorYearAgi === null
            ? `Without last year's AGI, it is assumed to have been above ${agiLimit}.`
            : `Last year's AGI was above ${agiLimit}, so the higher percentage applies.`,
        ),
      ],
    }),
  );
  return { ...harbor, required };
}
