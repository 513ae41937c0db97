import Big from 'big.js';
import { maxOf, roundToCents, toDecimal, type Decimal } from '../common';
import type { TaxEstimate } from './schemas';

type EstimateFigures = Pick<TaxEstimate, 'estIncome' | 'ratePct' | 'paid'>;

/** Income × rate − paid, and never below zero. */
export const amountOwed = ({ estIncome, ratePct, paid }: EstimateFigures): Decimal =>
  toDecimal(roundToCents(maxOf(new Big(estIncome).times(ratePct).div(100).minus(paid), 0)));
