import { STANDINGS, type Entity } from '@entitybook/core/entities';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button, ChoiceField, choicesOf, DateField, TextField } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const STANDING_CHOICES = choicesOf([null, ...STANDINGS], (each) =>
  t(`standing.${each ?? 'unknown'}`),
);

export function StandingFields() {
  const today = useToday();
  const { setValue } = useFormContext();
  const [standing, checkedDate]: unknown[] = useWatch({
    name: ['standing', 'standingCheckedDate'],
  });
  const setChecked = (date: string | null) =>
    setValue('standingCheckedDate', date, { shouldDirty: true });
  return (
    <>
      <ChoiceField<Entity['standing']>
        name="standing"
        label={t('field.standing')}
        help={t('form.standingHelp')}
        choices={STANDING_CHOICES}
        onPick={(picked) => setChecked(picked && today)}
      />
      {standing !== null && (
        <DateField name="standingCheckedDate" label={t('field.standingCheckedDate')} />
      )}
      {standing !== null && checkedDate !== today && (
        <Button
          variant="secondary"
          compact
          icon="checkmark"
          label={t('form.checkedToday')}
          onPress={() => setChecked(today)}
        />
      )}
    </>
  );
}

export const AddressFields = () => (
  <>
    <TextField name="principalAddress" kind="name" lines={2} label={t('field.principalAddress')} />
    <TextField
      name="mailingAddress"
      kind="name"
      lines={2}
      label={t('field.mailingAddress')}
      placeholder={t('form.mailingPlaceholder')}
    />
  </>
);

export const NoteFields = () => (
  <>
    <TextField name="notes" lines={4} label={t('field.notes')} />
    <DateField name="trackFrom" label={t('field.trackFrom')} help={t('form.trackFromHelp')} />
  </>
);
