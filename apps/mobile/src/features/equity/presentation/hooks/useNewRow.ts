import type { EntityWrite } from '@entitybook/core/equity';
import { recordTypes, type EntityRecords } from '@entitybook/core/records';
import { useState } from 'react';
import type { ZodForm } from '@/components';
import { newId } from '@/infrastructure/crypto';
import { t } from '../../strings';

const FORM_PATHS = { members: 'newPerson', shareClasses: 'newClass' } as const;

/** A person or a class that a form creates in place, when its picker holds this `id`. */
export function useNewRow(type: keyof typeof FORM_PATHS, records: EntityRecords) {
  const [id] = useState(newId);
  const path = FORM_PATHS[type];
  const parse = (typed: object | undefined) =>
    recordTypes[type].inputSchema.safeParse({ ...typed, entityId: records.entity.id });

  /** What to save first: nothing if another row was picked, and null while it is incomplete. */
  function writesFor(pickedId: string | null, typed: object | undefined): EntityWrite[] | null {
    if (pickedId !== id) return [];
    const fields = parse(typed).data;
    return fields ? [{ op: 'create', type, id, fields } as EntityWrite] : null;
  }

  /** The same on saving, where what is incomplete is marked in the form. */
  function writesToSave<Output>(form: ZodForm<Output>, pickedId: string | null): EntityWrite[] {
    const typed: object | undefined = form.getValues(path);
    const writes = writesFor(pickedId, typed);
    if (writes) return writes;
    for (const issue of parse(typed).error?.issues ?? []) {
      form.setError(
        `${path}.${issue.path.join('.')}`,
        { message: issue.message },
        { shouldFocus: true },
      );
    }
    throw new Error(t('fields.incomplete'));
  }

  return { id, writesFor, writesToSave };
}
