import { formatDate } from '@entitybook/core/common';
import { jurisdictionName, taxClassificationOn } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { Card, Chip, Column, IconTile, Inline, Text } from '@/components';
import { entityText, lookOf, StatusChip } from '@/features/entities';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

export function EntityHeader({ records }: { records: EntityRecords }) {
  const { entity } = records;
  const { icon, tone } = lookOf(entity);
  const kind = entityText(`typeInFull.${entity.type}`);
  const classification = taxClassificationOn(records, useToday());
  const taxedAs = entityText(`classification.${classification}`);
  const origin = [
    entity.jurisdiction && jurisdictionName(entity.jurisdiction),
    entity.formationDate && t('formed', { date: formatDate(entity.formationDate) }),
  ].filter(Boolean);
  return (
    <Card testID="entity-header">
      <Inline gap="lg">
        <IconTile name={icon} tone={tone} size={64} />
        <Column gap="xs" grow>
          <Column gap="none">
            <Text variant="strong">{kind}</Text>
            {origin.length > 0 && <Text variant="meta">{origin.join(' · ')}</Text>}
          </Column>
          <Inline wrap gap="xs">
            <StatusChip status={entity.status} />
            {taxedAs !== kind && <Chip label={taxedAs} tone="accent" />}
          </Inline>
        </Column>
      </Inline>
    </Card>
  );
}
