import { groupBy } from '../common';
import type { RemovedRow, SavedRow } from './changes';
import { emptyEntityRecords, type EntityRecords, type Portfolio } from './portfolio';
import type { RecordName, Row } from './registry';

type Edit = SavedRow | RemovedRow;
type Lists = Record<RecordName, readonly Row[]>;

/** The entity that a row is kept under; null for the owner's own rows. */
export function homeOf(type: RecordName, row: { id: string; entityId?: string | null }) {
  return type === 'entities' ? row.id : (row.entityId ?? null);
}

function editList(rows: readonly Row[], edits: Edit[]): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const edit of edits) {
    if ('row' in edit) byId.set(edit.row.id, edit.row);
    else byId.delete(edit.id);
  }
  return [...byId.values()];
}

function editLists<Holder extends object>(holder: Holder, edits: Edit[]): Holder {
  const edited = { ...holder } as unknown as Lists & { entity: Row };
  for (const [type, editsOfType] of groupBy(edits, (edit) => edit.type)) {
    if (type === 'entities') edited.entity = editList([edited.entity], editsOfType)[0]!;
    else edited[type] = editList(edited[type], editsOfType);
  }
  return edited as unknown as Holder;
}

/** An entity's records with these rows added or replaced: a draft to preview or to check. */
export const withRows = (records: EntityRecords, saved: SavedRow[]) => editLists(records, saved);

/** The portfolio after a write. What the write did not touch keeps its identity. */
export function applyEdits(
  portfolio: Portfolio,
  { saved, removed = [] }: { saved: SavedRow[]; removed?: RemovedRow[] },
): Portfolio {
  const entities = new Map(portfolio.entities.map((records) => [records.entity.id, records]));
  for (const edit of saved) {
    if (edit.type === 'entities' && !entities.has(edit.row.id)) {
      entities.set(edit.row.id, emptyEntityRecords(edit.row));
    }
  }
  for (const { type, id } of removed) if (type === 'entities') entities.delete(id);

  let { owner } = portfolio;
  const editsByHome = groupBy<Edit, string | null>([...saved, ...removed], (edit) =>
    homeOf(edit.type, 'row' in edit ? edit.row : edit),
  );
  for (const [entityId, edits] of editsByHome) {
    const records = entityId === null ? undefined : entities.get(entityId);
    if (entityId === null) owner = editLists(owner, edits);
    else if (records) entities.set(entityId, editLists(records, edits));
  }
  return { entities: [...entities.values()], owner };
}
