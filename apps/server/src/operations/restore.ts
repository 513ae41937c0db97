import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Config } from '../infrastructure/config';
import { migrate, openSqlite, type Database } from '../infrastructure/database';
import { backupBlobs, backupDatabase, verifyBackup } from './backup-folder';
import { appliedMigrations } from './format';
import { fillEmpty, withDatabase, withInstallation } from './installation';

const REVISION_EPOCH = Date.UTC(2026, 0);
const MS_PER_REVISION = 4000;

/**
 * Devices hold revisions from after the backup. If the count resumed where the backup left it, it
 * would reach those numbers again with other contents, and the devices would be told that nothing
 * had changed. So it jumps ahead by a step that grows with the clock, faster than anyone saves.
 */
async function skipUsedRevisions(db: Database) {
  const floor = sql.lit(Math.floor((Date.now() - REVISION_EPOCH) / MS_PER_REVISION));
  await sql`update profiles set revision = max(revision, ${floor})`.execute(db);
  await sql`
    update entities
    set data = json_set(data, '$.revision', max(data ->> 'revision', ${floor}))`.execute(db);
}

/** Works on a copy of the backup's database, so the backup itself is only read. */
export async function restore(config: Config, folder: string) {
  await verifyBackup(folder);
  const scratch = await mkdtemp(join(tmpdir(), 'entity-book-restore-'));
  try {
    await writeFile(backupDatabase(scratch), createReadStream(backupDatabase(folder)));
    return await withDatabase(openSqlite(backupDatabase(scratch)), async (db) => {
      await appliedMigrations(db);
      await migrate(db);
      await skipUsedRevisions(db);
      const source = { db, isPostgres: false, blobs: backupBlobs(folder) };
      return withInstallation(config, (target) => fillEmpty(target, source));
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
