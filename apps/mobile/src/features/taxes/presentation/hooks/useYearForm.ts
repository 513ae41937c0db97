import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { z } from 'zod';
import { recordTypes, type Change, type Fields, type Row } from '@entitybook/core/records';
import { FEDERAL } from '@entitybook/core/taxes';
import { useZodForm } from '@/components';
import { ApiError } from '@/infrastructure/api';
import { newId } from '@/infrastructure/crypto';
import { refresh, saveChanges } from '@/infrastructure/store';
import { t } from '../../strings';
import type { TaxRoute } from './useTaxRoute';

type InputsName = 'entityTaxYears' | 'personalTaxYears';
type Values = Record<string, unknown>;

interface Part {
  type: InputsName | 'taxPlans';
  row: Row | null;
  defaults: Values;
}

/** What a part was when the form opened. Only fields that differ from it are sent. */
const opening = ({ type, row, defaults }: Part) => ({
  id: newId(),
  version: row?.version,
  fields: recordTypes[type].fieldsSchema.parse(row ?? defaults) as Values,
});

/** One form for a year's figures and its federal plan, which are two records saved as one write. */
export function useYearForm<Name extends InputsName>(
  { key, rows }: TaxRoute,
  inputs: { type: Name; row: Row<Name> | null; defaults: Partial<Fields<Name>> },
  schema: z.ZodType<Record<'inputs' | 'plan', Values>>,
  extraValues: Values = {},
) {
  const planRow = rows.taxPlans.find(
    (row) => row.year === key.year && row.jurisdiction === FEDERAL,
  );
  const plan: Part = { type: 'taxPlans', row: planRow ?? null, defaults: key };
  const parts = { inputs: inputs as Part, plan };
  const [opened] = useState(() => ({ inputs: opening(parts.inputs), plan: opening(plan) }));
  const [wasWarned, setWasWarned] = useState(false);
  const form = useZodForm(schema, {
    inputs: opened.inputs.fields,
    plan: opened.plan.fields,
    ...extraValues,
  });

  function changesTo(name: keyof typeof parts, values: Values): Change[] {
    const { type, row } = parts[name];
    const { id, version = 0, fields: before } = opened[name];
    const changed = Object.entries(values).filter(([field, now]) => !isEqual(before[field], now));
    if (changed.length === 0 && (row || name === 'plan')) return [];
    if (!row) return [{ op: 'create', type, id, fields: values } as Change];
    if (row.version !== version && !wasWarned) return warn();
    const fields = Object.fromEntries(changed);
    return [{ op: 'update', type, id: row.id, version: row.version, fields } as Change];
  }

  function warn(): never {
    setWasWarned(true);
    throw new Error(t('form.conflict'));
  }

  async function save(values: Record<'inputs' | 'plan', Values>) {
    const changes = [...changesTo('inputs', values.inputs), ...changesTo('plan', values.plan)];
    if (changes.length === 0) return;
    await saveChanges(changes).catch(async (failure: unknown) => {
      const isStale =
        failure instanceof ApiError &&
        (failure.status === 409 || failure.code === 'duplicate_tax_record');
      if (!isStale) throw failure;
      await refresh();
      warn();
    });
  }

  return { form, save };
}
