import {
  RECORD_NAMES,
  recordTypes,
  type EntityRecords,
  type HistoryEntry,
  type OwnerRows,
} from '@entitybook/core/records';
import { compact, isEqual } from 'es-toolkit';
import {
  fromBase64,
  fromUtf8,
  KEY_BYTES,
  randomBytes,
  seal,
  toBase64,
  toUtf8,
  unseal,
} from '../crypto';
import { secrets, shelf } from '../storage';
import { NO_RECORDS, useRecords, type RecordsState } from './state';

interface OwnerFile extends Pick<RecordsState, 'profile' | 'revision' | 'entityRevisions'> {
  owner: OwnerRows;
  entityIds: string[];
}

interface EntityFile {
  records: EntityRecords;
  history: readonly HistoryEntry[];
  revision?: number;
}

const OWNER_FILE = 'owner';

// Bound into each file, so rows cached by a release with other fields are fetched again, not misread.
const LAYOUT = RECORD_NAMES.map(
  (name) => `${name}:${Object.keys(recordTypes[name].rowSchema.shape)}`,
).join(';');

const keyName = (accountId: string) => `cache-key.${accountId}`;

async function loadKey(accountId: string) {
  const stored = await secrets.get(keyName(accountId));
  if (stored) return fromBase64(stored);
  const key = randomBytes(KEY_BYTES);
  await shelf.clear();
  await secrets.set(keyName(accountId), toBase64(key));
  return key;
}

/** A file that is damaged or unreadable counts as missing: the server has the records. */
async function readFile<Content>(key: Uint8Array, name: string) {
  try {
    const sealed = await shelf.read(name);
    return sealed && (JSON.parse(fromUtf8(await unseal(key, sealed, name + LAYOUT))) as Content);
  } catch {
    return undefined;
  }
}

async function writeFile(key: Uint8Array, name: string, content: OwnerFile | EntityFile) {
  await shelf.write(name, await seal(key, toUtf8(JSON.stringify(content)), name + LAYOUT));
}

async function readState(key: Uint8Array): Promise<RecordsState> {
  const index = await readFile<OwnerFile>(key, OWNER_FILE);
  if (!index) return NO_RECORDS;
  const files = compact(
    await Promise.all(index.entityIds.map((id) => readFile<EntityFile>(key, id))),
  );
  const entityRevisions = Object.fromEntries(
    files.flatMap(({ records, revision }) =>
      revision === undefined ? [] : [[records.entity.id, revision]],
    ),
  );
  return {
    profile: index.profile,
    portfolio: { owner: index.owner, entities: files.map((file) => file.records) },
    history: Object.fromEntries(files.map((file) => [file.records.entity.id, file.history])),
    revision: isEqual(entityRevisions, index.entityRevisions) ? index.revision : null,
    entityRevisions,
  };
}

async function writeDifferences(key: Uint8Array, written: RecordsState, state: RecordsState) {
  const { profile, revision, entityRevisions, portfolio, history } = state;
  const before = new Map(written.portfolio.entities.map((records) => [records.entity.id, records]));
  for (const records of portfolio.entities) {
    const { id } = records.entity;
    const unchanged =
      before.get(id) === records && written.entityRevisions[id] === entityRevisions[id];
    if (!unchanged)
      await writeFile(key, id, {
        records,
        history: history[id] ?? [],
        revision: entityRevisions[id],
      });
    before.delete(id);
  }
  for (const deletedId of before.keys()) await shelf.remove(deletedId);
  const entityIds = portfolio.entities.map((records) => records.entity.id);
  await writeFile(key, OWNER_FILE, {
    profile,
    revision,
    entityRevisions,
    owner: portfolio.owner,
    entityIds,
  });
}

let stopWriting = () => {};
let writes = Promise.resolve();

function closeCache() {
  stopWriting();
  return writes;
}

/** Fills the store from the device's encrypted copy, and keeps that copy current from then on. */
export async function openCache(accountId: string) {
  await closeCache();
  const key = await loadKey(accountId);
  let written = await readState(key);
  useRecords.setState(written);
  const writeLatest = async () => {
    const state = useRecords.getState();
    if (state === written) return;
    await writeDifferences(key, written, state);
    written = state;
  };
  // A write that fails, on a full disk say, is made again with the next change.
  stopWriting = useRecords.subscribe(() => (writes = writes.then(writeLatest).catch(() => {})));
}

export async function wipeCache(accountId: string) {
  await closeCache();
  useRecords.setState(NO_RECORDS);
  await secrets.remove(keyName(accountId));
  await shelf.clear();
}
