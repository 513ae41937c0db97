import {
  applyEdits,
  RECENT_HISTORY_LENGTH,
  type Change,
  type ChangeResult,
  type EntityRecords,
  type HistoryEntry,
  type OwnerRows,
} from '@entitybook/core/records';
import { isEqual, limitAsync, uniqBy } from 'es-toolkit';
import { api, ApiError, currentSession, setOffline } from '../api';
import { useRecords, type RecordsState } from './state';

const ENTITIES_FETCHED_AT_ONCE = 6;
const IMPORT_TIMEOUT_MS = 120_000;
const NOT_MODIFIED = 304;

const fetchEntity = limitAsync(async (id: string) => {
  try {
    const { data } = await api.getEntityRecords({ path: { id } });
    return data as unknown as EntityRecords & { history: HistoryEntry[] };
  } catch (failure) {
    // Deleted since it was listed.
    if (failure instanceof ApiError && failure.status === 404) return null;
    throw failure;
  }
}, ENTITIES_FETCHED_AT_ONCE);

/** The server's records, reusing what has not changed; null when nothing has. */
async function fetchNewer(known: RecordsState): Promise<RecordsState | null> {
  const { status, data } = await api.getOwnerRecords({
    headers: known.revision === null ? {} : { 'If-None-Match': `"${known.revision}"` },
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (status === NOT_MODIFIED) return null;

  const kept = new Map(known.portfolio.entities.map((records) => [records.entity.id, records]));
  const history: RecordsState['history'] = {};
  const entityRevisions: RecordsState['entityRevisions'] = {};
  const entities = await Promise.all(
    data.entities.map(async ({ id, revision }) => {
      if (known.entityRevisions[id] === revision) {
        history[id] = known.history[id] ?? [];
        entityRevisions[id] = revision;
        return kept.get(id)!;
      }
      const fetched = await fetchEntity(id);
      if (!fetched) return [];
      const { history: entries, ...records } = fetched;
      history[id] = entries;
      entityRevisions[id] = records.entity.revision;
      return records;
    }),
  );
  const owner = isEqual(data.rows, known.portfolio.owner)
    ? known.portfolio.owner
    : (data.rows as unknown as OwnerRows);
  return {
    profile: data.profile,
    portfolio: { entities: entities.flat(), owner },
    history,
    revision: data.revision,
    entityRevisions,
  };
}

async function catchUp() {
  while (currentSession()?.tokens) {
    const known = useRecords.getState();
    const newer = await fetchNewer(known);
    // A write or a sign-out happened meanwhile, so this answer may be older than the store.
    if (useRecords.getState() !== known) continue;
    if (newer && newer.profile?.id !== currentSession()?.accountId) continue;
    if (newer) useRecords.setState(newer);
    return setOffline(false);
  }
}

let running: Promise<void> = Promise.resolve();
let waiting: Promise<void> | null = null;

/** Brings the store up to date with the server as it is now. It never rejects: it goes offline. */
export function refresh(): Promise<void> {
  return (waiting ??= running.then(() => {
    waiting = null;
    running = catchUp().catch(() => setOffline(true));
    return running;
  }));
}

function afterWrite(known: RecordsState, result: ChangeResult): RecordsState {
  const history = { ...known.history };
  const entityRevisions = { ...known.entityRevisions };
  for (const [id, revision] of Object.entries(result.entityRevisions)) {
    // A gap in the revisions is another device's write, which the store does not have yet.
    if (entityRevisions[id] === revision - 1) entityRevisions[id] = revision;
    else delete entityRevisions[id];
    const entries = [
      ...result.history.filter((entry) => entry.entityId === id),
      ...(history[id] ?? []),
    ];
    history[id] = uniqBy(entries, (entry) => entry.id).slice(0, RECENT_HISTORY_LENGTH);
  }
  for (const { type, id } of result.removed) {
    if (type !== 'entities') continue;
    delete history[id];
    delete entityRevisions[id];
  }
  const portfolio = applyEdits(known.portfolio, result);
  const inStep =
    known.revision === result.revision - 1 &&
    portfolio.entities.every(({ entity }) => entity.id in entityRevisions);
  return {
    ...known,
    portfolio,
    history,
    entityRevisions,
    revision: inStep ? result.revision : null,
  };
}

async function write(send: () => Promise<{ data: unknown }>) {
  const accountId = currentSession()?.accountId;
  const result = (await send()).data as ChangeResult;
  if (currentSession()?.accountId !== accountId) return result;
  useRecords.setState(afterWrite(useRecords.getState(), result));
  if (useRecords.getState().revision === null) void refresh();
  return result;
}

/** Saves all the changes or none, and updates the store from the reply. Rejects with an `ApiError`. */
export const saveChanges = (changes: Change[]) =>
  write(() => api.saveChanges({ body: { changes } }));

/** The same for a large batch. */
export const saveImport = (changes: Change[], onProgress?: (fraction: number) => void) =>
  write(() =>
    api.saveImport({
      body: { changes },
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    }),
  );
