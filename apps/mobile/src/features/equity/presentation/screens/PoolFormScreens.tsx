import { indexById } from '@entitybook/core/common';
import { ledger } from '@entitybook/core/equity';
import { useLocalSearchParams } from 'expo-router';
import {
  DateField,
  NumberField,
  open,
  RecordFormScreen,
  recordScreen,
  SelectField,
  TextField,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { namedChoices, onlyId } from '../../domain/choices';
import { equityTabOf, linkIn } from '../../domain/links';
import { stringsFor } from '../../strings';
import { ClassField } from '../components/ClassField';
import { DatedChanges } from '../components/DatedChanges';
import { useEquityEditor } from '../hooks/useEquityEditor';

function PoolForm(props: RecordScreenProps<'optionPools'>) {
  const { records, row } = props;
  const t = stringsFor(records);
  const editor = useEquityEditor('optionPools', props, {
    shareClassId: onlyId(records.shareClasses),
  });
  const changes = indexById(records.poolChanges);
  const addChange = () => open(linkIn(records, `pool-changes/new?optionPoolId=${editor.id}`));
  return (
    <RecordFormScreen editor={editor} backTo={equityTabOf(records)}>
      <TextField name="name" label={t('fields.name')} />
      <ClassField records={records} />
      <NumberField
        name="reserved"
        label={t('poolForm.reserved')}
        help={t('poolForm.reservedHelp')}
      />
      <DateField name="date" label={t('poolForm.date')} help={t('poolForm.dateHelp')} />
      {row && (
        <DatedChanges
          records={records}
          entries={ledger(records).filter(
            ({ source }) => changes.get(source.id)?.optionPoolId === row.id,
          )}
          actions={[
            {
              label: t('poolForm.change'),
              icon: 'resize-outline',
              online: true,
              onPress: addChange,
            },
          ]}
        />
      )}
    </RecordFormScreen>
  );
}

function PoolChangeForm(props: RecordScreenProps<'poolChanges'>) {
  const { records } = props;
  const t = stringsFor(records);
  const { optionPoolId } = useLocalSearchParams<{ optionPoolId?: string }>();
  const editor = useEquityEditor('poolChanges', props, { optionPoolId, date: useToday() });
  return (
    <RecordFormScreen
      editor={editor}
      title={t('poolForm.changeTitle')}
      backTo={equityTabOf(records)}
    >
      <SelectField
        name="optionPoolId"
        label={t('add.pool')}
        choices={namedChoices(records.optionPools)}
      />
      <NumberField
        name="reserved"
        label={t('poolForm.reserved')}
        help={t('classForm.changeHelp')}
      />
      <DateField name="date" label={t('classForm.from')} />
    </RecordFormScreen>
  );
}

export const PoolFormScreen = recordScreen('optionPools', PoolForm);
export const PoolChangeFormScreen = recordScreen('poolChanges', PoolChangeForm);
