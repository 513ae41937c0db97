import Big from 'big.js';
import { dayOfMonth, maxOf, minOf, roundToCents, sumOf } from '../../common';
import { DELAWARE, stepAt } from '../law/states';
import { atLeastZero, percentOf, ZERO, type Amount } from './amounts';

interface DelawareClass {
  authorized: number;
  /** Null or zero for no-par stock. */
  par?: Amount | null;
}

const authorizedIn = (classes: readonly DelawareClass[]) =>
  classes.reduce((total, { authorized }) => total + authorized, 0);

const hasPar = ({ par }: DelawareClass) => new Big(par ?? 0).gt(0);

export function authorizedSharesTax(authorized: number): number {
  const { tiers, blockShares, blockTax } = DELAWARE.authorizedShares;
  const [, top] = tiers;
  const tier = tiers.find(({ upTo }) => authorized <= upTo);
  const tax = tier?.tax ?? top.tax + Math.ceil((authorized - top.upTo) / blockShares) * blockTax;
  return Math.min(tax, DELAWARE.maximum);
}

interface Capital {
  grossAssets: Amount | null;
  /** Outstanding and treasury shares. */
  issued: number;
  classes: readonly DelawareClass[];
}

/** No-par classes pay by their authorized shares, on top. Null where the method cannot be used. */
function assumedParTax({ grossAssets, issued, classes }: Capital) {
  const parClasses = classes.filter(hasPar);
  if (grossAssets === null || issued === 0 || parClasses.length === 0) return null;
  const { blockCapital, blockTax, places } = DELAWARE.assumedPar;
  const assumedPar = new Big(grossAssets).div(issued).round(places, Big.roundHalfUp);
  const assumedParCapital = sumOf(
    parClasses.map(({ authorized, par }) => maxOf(assumedPar, par ?? 0).times(authorized)),
  );
  const blocks = maxOf(assumedParCapital.div(blockCapital).round(0, Big.roundUp), 1);
  const noParShares = authorizedIn(classes) - authorizedIn(parClasses);
  const noParTax = noParShares > 0 ? authorizedSharesTax(noParShares) : 0;
  const tax = minOf(blocks.times(blockTax).plus(noParTax), DELAWARE.maximum);
  return { assumedPar, assumedParCapital, blocks, noParShares, noParTax, tax };
}

/** 8 Del. C. 503: a corporation pays the lower of the two methods. */
export function delawareFranchiseTax(capital: Capital) {
  const authorized = authorizedIn(capital.classes);
  const byAuthorizedShares = new Big(authorizedSharesTax(authorized));
  const byAssumedPar = assumedParTax(capital);
  const tax = minOf(byAuthorizedShares, byAssumedPar?.tax ?? byAuthorizedShares);
  const couldBeLower =
    !byAssumedPar && capital.classes.some(hasPar) && tax.gt(DELAWARE.assumedPar.blockTax);
  return { authorized, byAuthorizedShares, byAssumedPar, tax, couldBeLower };
}

/** 8 Del. C. 504: June, September and December go by last year's tax, and March settles. */
export function delawareInstallments(priorYearTax: Amount, finalTax: Amount) {
  const basis = new Big(priorYearTax).gte(DELAWARE.installmentsFrom) ? priorYearTax : ZERO;
  const advances = DELAWARE.installments.map(({ percent }) =>
    roundToCents(percentOf(basis, percent)),
  );
  return { advances, final: atLeastZero(new Big(finalTax).minus(sumOf(advances))) };
}

/** Delaware's dates do not move for weekends or holidays. */
export const delawareLlcTax = (taxYear: number) => ({
  tax: stepAt(DELAWARE.llcTaxByYear, taxYear),
  due: dayOfMonth(taxYear + 1, DELAWARE.llcDueMonth, 1),
});
