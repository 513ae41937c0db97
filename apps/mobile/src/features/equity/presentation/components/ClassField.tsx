import type { EntityRecords } from '@entitybook/core/records';
import { useWatch } from 'react-hook-form';
import { NumberField, SelectField, TextField } from '@/components';
import { namedChoices } from '../../domain/choices';
import { stringsFor } from '../../strings';

interface ClassFieldProps {
  records: EntityRecords;
  name?: string;
  label?: string;
  /** From `useNewRow`, where a class can be added in place. */
  newId?: string;
}

export function ClassField({ records, name = 'shareClassId', label, newId }: ClassFieldProps) {
  const t = stringsFor(records);
  const isNew = useWatch({ name }) === newId && newId !== undefined;
  const choices = namedChoices(records.shareClasses);
  if (newId) choices.push({ value: newId, label: t('fields.newClass') });
  return (
    <>
      <SelectField name={name} label={label ?? t('fields.shareClass')} choices={choices} />
      {isNew && (
        <>
          <TextField name="newClass.name" kind="name" label={t('fields.className')} />
          <NumberField name="newClass.authorized" label={t('fields.authorized')} />
          <NumberField name="newClass.parValue" kind="money" label={t('fields.par')} />
        </>
      )}
    </>
  );
}
