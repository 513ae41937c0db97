import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Config } from '../infrastructure/config';
import { MIGRATIONS, openDatabase } from '../infrastructure/database';
import { appliedMigrations } from './format';
import { withDatabase } from './installation';

/** A copy outlives the accounts in it, so it goes well within the 30 days promised for deletion. */
const COPY_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const copiesFolder = (dataDir: string) => join(dataDir, 'before-upgrade');

/** Refuses a newer database. If SQLite is about to be migrated, returns the path of a copy. */
export const prepareUpgrade = (config: Config) =>
  withDatabase(openDatabase(config), async (db) => {
    const applied = await appliedMigrations(db);
    const outdated = applied.length > 0 && applied.length < Object.keys(MIGRATIONS).length;
    if (config.DATABASE_URL || !outdated) return null;

    const folder = copiesFolder(config.DATA_DIR);
    const copy = join(folder, `${applied.at(-1)}.sqlite`);
    const partial = `${copy}.partial`;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(partial, '', { mode: 0o600 });
    await sql`vacuum into ${partial}`.execute(db);
    await rename(partial, copy);
    return copy;
  });

export async function removeExpiredCopies(dataDir: string, now: Date) {
  const folder = copiesFolder(dataDir);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    const { mtimeMs } = await stat(join(folder, name));
    if (now.getTime() - mtimeMs > COPY_LIFETIME_MS) await rm(join(folder, name));
  }
}
