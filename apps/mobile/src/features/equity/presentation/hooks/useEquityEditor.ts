import type { EntityWrite } from '@entitybook/core/equity';
import type { EntityRecordName, EntityRecords, Fields, Row } from '@entitybook/core/records';
import { useRecordEditor } from '@/components';
import { refuseIfImpossible } from '../../data/save';

/** A record editor that checks the whole timeline before it saves. */
export function useEquityEditor<Name extends EntityRecordName>(
  type: Name,
  { records, row }: { records: EntityRecords; row: Row<Name> | undefined },
  defaults: Partial<Fields<Name>> = {},
) {
  const editor = useRecordEditor(type, row, { entityId: records.entity.id, ...defaults });
  const writeOf = (fields: Fields<Name>) =>
    ({ op: 'create', type, id: editor.id, fields }) as EntityWrite;
  const saveWith = async (fields: Fields<Name>, before: EntityWrite[]) => {
    refuseIfImpossible(records, [...before, writeOf(fields)]);
    return editor.save(fields, { before });
  };
  return { ...editor, writeOf, saveWith, save: (fields: Fields<Name>) => saveWith(fields, []) };
}
