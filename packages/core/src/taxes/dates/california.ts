import { formatDate, formatMoney, type IsoDate } from '../../common';
import { registeredStates } from '../../entities';
import type { EntityRecords } from '../../records';
import { californiaLlcFee, californiaLlcFirstYear } from '../calculators/california';
import { fifteenthOfMonth } from '../calculators/due-dates';
import { dueDateSteps, figureMaker, moneyStep, notesIf, SECONDHAND_NOTE } from '../figures';
import { inputsFor, profitOf, taxProfile } from '../income/entity-year';
import { CALIFORNIA } from '../law/states';
import { registeredOn } from '../plans/corporate-liability';
import { ruleKeyOf, type RuleDate } from './tax-date';

/** An LLC that is taxed as a corporation pays the corporate tax instead. */
export function owesCaliforniaLlcTax(records: EntityRecords, year: number) {
  const { period, classification } = taxProfile(records, year);
  return (
    records.entity.type === 'LLC' &&
    (classification === 'disregarded' || classification === 'partnership') &&
    registeredStates(records, period.start, period.end).includes('CA')
  );
}

function paymentIn(start: IsoDate, month: number) {
  const due = fifteenthOfMonth(start, month);
  return {
    date: due.date,
    jurisdiction: 'CA',
    kind: 'tax_payment' as const,
    explain: () => ({
      steps: [
        { label: 'Its year in California begins', value: formatDate(start) },
        ...dueDateSteps(`15th of month ${month}`, due),
      ],
      source: CALIFORNIA.llcSource,
    }),
  };
}

export function californiaLlcDates(records: EntityRecords, year: number): RuleDate[] {
  if (!owesCaliforniaLlcTax(records, year)) return [];
  const { period } = taxProfile(records, year);
  const entityId = records.entity.id;
  const figures = figureMaker(records.taxOverrides, { entityId, year, topic: 'californiaLlc' });
  const inputs = inputsFor(records, year);
  const receipts = inputs?.californiaReceipts ?? 0;
  const registered = registeredOn(records, 'CA');
  const formed = registered && registered >= period.start ? registered : null;
  const didBusiness = Number(receipts) > 0 || profitOf(inputs)?.eq(0) === false;
  const first = formed && californiaLlcFirstYear({ formed, yearEnd: period.end, didBusiness });
  const start = formed ?? period.start;

  const tax = figures.amount(
    'tax',
    'Annual tax',
    first ? first.annualTax : CALIFORNIA.llcTax,
    () => ({
      steps: formed ? [{ label: 'First year, from', value: formatDate(formed) }] : [],
      source: CALIFORNIA.llcSource,
      notes: [
        ...notesIf(
          first && first.isTooShort,
          `Nothing is due for a first year of ${CALIFORNIA.shortYearDays} days or less with no business.`,
        ),
        ...notesIf(first, SECONDHAND_NOTE),
      ],
    }),
  );
  const scale = CALIFORNIA.llcFeeByReceipts.map(
    ({ from, amount }) => `${formatMoney(amount)} from ${formatMoney(from)}`,
  );
  const fee = figures.amount('fee', 'LLC fee', californiaLlcFee(receipts), () => ({
    steps: [moneyStep('California receipts', receipts, scale.join('; '))],
    source: CALIFORNIA.llcSource,
    notes: ['The fee goes by receipts, not by profit.'],
  }));

  const taxDate: RuleDate = {
    ...paymentIn(start, CALIFORNIA.llcTaxDueMonth),
    ruleKey: ruleKeyOf(year, 'ca-llc-tax'),
    title: `California LLC tax for ${year}`,
    detail: 'Form FTB 3522',
    amount: tax,
  };
  const feeDate: RuleDate = {
    ...paymentIn(start, CALIFORNIA.llcFeeDueMonth),
    ruleKey: ruleKeyOf(year, 'ca-llc-fee'),
    title: `California LLC fee for ${year}`,
    detail: 'Form FTB 3536',
    amount: fee,
  };
  return fee.amount.gt(0) || fee.override ? [taxDate, feeDate] : [taxDate];
}
