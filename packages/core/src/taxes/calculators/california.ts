import Big from 'big.js';
import { daysBetween, maxOf, minOf, yearOf, type IsoDate } from '../../common';
import { CALIFORNIA, stepAt } from '../law/states';
import { atLeastZero, percentOf, type Amount } from './amounts';
import { fifteenthOfMonth, calendarYear } from './due-dates';
import { installmentsReaching } from './installments';

export function californiaCorporationTax(input: {
  netIncome: Amount;
  sCorp?: boolean;
  firstYear?: boolean;
}) {
  const ratePct = input.sCorp ? CALIFORNIA.sCorporationRatePct : CALIFORNIA.cCorporationRatePct;
  const minimum = input.firstYear ? 0 : CALIFORNIA.minimumTax;
  const onIncome = percentOf(atLeastZero(new Big(input.netIncome)), ratePct);
  return { ratePct, minimum, onIncome, tax: maxOf(onIncome, minimum) };
}

/** The first installment covers the minimum tax; later ones top up to their share. */
export const californiaInstallments = (tax: Amount, minimum: Amount = 0) =>
  installmentsReaching(
    CALIFORNIA.cumulativePct.map((percent) => maxOf(percentOf(tax, percent), minOf(minimum, tax))),
  );

export const californiaLlcFee = (receipts: Amount) =>
  stepAt(CALIFORNIA.llcFeeByReceipts, new Big(receipts).round(0, Big.roundDown).toNumber());

/** The annual tax for the year in which an LLC was formed or registered in the state. */
export function californiaLlcFirstYear(input: {
  formed: IsoDate;
  yearEnd?: IsoDate;
  didBusiness?: boolean;
}) {
  const { formed, yearEnd = calendarYear(yearOf(formed)).end, didBusiness } = input;
  const isTooShort = daysBetween(formed, yearEnd) < CALIFORNIA.shortYearDays && !didBusiness;
  return {
    isTooShort,
    annualTax: isTooShort ? 0 : stepAt(CALIFORNIA.llcFirstYearTax, yearOf(formed)),
    due: fifteenthOfMonth(formed, CALIFORNIA.llcTaxDueMonth),
  };
}
