import type { EntityRecords } from '@entitybook/core/records';
import { Button, EmptyState, Notice, PageList, RowGroup, Screen, WithEntity } from '@/components';
import { entityLink } from '@/features/entities';
import { t } from '../../strings';
import { HistoryRow } from '../components/HistoryRow';
import { useHistory } from '../hooks/useHistory';

function History({ records }: { records: EntityRecords }) {
  const { id, name } = records.entity;
  const { entries, showOlder, busy, error } = useHistory(id);
  return (
    <Screen title={t('title')} subtitle={name} backTo={entityLink(id)}>
      <PageList
        items={entries}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <RowGroup>
            <HistoryRow entry={entry} records={records} />
          </RowGroup>
        )}
        empty={<EmptyState icon="time" title={t('empty.title')} help={t('empty.help')} />}
        footer={
          <>
            {error && <Notice tone="danger" message={error} />}
            {showOlder && (
              <Button
                variant="secondary"
                online
                busy={busy}
                label={t('older')}
                onPress={showOlder}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

export const HistoryScreen = () => (
  <WithEntity>{(records) => <History records={records} />}</WithEntity>
);
