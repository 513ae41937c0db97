import { formatMonth } from '@entitybook/core/common';
import {
  DEADLINE_KINDS,
  deadlineFeed,
  dueSoon,
  groupByMonth,
  isOverdue,
  type Deadline,
  type DeadlineKind,
} from '@entitybook/core/deadlines';
import { byName } from '@entitybook/core/entities';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { choicesOf, useTask } from '@/components';
import { useCalendarExport } from '@/features/transfer';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const MINE = 'me';

const whoseOf = (deadline: Deadline) => deadline.entityId ?? MINE;

/** The feed as month headings and rows. The entity filter is in the address, so a link can set it. */
export function useDeadlineList() {
  const portfolio = usePortfolio();
  const today = useToday();
  const whose = useLocalSearchParams<{ entityId?: string }>().entityId || null;
  const setWhose = (entityId: string | null) =>
    router.setParams({ entityId: entityId ?? undefined });
  const [kind, setKind] = useState<DeadlineKind | null>(null);
  const calendar = useCalendarExport();
  const exporting = useTask();

  const feed = deadlineFeed(portfolio, today);
  const shown = feed.filter(
    (each) => (!whose || whoseOf(each) === whose) && (!kind || each.kind === kind),
  );
  const soon = dueSoon(shown, today);
  const overdue = soon.filter((deadline) => isOverdue(deadline, today)).length;
  const entities = portfolio.entities.map(({ entity }) => entity).sort(byName);

  return {
    hasDates: feed.length > 0,
    summary: t(overdue > 0 ? 'summaryOverdue' : 'summary', {
      overdue,
      count: soon.length - overdue,
    }),
    items: groupByMonth(shown, today).flatMap(({ month, deadlines }) => [
      month ? formatMonth(month) : t('overdue'),
      ...deadlines,
    ]),
    entityFilter: {
      value: whose,
      onChange: setWhose,
      choices: [
        { value: MINE, label: t('filter.mine') },
        ...entities.map(({ id, name }) => ({ value: id, label: name })),
      ],
    },
    kindFilter: {
      value: kind,
      onChange: setKind,
      choices: choicesOf(DEADLINE_KINDS, (each) => t(`kind.${each}`)),
    },
    exportCalendar: () => void exporting.run(calendar.save),
    exportError: exporting.error,
    clearFilters: () => {
      setWhose(null);
      setKind(null);
    },
  };
}
