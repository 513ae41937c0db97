import type { RecordName, Row } from '@entitybook/core/records';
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
