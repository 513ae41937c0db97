import type { Reference } from '../common';
import { RECORD_NAMES, recordTypes, type RecordName } from '../records';
import type { ArchivedRecords } from './schema';

type AnyRow = { id: string } & Record<string, unknown>;

/** The records as they would be after deleting these rows: what points at them goes or is cleared. */
export function withoutRows(
  records: ArchivedRecords,
  type: RecordName,
  ids: readonly string[],
): ArchivedRecords {
  if (ids.length === 0) return records;
  const gone = new Set<unknown>(ids);
  const rowsOf = (from: ArchivedRecords, name: RecordName) => from[name] as AnyRow[];
  let left = { ...records, [type]: rowsOf(records, type).filter((row) => !gone.has(row.id)) };

  for (const name of RECORD_NAMES) {
    const references: Reference[] = recordTypes[name].references;
    for (const { field, when, onDelete } of references.filter(({ to }) => to === type)) {
      const pointsAtGone = (row: AnyRow) =>
        (!when || row[when.field] === when.equals) &&
        [row[field]].flat().some((id) => gone.has(id));
      const cleared = (value: unknown) =>
        Array.isArray(value) ? value.filter((id) => !gone.has(id)) : null;
      const rows = rowsOf(left, name);
      left =
        onDelete === 'clear'
          ? {
              ...left,
              [name]: rows.map((row) =>
                pointsAtGone(row) ? { ...row, [field]: cleared(row[field]) } : row,
              ),
            }
          : withoutRows(
              left,
              name,
              rows.filter(pointsAtGone).map((row) => row.id),
            );
    }
  }
  return left;
}
