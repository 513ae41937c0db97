import Big from 'big.js';
import { maxOf, minOf, sumOf } from '../../common';
import { CORPORATE_ESTIMATES, INDIVIDUAL_ESTIMATES } from '../law/federal';
import type { AnnualizingOption } from '../schemas';
import { atLeastZero, partsOfRunningTotals, percentOf, ZERO, type Amount } from './amounts';
import type { PayerKind } from './due-dates';

const QUARTERS = [1, 2, 3, 4];

interface InstallmentRules {
  payer: PayerKind;
  requiredAnnualPayment: Amount;
  isUnderFloor?: boolean;
  firstInstallmentCap?: Big | null;
  withholding?: Amount | null;
  /** For the annualized method: a whole year's tax on each period's income. */
  taxOnAnnualizedIncome?: readonly Amount[] | null;
  /** Installments that fall before a new corporation's fourth month. */
  skipped?: number;
}

export const annualizingMonths = (payer: PayerKind, option: AnnualizingOption = 'standard') =>
  payer === 'individual'
    ? INDIVIDUAL_ESTIMATES.annualizingMonths
    : CORPORATE_ESTIMATES.annualizingMonths[option];

export const annualize = (incomeToDate: Amount, months: number) =>
  new Big(incomeToDate).times(12).div(months);

/** What must have been paid in all by one installment, with the steps that lead there. */
export function requiredToDate(rules: InstallmentRules, quarter: number) {
  const { payer, firstInstallmentCap, taxOnAnnualizedIncome, skipped = 0 } = rules;
  const dueSoFar = Math.max(quarter - skipped, 0);
  const shareOf = (amount: Amount) =>
    dueSoFar === 0 ? ZERO : new Big(amount).times(dueSoFar).div(QUARTERS.length - skipped);

  const even = shareOf(rules.requiredAnnualPayment);
  const regular = quarter === 1 && firstInstallmentCap ? minOf(even, firstInstallmentCap) : even;
  const annualTax = taxOnAnnualizedIncome?.[quarter - 1];
  const coveredPct = payer === 'individual' ? INDIVIDUAL_ESTIMATES.currentYearPct : 100;
  const annualized = annualTax === undefined ? null : shareOf(percentOf(annualTax, coveredPct));
  const withheld = shareOf(rules.withholding ?? 0);
  const total = rules.isUnderFloor ? ZERO : minOf(regular, annualized ?? regular).minus(withheld);
  return { regular, annualized, withheld, total };
}

/** Installments in whole cents from what is needed by each date. None is negative. */
export function installmentsReaching(totalsToDate: readonly Big[]): Big[] {
  let highest = ZERO;
  return partsOfRunningTotals(totalsToDate.map((total) => (highest = maxOf(highest, total))));
}

export const requiredInstallments = (rules: InstallmentRules) =>
  installmentsReaching(QUARTERS.map((quarter) => requiredToDate(rules, quarter).total));

/** What brings payments level with the installments up to `quarter`. */
export const catchUpAmount = (installments: readonly Big[], quarter: number, paid: Amount) =>
  atLeastZero(sumOf(installments.slice(0, quarter)).minus(paid));
