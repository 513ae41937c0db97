import Big from 'big.js';
import { maxOf, minOf, sumOf } from '../../common';
import { QBI, type FederalYear } from '../law/federal';
import { atLeastZero, percentOf, proRata, type Amount } from './amounts';

export interface QualifiedBusiness {
  qbi: Amount;
  w2Wages?: Amount | null;
  propertyBasis?: Amount | null;
  isService?: boolean;
  isPassive?: boolean;
}

interface QbiInput {
  businesses: readonly QualifiedBusiness[];
  taxableIncomeBeforeQbi: Amount;
  netCapitalGain?: Amount;
  threshold: number;
  phaseInRange: number;
  minimum?: FederalYear['qbiMinimum'];
}

/** A service business keeps only the part of its figures that has not been phased out. */
function countedFigures(business: QualifiedBusiness, phasedIn: Big) {
  const kept = new Big(1).minus(business.isService ? phasedIn : 0);
  const wages = kept.times(business.w2Wages ?? 0);
  const property = kept.times(business.propertyBasis ?? 0);
  return {
    qbi: kept.times(business.qbi),
    isPassive: business.isPassive,
    wageLimit: maxOf(
      percentOf(wages, QBI.wagesPct),
      percentOf(wages, QBI.wagesWithPropertyPct).plus(percentOf(property, QBI.propertyPct)),
    ),
  };
}

/** IRC 199A. Losses reduce the profitable businesses pro rata; each then meets its own limit. */
export function qbiDeduction(input: QbiInput) {
  const { threshold, phaseInRange, minimum, netCapitalGain = 0 } = input;
  const taxableIncome = atLeastZero(new Big(input.taxableIncomeBeforeQbi));
  const phasedIn = minOf(atLeastZero(taxableIncome.minus(threshold)).div(phaseInRange), 1);
  const businesses = input.businesses.map((business) => countedFigures(business, phasedIn));
  const profitable = businesses.filter((business) => business.qbi.gt(0));
  const qbi = atLeastZero(sumOf(businesses.map((business) => business.qbi)));
  const profits = sumOf(profitable.map((business) => business.qbi));

  const beforeLimits = percentOf(qbi, QBI.ratePct);
  const afterWageLimit = sumOf(
    profitable.map((business) => {
      const full = proRata(beforeLimits, business.qbi, profits);
      return full.minus(atLeastZero(full.minus(business.wageLimit)).times(phasedIn));
    }),
  );
  const incomeCap = percentOf(atLeastZero(taxableIncome.minus(netCapitalGain)), QBI.ratePct);
  const activeQbi = sumOf(businesses.filter((each) => !each.isPassive).map((each) => each.qbi));
  const floor = minimum && activeQbi.gte(minimum.activeIncome) ? minimum.deduction : 0;
  const deduction = maxOf(minOf(afterWageLimit, incomeCap), floor);
  return { qbi, phasedIn, beforeLimits, afterWageLimit, incomeCap, floor, deduction };
}
