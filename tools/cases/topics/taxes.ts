import { roundToCents } from '@entitybook/core/common';
import * as taxes from '@entitybook/core/taxes/calculators';

const STATUS_NAMES = {
  joint: 'mfj',
  separate: 'mfs',
  head_of_household: 'hoh',
  surviving_spouse: 'qss',
  qw: 'qss',
  widow: 'qss',
};

const statusOf = ({ filingStatus = 'single' }) => STATUS_NAMES[filingStatus] ?? filingStatus;
const oneOrEach = (value, compute) => (Array.isArray(value) ? value.map(compute) : compute(value));

function tableOf({ year = taxes.LATEST_TABLE_YEAR }) {
  if (!taxes.FEDERAL_YEARS[year]) throw new Error(`No table for ${year}`);
  return taxes.FEDERAL_YEARS[year];
}

function withInstallments(payer, harbor, withholding) {
  const installments = taxes.requiredInstallments({ payer, ...harbor, withholding });
  return {
    requiredAnnualPayment: harbor.requiredAnnualPayment,
    paymentsRequired: installments.some((installment) => installment.gt(0)),
    perInstallment: installments[0],
    installments,
  };
}

function corporateTaxOnAnnualized(input) {
  const months = input.months ?? taxes.annualizingMonths(input.payer, input.option ?? input.method);
  return input.taxableIncomeToDate.map((income, index) =>
    taxes.corporateTax(tableOf(input), taxes.annualize(income, months[index])),
  );
}

const businessOf = (input) => ({
  w2Wages: input.businessW2Wages,
  propertyBasis: input.ubia,
  isService: input.sstb,
});

export const topics = {
  estimated_due_dates: ({ payer, yearStart }) => ({
    dates: taxes.estimatedDueDates(payer, yearStart).map(({ date }) => date),
  }),

  return_due_date({ form, yearEnd, yearStart }) {
    if (form in taxes.RETURN_DUE_MONTH) {
      const { due, extended } = taxes.returnDueDates(form, yearEnd, yearStart);
      return { due: due.date, extended: extended.date };
    }
    const { recipient, irsPaper, irsElectronic } = taxes.informationReturnDates(yearEnd);
    if (form === '1099-NEC') return { due: recipient.date };
    if (form !== '3921') throw new Error(`Unknown form ${form}`);
    return { employee: recipient.date, irsPaper: irsPaper.date, irsElectronic: irsElectronic.date };
  },

  safe_harbor_individual: (input) =>
    withInstallments(
      'individual',
      taxes.individualSafeHarbor({ ...input, filingStatus: statusOf(input) }),
      input.withholding,
    ),

  safe_harbor_corporation: (input) =>
    withInstallments('corporation', taxes.corporateSafeHarbor(input), null),

  catch_up_installment: ({ payer = 'individual', installment, paidSoFar, ...rules }) => ({
    dueNow: taxes.catchUpAmount(
      taxes.requiredInstallments({ payer, ...rules }),
      installment,
      paidSoFar,
    ),
  }),

  annualized_installments: (input) => ({
    installments: taxes.requiredInstallments({
      ...input,
      taxOnAnnualizedIncome: input.taxOnAnnualizedIncome ?? corporateTaxOnAnnualized(input),
    }),
  }),

  underpayment_penalty(input) {
    const yearEnd = input.yearEnd ?? taxes.calendarYear(input.taxYear).end;
    const { days, interest } = taxes.underpaymentInterest({ ...input, yearEnd });
    return { days, penalty: roundToCents(interest) };
  },

  bracket_tax: (input) => ({
    tax: oneOrEach(
      input.taxableIncome,
      (income) => taxes.bracketTax(tableOf(input), statusOf(input), income).tax,
    ),
  }),

  se_tax(input) {
    const { netEarnings, tax } = taxes.selfEmploymentTax(
      tableOf(input),
      input.selfEmploymentProfit,
      input.wages,
    );
    return { netEarnings, seTax: tax };
  },

  owner_federal_tax(input) {
    const income = {
      self_employment: input.selfEmploymentProfit,
      s_corporation: input.sCorpIncome,
    };
    const businesses = [{ ...businessOf(input), income }];
    const owner = { ...input, filingStatus: statusOf(input), businesses };
    return taxes.ownerFederalTax(tableOf(input), owner).lines;
  },

  qbi_deduction: (input) =>
    taxes.qbiDeduction({ ...input, businesses: [{ ...businessOf(input), qbi: input.qbi }] }),

  corporate_tax: (input) => ({ tax: taxes.corporateTax(tableOf(input), input.taxableIncome) }),

  ca_llc_fee: (input) => ({ fee: taxes.californiaLlcFee(input.californiaTotalIncome) }),

  ca_llc_first_year(input) {
    const { due, annualTax } = taxes.californiaLlcFirstYear(input);
    return { due: due.date, annualTax };
  },

  ca_corporation(input) {
    const { tax, minimum } = taxes.californiaCorporationTax(input);
    return { tax, installments: taxes.californiaInstallments(tax, minimum) };
  },

  de_authorized_shares: ({ authorized }) => ({ tax: taxes.authorizedSharesTax(authorized) }),

  de_assumed_par(input) {
    const { byAssumedPar, tax } = taxes.delawareFranchiseTax(input);
    return { tax, ...byAssumedPar, lowerOfBothMethods: tax };
  },

  de_installments({ priorYearTax, finalTax }) {
    const { advances, final } = taxes.delawareInstallments(priorYearTax, finalTax);
    const [jun1, sep1, dec1] = advances;
    return { jun1, sep1, dec1, mar1: final };
  },

  de_llc_tax: ({ taxYear }) => taxes.delawareLlcTax(taxYear),
};
