import { addDays, localDateOf } from '@entitybook/core/common';
import { deadlineFeed } from '@entitybook/core/deadlines';
import type { Portfolio } from '@entitybook/core/records';
import { reminderPlan } from '@entitybook/core/reminders';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { LocalNotification } from '@/infrastructure/notifications';

const REMINDER_HOUR = 9;

/** The reminders that are still to come, each at nine in the morning where the device is. */
export function upcomingReminders(portfolio: Portfolio, now: Date): LocalNotification[] {
  const today = localDateOf(now);
  const firstDay = now.getHours() < REMINDER_HOUR ? today : addDays(today, 1);
  const names = new Map(portfolio.entities.map(({ entity }) => [entity.id, entity.name]));
  return reminderPlan(deadlineFeed(portfolio, today), names, firstDay).map(({ day, ...words }) => ({
    id: `reminder-${day}`,
    at: setHours(parseISO(day), REMINDER_HOUR),
    ...words,
  }));
}
