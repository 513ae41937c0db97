import Big from 'big.js';
import { formatDate, formatMoney, sumOf, type IsoDate, type WorkingStep } from '../../common';
import { atLeastZero, ZERO } from '../calculators/amounts';
import { californiaInstallments } from '../calculators/california';
import {
  dueMonthsOf,
  estimatedDueDates,
  installmentsSkipped,
  returnDueDates,
  type PayerKind,
  type ReturnForm,
  type TaxPeriod,
} from '../calculators/due-dates';
import { requiredInstallments, requiredToDate } from '../calculators/installments';
import {
  dueDateSteps,
  moneyStep,
  notesIf,
  SECONDHAND_NOTE,
  stepIfAny,
  type DateFigure,
  type Explanation,
  type Figure,
} from '../figures';
import { CORPORATE_ESTIMATES, INDIVIDUAL_ESTIMATES } from '../law/federal';
import { CALIFORNIA } from '../law/states';
import { taxAdjective } from '../names';
import { FEDERAL, type FilingStatusCode } from '../schemas';
import { harborOf, HARBOR_SOURCES, type Harbor } from './harbor';
import type { Liability, PlanContext } from './liability';

export interface Payer {
  kind: PayerKind;
  period: TaxPeriod;
  form: ReturnForm;
  formed?: IsoDate | null;
  filingStatus?: FilingStatusCode;
}

export interface Installment {
  quarter: number;
  required: Figure;
  due: DateFigure;
}

export interface Schedule {
  /** Only federal tax has one here. */
  harbor: Harbor | null;
  installments: Installment[];
  /** When what the installments leave unpaid falls due. */
  settlement: DateFigure;
}

interface Amounts {
  amounts: Big[];
  explain(quarter: number): Explanation;
}

function federalAmounts(
  { plan }: PlanContext,
  { kind, period, formed = null }: Payer,
  { taxByPeriod }: Liability,
  harbor: Harbor,
): Amounts {
  const skipped = installmentsSkipped(period, formed);
  const rules = {
    ...harbor,
    payer: kind,
    requiredAnnualPayment: harbor.required.amount,
    isUnderFloor: harbor.isUnderFloor && !harbor.required.override,
    withholding: plan?.withholding,
    taxOnAnnualizedIncome: taxByPeriod?.map(({ tax }) => tax),
    skipped,
  };
  const { floor } = kind === 'individual' ? INDIVIDUAL_ESTIMATES : CORPORATE_ESTIMATES;
  const amounts = requiredInstallments(rules);
  function explain(quarter: number): Explanation {
    const { regular, annualized, withheld } = requiredToDate(rules, quarter);
    const pace = taxByPeriod?.[quarter - 1];
    const paceDetail = `A year at the pace of the first ${pace?.months} months has a tax of ${formatMoney(pace?.tax ?? 0)}. The lower of the two amounts counts.`;
    return {
      steps: [
        moneyStep(harbor.required.label, harbor.required.amount),
        moneyStep('Its share by this date', regular),
        ...(annualized ? [moneyStep('By the annualized method', annualized, paceDetail)] : []),
        ...stepIfAny('Withheld by then', withheld.neg(), 'Withholding counts as paid evenly'),
        ...stepIfAny('Earlier installments', sumOf(amounts.slice(0, quarter - 1)).neg()),
      ],
      source: HARBOR_SOURCES[kind],
      notes: [
        ...notesIf(
          rules.isUnderFloor,
          `No installments are needed when less than ${formatMoney(floor)} is left to pay.`,
        ),
        ...notesIf(skipped, 'A new corporation pays no installment before its fourth month.'),
        ...notesIf(
          harbor.firstInstallmentCap,
          "A large corporation may go by last year's tax for its first installment only.",
        ),
      ],
    };
  }
  return { amounts, explain };
}

function stateAmounts({ plan, jurisdiction }: PlanContext, payer: Payer, liability: Liability) {
  const { tax, minimum } = liability;
  const withheld = new Big(plan?.withholding ?? ZERO);
  const toPay = atLeastZero(tax.amount.minus(withheld));
  const isCalifornia = jurisdiction === 'CA';
  const amounts = isCalifornia
    ? californiaInstallments(toPay, minimum)
    : requiredInstallments({ payer: payer.kind, requiredAnnualPayment: toPay });
  const shareStep = (quarter: number): WorkingStep => ({
    label: 'Share due by this date',
    value: `${isCalifornia ? CALIFORNIA.cumulativePct[quarter - 1] : quarter * 25}%`,
    detail: minimum > 0 ? `At least the ${formatMoney(minimum)} minimum tax` : undefined,
  });
  const explain = (quarter: number): Explanation => ({
    steps: [
      moneyStep(tax.label, tax.amount),
      ...stepIfAny('Withholding', withheld.neg()),
      shareStep(quarter),
      ...stepIfAny('Earlier installments', sumOf(amounts.slice(0, quarter - 1)).neg()),
    ],
    source: isCalifornia ? CALIFORNIA.corporationSource : undefined,
    notes: [
      "The whole year's tax is spread over the installments. A state's safe harbor may allow less.",
      ...notesIf(isCalifornia && payer.kind === 'individual', SECONDHAND_NOTE),
    ],
  });
  return { amounts, explain };
}

export function scheduleOf(context: PlanContext, payer: Payer, liability: Liability): Schedule {
  const { figures, jurisdiction } = context;
  const { kind, period, form } = payer;
  const harbor = jurisdiction === FEDERAL ? harborOf(context, payer, liability.tax) : null;
  const { amounts, explain } = harbor
    ? federalAmounts(context, payer, liability, harbor)
    : stateAmounts(context, payer, liability);
  const dateNotes = notesIf(
    !harbor,
    `This is the federal date. Check ${taxAdjective(jurisdiction)}'s own calendar.`,
  );

  const installments = estimatedDueDates(kind, period.start).map((due, index) => {
    const quarter = index + 1;
    const month = dueMonthsOf(kind)[index]!;
    const rule = month > 12 ? '15th of the month after year end' : `15th of month ${month}`;
    return {
      quarter,
      required: figures.amount(`q${quarter}`, `Q${quarter} installment`, amounts[index]!, () =>
        explain(quarter),
      ),
      due: figures.date(`q${quarter}Due`, `Q${quarter} due date`, due.date, () => ({
        steps: [
          { label: 'The tax year begins', value: formatDate(period.start) },
          ...dueDateSteps(rule, due),
        ],
        source: `${HARBOR_SOURCES[kind]} and 7503`,
        notes: [
          ...dateNotes,
          ...notesIf(
            harbor && month > 12,
            'This payment is excused if you file your return and pay in full by January 31.',
          ),
        ],
      })),
    };
  });

  const { due } = returnDueDates(form, period.end);
  const settlement = figures.date('balanceDue', 'Balance due date', due.date, () => ({
    steps: dueDateSteps(`Due date of Form ${form}`, due),
    source: 'IRC 6151 and 7503',
    notes: ['An extension to file does not delay payment.', ...dateNotes],
  }));
  return { harbor, installments, settlement };
}
