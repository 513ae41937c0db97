import { formatDate, formatMoney, yearOf } from '../../common';
import { isAbroad, type TaxClassification } from '../../entities/schemas';
import { kindOf } from '../../equity/schemas';
import type { EntityRecords } from '../../records';
import {
  calendarYear,
  informationReturnDates,
  returnDueDates,
  type DueDate,
  type ReturnForm,
  type TaxPeriod,
} from '../calculators/due-dates';
import { dueDateSteps, notesIf } from '../figures';
import { inputsFor, latestInputs, taxProfile } from '../income/entity-year';
import { FEDERAL_YEARS } from '../law/federal';
import { FEDERAL } from '../schemas';
import { ruleKeyOf, type RuleDate } from './tax-date';

const FORM_BY_CLASSIFICATION = {
  c_corporation: '1120',
  s_corporation: '1120-S',
  partnership: '1065',
  exempt: '990',
  disregarded: null,
} as const;

const PURPOSES: Record<ReturnForm, string> = {
  '1040': 'Your own income tax return',
  '1065': 'Partnership return, with a K-1 for each partner',
  '1120': 'Corporate income tax return',
  '1120-S': 'S corporation return, with a K-1 for each shareholder',
  '5472': 'Report of a foreign-owned company, filed with Form 1120',
  '990': "Exempt organization's return",
};

export const incomeTaxForm = (classification: TaxClassification) =>
  FORM_BY_CLASSIFICATION[classification];

export const returnRuleKey = (year: number, form: string) => ruleKeyOf(year, `form-${form}`);

export function returnDate(form: ReturnForm, year: number, period: TaxPeriod): RuleDate {
  const { due, extended, dueMonth, extensionMonths } = returnDueDates(form, period.end);
  return {
    ruleKey: returnRuleKey(year, form),
    title: `Form ${form} for ${year}`,
    detail: PURPOSES[form],
    jurisdiction: FEDERAL,
    kind: 'tax_return',
    date: due.date,
    extendedDate: extended.date,
    explain: () => ({
      steps: [
        { label: 'The tax year ends', value: formatDate(period.end) },
        ...dueDateSteps(`15th of month ${dueMonth} after that`, due),
        { label: `With the ${extensionMonths}-month extension`, value: formatDate(extended.date) },
      ],
      source: 'IRC 6072, 6081 and 7503',
      notes: ['An extension must be asked for by the due date, and does not delay payment.'],
    }),
  };
}

function informationReturn(
  year: number,
  form: { key: string; title: string; detail: string; source: string; notes: string[] },
  rule: string,
  due: DueDate,
): RuleDate {
  return {
    ruleKey: returnRuleKey(year, form.key),
    title: form.title,
    detail: form.detail,
    jurisdiction: FEDERAL,
    kind: 'tax_return',
    date: due.date,
    explain: () => ({ steps: dueDateSteps(rule, due), source: form.source, notes: form.notes }),
  };
}

function contractorReturns(records: EntityRecords, year: number): RuleDate[] {
  const { start, end } = calendarYear(year);
  const hadContractor = records.members.some(
    ({ role, startDate, endDate }) =>
      role === 'contractor' && (startDate ?? end) <= end && (endDate ?? start) >= start,
  );
  if (!hadContractor && !inputsFor(records, year)?.paidContractors) return [];
  const table = FEDERAL_YEARS[year];
  const form = {
    key: '1099-NEC',
    title: `Forms 1099-NEC for ${year}`,
    detail: table
      ? `To the IRS and each contractor paid ${formatMoney(table.contractorThreshold)} or more`
      : 'To the IRS and each contractor',
    source: 'IRC 6041A, 6071(c) and 7503',
    notes: notesIf(table?.secondhand, 'For the threshold, check against the official notice.'),
  };
  return [informationReturn(year, form, 'January 31', informationReturnDates(end).recipient)];
}

function optionReturns({ exercises, grants }: EntityRecords, year: number): RuleDate[] {
  const exercised = new Set(
    exercises.filter(({ date }) => yearOf(date) === year).map(({ grantId }) => grantId),
  );
  if (!grants.some((grant) => exercised.has(grant.id) && kindOf(grant) === 'iso')) return [];
  const { recipient, irsPaper, irsElectronic } = informationReturnDates(calendarYear(year).end);
  const form = { detail: 'One for each ISO exercise', source: 'IRC 6039 and 7503' };
  const toEmployees = { key: '3921', title: `Forms 3921 for ${year}, to employees`, notes: [] };
  const toIrs = {
    key: '3921-irs',
    title: `Forms 3921 for ${year}, to the IRS`,
    notes: [
      `Filed electronically they are due ${formatDate(irsElectronic.date)}. That is compulsory from 10 information returns.`,
    ],
  };
  return [
    informationReturn(year, { ...form, ...toEmployees }, 'January 31', recipient),
    informationReturn(year, { ...form, ...toIrs }, 'February 28, on paper', irsPaper),
  ];
}

export function federalReturns(records: EntityRecords, year: number): RuleDate[] {
  const { period, classification, existed } = taxProfile(records, year);
  if (isAbroad(records.entity.jurisdiction)) return [];
  const form = incomeTaxForm(classification);
  const reportsForeignOwner =
    latestInputs(records, year)?.foreignOwned && (form === null || form === '1120');
  const forms = [...(form ? [form] : []), ...(reportsForeignOwner ? ['5472' as const] : [])];
  const { formationDate } = records.entity;
  const existedInCalendarYear = formationDate === null || yearOf(formationDate) <= year;
  return [
    ...(existed ? forms.map((each) => returnDate(each, year, period)) : []),
    ...(existedInCalendarYear ? contractorReturns(records, year) : []),
    ...optionReturns(records, year),
  ];
}
