import { field as fields, formatDate, parseTypedDate } from '@entitybook/core/common';
import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '@/infrastructure/store';
import { t } from '../strings';
import { CalendarButton } from './CalendarButton';
import type { FieldProps } from './FieldShell';
import { TextField } from './TextField';

const realDate = fields.date();
const isDate = (value: unknown): value is string => realDate.safeParse(value).success;

/** Typed in any usual spelling, month first, or picked from the system's calendar. */
export function DateField(field: FieldProps & { placeholder?: string }) {
  const value: unknown = useWatch({ name: field.name });
  const { setValue } = useFormContext();
  const today = useToday();
  return (
    <TextField
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      placeholder={t('datePlaceholder')}
      read={(typed) => parseTypedDate(typed) ?? typed}
      show={(stored) => (isDate(stored) ? formatDate(stored) : stored)}
      trailing={
        <CalendarButton
          title={field.label}
          date={isDate(value) ? value : today}
          onPick={(date) => setValue(field.name, date, { shouldDirty: true, shouldValidate: true })}
        />
      }
      {...field}
    />
  );
}
