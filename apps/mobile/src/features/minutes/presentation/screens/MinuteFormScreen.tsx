import { MINUTE_KINDS, RESOLUTION_STATUSES } from '@entitybook/core/minutes';
import { useLocalSearchParams } from 'expo-router';
import {
  ChoiceField,
  choicesOf,
  DateField,
  ManyChoicesField,
  RecordFormScreen,
  recordScreen,
  TextField,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { fillTemplate, STARTERS } from '../../domain/templates';
import { t } from '../../strings';

function MinuteForm({ records: { entity, members }, row }: RecordScreenProps<'minutes'>) {
  const params = useLocalSearchParams<{ template?: string }>();
  const template = [...usePortfolio().owner.templates, ...STARTERS].find(
    ({ id }) => id === params.template,
  );
  const editor = useRecordEditor('minutes', row, {
    entityId: entity.id,
    meetingDate: useToday(),
    ...(template && fillTemplate(template, entity.name)),
  });
  return (
    <RecordFormScreen
      editor={editor}
      subtitle={entity.name}
      backTo={`/entities/${entity.id}?tab=minutes`}
    >
      <TextField name="title" label={t('form.title')} />
      <ChoiceField
        name="kind"
        label={t('form.kind')}
        choices={choicesOf(MINUTE_KINDS, (kind) => t(`kind.${kind}`))}
      />
      <DateField name="meetingDate" label={t('form.date')} />
      <TextField name="body" label={t('form.body')} lines={10} />
      <ManyChoicesField
        name="attendees"
        label={t('form.attendees')}
        help={members.length === 0 ? t('form.noPeople') : undefined}
        choices={members.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChoiceField
        name="resolutionStatus"
        label={t('form.status')}
        choices={choicesOf(RESOLUTION_STATUSES, (status) => t(`status.${status}`))}
      />
    </RecordFormScreen>
  );
}

export const MinuteFormScreen = recordScreen('minutes', MinuteForm);
