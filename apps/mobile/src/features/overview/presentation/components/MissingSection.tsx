import { completenessOf, type MissingItem } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Column,
  Icon,
  Inline,
  open,
  ProgressBar,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '@/components';
import { entityText, fieldLink } from '@/features/entities';
import { ownersAction } from '@/features/ownership';
import { useIsReadOnly, useToday } from '@/infrastructure/store';
import { SPACE } from '@/infrastructure/theme';
import { t } from '../../strings';

const labelOf = (item: MissingItem) =>
  item === 'owners' || item === 'standingCheckedDate'
    ? t(`missing.${item}`)
    : entityText(`field.${item}`);

export function MissingSection({ records }: { records: EntityRecords }) {
  const { missing, total } = completenessOf(records, useToday());
  const isReadOnly = useIsReadOnly();
  if (missing.length === 0) return null;
  const done = total - missing.length;
  const progress = t('missing.progress', { done, total });
  const fillIn = (item: MissingItem) =>
    item === 'owners' ? ownersAction(records).onPress() : open(fieldLink(records.entity.id, item));
  return (
    <Section title={t('missing.title')}>
      <RowGroup testID="missing">
        <Column gap="sm" style={{ paddingVertical: SPACE.lg }}>
          <Text variant="meta">{progress}</Text>
          <ProgressBar label={progress} fraction={done / total} tone="success" />
        </Column>
        {missing.map((item) => (
          <Touchable key={item} disabled={isReadOnly} onPress={() => fillIn(item)}>
            <Inline spread>
              <Text>{labelOf(item)}</Text>
              <Icon name="add-circle-outline" tone="accent" />
            </Inline>
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}
