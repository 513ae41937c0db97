import {
  ENTITY_RECORD_NAMES,
  OWNER_RECORD_NAMES,
  type Portfolio,
  type RecordName,
  type Row,
} from '@entitybook/core/records';
import type { Database } from '../infrastructure/database';
import { notFound } from '../infrastructure/http';
import { typeOf } from './layout';
import { RowStorage } from './storage';

/** Throws a 404 for a row that is missing or another owner's. */
export async function readRow<Name extends RecordName>(
  db: Database,
  ownerId: string,
  type: Name,
  id: string,
) {
  const [row] = await new RowStorage(db, ownerId).find(type, [id]);
  if (!row) throw notFound(typeOf(type).label);
  return row as Row<Name>;
}

/** Call it in a snapshot, or a write may land between its queries. */
export async function readPortfolio(db: Database, ownerId: string) {
  const storage = new RowStorage(db, ownerId);
  async function listsOf(types: RecordName[], home: string | null) {
    const lists = [...(await storage.listJson(types, home))];
    return Object.fromEntries(lists.map(([type, rows]) => [type, rows.map((r) => JSON.parse(r))]));
  }
  const entities = [];
  for (const entity of await storage.list('entities')) {
    entities.push({ entity, ...(await listsOf(ENTITY_RECORD_NAMES, entity.id)) });
  }
  return { entities, owner: await listsOf(OWNER_RECORD_NAMES, null) } as unknown as Portfolio;
}
