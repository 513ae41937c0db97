import { sql } from 'kysely';
import type { BlobStore } from '../infrastructure/blobs';
import type { Config } from '../infrastructure/config';
import { migrate, openDatabase, type Database } from '../infrastructure/database';
import { openBlobStore } from '../services';
import { copyRows, type Store } from './copy-rows';
import { appliedMigrations } from './format';

export interface Copied {
  accounts: number;
  files: number;
  /** Files that a document names but the storage does not have. */
  missingFiles: string[];
}

export interface Installation extends Store {
  blobs: BlobStore;
}

export async function withDatabase<Result>(db: Database, use: (db: Database) => Promise<Result>) {
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}

export async function withInstallation<Result>(
  config: Config,
  use: (installation: Installation) => Promise<Result>,
) {
  const blobs = await openBlobStore(config);
  const isPostgres = config.DATABASE_URL !== undefined;
  return withDatabase(openDatabase(config), (db) => use({ db, blobs, isPostgres }));
}

export async function countAccounts(db: Database) {
  const { count } = await db
    .selectFrom('profiles')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The blobs that documents name, and those of uploads that are about to become documents. */
export async function fileKeysIn(sqlite: Database) {
  const { rows } = await sql<{ key: string }>`
    select data ->> 'storagePath' as key from documents
    union select storage_path from uploads where stored_at is not null`.execute(sqlite);
  return rows.map(({ key }) => key);
}

async function has(blobs: BlobStore, key: string) {
  const blob = await blobs.get(key);
  blob?.body.destroy();
  return blob !== null;
}

/** Blobs never change, so those that `target` has are skipped. Returns the keys that neither has. */
export async function copyFiles(keys: string[], source: BlobStore, target: BlobStore) {
  const missing: string[] = [];
  for (const key of keys) {
    if (await has(target, key)) continue;
    const blob = await source.get(key);
    if (blob) await target.put(key, blob.body, blob.size);
    else missing.push(key);
  }
  return missing;
}

/** Files go first and rows last, in one transaction, so an interrupted run can be repeated. */
export async function fillEmpty(target: Installation, source: Installation): Promise<Copied> {
  const isNew = (await appliedMigrations(target.db)).length === 0;
  if (!isNew && (await countAccounts(target.db)) > 0) {
    const place = target.isPostgres ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`${place} already holds accounts, so nothing was changed. Name an empty one.`);
  }
  await migrate(target.db);
  const keys = await fileKeysIn(source.db);
  const missingFiles = await copyFiles(keys, source.blobs, target.blobs);
  await copyRows(source, target, { except: ['rate_limits', 'sign_in_links'] });
  const accounts = await countAccounts(target.db);
  return { accounts, files: keys.length - missingFiles.length, missingFiles };
}
