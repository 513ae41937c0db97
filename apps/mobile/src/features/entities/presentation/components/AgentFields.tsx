import { addMonths, field, formatDate } from '@entitybook/core/common';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button, DateField, TextField } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const RENEWAL_SEASON_MONTHS = 3;
const dateSchema = field.date();

export const AgentNameField = () => (
  <TextField
    name="registeredAgent"
    kind="name"
    label={t('field.registeredAgent')}
    help={t('form.agentHelp')}
  />
);

function RenewalField() {
  const { setValue } = useFormContext();
  const due = dateSchema.safeParse(useWatch({ name: 'agentRenewalDate' })).data;
  const seasonEnd = addMonths(useToday(), RENEWAL_SEASON_MONTHS);
  const next = due && due <= seasonEnd && addMonths(due, 12);
  return (
    <>
      <DateField
        name="agentRenewalDate"
        label={t('field.agentRenewalDate')}
        help={t('form.renewalHelp')}
      />
      {next && (
        <Button
          variant="secondary"
          compact
          icon="refresh"
          label={t('form.renewed', { date: formatDate(next) })}
          onPress={() => setValue('agentRenewalDate', next, { shouldDirty: true })}
        />
      )}
    </>
  );
}

/** What a state keeps on file. `withName` where the agent's name is not already on the form. */
export function AgentFields({ withName }: { withName: boolean }) {
  return (
    <>
      <TextField name="fileNumber" kind="code" label={t('field.fileNumber')} />
      {withName && <AgentNameField />}
      <TextField name="agentAddress" kind="name" lines={2} label={t('field.agentAddress')} />
      <TextField name="agentEmail" kind="email" label={t('field.agentEmail')} />
      <TextField name="agentPhone" kind="phone" label={t('field.agentPhone')} />
      <RenewalField />
    </>
  );
}
