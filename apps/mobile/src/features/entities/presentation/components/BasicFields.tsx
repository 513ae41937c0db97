import {
  einField,
  einWarnings,
  ENTITY_STATUSES,
  ENTITY_TYPES,
  formatEin,
  type EntityStatus,
} from '@entitybook/core/entities';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceField, choicesOf, DateField, SelectField, TextField, Toggle } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';
import type { Renaming } from '../hooks/useEntityForm';
import { AgentNameField } from './AgentFields';
import { JURISDICTION_CHOICES } from './jurisdiction-choices';

const TYPE_CHOICES = choicesOf(ENTITY_TYPES, (type) => t(`type.${type}`));
const STATUS_CHOICES = ENTITY_STATUSES.map((status) => ({
  value: status,
  label: t(`status.${status}`),
  help: status === 'active' ? undefined : t(`statusHelp.${status}`),
}));

const einSchema = einField();

function showEin(typed: string) {
  const ein = einSchema.safeParse(typed).data;
  return ein ? formatEin(ein) : typed;
}

function EinField({ entityId }: { entityId: string }) {
  const warnings = einWarnings(usePortfolio(), useWatch({ name: 'ein' }), entityId);
  return (
    <TextField
      name="ein"
      kind="digits"
      label={t('field.ein')}
      placeholder={t('form.einPlaceholder')}
      show={showEin}
      warning={warnings.join('\n') || null}
    />
  );
}

function StatusFields({ isNew }: { isNew: boolean }) {
  const today = useToday();
  const { getValues, setValue } = useFormContext();
  // An entity that is entered as dissolved ended some time ago, so its date is not guessed.
  const suggestDate = (status: EntityStatus) => {
    if (status === 'dissolved' && !isNew && !getValues('dissolutionDate'))
      setValue('dissolutionDate', today);
  };
  const isDissolved = useWatch({ name: 'status' }) === 'dissolved';
  return (
    <>
      <ChoiceField
        name="status"
        label={t('field.status')}
        choices={STATUS_CHOICES}
        onPick={suggestDate}
      />
      {isDissolved && <DateField name="dissolutionDate" label={t('field.dissolutionDate')} />}
    </>
  );
}

interface BasicFieldsProps {
  entityId: string;
  isNew: boolean;
  renaming: Renaming | null;
}

export function BasicFields({ entityId, isNew, renaming }: BasicFieldsProps) {
  return (
    <>
      <TextField
        name="name"
        kind="name"
        label={t('field.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={isNew}
      />
      {renaming && (
        <Toggle
          label={t('form.keepFormerName')}
          help={t('form.keepFormerNameHelp', { name: renaming.formerName })}
          value={renaming.keepsFormerName}
          onChange={renaming.setKeepsFormerName}
        />
      )}
      <ChoiceField name="type" label={t('field.type')} choices={TYPE_CHOICES} />
      <SelectField
        name="jurisdiction"
        label={t('field.jurisdiction')}
        placeholder={t('form.jurisdictionPlaceholder')}
        choices={JURISDICTION_CHOICES}
        clearable
      />
      <DateField name="formationDate" label={t('field.formationDate')} />
      <EinField entityId={entityId} />
      <AgentNameField />
      <StatusFields isNew={isNew} />
    </>
  );
}
