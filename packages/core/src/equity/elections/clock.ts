import {
  addDays,
  daysBetween,
  formatDate,
  rollToBusinessDay,
  type IsoDate,
  type Working,
} from '../../common';
import type { Exercise, Grant } from '../schemas';

const DAYS_TO_FILE = 30;
const URGENT_WITHIN_DAYS = 5;

export type ElectionState =
  | 'open'
  | 'due_today'
  | 'grace'
  | 'filed_on_time'
  | 'filed_late'
  | 'missed'
  | 'declined'
  | 'unknown';

export interface ElectionDates {
  transferDate: IsoDate;
  day30: IsoDate;
  lastTimelyDay: IsoDate;
}

export interface ElectionStatus {
  state: ElectionState;
  /** To day 30; negative after it. */
  daysLeft: number;
  /** Shown in red. */
  isUrgent: boolean;
  /** Still to be filed, or past with no word from the owner on what happened. */
  needsAttention: boolean;
}

/** The transfer is day 0. `override` is a last day that the owner has set. */
export function electionDates(
  transferDate: IsoDate,
  override: IsoDate | null = null,
): ElectionDates {
  const day30 = addDays(transferDate, DAYS_TO_FILE);
  return { transferDate, day30, lastTimelyDay: override ?? rollToBusinessDay(day30) };
}

type ElectionFacts = Pick<
  Grant | Exercise,
  'election83bFiled' | 'election83bOutcome' | 'createdAt'
>;

function stateOf(dates: ElectionDates, facts: ElectionFacts, today: IsoDate): ElectionState {
  const { day30, lastTimelyDay } = dates;
  const { election83bFiled: filed, election83bOutcome: outcome } = facts;
  if (filed) return filed <= lastTimelyDay ? 'filed_on_time' : 'filed_late';
  if (outcome === 'declined') return outcome;
  if (today <= lastTimelyDay)
    return today < day30 ? 'open' : today === day30 ? 'due_today' : 'grace';
  if (outcome) return outcome;
  // The stamp is in UTC, which can be a day ahead of where the row was entered.
  const wasEnteredInTime = facts.createdAt.slice(0, 10) <= addDays(lastTimelyDay, 1);
  return wasEnteredInTime ? 'missed' : 'unknown';
}

export const isRunning = (state: ElectionState) =>
  state === 'open' || state === 'due_today' || state === 'grace';

export function electionStatus(
  dates: ElectionDates,
  facts: ElectionFacts,
  today: IsoDate,
): ElectionStatus {
  const state = stateOf(dates, facts, today);
  const daysLeft = daysBetween(today, dates.day30);
  const isUnanswered = (state === 'missed' || state === 'unknown') && !facts.election83bOutcome;
  return {
    state,
    daysLeft,
    isUrgent: isRunning(state) ? daysLeft <= URGENT_WITHIN_DAYS : state === 'missed',
    needsAttention: isRunning(state) || isUnanswered,
  };
}

export function deadlineWorking({ transferDate, day30, lastTimelyDay }: ElectionDates): Working {
  const computed = rollToBusinessDay(day30);
  const roll =
    computed === day30
      ? 'Day 30 is a business day.'
      : 'Day 30 is a weekend or a legal holiday, so the next business day is still on time.';
  return {
    title: '83(b) deadline',
    steps: [
      { label: 'Transferred', value: formatDate(transferDate), detail: 'This is day 0.' },
      { label: 'Day 30', value: formatDate(day30), detail: 'Every calendar day counts.' },
      { label: 'Last timely day', value: formatDate(computed), detail: roll },
      ...(lastTimelyDay === computed
        ? []
        : [{ label: 'Last day that you set', value: formatDate(lastTimelyDay) }]),
    ],
    source: 'IRC 83(b)(2), 7502 and 7503',
    notes: [
      'Mail counts as filed on its postmark date.',
      'State holidays and disaster postponements are not included.',
    ],
  };
}
