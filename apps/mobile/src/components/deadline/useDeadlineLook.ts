import { daysBetween, formatDate, formatMoney } from '@entitybook/core/common';
import { urgencyOf, type Deadline, type Urgency } from '@entitybook/core/deadlines';
import { useEntityRecords, useToday } from '@/infrastructure/store';
import type { Tone } from '@/infrastructure/theme';
import { t } from './strings';

const TONES: Record<Urgency, Tone> = {
  overdue: 'danger',
  grace: 'danger',
  urgent: 'danger',
  soon: 'warning',
  later: 'primary',
};

/** The words and the colour that a deadline has wherever it is shown. */
export function useDeadlineLook(deadline: Deadline) {
  const today = useToday();
  const urgency = urgencyOf(deadline, today);
  const daysLeft = daysBetween(today, deadline.date);
  const lastDay = deadline.lastTimelyDay ?? deadline.date;
  const onTimeUntil = t('grace', { date: formatDate(lastDay) });
  const countdown =
    urgency === 'grace'
      ? onTimeUntil
      : t(urgency === 'overdue' ? 'overdue' : 'daysLeft', { count: Math.abs(daysLeft) });
  return {
    urgency,
    countdown,
    tone: TONES[urgency],
    /** Where a weekend or holiday gives more time than the countdown says. */
    extension: daysLeft >= 0 && lastDay > deadline.date ? onTimeUntil : null,
    whose: useEntityRecords(deadline.entityId)?.entity.name ?? t('mine'),
    amount: deadline.amount === undefined ? null : formatMoney(deadline.amount),
  };
}
