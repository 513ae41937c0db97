import { indexById } from '../common';
import {
  draftRow,
  withRows,
  type Change,
  type EntityRecordName,
  type EntityRecords,
  type Row,
  type SavedRow,
} from '../records';

export type EntityWrite = Extract<Change, { op: 'create' | 'update'; type: EntityRecordName }>;

/** The records as they would be once these rows are saved. Throws if a row is invalid. */
export function afterWrites(records: EntityRecords, writes: readonly EntityWrite[]): EntityRecords {
  const saved = writes.map(({ type, id, fields }) => {
    const stored = indexById<Row>(records[type]).get(id);
    const given = { entityId: records.entity.id, ...stored, ...fields, id };
    return { type, row: draftRow(type, given as Row<typeof type>) } as SavedRow;
  });
  return withRows(records, saved);
}
