import { formatDate } from '@entitybook/core/common';
import type { EntityFact } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { Button, Column, Fact, IconButton, Inline, open, RowGroup, Section } from '@/components';
import { entityLink } from '@/features/entities';
import { useToday } from '@/infrastructure/store';
import { keyFacts } from '../../domain/facts';
import { t } from '../../strings';

function OwnFact({ fact: { id, entityId, label, value, expiryDate } }: { fact: EntityFact }) {
  const today = useToday();
  const hasExpired = (expiryDate ?? today) < today;
  const detail =
    expiryDate &&
    t(hasExpired ? 'facts.expired' : 'facts.expires', { date: formatDate(expiryDate) });
  return (
    <Inline gap="xs">
      <Column grow>
        <Fact
          label={label}
          value={value}
          detail={detail}
          tone={hasExpired ? 'danger' : undefined}
          copy
        />
      </Column>
      <IconButton
        icon="create-outline"
        tone="neutral"
        online
        label={t('facts.editOne', { label })}
        onPress={() => open(entityLink(entityId, `entity-facts/${id}`))}
      />
    </Inline>
  );
}

export function FactsSection({ records }: { records: EntityRecords }) {
  const facts = keyFacts(records, useToday());
  const to = (page: string) => () => open(entityLink(records.entity.id, page));
  return (
    <Section
      title={t('facts.title')}
      action={{ label: t('facts.edit'), online: true, onPress: to('edit') }}
    >
      <RowGroup testID="facts">
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} copy />
        ))}
        {records.entityFacts.map((fact) => (
          <OwnFact key={fact.id} fact={fact} />
        ))}
        <Button
          variant="ghost"
          icon="add"
          compact
          online
          label={t('facts.add')}
          onPress={to('entity-facts/new')}
        />
      </RowGroup>
    </Section>
  );
}
