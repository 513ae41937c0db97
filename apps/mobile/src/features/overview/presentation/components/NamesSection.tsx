import type { EntityRecords } from '@entitybook/core/records';
import { open, Row, RowGroup, Section, Text } from '@/components';
import { entityLink, entityText } from '@/features/entities';
import { periodOf } from '../../domain/facts';
import { t } from '../../strings';

export function NamesSection({ records: { entity, entityNames } }: { records: EntityRecords }) {
  const to = (id: string) => () => open(entityLink(entity.id, `entity-names/${id}`));
  return (
    <Section
      title={t('names.title')}
      action={{ label: t('names.add'), online: true, onPress: to('new') }}
    >
      {entityNames.length === 0 ? (
        <Text variant="meta">{t('names.none')}</Text>
      ) : (
        <RowGroup>
          {entityNames.map((each) => (
            <Row
              key={each.id}
              icon="pricetag"
              tone="neutral"
              title={each.name}
              meta={`${entityText(`nameKind.${each.kind}`)} ${periodOf(each)}`}
              onPress={to(each.id)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
