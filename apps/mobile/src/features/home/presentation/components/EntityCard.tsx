import { deadlineFeed } from '@entitybook/core/deadlines';
import type { SearchResult } from '@entitybook/core/entities';
import { open, RowCard, Text } from '@/components';
import { entityLink, lookOf, StatusChip, summaryOf } from '@/features/entities';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { overdueByEntity } from '../../domain/summary';
import { t } from '../../strings';

export function EntityCard({ records: { entity }, match }: SearchResult) {
  const today = useToday();
  const overdue = overdueByEntity(deadlineFeed(usePortfolio(), today), today).get(entity.id);
  return (
    <RowCard
      {...lookOf(entity)}
      title={entity.name}
      meta={summaryOf(entity)}
      trailing={<StatusChip status={entity.status} />}
      onPress={() => open(entityLink(entity.id))}
      testID="entity-card"
    >
      {match && match.kind !== 'name' && (
        <Text variant="meta" tone="accent" numberOfLines={2}>
          {t(`match.${match.kind}`, { text: match.text })}
        </Text>
      )}
      {overdue && (
        <Text variant="meta" tone="danger">
          {t('list.overdue', { count: overdue.length })}
        </Text>
      )}
    </RowCard>
  );
}
