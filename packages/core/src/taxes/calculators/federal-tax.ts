import Big from 'big.js';
import { minOf, sumOf } from '../../common';
import {
  ADDITIONAL_MEDICARE,
  amountsFor,
  BRACKET_RATES_PCT,
  SELF_EMPLOYMENT,
  type FederalYear,
} from '../law/federal';
import type { FilingStatusCode, IncomeKind } from '../schemas';
import { atLeastZero, percentOf, proRata, ZERO, type Amount } from './amounts';
import { qbiDeduction, type QualifiedBusiness } from './qbi';

/** The owner's share of one business. */
export interface BusinessShare extends Omit<QualifiedBusiness, 'qbi' | 'isPassive'> {
  income: Partial<Record<IncomeKind, Amount>>;
}

export interface OwnerIncome {
  filingStatus: FilingStatusCode;
  wages?: Amount | null;
  spouseWages?: Amount | null;
  otherIncome?: Amount | null;
  businesses: readonly BusinessShare[];
}

export const OWNER_TAX_LINES = [
  'seTax',
  'agi',
  'qbiDeduction',
  'taxableIncome',
  'incomeTax',
  'additionalMedicareTax',
] as const;
export type OwnerTaxLine = (typeof OWNER_TAX_LINES)[number];

export const corporateTax = (table: FederalYear, taxableIncome: Amount) =>
  percentOf(atLeastZero(new Big(taxableIncome)), table.corporateRatePct);

export function bracketTax(table: FederalYear, status: FilingStatusCode, taxableIncome: Amount) {
  const { bracketTops } = amountsFor(table, status);
  const slices = BRACKET_RATES_PCT.map((ratePct, index) => {
    const upTo = minOf(taxableIncome, bracketTops[index] ?? taxableIncome);
    const income = atLeastZero(upTo.minus(bracketTops[index - 1] ?? 0));
    return { ratePct, income, tax: percentOf(income, ratePct) };
  }).filter((slice) => slice.income.gt(0));
  return { slices, tax: sumOf(slices.map((slice) => slice.tax)) };
}

export function selfEmploymentTax(table: FederalYear, profit: Amount, wages: Amount = 0) {
  const earnings = percentOf(profit, SELF_EMPLOYMENT.earningsPct);
  const netEarnings = earnings.lt(SELF_EMPLOYMENT.floor) ? ZERO : earnings;
  const wageBaseLeft = atLeastZero(new Big(table.socialSecurityWageBase).minus(wages));
  const socialSecurity = percentOf(
    minOf(netEarnings, wageBaseLeft),
    SELF_EMPLOYMENT.socialSecurityPct,
  );
  const medicare = percentOf(netEarnings, SELF_EMPLOYMENT.medicarePct);
  return {
    netEarnings,
    wageBaseLeft,
    socialSecurity,
    medicare,
    tax: socialSecurity.plus(medicare),
  };
}

/** IRC 469: passive losses count only as far as there is passive income to set them against. */
export function countedIncome(businesses: readonly BusinessShare[]) {
  const passives = businesses.map(({ income }) => new Big(income.passive ?? 0));
  const passiveLosses = sumOf(passives.filter((passive) => passive.lt(0))).abs();
  const suspendedLoss = atLeastZero(sumOf(passives).neg());
  const each = businesses.map(({ income }, index) => {
    const passive = passives[index]!;
    const suspended = proRata(suspendedLoss, atLeastZero(passive.neg()), passiveLosses);
    const selfEmployment = new Big(income.self_employment ?? 0);
    const active = selfEmployment.plus(income.s_corporation ?? 0);
    return { selfEmployment, isPassive: active.eq(0), total: active.plus(passive).plus(suspended) };
  });
  return { each, suspendedLoss, total: sumOf(each.map((business) => business.total)) };
}

/** Wages that go on the return: a spouse's only when filing jointly. */
export const wagesOnReturn = ({ filingStatus, wages, spouseWages }: OwnerIncome) =>
  new Big(wages ?? 0).plus(filingStatus === 'mfj' ? (spouseWages ?? 0) : 0);

export const totalIncome = (owner: OwnerIncome) =>
  wagesOnReturn(owner)
    .plus(owner.otherIncome ?? 0)
    .plus(countedIncome(owner.businesses).total);

/**
 * Form 1040 with the standard deduction and no credits. A line in `given` replaces the computed
 * one in every later step; `lines` still holds what was computed for it.
 */
export function ownerFederalTax(
  table: FederalYear,
  owner: OwnerIncome,
  given: Partial<Record<OwnerTaxLine, Amount | null>> = {},
) {
  const lines = {} as Record<OwnerTaxLine, Big>;
  const line = (name: OwnerTaxLine, computed: Big) => {
    lines[name] = computed;
    return new Big(given[name] ?? computed);
  };
  const amounts = amountsFor(table, owner.filingStatus);
  const business = countedIncome(owner.businesses);
  const selfEmploymentProfit = sumOf(business.each.map((each) => each.selfEmployment));
  const selfEmployment = selfEmploymentTax(table, selfEmploymentProfit, owner.wages ?? 0);
  const seTax = line('seTax', selfEmployment.tax);
  const halfSeTax = seTax.times('0.5');
  const agi = line('agi', totalIncome(owner).minus(halfSeTax));

  const seProfits = sumOf(business.each.map((each) => atLeastZero(each.selfEmployment)));
  const seTaxOfEach = business.each.map((each) =>
    proRata(seTax, atLeastZero(each.selfEmployment), seProfits),
  );
  const beforeQbi = atLeastZero(agi.minus(amounts.standardDeduction));
  const qbi = qbiDeduction({
    businesses: business.each.map(({ total, isPassive }, index) => ({
      ...owner.businesses[index],
      qbi: total.minus(seTaxOfEach[index]!.times('0.5')),
      isPassive,
    })),
    taxableIncomeBeforeQbi: beforeQbi,
    threshold: amounts.qbiThreshold,
    phaseInRange: amounts.qbiPhaseIn,
    minimum: table.qbiMinimum,
  });
  const deduction = line('qbiDeduction', qbi.deduction);
  const taxableIncome = line('taxableIncome', atLeastZero(beforeQbi.minus(deduction)));
  const brackets = bracketTax(table, owner.filingStatus, taxableIncome);

  const earnings = wagesOnReturn(owner).plus(selfEmployment.netEarnings);
  const aboveThreshold = earnings.minus(ADDITIONAL_MEDICARE.threshold[owner.filingStatus]);
  const additionalMedicare = percentOf(atLeastZero(aboveThreshold), ADDITIONAL_MEDICARE.ratePct);
  const total = line('incomeTax', brackets.tax)
    .plus(seTax)
    .plus(line('additionalMedicareTax', additionalMedicare));
  const used = { seTax, halfSeTax, agi, beforeQbi, deduction, earnings, selfEmploymentProfit };
  return { lines, total, used, business, seTaxOfEach, selfEmployment, qbi, brackets };
}

export type OwnerFederalTax = ReturnType<typeof ownerFederalTax>;
