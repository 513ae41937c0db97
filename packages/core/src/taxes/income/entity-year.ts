import Big from 'big.js';
import { earlierOf, memoize } from '../../common';
import { dissolvedOn, fiscalYear, taxClassificationOn } from '../../entities';
import type { EntityRecords } from '../../records';
import { annualize } from '../calculators/installments';
import type { EntityTaxYear } from '../schemas';

export const inputsFor = (records: EntityRecords, year: number) =>
  records.entityTaxYears.find((row) => row.year === year) ?? null;

/** The newest figures up to a year, for the facts that hold until they are changed. */
export const latestInputs = (records: EntityRecords, year: number) =>
  records.entityTaxYears
    .filter((row) => row.year <= year)
    .sort((a, b) => b.year - a.year)
    .at(0) ?? null;

/** The full year's actual profit, else the expected one, else the latest actual annualized. */
export function profitOf(inputs: EntityTaxYear | null): Big | null {
  if (!inputs) return null;
  const [latest] = [...inputs.profitToDate].sort((a, b) => b.months - a.months);
  if (inputs.expectedProfit !== null && latest?.months !== 12)
    return new Big(inputs.expectedProfit);
  return latest ? annualize(latest.amount, latest.months) : null;
}

/** A year's profit at the pace of the first months; null where those have no actual figure. */
export function annualizedProfit(inputs: EntityTaxYear | null, months: number): Big | null {
  const actual = inputs?.profitToDate.find((period) => period.months === months);
  return actual ? annualize(actual.amount, months) : null;
}

/** How an entity is taxed in the year that begins in `year`: as it is on that year's last day. */
export const taxProfile = memoize((records: EntityRecords, year: number) => {
  const { entity } = records;
  const period = fiscalYear(entity, year);
  const lastDay = earlierOf(period.end, dissolvedOn(entity) ?? period.end);
  const classification = taxClassificationOn(records, lastDay);
  return {
    period,
    lastDay,
    classification,
    passesThrough: classification !== 'c_corporation' && classification !== 'exempt',
    existed: (entity.formationDate ?? period.end) <= period.end && lastDay >= period.start,
  };
});
