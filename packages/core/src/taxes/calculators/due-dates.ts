import {
  addDays,
  addMonths,
  dateParts,
  dayOfMonth,
  rollToBusinessDay,
  yearOf,
  type IsoDate,
} from '../../common';
import { fiscalYear } from '../../entities/calendar';
import {
  CORPORATE_ESTIMATES,
  EXTENSION_MONTHS,
  INDIVIDUAL_ESTIMATES,
  JUNE_YEAR_END,
  RETURN_DUE_MONTH,
} from '../law/federal';

export type PayerKind = 'individual' | 'corporation';
export type ReturnForm = keyof typeof RETURN_DUE_MONTH;

/** A date as the law names it, and as it falls once weekends and holidays are skipped. */
export interface DueDate {
  nominal: IsoDate;
  date: IsoDate;
}

export interface TaxPeriod {
  start: IsoDate;
  end: IsoDate;
}

const rolled = (nominal: IsoDate): DueDate => ({ nominal, date: rollToBusinessDay(nominal) });

export const calendarYear = (year: number): TaxPeriod =>
  fiscalYear({ fiscalYearEndMonth: 12 }, year);

/** The month of `start` is month 1. */
export function fifteenthOfMonth(start: IsoDate, monthNumber: number): DueDate {
  const { year, month } = dateParts(start);
  return rolled(dayOfMonth(year, month + monthNumber - 1, 15));
}

export const dueMonthsOf = (payer: PayerKind) =>
  (payer === 'individual' ? INDIVIDUAL_ESTIMATES : CORPORATE_ESTIMATES).dueMonths;

export const estimatedDueDates = (payer: PayerKind, yearStart: IsoDate) =>
  dueMonthsOf(payer).map((month) => fifteenthOfMonth(yearStart, month));

/** Reg. 1.6655-5: how many installments a corporation that began on `began` is too young for. */
export function installmentsSkipped(period: TaxPeriod, began: IsoDate | null): number {
  const dates = estimatedDueDates('corporation', period.start);
  if (!began || began <= period.start) return 0;
  const hasFourFullMonths = addDays(addMonths(began, 4), -1) <= period.end;
  const earliest = fifteenthOfMonth(began, 4).nominal;
  return dates.filter(({ nominal }) => !hasFourFullMonths || nominal < earliest).length;
}

export function returnDueDates(form: ReturnForm, yearEnd: IsoDate, yearStart?: IsoDate) {
  const nextYearStart = addDays(yearEnd, 1);
  const hasJuneRule =
    (form === '1120' || form === '5472') &&
    dateParts(yearEnd).month === 6 &&
    (yearStart ?? addMonths(nextYearStart, -12)) < JUNE_YEAR_END.begunBefore;
  const dueMonth = hasJuneRule ? JUNE_YEAR_END.dueMonth : RETURN_DUE_MONTH[form];
  const extensionMonths = hasJuneRule ? JUNE_YEAR_END.extensionMonths : EXTENSION_MONTHS;
  return {
    dueMonth,
    extensionMonths,
    due: fifteenthOfMonth(yearEnd, dueMonth + 1),
    extended: fifteenthOfMonth(yearEnd, dueMonth + extensionMonths + 1),
  };
}

/** Forms 1099-NEC and 3921 cover the calendar year in which `day` falls. */
export function informationReturnDates(day: IsoDate) {
  const onDay = (month: number, date: number) => rolled(dayOfMonth(yearOf(day) + 1, month, date));
  return { recipient: onDay(1, 31), irsPaper: onDay(2, 28), irsElectronic: onDay(3, 31) };
}
