import { z } from 'zod';
import { defineRecord, field, formatDate, formatMoney, type RowOf } from '../common';
import { isUsState, parseJurisdiction } from '../entities/schemas';

export const FEDERAL = 'federal';
export const FILING_STATUS_CODES = ['single', 'mfj', 'mfs', 'hoh', 'qss'] as const;
export const INCOME_KINDS = ['self_employment', 's_corporation', 'passive'] as const;
export const ANNUALIZING_OPTIONS = ['standard', 'option1', 'option2'] as const;

const taxYear = () => field.wholeNumber({ min: 1900, max: 2199 });
const amountIfKnown = () => field.optional(field.decimal());

const jurisdiction = () =>
  field
    .text()
    .transform((typed) =>
      /^(federal|irs|usa?)$/i.test(typed) ? FEDERAL : parseJurisdiction(typed),
    )
    .refine((code) => code === FEDERAL || isUsState(code), 'Enter "federal" or a US state')
    .pipe(z.string())
    .default(FEDERAL);

/** A null entity is the owner, paying in person. */
const payer = () => field.optional(field.id());

const taxEstimates = defineRecord({
  label: 'tax estimate',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    year: taxYear(),
    quarter: field.wholeNumber({ min: 1, max: 4 }),
    estIncome: field.signedDecimal(),
    ratePct: field.percent(),
    paid: field.decimal().default('0'),
    dueDate: field.date(),
    jurisdiction: jurisdiction(),
  },
  title: (estimate) => `Q${estimate.quarter} ${estimate.year}`,
});

/** One entity's figures for the tax year that begins in `year`. */
const entityTaxYears = defineRecord({
  label: 'tax year',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    year: taxYear(),
    /** Its own profit, without what reaches it from entities that it owns. */
    expectedProfit: field.optional(field.signedDecimal()),
    /** Actual profit from the start of the year, for the annualized method. */
    profitToDate: field.listOf(
      z.object({ months: field.wholeNumber({ min: 1, max: 12 }), amount: field.signedDecimal() }),
      12,
    ),
    annualizingOption: field.choice(ANNUALIZING_OPTIONS).default('standard'),
    /** Replaces the share that the cap tables give. */
    mySharePct: field.optional(field.percent()),
    incomeKind: field.optional(field.choice(INCOME_KINDS)),
    w2WagesPaid: amountIfKnown(),
    propertyBasis: amountIfKnown(),
    isServiceBusiness: field.flag(),
    grossAssets: amountIfKnown(),
    priorDelawareTax: amountIfKnown(),
    californiaReceipts: amountIfKnown(),
    paidContractors: field.flag(),
    foreignOwned: field.flag(),
  },
  title: (taxYear) => `${taxYear.year}`,
});

/** The owner's own figures for a calendar year. */
const personalTaxYears = defineRecord({
  label: 'personal tax year',
  scope: 'owner',
  fields: {
    year: taxYear(),
    filingStatus: field.choice(FILING_STATUS_CODES).default('single'),
    wages: amountIfKnown(),
    spouseWages: amountIfKnown(),
    otherIncome: field.optional(field.signedDecimal()),
  },
  title: (taxYear) => `${taxYear.year}`,
});

/** What one payer's income tax in one year and jurisdiction depends on, besides income. */
const taxPlans = defineRecord({
  label: 'tax plan',
  scope: 'either',
  fields: {
    entityId: payer(),
    year: taxYear(),
    jurisdiction: jurisdiction(),
    /** For a state, or for a federal year that has no table. */
    ratePct: field.optional(field.percent()),
    incomeSharePct: field.optional(field.percent()),
    withholding: amountIfKnown(),
    /** Added to the tax for what the estimate leaves out; a credit is negative. */
    adjustment: field.optional(field.signedDecimal()),
    priorYearTax: amountIfKnown(),
    priorYearAgi: field.optional(field.signedDecimal()),
    priorYearWasShort: field.flag(),
    largeCorporation: field.flag(),
    /** Last year's overpayment, applied to this year. */
    priorOverpayment: amountIfKnown(),
  },
  title: (plan) => `${plan.year} ${plan.jurisdiction}`,
});

const taxPayments = defineRecord({
  label: 'tax payment',
  scope: 'either',
  fields: {
    entityId: payer(),
    year: taxYear(),
    jurisdiction: jurisdiction(),
    date: field.date(),
    amount: field.decimal({ min: 0.01 }),
    confirmation: field.optional(field.text()),
  },
  title: (payment) => `${formatMoney(payment.amount)} on ${formatDate(payment.date)}`,
});

/** The user's own amount or date in place of a computed one, which `figure` names. */
const taxOverrides = defineRecord({
  label: 'tax override',
  scope: 'either',
  fields: {
    entityId: payer(),
    year: taxYear(),
    figure: field.text(),
    amount: field.optional(field.signedDecimal()),
    date: field.optional(field.date()),
  },
  check({ figure, amount, date }) {
    const refuse = (message: string) => [{ code: 'invalid_override', field: 'amount', message }];
    if (amount === null) return date === null ? refuse('Enter an amount or a date') : [];
    const isIncome = /\.(income|agi)$/.test(figure);
    return amount.startsWith('-') && !isIncome ? refuse('Must be at least 0') : [];
  },
  title: (override) => `${override.year} ${override.figure}`,
});

export const taxRecordTypes = {
  taxEstimates,
  entityTaxYears,
  personalTaxYears,
  taxPlans,
  taxPayments,
  taxOverrides,
};

export type TaxEstimate = RowOf<typeof taxEstimates>;
export type EntityTaxYear = RowOf<typeof entityTaxYears>;
export type PersonalTaxYear = RowOf<typeof personalTaxYears>;
export type TaxPlan = RowOf<typeof taxPlans>;
export type TaxPayment = RowOf<typeof taxPayments>;
export type TaxOverride = RowOf<typeof taxOverrides>;
export type FilingStatusCode = (typeof FILING_STATUS_CODES)[number];
export type IncomeKind = (typeof INCOME_KINDS)[number];
export type AnnualizingOption = (typeof ANNUALIZING_OPTIONS)[number];
