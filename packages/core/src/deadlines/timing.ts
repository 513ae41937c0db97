import { addDays, daysBetween, groupBy, type IsoDate } from '../common';
import type { Deadline } from './deadline';

export const DUE_SOON_DAYS = 30;
const URGENT_DAYS = 5;

/** `grace` is past the date itself but not past the last timely day. */
export type Urgency = 'overdue' | 'grace' | 'urgent' | 'soon' | 'later';

export function urgencyOf(deadline: Deadline, today: IsoDate): Urgency {
  if (isOverdue(deadline, today)) return 'overdue';
  const daysLeft = daysBetween(today, deadline.date);
  if (daysLeft < 0) return 'grace';
  return daysLeft <= URGENT_DAYS ? 'urgent' : daysLeft <= DUE_SOON_DAYS ? 'soon' : 'later';
}

export const isOverdue = (deadline: Deadline, today: IsoDate) =>
  (deadline.lastTimelyDay ?? deadline.date) < today;

/** What is overdue or falls in the next 30 days. */
export function dueSoon(feed: readonly Deadline[], today: IsoDate): Deadline[] {
  const lastDay = addDays(today, DUE_SOON_DAYS);
  return feed.filter(({ date }) => date <= lastDay);
}

export interface DeadlineGroup {
  /** The month's first day; null for what is overdue. */
  month: IsoDate | null;
  deadlines: Deadline[];
}

/** What is overdue, then the rest by month. */
export function groupByMonth(feed: readonly Deadline[], today: IsoDate): DeadlineGroup[] {
  const groups = groupBy(feed, (each) =>
    isOverdue(each, today) ? null : `${each.date.slice(0, 7)}-01`,
  );
  return [...groups]
    .map(([month, deadlines]) => ({ month, deadlines }))
    .sort((a, b) => Number(b.month === null) - Number(a.month === null));
}
