import { formatDate, type IsoDate } from '@entitybook/core/common';
import {
  isRunning,
  type ElectionDates,
  type ElectionState,
  type ElectionStatus,
} from '@entitybook/core/equity';
import { Chip } from '@/components';
import type { Tone } from '@/infrastructure/theme';
import { t } from '../../../strings';

type Clock = ElectionDates & ElectionStatus;

const CALM_TONES: Partial<Record<ElectionState, Tone>> = {
  open: 'accent',
  filed_on_time: 'success',
  filed_late: 'warning',
};

export function toneOf({ state, isUrgent, needsAttention }: Clock): Tone {
  if (isUrgent) return 'danger';
  return CALM_TONES[state] ?? (needsAttention ? 'warning' : 'neutral');
}

export const stateLabel = ({ state, daysLeft, lastTimelyDay }: Clock) =>
  t(`states.${state}`, { count: daysLeft, date: formatDate(lastTimelyDay) });

/** The date that matters in this state. */
export function datesLine(clock: Clock, filed: IsoDate | null): string {
  if (filed) return t('election.filedOn', { date: formatDate(filed) });
  if (!isRunning(clock.state))
    return t('election.transferredOn', { date: formatDate(clock.transferDate) });
  const dates = { date: formatDate(clock.day30), lastDay: formatDate(clock.lastTimelyDay) };
  return t(clock.lastTimelyDay === clock.day30 ? 'election.due' : 'election.dueWithGrace', dates);
}

export function StateChip({ clock }: { clock: Clock }) {
  const isAsking = clock.state === 'unknown' && clock.needsAttention;
  return <Chip label={isAsking ? t('election.ask') : stateLabel(clock)} tone={toneOf(clock)} />;
}
