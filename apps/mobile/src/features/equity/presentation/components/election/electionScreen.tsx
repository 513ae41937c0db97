import { electionsOf, type Election } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { MissingScreen, WithEntity } from '@/components';
import { useToday } from '@/infrastructure/store';

export interface ElectionScreenProps {
  records: EntityRecords;
  election: Election;
}

/** Makes the screen for `/entities/:entityId/elections/:id`, where the id is a grant's or an exercise's. */
export function electionScreen(Content: ComponentType<ElectionScreenProps>) {
  return function ElectionRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const today = useToday();
    return (
      <WithEntity>
        {(records) => {
          const election = electionsOf(records, today).find((each) => each.id === id);
          return election ? (
            <Content key={id} records={records} election={election} />
          ) : (
            <MissingScreen />
          );
        }}
      </WithEntity>
    );
  };
}
