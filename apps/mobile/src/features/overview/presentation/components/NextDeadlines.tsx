import { deadlineFeed } from '@entitybook/core/deadlines';
import { router } from 'expo-router';
import { RowGroup, Section } from '@/components';
import { DeadlineRow } from '@/components/deadline';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const DEADLINES_SHOWN = 3;

export function NextDeadlines({ entityId }: { entityId: string }) {
  const deadlines = deadlineFeed(usePortfolio(), useToday()).filter(
    (each) => each.entityId === entityId,
  );
  if (deadlines.length === 0) return null;
  const all = {
    label: t('deadlines.all', { count: deadlines.length }),
    onPress: () => router.dismissTo({ pathname: '/deadlines', params: { entityId } }),
  };
  return (
    <Section
      title={t('deadlines.title')}
      action={deadlines.length > DEADLINES_SHOWN ? all : undefined}
    >
      <RowGroup>
        {deadlines.slice(0, DEADLINES_SHOWN).map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} withinEntity />
        ))}
      </RowGroup>
    </Section>
  );
}
