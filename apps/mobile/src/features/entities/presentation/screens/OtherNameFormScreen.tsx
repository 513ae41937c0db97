import { NAME_KINDS } from '@entitybook/core/entities';
import {
  ChoiceField,
  choicesOf,
  DateField,
  RecordFormScreen,
  recordScreen,
  TextField,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { entityLink } from '../../domain/links';
import { t } from '../../strings';

const KIND_CHOICES = choicesOf(NAME_KINDS, (kind) => t(`nameKind.${kind}`));

function OtherNameForm({ records: { entity }, row }: RecordScreenProps<'entityNames'>) {
  const editor = useRecordEditor('entityNames', row, { entityId: entity.id });
  return (
    <RecordFormScreen editor={editor} subtitle={entity.name} backTo={entityLink(entity.id)}>
      <ChoiceField name="kind" label={t('otherName.kind')} choices={KIND_CHOICES} />
      <TextField name="name" kind="name" label={t('field.name')} autoFocus={!row} />
      <DateField name="startDate" label={t('otherName.startDate')} />
      <DateField name="endDate" label={t('otherName.endDate')} />
    </RecordFormScreen>
  );
}

export const OtherNameFormScreen = recordScreen('entityNames', OtherNameForm);
