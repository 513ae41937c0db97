import { MEMBER_KINDS, MEMBER_ROLES } from '@entitybook/core/people';
import {
  ChoiceField,
  choicesOf,
  DateField,
  MoreFields,
  RecordFormScreen,
  recordScreen,
  TextField,
  ToggleField,
  type RecordScreenProps,
} from '@/components';
import { tabLink, useLinkedField } from '@/features/entities';
import { t } from '../../strings';
import { WhoFields } from '../components/WhoFields';
import { useMemberForm } from '../hooks/useMemberForm';

const ROLE_CHOICES = choicesOf(MEMBER_ROLES, (role) => t(`role.${role}`));
const KIND_CHOICES = choicesOf(MEMBER_KINDS, (kind) => t(`kind.${kind}`));

function MemberForm({ records, row }: RecordScreenProps<'members'>) {
  const member = useMemberForm(records, row);
  const linkedField = useLinkedField(member.editor.form);
  return (
    <RecordFormScreen
      editor={member.editor}
      onSubmit={member.save}
      subtitle={records.entity.name}
      backTo={tabLink(records.entity.id, 'people')}
      deleteHelp={t('form.deleteHelp')}
    >
      <WhoFields {...member} />
      <ChoiceField name="role" label={t('field.role')} choices={ROLE_CHOICES} />
      <TextField name="email" kind="email" label={t('field.email')} />
      <TextField name="phone" kind="phone" label={t('field.phone')} />
      <TextField name="title" kind="name" label={t('field.title')} />
      <TextField name="notes" lines={2} label={t('field.notes')} />
      <MoreFields label={t('form.more')} startOpen={linkedField !== undefined}>
        <DateField name="startDate" label={t('field.startDate')} />
        <DateField name="endDate" label={t('field.endDate')} help={t('form.endDateHelp')} />
        <ToggleField name="canSign" label={t('field.canSign')} help={t('form.canSignHelp')} />
        <TextField name="address" kind="name" lines={2} label={t('field.address')} />
        {member.who === 'other' && (
          <ChoiceField name="kind" label={t('field.kind')} choices={KIND_CHOICES} />
        )}
      </MoreFields>
    </RecordFormScreen>
  );
}

export const MemberFormScreen = recordScreen('members', MemberForm);
