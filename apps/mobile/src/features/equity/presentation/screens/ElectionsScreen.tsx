import { allElections } from '@entitybook/core/equity';
import { findEntity } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ChipRow, EmptyState, NotAdvice, PageList, Screen } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';
import { ElectionCard } from '../components/election/ElectionCard';

/** Every election of every entity, those that need attention first. */
export function ElectionsScreen() {
  const portfolio = usePortfolio();
  const elections = allElections(portfolio, useToday());
  const asked = useLocalSearchParams<{ entityId?: string }>().entityId;
  const [entityId, setEntityId] = useState(asked ?? null);
  const nameOf = (id: string) => findEntity(portfolio, id)?.entity.name ?? '';
  const entityIds = [...new Set(elections.map((election) => election.entityId))];
  const scope = entityId !== null && entityIds.includes(entityId) ? entityId : null;
  const choices = [
    { value: null, label: t('election.everyEntity') },
    ...entityIds.map((id) => ({ value: id, label: nameOf(id) })),
  ];
  return (
    <Screen title={t('election.all')}>
      <PageList
        items={scope ? elections.filter((election) => election.entityId === scope) : elections}
        keyOf={(election) => election.id}
        renderItem={(election) => (
          <ElectionCard election={election} entityName={nameOf(election.entityId)} />
        )}
        header={
          entityIds.length > 1 && (
            <ChipRow
              label={t('election.scope')}
              choices={choices}
              value={scope}
              onChange={setEntityId}
            />
          )
        }
        footer={<NotAdvice />}
        empty={
          <EmptyState
            icon="timer-outline"
            title={t('election.none')}
            help={t('election.noneHelp')}
          />
        }
      />
    </Screen>
  );
}
