import { sumOf, type IsoDate } from '@entitybook/core/common';
import { directShares, ineligibleHolders, type ChartNode } from '@entitybook/core/ownership';
import type { EntityRecords } from '@entitybook/core/records';
import { StyleSheet } from 'react-native';
import { Card, Chip, Column, IconTile, Inline, open, Text } from '@/components';
import { entityLink, lookOf, StatusChip } from '@/features/entities';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { SPACE } from '@/infrastructure/theme';
import { formatFraction } from '../../domain/percent';
import { t } from '../../strings';

function heldBy({ holder, direct }: ChartNode) {
  if (!direct) return null;
  const percent = formatFraction(direct);
  return holder ? t('heldBy', { holder: holder.entity.name, percent }) : t('heldByMe', { percent });
}

function outsideHolders(records: EntityRecords, today: IsoDate) {
  const shares = directShares(records, today);
  if (shares.length === 0) return t('noOwners');
  const outside = shares.filter(({ member }) => !member.isMe && !member.linkedEntityId);
  if (!outside[0]) return null;
  const percent = formatFraction(sumOf(outside.map(({ fraction }) => fraction)));
  return t(outside.length === 1 ? 'outside' : 'outsideMany', {
    name: outside[0].member.name,
    count: outside.length,
    percent,
  });
}

/** Says in words all that the lines show, so the chart is its own text equivalent. */
export function ChartCard({ node }: { node: ChartNode }) {
  const today = useToday();
  const { records, lookThrough, isRepeat } = node;
  const { entity } = records;
  const { icon, tone } = lookOf(entity);
  const hasWarning = ineligibleHolders(usePortfolio(), records, today).length > 0;
  const details = [heldBy(node), isRepeat ? t('repeat') : outsideHolders(records, today)];
  return (
    <Card
      onPress={() => open(entityLink(entity.id))}
      style={[styles.card, isRepeat && styles.repeat]}
      testID="chart-node"
    >
      <Inline>
        <IconTile name={icon} tone={tone} size={32} />
        <Column grow>
          <Text variant="strong">{entity.name}</Text>
        </Column>
      </Inline>
      <Inline>
        <Column gap="none" grow>
          {details.map(
            (detail) =>
              detail && (
                <Text key={detail} variant="meta">
                  {detail}
                </Text>
              ),
          )}
        </Column>
        {lookThrough.gt(0) && (
          <Chip
            label={t('yours', { percent: formatFraction(lookThrough) })}
            tone={entity.status === 'dissolved' ? 'neutral' : 'accent'}
          />
        )}
      </Inline>
      {(entity.status !== 'active' || hasWarning) && (
        <Inline wrap gap="xs">
          {entity.status !== 'active' && <StatusChip status={entity.status} />}
          {hasWarning && <Chip tone="warning" icon="warning" label={t('sCorporation.chip')} />}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
  repeat: { borderStyle: 'dashed' },
});
