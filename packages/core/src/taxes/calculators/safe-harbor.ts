import Big from 'big.js';
import { minOf } from '../../common';
import { CORPORATE_ESTIMATES, INDIVIDUAL_ESTIMATES } from '../law/federal';
import type { FilingStatusCode } from '../schemas';
import { percentOf, ZERO, type Amount } from './amounts';

interface HarborRoute {
  percent: number;
  amount: Big;
}

export type PriorYearBar = 'not_given' | 'short_year' | 'no_tax';

export interface SafeHarbor {
  currentYear: HarborRoute;
  priorYear: HarborRoute | null;
  /** Why last year's route is closed. */
  priorYearBar: PriorYearBar | null;
  /** The route that sets the year's amount. */
  route: 'currentYear' | 'priorYear';
  /** Before withholding. */
  requiredAnnualPayment: Big;
  /** The tax is too small to need installments. */
  isUnderFloor: boolean;
  /** A large corporation's first installment, where last year's tax makes it smaller. */
  firstInstallmentCap: Big | null;
}

interface Taxes {
  currentYearTax: Amount;
  priorYearTax?: Amount | null;
  priorYearMonths?: number;
}

const routeOf = (tax: Amount, percent: number) => ({ percent, amount: percentOf(tax, percent) });

function priorYearBarOf({ priorYearTax, priorYearMonths = 12 }: Taxes): PriorYearBar | null {
  if (priorYearTax == null) return 'not_given';
  return priorYearMonths < 12 ? 'short_year' : null;
}

function lowerOf(currentYear: HarborRoute, priorYear: HarborRoute | null) {
  return priorYear?.amount.lt(currentYear.amount)
    ? { route: 'priorYear' as const, requiredAnnualPayment: priorYear.amount }
    : { route: 'currentYear' as const, requiredAnnualPayment: currentYear.amount };
}

/** IRC 6654. Where last year's AGI is unknown, the higher tier is the safe one. */
export function individualSafeHarbor(
  input: Taxes & {
    priorYearAgi?: Amount | null;
    filingStatus?: FilingStatusCode;
    withholding?: Amount | null;
  },
): SafeHarbor {
  const { currentYearTax, priorYearTax, priorYearAgi, filingStatus = 'single' } = input;
  const { currentYearPct, highIncomePct, highIncomeAgi, floor } = INDIVIDUAL_ESTIMATES;
  const isHighIncome =
    priorYearAgi == null || new Big(priorYearAgi).gt(highIncomeAgi[filingStatus]);
  const priorYearBar = priorYearBarOf(input);
  const currentYear = routeOf(currentYearTax, currentYearPct);
  const priorYear = priorYearBar
    ? null
    : routeOf(priorYearTax ?? 0, isHighIncome ? highIncomePct : 100);
  return {
    currentYear,
    priorYear,
    priorYearBar,
    ...lowerOf(currentYear, priorYear),
    isUnderFloor: new Big(currentYearTax).minus(input.withholding ?? 0).lt(floor),
    firstInstallmentCap: null,
  };
}

/** IRC 6655. */
export function corporateSafeHarbor(input: Taxes & { largeCorporation?: boolean }): SafeHarbor {
  const { currentYearTax, largeCorporation } = input;
  const priorYearTax = new Big(input.priorYearTax ?? ZERO);
  const priorYearBar = priorYearBarOf(input) ?? (priorYearTax.gt(0) ? null : 'no_tax');
  const currentYear = routeOf(currentYearTax, 100);
  const priorYear = priorYearBar ? null : routeOf(priorYearTax, 100);
  return {
    currentYear,
    priorYear,
    priorYearBar,
    ...lowerOf(currentYear, largeCorporation ? null : priorYear),
    isUnderFloor: currentYear.amount.lt(CORPORATE_ESTIMATES.floor),
    firstInstallmentCap:
      largeCorporation && priorYear ? minOf(priorYearTax, currentYearTax).div(4) : null,
  };
}
