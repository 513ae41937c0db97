import { fieldLabel } from '@entitybook/core/history';
import {
  recordTypes,
  type Change,
  type Fields,
  type RecordName,
  type Row,
} from '@entitybook/core/records';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { z } from 'zod';
import { ApiError } from '@/infrastructure/api';
import { newId } from '@/infrastructure/crypto';
import { refresh, saveChanges, storedRow } from '@/infrastructure/store';
import { t } from '../strings';
import { useZodForm } from './useZodForm';

type Values = Record<string, unknown>;

const LONGEST_QUOTED_VALUE = 60;

const differences = (before: Values, after: Values) =>
  Object.entries(after).filter(([name, value]) => !isEqual(before[name], value));

function describeChange([name, value]: [string, unknown]) {
  const field = fieldLabel(name);
  const quotable =
    value === null ||
    (typeof value !== 'object' &&
      !name.endsWith('Id') &&
      String(value).length <= LONGEST_QUOTED_VALUE);
  return quotable
    ? t('form.nowValue', { field, value: String(value ?? t('form.empty')) })
    : t('form.fieldChanged', { field });
}

/** A record type's fields as a row has them, or else their defaults. */
function fieldsOf(type: RecordName, row: Values | undefined): Values {
  const schemas: [string, z.ZodType][] = Object.entries(recordTypes[type].fields);
  return Object.fromEntries(
    schemas.map(([name, schema]) => [name, row ? row[name] : schema.safeParse(undefined).data]),
  );
}

export interface ExtraChanges {
  before?: Change[];
  after?: Change[];
}

/** The form for one record, and how to save it. Without `row` it creates one from `defaults`. */
export function useRecordEditor<Name extends RecordName>(
  type: Name,
  row: Row<Name> | undefined,
  defaults: Partial<Fields<Name>> = {},
) {
  const [id] = useState(() => row?.id ?? newId());
  // The version that the user started from, not the newest: that is what finds a conflict.
  const [base, setBase] = useState<Row | undefined>(row);
  const schema = recordTypes[type].inputSchema as unknown as z.ZodType<Fields<Name>>;
  const form = useZodForm(schema, { ...fieldsOf(type, row), ...(row ? {} : defaults) });

  async function explainConflict(failure: unknown, stale: Row | undefined, mine: Values) {
    if (!stale || !(failure instanceof ApiError) || failure.status !== 409) throw failure;
    await refresh();
    const latest = storedRow(type, id);
    if (!latest || latest.version === stale.version) throw failure;
    const theirs = differences(stale, fieldsOf(type, latest));
    for (const [name, value] of theirs) if (!(name in mine)) form.setValue(name, value);
    setBase(latest);
    throw new Error(t('form.conflict', { changes: theirs.map(describeChange).join('; ') }));
  }

  /** Sends what changed, with any other changes, as one write. */
  async function save(values: Fields<Name>, { before = [], after = [] }: ExtraChanges = {}) {
    // A create whose reply was lost has come back through a refresh, and is now an edit.
    const known = base ?? storedRow(type, id);
    const fields = known ? Object.fromEntries(differences(known, values)) : values;
    const change = (
      known
        ? { op: 'update', type, id, version: known.version, fields }
        : { op: 'create', type, id, fields }
    ) as Change;
    await saveChanges([...before, change, ...after]).catch((failure: unknown) =>
      explainConflict(failure, known, fields),
    );
    const saved = storedRow(type, id)!;
    setBase(saved);
    return saved;
  }

  const remove = () => saveChanges([{ op: 'delete', type, id }]);

  return { type, id, row, form, schema, save, remove };
}

export type RecordEditor<Name extends RecordName> = ReturnType<typeof useRecordEditor<Name>>;
