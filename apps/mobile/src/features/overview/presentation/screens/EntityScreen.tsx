import type { EntityRecords } from '@entitybook/core/records';
import { ChipRow, Column, IconButton, Notice, Screen, TabBar, WithEntity } from '@/components';
import { t } from '../../strings';
import { EntityHeader } from '../components/EntityHeader';
import { useEntityDetail } from '../hooks/useEntityDetail';
import { SECTIONS } from '../sections';

const TAB_CHOICES = SECTIONS.map(({ key, label }) => ({ value: key, label }));

function EntityDetail({ records }: { records: EntityRecords }) {
  const { section, showSection, showMenu, showAddSheet, error } = useEntityDetail(records);
  const header = (
    <Column gap="sm">
      {error && <Notice tone="danger" message={error} />}
      <EntityHeader records={records} />
      <ChipRow
        tabs
        label={t('sections')}
        choices={TAB_CHOICES}
        value={section.key}
        onChange={showSection}
      />
    </Column>
  );
  return (
    <Screen
      title={records.entity.name}
      actions={<IconButton icon="ellipsis-horizontal" label={t('menu.open')} onPress={showMenu} />}
    >
      <section.Tab key={records.entity.id} records={records} header={header} />
      <TabBar active="index" addLabel={t('add.label')} onAdd={showAddSheet} />
    </Screen>
  );
}

export const EntityScreen = () => (
  <WithEntity>{(records) => <EntityDetail records={records} />}</WithEntity>
);
