import { formatNumber } from '@entitybook/core/common';
import { afterWrites, CLASS_KINDS, ledger } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import {
  ChoiceField,
  choicesOf,
  DateField,
  Notice,
  NumberField,
  RecordFormScreen,
  recordScreen,
  Text,
  TextField,
  useParsedValues,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { onlyId } from '../../domain/choices';
import { usualClass } from '../../domain/founding';
import { equityTabOf } from '../../domain/links';
import { stringsFor } from '../../strings';
import { addOption } from '../add-options';
import { ClassField } from '../components/ClassField';
import { DatedChanges } from '../components/DatedChanges';
import { SideBySide } from '../components/SideBySide';
import { useEquityEditor } from '../hooks/useEquityEditor';

function ShareClassForm(props: RecordScreenProps<'shareClasses'>) {
  const { records, row } = props;
  const t = stringsFor(records);
  const name = records.shareClasses.length === 0 ? usualClass(records).name : undefined;
  const editor = useEquityEditor('shareClasses', props, { name });
  return (
    <RecordFormScreen
      editor={editor}
      title={t(row ? 'classForm.edit' : 'classForm.new')}
      deleteHelp={t('classForm.deleteHelp')}
      backTo={equityTabOf(records)}
    >
      <TextField name="name" kind="name" label={t('fields.className')} />
      <ChoiceField
        name="kind"
        label={t('classForm.kind')}
        choices={choicesOf(CLASS_KINDS, (kind) => t(`classForm.${kind}`))}
      />
      <NumberField
        name="authorized"
        label={t('fields.authorized')}
        help={row && t('classForm.authorizedHelp')}
      />
      <NumberField name="parValue" kind="money" label={t('fields.par')} />
      {row && (
        <DatedChanges
          records={records}
          entries={ledger(records).filter(
            ({ kind, shareClassId }) =>
              shareClassId === row.id && (kind === 'authorized' || kind === 'split'),
          )}
          actions={(['authorized', 'split'] as const).map((what) =>
            addOption(records, what, `?shareClassId=${row.id}`),
          )}
        />
      )}
    </RecordFormScreen>
  );
}

function useClassAndDate(records: EntityRecords) {
  const { shareClassId = onlyId(records.shareClasses) } = useLocalSearchParams<{
    shareClassId?: string;
  }>();
  return { shareClassId, date: useToday() };
}

function AuthorizedChangeForm(props: RecordScreenProps<'authorizedChanges'>) {
  const { records } = props;
  const t = stringsFor(records);
  const editor = useEquityEditor('authorizedChanges', props, useClassAndDate(records));
  return (
    <RecordFormScreen
      editor={editor}
      title={t('classForm.changeTitle')}
      backTo={equityTabOf(records)}
    >
      <ClassField records={records} />
      <NumberField
        name="authorized"
        label={t('fields.authorized')}
        help={t('classForm.changeHelp')}
      />
      <DateField name="date" label={t('classForm.from')} />
    </RecordFormScreen>
  );
}

function SplitForm(props: RecordScreenProps<'splits'>) {
  const { records } = props;
  const t = stringsFor(records);
  const editor = useEquityEditor('splits', props, useClassAndDate(records));
  const split = useParsedValues(editor.form, editor.schema);
  const result =
    split &&
    ledger(afterWrites(records, [editor.writeOf(split)])).find(
      ({ source }) => source.id === editor.id,
    );
  return (
    <RecordFormScreen editor={editor} backTo={equityTabOf(records)}>
      <ClassField records={records} />
      <SideBySide
        first={<NumberField name="newShares" label={t('splitForm.newShares')} />}
        second={<NumberField name="oldShares" label={t('splitForm.oldShares')} />}
      />
      <DateField name="date" label={t('classForm.from')} />
      {result && (
        <Notice
          message={t('splitForm.result', {
            before: formatNumber(result.shares - result.issuedChange),
            after: formatNumber(result.shares),
          })}
        />
      )}
      <Text variant="meta">{t('splitForm.help')}</Text>
    </RecordFormScreen>
  );
}

export const ShareClassFormScreen = recordScreen('shareClasses', ShareClassForm);
export const AuthorizedChangeFormScreen = recordScreen('authorizedChanges', AuthorizedChangeForm);
export const SplitFormScreen = recordScreen('splits', SplitForm);
