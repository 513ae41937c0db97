import type { EntityRecords } from '@entitybook/core/records';
import { useWatch } from 'react-hook-form';
import { ChoiceField, choicesOf, SelectField, TextField, type FieldProps } from '@/components';
import { namedChoices } from '../../domain/choices';
import { t } from '../../strings';

const USUAL_ROLES = ['founder', 'employee', 'advisor', 'director', 'investor', 'other'] as const;

interface PersonFieldProps extends FieldProps {
  records: EntityRecords;
  /** From `useNewRow`: picking it adds the person in place. */
  newId: string;
}

export function PersonField({ records, newId, ...field }: PersonFieldProps) {
  const isNew = useWatch({ name: field.name }) === newId;
  const choices = [
    { value: newId, label: t('fields.newPerson') },
    ...namedChoices(records.members),
  ];
  return (
    <>
      <SelectField choices={choices} {...field} />
      {isNew && <TextField name="newPerson.name" kind="name" label={t('fields.newPersonName')} />}
      {isNew && (
        <ChoiceField
          name="newPerson.role"
          label={t('fields.role')}
          choices={choicesOf(USUAL_ROLES, (role) => t(`roles.${role}`))}
        />
      )}
    </>
  );
}
