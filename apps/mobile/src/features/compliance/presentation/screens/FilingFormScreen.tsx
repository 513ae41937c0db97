import { FILING_KINDS, filingKindName } from '@entitybook/core/compliance';
import { isUsState, jurisdictionName, US_STATES } from '@entitybook/core/entities';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  choicesOf,
  DateField,
  MoreFields,
  RecordFormScreen,
  recordScreen,
  SelectField,
  TextField,
  Toggle,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { DocumentField } from '@/features/vault';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const REPEATS = [
  { value: null, label: t('form.never') },
  { value: 1, label: t('form.yearly') },
  { value: 2, label: t('form.biennial') },
];

function jurisdictionChoices(home: string | null) {
  const abroad = home && !isUsState(home) ? [home] : [];
  return choicesOf(
    [t('federal'), ...abroad, ...US_STATES.map(({ code }) => code)],
    jurisdictionName,
  );
}

function FilingForm({ records: { entity }, row }: RecordScreenProps<'filings'>) {
  const today = useToday();
  const editor = useRecordEditor('filings', row, {
    entityId: entity.id,
    kind: 'annual_report',
    jurisdiction: entity.jurisdiction ?? undefined,
  });
  const { control, setValue } = editor.form;
  const filed = useWatch({ control, name: 'status' }) === 'filed';
  const setFiled = (nowFiled: boolean) => {
    setValue('status', nowFiled ? 'filed' : 'upcoming', { shouldDirty: true });
    setValue('filedDate', nowFiled ? (row?.filedDate ?? today) : null);
  };
  return (
    <RecordFormScreen
      editor={editor}
      subtitle={entity.name}
      backTo={`/entities/${entity.id}?tab=compliance`}
    >
      <ChoiceField
        name="kind"
        label={t('form.kind')}
        choices={choicesOf(FILING_KINDS, filingKindName)}
      />
      <SelectField
        name="jurisdiction"
        label={t('form.jurisdiction')}
        choices={jurisdictionChoices(entity.jurisdiction)}
      />
      <DateField name="dueDate" label={t('form.dueDate')} />
      {!row?.ruleKey && (
        <ChoiceField
          name="repeatYears"
          label={t('form.repeats')}
          help={t('form.repeatsHelp')}
          choices={REPEATS}
        />
      )}
      <Toggle label={t('form.filed')} value={filed} onChange={setFiled} />
      {filed && <DateField name="filedDate" label={t('form.filedDate')} />}
      {(filed || row?.documentId) && (
        <DocumentField name="documentId" label={t('form.proof')} entityId={entity.id} />
      )}
      <MoreFields startOpen={Boolean(row?.title ?? row?.notes)}>
        <TextField name="title" label={t('form.title')} />
        <TextField name="notes" label={t('form.notes')} lines={3} />
      </MoreFields>
    </RecordFormScreen>
  );
}

export const FilingFormScreen = recordScreen('filings', FilingForm);
