import type { Entity } from '@entitybook/core/entities';
import type { Change, Fields } from '@entitybook/core/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecordEditor } from '@/components';
import { newId } from '@/infrastructure/crypto';
import { useToday } from '@/infrastructure/store';

export interface Renaming {
  formerName: string;
  keepsFormerName: boolean;
  setKeepsFormerName: (keeps: boolean) => void;
}

/** The entity's editor, and the offer to keep its old name when the name is changed. */
export function useEntityForm(entity?: Entity) {
  const today = useToday();
  const editor = useRecordEditor('entities', entity, { trackFrom: today });
  const typedName: unknown = useWatch({ control: editor.form.control, name: 'name' });
  const [formerName] = useState(entity?.name);
  const [formerNameId] = useState(newId);
  const [keepsFormerName, setKeepsFormerName] = useState(false);

  const isRenamed = formerName !== undefined && String(typedName).trim() !== formerName;
  const renaming: Renaming | null = isRenamed
    ? { formerName, keepsFormerName, setKeepsFormerName }
    : null;

  function save(values: Fields<'entities'>) {
    const fields = {
      entityId: editor.id,
      name: formerName,
      kind: 'former',
      endDate: today,
    } as const;
    const keep: Change = { op: 'create', type: 'entityNames', id: formerNameId, fields };
    return editor.save(values, { after: isRenamed && keepsFormerName ? [keep] : [] });
  }

  return { editor, renaming, save };
}
