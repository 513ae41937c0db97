import type { EntityRecords } from '@entitybook/core/records';
import { open, RowGroup, Section } from '@/components';
import { entityLink } from '@/features/entities';
import { useRecentHistory } from '@/infrastructure/store';
import { t } from '../../strings';
import { HistoryRow } from './HistoryRow';

const ENTRIES_SHOWN = 3;

export function RecentHistory({ records }: { records: EntityRecords }) {
  const { id } = records.entity;
  const entries = useRecentHistory(id).slice(0, ENTRIES_SHOWN);
  if (entries.length === 0) return null;
  return (
    <Section
      title={t('title')}
      action={{ label: t('all'), onPress: () => open(entityLink(id, 'history')) }}
    >
      <RowGroup>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} records={records} />
        ))}
      </RowGroup>
    </Section>
  );
}
