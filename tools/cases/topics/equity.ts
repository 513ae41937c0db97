import { legalHolidays, rollToBusinessDay } from '@entitybook/core/common';
import {
  electionDates,
  electionStatus,
  exerciseWindow,
  isValuationStale,
  percentAtCap,
  transferIncome,
  vestedOn,
  vestingSchedule,
} from '@entitybook/core/equity';
import { leading } from '../compare';

const NOT_FILED = { election83bFiled: null, election83bOutcome: null, createdAt: '' };

function deadline({ transferDate, today = transferDate }) {
  const dates = electionDates(transferDate);
  return { ...dates, daysLeftToDay30: electionStatus(dates, NOT_FILED, today).daysLeft };
}

function vesting({ start, grantDate = start, endedOn, asOf, ...input }) {
  const terms = {
    shares: input.shares,
    grantDate,
    vestingStart: start,
    vestingMonths: input.months,
    cliffMonths: input.cliffMonths,
    vestingEveryMonths: input.everyMonths ?? 1,
    allocation: input.allocation ?? 'CUMULATIVE_ROUND_DOWN',
    tranches: [],
  };
  const tranches = vestingSchedule(terms, endedOn).map(({ date, shares }) => [date, shares]);
  return {
    count: tranches.length,
    amounts: tranches.map(([, shares]) => shares),
    first: leading(tranches),
    last: tranches.at(-1),
    vested: asOf && vestedOn(terms, asOf, endedOn),
  };
}

function isoWindow({ terminated }) {
  const { isoStatusEnd, planEnd } = exerciseWindow({ date: terminated, exerciseUntil: null });
  return { threeMonths: isoStatusEnd, ninetyDays: planEnd };
}

export const topics = {
  '83b_deadline': deadline,
  '83b_income': transferIncome,
  legal_holidays: ({ year }) => ({ weekdayHolidays: legalHolidays(year) }),
  date_roll: ({ nominal }) => ({ date: rollToBusinessDay(nominal) }),
  iso_window: isoWindow,
  valuation_409a: ({ valuationDate, grantDate }) => ({
    olderThan12Months: isValuationStale(valuationDate, grantDate),
  }),
  safe_ownership: ({ amount, postMoneyCap }) => ({ pct: percentAtCap(amount, postMoneyCap) }),
  vesting,
};
