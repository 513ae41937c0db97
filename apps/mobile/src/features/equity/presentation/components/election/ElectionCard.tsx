import { electionsOf, type Election } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { Button, open, RowCard, Text } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../../strings';
import { datesLine, StateChip, toneOf } from './status';

const MOST_WAITING_SHOWN = 3;

export function ElectionCard({
  election,
  entityName,
}: {
  election: Election;
  entityName?: string;
}) {
  return (
    <RowCard
      icon="timer-outline"
      tone={toneOf(election)}
      title={t('election.for', { name: election.holderName })}
      meta={entityName}
      trailing={<StateChip clock={election} />}
      onPress={() => open(`/entities/${election.entityId}/elections/${election.id}`)}
    >
      <Text variant="meta">{datesLine(election, election.row.election83bFiled)}</Text>
    </RowCard>
  );
}

/** The clocks that are running, and those that ran out with no answer. */
export function WaitingElections({ records }: { records: EntityRecords }) {
  const waiting = electionsOf(records, useToday()).filter(({ needsAttention }) => needsAttention);
  const count = waiting.length - MOST_WAITING_SHOWN;
  return (
    <>
      {waiting.slice(0, MOST_WAITING_SHOWN).map((election) => (
        <ElectionCard key={election.id} election={election} />
      ))}
      {count > 0 && (
        <Button
          variant="ghost"
          compact
          label={t('election.moreWaiting', { count })}
          onPress={() => open(`/elections?entityId=${records.entity.id}`)}
        />
      )}
    </>
  );
}
