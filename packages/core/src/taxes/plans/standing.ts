import Big from 'big.js';
import {
  compareDates,
  earlierOf,
  formatDate,
  formatMoney,
  maxOf,
  memoize,
  minOf,
  roundToCents,
  sumOf,
  type IsoDate,
} from '../../common';
import { atLeastZero } from '../calculators/amounts';
import { catchUpAmount } from '../calculators/installments';
import { lateParts, underpaymentInterest } from '../calculators/interest';
import { moneyStep, notesIf, SECONDHAND_NOTE, stepIfAny, type Figure } from '../figures';
import type { TaxEstimate, TaxPayment } from '../schemas';
import type { Assessment } from './assessment';
import { HARBOR_SOURCES } from './harbor';
import type { Installment } from './schedule';

/** Money that counts toward a plan. */
export type Credit = { date: IsoDate; amount: Big } & (
  | { kind: 'payment'; row: TaxPayment }
  | { kind: 'estimate'; row: TaxEstimate }
  | { kind: 'overpayment' }
);

export interface InstallmentStanding extends Installment {
  /** Payments go to the oldest unpaid installment first. */
  paid: Big;
  unpaid: Big;
  isPast: boolean;
}

/** A payment still to make. Its quarter is null for the balance that goes with the return. */
export interface Due {
  quarter: number | null;
  date: IsoDate;
  payment: Figure;
  /** The part that earlier installments fell short by. */
  carried: Big;
}

function creditsOf({ plan, payer, payments, estimates }: Assessment, today: IsoDate): Credit[] {
  const credits: Credit[] = [
    { kind: 'overpayment', date: payer.period.start, amount: new Big(plan?.priorOverpayment ?? 0) },
    ...payments.map((row) => ({
      kind: 'payment' as const,
      row,
      date: row.date,
      amount: new Big(row.amount),
    })),
    ...estimates.map((row) => ({
      kind: 'estimate' as const,
      row,
      date: earlierOf(row.dueDate, today),
      amount: new Big(row.paid),
    })),
  ];
  return credits.filter(({ amount }) => amount.gt(0)).sort((a, b) => compareDates(a.date, b.date));
}

function installmentDues(assessment: Assessment, rows: InstallmentStanding[], credits: Credit[]) {
  const paid = sumOf(credits.map((credit) => credit.amount));
  const short = rows.filter((row) => row.isPast && row.unpaid.gt(0));
  const upcoming = rows.filter((row) => !row.isPast && row.unpaid.gt(0));
  const lastShort = short.at(-1);
  // An installment that was skipped outright stays overdue. One paid in part is caught up next time.
  const since = lastShort && (rows[rows.indexOf(lastShort) - 1]?.due.date ?? '');
  const wasSkipped =
    lastShort &&
    lastShort.due.date >= assessment.watchedFrom &&
    !credits.some(({ kind, date }) => kind !== 'overpayment' && date > since!);
  const open = lastShort && (wasSkipped || upcoming.length === 0) ? [lastShort] : [];

  return [...open, ...upcoming].map(({ quarter, due, unpaid }, index): Due => {
    const upToHere = rows.slice(0, quarter).map((row) => row.required);
    const amounts = upToHere.map(({ amount }) => amount);
    const amount = index === 0 ? catchUpAmount(amounts, quarter, paid) : unpaid;
    const shown = index === 0 ? upToHere : upToHere.slice(-1);
    const payment = assessment.figures.amount(null, `To pay for Q${quarter}`, amount, () => ({
      steps: [
        ...shown.map((figure) => moneyStep(figure.label, figure.amount)),
        ...stepIfAny('Paid so far', index === 0 ? paid.neg() : 0),
      ],
      source: HARBOR_SOURCES[assessment.payer.kind],
      notes: ['A shortfall is caught up in the next payment, and an overpayment lowers it.'],
    }));
    return { quarter, date: due.date, payment, carried: amount.minus(unpaid) };
  });
}

function interestOf(assessment: Assessment, credits: Credit[], today: IsoDate) {
  const { payer, installments, figures } = assessment;
  const owed = installments.map(({ due, required }) => ({ ...due, amount: required.amount }));
  const periods = lateParts(owed, credits, today).flatMap(
    (part) =>
      underpaymentInterest({ ...part, payer: payer.kind, yearEnd: payer.period.end }).periods,
  );
  if (periods.length === 0) return null;
  const isAssumed = periods.some((period) => period.isAssumed);
  const total = sumOf(periods.map((period) => period.interest));
  const figure = figures.amount('interest', 'Underpayment interest so far', total, () => ({
    steps: periods.map(({ principal, days, ratePct, from, to, interest, ...period }) =>
      moneyStep(
        `${formatMoney(principal)} for ${days} ${days === 1 ? 'day' : 'days'} at ${ratePct}%`,
        interest,
        `${formatDate(from)} to ${formatDate(to)}${period.isAssumed ? '; the rate is assumed' : ''}`,
      ),
    ),
    source: `${HARBOR_SOURCES[payer.kind]} and 6621`,
    notes: [
      'Simple interest, until payment or the 15th of the fourth month after year end.',
      ...notesIf(isAssumed, 'Where a quarter has no rate on record, the nearest one is assumed.'),
      SECONDHAND_NOTE,
    ],
  }));
  return { figure, isAssumed };
}

export function creditLabel(credit: Credit) {
  if (credit.kind === 'overpayment') return "Last year's overpayment";
  return credit.kind === 'estimate' ? `Paid on the Q${credit.row.quarter} estimate` : 'Payment';
}

function totalsOf({ figures, installments }: Assessment, past: Installment[], credits: Credit[]) {
  const amountOf = (rows: Installment[]) => sumOf(rows.map(({ required }) => required.amount));
  const stepsOf = (rows: Installment[]) =>
    rows.map(({ required, due }) =>
      moneyStep(required.label, required.amount, formatDate(due.date)),
    );
  const paid = sumOf(credits.map((credit) => credit.amount));
  const remaining = atLeastZero(amountOf(installments).minus(paid));
  return {
    requiredToDate: figures.amount(null, 'Due so far', amountOf(past), () => ({
      steps: stepsOf(past),
    })),
    paid: figures.amount(null, 'Paid', paid, () => ({
      steps: credits.map((each) =>
        moneyStep(creditLabel(each), each.amount, formatDate(each.date)),
      ),
    })),
    remaining: figures.amount(null, 'Remaining', remaining, () => ({
      steps: [...stepsOf(installments), moneyStep('Paid', paid.neg())],
    })),
  };
}

/** Where a plan stands on a day: what is paid, what is behind and what is still to pay. */
export const standingOf = memoize((assessment: Assessment, today: IsoDate) => {
  const { installments, tax, plan, settlement, figures, watchedFrom, isClosed } = assessment;
  const credits = creditsOf(assessment, today);
  const paid = sumOf(credits.map((credit) => credit.amount));
  const amounts = installments.map(({ required }) => required.amount);
  const rows = installments.map((installment, index): InstallmentStanding => {
    const { amount } = installment.required;
    const unpaid = minOf(catchUpAmount(amounts, index + 1, paid), amount);
    return {
      ...installment,
      unpaid,
      paid: amount.minus(unpaid),
      isPast: installment.due.date < today,
    };
  });
  const past = rows.filter((row) => row.isPast);
  const required = sumOf(amounts);
  const withheld = new Big(plan?.withholding ?? 0);

  const isSettling = today > settlement.date;
  const expected = isSettling ? paid : maxOf(paid, required);
  const left = roundToCents(tax.amount).minus(withheld).minus(expected);
  const label = left.lt(0) ? 'Overpaid for the year' : 'Balance with the return';
  const balance = figures.amount(null, label, left.abs(), () => ({
    steps: [
      moneyStep(tax.label, tax.amount),
      ...stepIfAny('Withholding', withheld.neg()),
      ...stepIfAny('Paid', paid.neg()),
      ...stepIfAny('Installments still to pay', paid.minus(expected)),
    ],
    notes: notesIf(left.lt(0), "An overpayment can be applied in next year's plan."),
  }));
  const owesBalance = left.gt(0) && (!isSettling || settlement.date >= watchedFrom);
  const dues: Due[] = [
    ...(isSettling ? [] : installmentDues(assessment, rows, credits)),
    ...(owesBalance
      ? [{ quarter: null, date: settlement.date, payment: balance, carried: new Big(0) }]
      : []),
  ];

  return {
    credits,
    installments: rows,
    required,
    totals: totalsOf(assessment, past, credits),
    paid,
    shortfall: sumOf(past.map((row) => row.unpaid)),
    balance,
    overpaid: atLeastZero(left.neg()),
    dues: isClosed || assessment.needsRate ? [] : dues,
    interest: assessment.harbor && interestOf(assessment, credits, today),
  };
});

export type Standing = ReturnType<typeof standingOf>;
