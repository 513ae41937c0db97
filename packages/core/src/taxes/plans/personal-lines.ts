import { formatMoney, formatPercent, type WorkingStep } from '../../common';
import {
  wagesOnReturn,
  type OwnerFederalTax,
  type OwnerIncome,
  type OwnerTaxLine,
} from '../calculators/federal-tax';
import { moneyStep, notesIf, stepIfAny, type Explanation } from '../figures';
import {
  ADDITIONAL_MEDICARE,
  amountsFor,
  QBI,
  SELF_EMPLOYMENT,
  type FederalYear,
} from '../law/federal';
import { FILING_STATUS_NAMES } from '../names';

export const LINE_LABELS: Record<OwnerTaxLine, string> = {
  seTax: 'Self-employment tax',
  agi: 'Adjusted gross income',
  qbiDeduction: 'QBI deduction',
  taxableIncome: 'Taxable income',
  incomeTax: 'Income tax',
  additionalMedicareTax: 'Additional Medicare tax',
};

interface Calculation extends OwnerFederalTax {
  table: FederalYear;
  owner: OwnerIncome;
}

export const incomeSteps = (owner: OwnerIncome, business: OwnerFederalTax['business']) => [
  ...stepIfAny('Wages', wagesOnReturn(owner)),
  moneyStep(
    'From your entities',
    business.total,
    business.suspendedLoss.gt(0)
      ? `Without ${formatMoney(business.suspendedLoss)} of passive loss, which waits for passive income`
      : undefined,
  ),
  ...stepIfAny('Other income', owner.otherIncome),
];

const statusStep = ({ filingStatus }: OwnerIncome): WorkingStep => ({
  label: 'Filing status',
  value: FILING_STATUS_NAMES[filingStatus],
});

/** The working of each line of the owner's federal tax. */
export const EXPLAIN_LINE: Record<OwnerTaxLine, (calculation: Calculation) => Explanation> = {
  seTax: ({ used, selfEmployment }) => ({
    steps: [
      moneyStep('Self-employment profit', used.selfEmploymentProfit),
      moneyStep(
        'Net earnings',
        selfEmployment.netEarnings,
        `${SELF_EMPLOYMENT.earningsPct}% of the profit; none if under ${formatMoney(SELF_EMPLOYMENT.floor)}`,
      ),
      moneyStep(
        `Social Security, ${SELF_EMPLOYMENT.socialSecurityPct}%`,
        selfEmployment.socialSecurity,
        `On at most ${formatMoney(selfEmployment.wageBaseLeft)}: the wage base less your wages`,
      ),
      moneyStep(`Medicare, ${SELF_EMPLOYMENT.medicarePct}%`, selfEmployment.medicare),
    ],
    source: 'IRC 1401 and 1402',
  }),

  agi: ({ owner, business, used }) => ({
    steps: [
      ...incomeSteps(owner, business),
      ...stepIfAny('Half of self-employment tax', used.halfSeTax.neg()),
    ],
    source: 'IRC 62, 164(f) and 469',
  }),

  qbiDeduction: ({ table, owner, qbi, used }) => ({
    steps: [
      moneyStep('Qualified business income', qbi.qbi, 'Profit less half of self-employment tax'),
      moneyStep(`${QBI.ratePct}% of it`, qbi.beforeLimits),
      ...(qbi.phasedIn.gt(0)
        ? [
            moneyStep(
              'After the wage and property limit',
              qbi.afterWageLimit,
              `The limit, and the loss of a service business's deduction, are ${formatPercent(qbi.phasedIn.times(100))} phased in above ${formatMoney(amountsFor(table, owner.filingStatus).qbiThreshold)}`,
            ),
          ]
        : []),
      moneyStep(
        'Most allowed',
        qbi.incomeCap,
        `${QBI.ratePct}% of ${formatMoney(used.beforeQbi)}, your taxable income before this deduction`,
      ),
      ...stepIfAny('Least allowed', qbi.floor),
    ],
    source: 'IRC 199A',
    notes: notesIf(
      qbi.phasedIn.gt(0),
      "At your income the deduction depends on each entity's W-2 wages. Enter them with its profit.",
    ),
  }),

  taxableIncome: ({ table, owner, used }) => ({
    steps: [
      statusStep(owner),
      moneyStep(LINE_LABELS.agi, used.agi),
      moneyStep('Standard deduction', -amountsFor(table, owner.filingStatus).standardDeduction),
      ...stepIfAny(LINE_LABELS.qbiDeduction, used.deduction.neg()),
    ],
    source: 'IRC 63',
  }),

  incomeTax: ({ owner, brackets }) => ({
    steps: [
      statusStep(owner),
      ...brackets.slices.map(({ ratePct, income, tax }) =>
        moneyStep(`${ratePct}% of ${formatMoney(income)}`, tax),
      ),
    ],
    source: 'IRC 1(j)',
    notes: ['Under $100,000 a real return uses the tax table, which differs by a few dollars.'],
  }),

  additionalMedicareTax: ({ owner, used }) => ({
    steps: [
      statusStep(owner),
      moneyStep('Wages and self-employment earnings', used.earnings),
      moneyStep('Taxed above', ADDITIONAL_MEDICARE.threshold[owner.filingStatus]),
      { label: 'Rate', value: `${ADDITIONAL_MEDICARE.ratePct}%` },
    ],
    source: 'IRC 1401(b)(2) and 3101(b)(2)',
    notes: ['Count what an employer withholds for this tax in your withholding.'],
  }),
};
