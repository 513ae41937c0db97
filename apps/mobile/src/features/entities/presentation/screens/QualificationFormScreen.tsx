import { QUALIFICATION_STATUSES } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  choicesOf,
  DateField,
  MoreFields,
  RecordFormScreen,
  recordScreen,
  SelectField,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { tabLink } from '../../domain/links';
import { t } from '../../strings';
import { AgentFields } from '../components/AgentFields';
import { STATE_CHOICES } from '../components/jurisdiction-choices';
import { useLinkedField } from '../hooks/useLinkedField';

const STATUS_CHOICES = choicesOf(QUALIFICATION_STATUSES, (status) => t(`status.${status}`));

function stateWarning(
  { entity, foreignQualifications }: EntityRecords,
  id: string,
  state: unknown,
) {
  if (state && state === entity.jurisdiction) return t('qualification.isHomeState');
  const isRepeated = foreignQualifications.some(
    (other) => other.id !== id && other.state === state && other.status !== 'withdrawn',
  );
  return isRepeated ? t('qualification.isRepeated') : null;
}

function QualificationForm({ records, row }: RecordScreenProps<'foreignQualifications'>) {
  const { entity } = records;
  const editor = useRecordEditor('foreignQualifications', row, { entityId: entity.id });
  const [state, status]: unknown[] = useWatch({
    control: editor.form.control,
    name: ['state', 'status'],
  });
  useLinkedField(editor.form);
  return (
    <RecordFormScreen
      editor={editor}
      subtitle={entity.name}
      backTo={tabLink(entity.id, 'compliance')}
    >
      <SelectField
        name="state"
        label={t('qualification.state')}
        help={t('qualification.intro')}
        warning={stateWarning(records, editor.id, state)}
        choices={STATE_CHOICES}
      />
      <DateField name="qualifiedDate" label={t('qualification.qualifiedDate')} />
      <ChoiceField name="status" label={t('field.status')} choices={STATUS_CHOICES} />
      {status === 'withdrawn' && (
        <DateField name="withdrawnDate" label={t('qualification.withdrawnDate')} />
      )}
      <MoreFields label={t('group.agent')} startOpen={row !== undefined}>
        <AgentFields withName />
      </MoreFields>
    </RecordFormScreen>
  );
}

export const QualificationFormScreen = recordScreen('foreignQualifications', QualificationForm);
