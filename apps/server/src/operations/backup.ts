import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../infrastructure/config';
import { migrate, MIGRATIONS, openSqlite } from '../infrastructure/database';
import { backupBlobs, backupDatabase, finishBackup } from './backup-folder';
import { copyRows } from './copy-rows';
import { appliedMigrations, requireSqliteFile } from './format';
import {
  copyFiles,
  countAccounts,
  fileKeysIn,
  withDatabase,
  withInstallation,
  type Copied,
  type Installation,
} from './installation';

/** Restoring these would revive sign-ins that have since been ended, and half-done uploads. */
const SHORT_LIVED_TABLES = ['sessions', 'tokens', 'sign_in_links', 'rate_limits', 'uploads'];

async function snapshotRecords(source: Installation, file: string) {
  const applied = await appliedMigrations(source.db);
  if (applied.length === 0) throw new Error('There are no records at DATABASE_URL or DATA_DIR.');

  await rm(file, { force: true });
  return withDatabase(openSqlite(file), async (db) => {
    await migrate(db, Object.fromEntries(applied.map((name) => [name, MIGRATIONS[name]!])));
    await copyRows(source, { db, isPostgres: false }, { except: SHORT_LIVED_TABLES });
    await db.deleteFrom('profiles').where('deleted_at', 'is not', null).execute();
    return { accounts: await countAccounts(db), keys: await fileKeysIn(db) };
  });
}

/**
 * A document deleted after the snapshot takes its blob with it, so the snapshot is taken again
 * until it names no blob that is newly missing. A blob that stays missing is really lost.
 */
async function copyConsistently(source: Installation, folder: string) {
  const lost = new Set<string>();
  for (;;) {
    const takenAt = new Date();
    const { accounts, keys } = await snapshotRecords(source, backupDatabase(folder));
    const missingFiles = await copyFiles(keys, source.blobs, backupBlobs(folder));
    if (missingFiles.every((key) => lost.has(key))) {
      return {
        takenAt,
        accounts,
        missingFiles,
        kept: new Set(keys.filter((key) => !lost.has(key))),
      };
    }
    for (const key of missingFiles) lost.add(key);
  }
}

export async function takeBackup(source: Installation, folder: string): Promise<Copied> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    const { takenAt, accounts, missingFiles, kept } = await copyConsistently(source, folder);
    const blobs = backupBlobs(folder);
    for await (const { key } of blobs.list()) if (!kept.has(key)) await blobs.delete(key);
    await finishBackup(folder, [...kept], takenAt);
    return { accounts, files: kept.size, missingFiles };
  } catch (error) {
    for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}

export async function backUp(config: Config, folder: string) {
  if (!config.DATABASE_URL) requireSqliteFile(config.DATA_DIR);
  return withInstallation(config, (source) => takeBackup(source, folder));
}
