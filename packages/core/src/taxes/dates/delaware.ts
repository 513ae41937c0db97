import { dayOfMonth, formatDate, formatMoney, sumOf, type IsoDate } from '../../common';
import { registeredStates } from '../../entities';
import type { EntityRecords } from '../../records';
import { delawareInstallments, delawareLlcTax } from '../calculators/delaware';
import { calendarYear } from '../calculators/due-dates';
import { figureMaker, moneyStep, SECONDHAND_NOTE, stepIfAny, type FigureMaker } from '../figures';
import { inputsFor } from '../income/entity-year';
import { DELAWARE } from '../law/states';
import { franchiseTaxOf, type FranchiseTax } from './franchise-tax';
import { ruleKeyOf, type RuleDate } from './tax-date';

export const FRANCHISE_TAX_RULE = 'de-franchise';

export const FRANCHISE_TAX_NEEDS: Record<NonNullable<FranchiseTax['needs']>, string> = {
  share_classes: 'Add the share classes to work out the tax',
  gross_assets: "Enter gross assets: the tax may be far below the state's notice",
  issued_shares: "Record the issued shares: the tax may be far below the state's notice",
};

function isRegistered(records: EntityRecords, year: number) {
  const { start, end } = calendarYear(year);
  return registeredStates(records, start, end).includes('DE');
}

/** The tax follows the legal form, whatever the federal classification. */
export const owesFranchiseTax = (records: EntityRecords, year: number) =>
  records.entity.jurisdiction === 'DE' &&
  ['C-corp', 'S-corp'].includes(records.entity.type) &&
  isRegistered(records, year);

const paymentOn = (date: IsoDate, rule: string, source: string = DELAWARE.source) => ({
  date,
  jurisdiction: 'DE',
  kind: 'tax_payment' as const,
  explain: () => ({
    steps: [{ label: rule, value: formatDate(date) }],
    source,
    notes: ['Delaware does not move a date that falls on a weekend or holiday.'],
  }),
});

const annualReport = (year: number, title: string) => ({
  ...paymentOn(dayOfMonth(year + 1, DELAWARE.corporationDueMonth, 1), 'March 1 after the year'),
  ruleKey: ruleKeyOf(year, FRANCHISE_TAX_RULE),
  title,
});

function priorYearTax(records: EntityRecords, year: number) {
  const entered = inputsFor(records, year)?.priorDelawareTax ?? null;
  if (entered !== null || !owesFranchiseTax(records, year - 1)) return entered ?? 0;
  const { tax, needs } = franchiseTaxOf(records, year - 1);
  return needs ? 0 : tax.amount;
}

function corporationDates(records: EntityRecords, year: number, figures: FigureMaker): RuleDate[] {
  const { tax, needs } = franchiseTaxOf(records, year);
  const prior = priorYearTax(records, year);
  const { advances, final } = delawareInstallments(prior, tax.amount);
  const installments = DELAWARE.installments.flatMap(({ month, percent }, index) => {
    if (advances[index]!.eq(0)) return [];
    const amount = figures.amount(`month${month}`, 'Installment', advances[index]!, () => ({
      steps: [moneyStep("Last year's tax", prior), { label: 'Due now', value: `${percent}%` }],
      source: DELAWARE.source,
      notes: [`Installments are due from a tax of ${formatMoney(DELAWARE.installmentsFrom)}.`],
    }));
    return {
      ...paymentOn(dayOfMonth(year, month, 1), 'Fixed by statute'),
      ruleKey: ruleKeyOf(year, `de-installment-${index + 1}`),
      title: `Delaware franchise tax for ${year}, installment ${index + 1}`,
      amount,
    };
  });
  const advanced = sumOf(advances);
  const total = figures.amount(
    'total',
    'With the report fee',
    final.plus(DELAWARE.reportFee),
    () => ({
      steps: [
        moneyStep(tax.label, tax.amount),
        ...stepIfAny('Installments', advanced.neg()),
        moneyStep('Annual report fee', DELAWARE.reportFee),
      ],
      source: DELAWARE.source,
    }),
  );
  const isKnown = needs === null || total.override !== null;
  return [
    ...installments,
    {
      ...annualReport(year, `Delaware franchise tax for ${year}`),
      amount: isKnown ? total : null,
      detail: needs && !isKnown ? FRANCHISE_TAX_NEEDS[needs] : 'With the annual report',
    },
  ];
}

export function delawareDates(records: EntityRecords, year: number): RuleDate[] {
  const { id: entityId, type, jurisdiction } = records.entity;
  if (!isRegistered(records, year)) return [];
  const figures = figureMaker(records.taxOverrides, { entityId, year, topic: 'delaware' });
  if (owesFranchiseTax(records, year)) return corporationDates(records, year, figures);

  const flatAmount = (label: string, amount: number, source: string) =>
    figures.amount('flat', label, amount, () => ({ steps: [], source, notes: [SECONDHAND_NOTE] }));
  if (type === 'nonprofit' && jurisdiction === 'DE') {
    const amount = flatAmount('Report fee', DELAWARE.exemptReportFee, DELAWARE.source);
    return [{ ...annualReport(year, `Delaware annual report for ${year}`), amount }];
  }
  if (type !== 'LLC' && type !== 'LP') return [];
  const { tax, due } = delawareLlcTax(year);
  return [
    {
      ...paymentOn(due, 'June 1 after the year', DELAWARE.llcSource),
      ruleKey: ruleKeyOf(year, 'de-annual-tax'),
      title: `Delaware ${type} tax for ${year}`,
      amount: flatAmount('Flat annual tax', tax, DELAWARE.llcSource),
    },
  ];
}
