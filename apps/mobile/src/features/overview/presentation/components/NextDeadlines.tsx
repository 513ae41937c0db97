import { deadlineFeed, urgencyOf } from '@entitybook/core/deadlines';
import { router } from 'expo-router';
import { RowGroup, Section } from '@/components';
import { DeadlineRow } from '@/components/deadline';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const DEADLINES_SHOWN = 3;

function useEntityDeadlines(entityId: string) {
  const today = useToday();
  const deadlines = deadlineFeed(usePortfolio(), today).filter(
    (each) => each.entityId === entityId,
  );
  const [first] = deadlines;
  const isPressing = first && !['soon', 'later'].includes(urgencyOf(first, today));
  return {
    count: deadlines.length,
    pressing: isPressing ? first : null,
    others: deadlines.slice(isPressing ? 1 : 0),
  };
}

/** A red date cannot wait under the facts, so it goes above them. */
export function PressingDeadline({ entityId }: { entityId: string }) {
  const { pressing } = useEntityDeadlines(entityId);
  return (
    pressing && (
      <RowGroup>
        <DeadlineRow deadline={pressing} withinEntity />
      </RowGroup>
    )
  );
}

export function NextDeadlines({ entityId }: { entityId: string }) {
  const { count, others } = useEntityDeadlines(entityId);
  if (others.length === 0) return null;
  const all = {
    label: t('deadlines.all', { count }),
    onPress: () => router.dismissTo({ pathname: '/deadlines', params: { entityId } }),
  };
  return (
    <Section
      title={t('deadlines.title')}
      action={others.length > DEADLINES_SHOWN ? all : undefined}
    >
      <RowGroup>
        {others.slice(0, DEADLINES_SHOWN).map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} withinEntity />
        ))}
      </RowGroup>
    </Section>
  );
}
