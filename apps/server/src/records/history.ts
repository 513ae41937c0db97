import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { RECENT_HISTORY_LENGTH, type HistoryEntry } from '@entitybook/core/records';
import type { Database } from '../infrastructure/database';
import { typeOf } from './layout';
import { rulesFor } from './rules';
import { inChunks } from './storage';
import { homeOfEntry, latestOf, type Entry } from './workspace';
import type { Write } from './write';

const isEmpty = (value: unknown) =>
  value === null || value === false || (Array.isArray(value) && value.length === 0);

export function describeEdit(write: Write, entry: Entry): HistoryEntry {
  const { type, id, before, after } = entry;
  const { fieldsSchema, title } = typeOf(type);
  const unlogged: string[] = rulesFor(write.features, type).flatMap((r) => r.unlogged ?? []);
  const changes = Object.keys(fieldsSchema.shape)
    .filter((field) => field !== 'entityId' && !unlogged.includes(field))
    .map((field) => ({ field, from: before?.[field] ?? null, to: after?.[field] ?? null }))
    .filter(({ from, to }) =>
      before && after ? !isDeepStrictEqual(from, to) : !isEmpty(from ?? to),
    );
  return {
    id: randomUUID(),
    entityId: homeOfEntry(entry)!,
    at: write.now.toISOString(),
    action: !before ? 'created' : after ? 'updated' : 'deleted',
    type,
    recordId: id,
    title: title(latestOf(entry)),
    changes,
  };
}

export async function appendHistory(write: Write, entries: HistoryEntry[], firstPosition: number) {
  const rows = entries.map((entry, index) => ({
    owner_id: write.owner.id,
    entity_id: entry.entityId,
    position: firstPosition + index,
    data: JSON.stringify(entry),
  }));
  for (const chunk of inChunks(rows)) await write.db.insertInto('history').values(chunk).execute();
}

/** An entity's history, newest first. Each `data` is a `HistoryEntry` as JSON. */
export const historyOf = (db: Database, ownerId: string, entityId: string) =>
  db
    .selectFrom('history')
    .select(['position', 'data'])
    .where('owner_id', '=', ownerId)
    .where('entity_id', '=', entityId)
    .orderBy('position', 'desc');

export function newestOfEachEntity(oldestFirst: HistoryEntry[]) {
  const counts = new Map<string, number>();
  return oldestFirst.toReversed().filter(({ entityId }) => {
    const count = (counts.get(entityId) ?? 0) + 1;
    counts.set(entityId, count);
    return count <= RECENT_HISTORY_LENGTH;
  });
}
