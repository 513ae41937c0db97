import { sql } from 'kysely';
import type { Config } from '../infrastructure/config';
import { migrate, type Database } from '../infrastructure/database';
import { requireSqliteFile } from './format';
import { fillEmpty, withInstallation } from './installation';
import { prepareUpgrade } from './upgrade';

/** Keeps every other process out until `db` is closed, so that no write is left behind. */
async function lockOthersOut(db: Database) {
  await sql`pragma busy_timeout = 0`.execute(db);
  await sql`pragma locking_mode = exclusive`.execute(db);
  await sql`begin exclusive`.execute(db).catch((cause: unknown) => {
    throw new Error('The SQLite database is in use. Stop the server, then move it.', { cause });
  });
  await sql`commit`.execute(db);
}

/** Copies the installation in `DATA_DIR` to where the settings now point. It deletes nothing. */
export async function moveToPostgres(config: Config) {
  if (!config.DATABASE_URL) {
    throw new Error(
      'Set DATABASE_URL, and the S3 settings if the files move too, to say where to.',
    );
  }
  requireSqliteFile(config.DATA_DIR);
  const local = { ...config, DATABASE_URL: undefined, S3_BUCKET: undefined };
  await prepareUpgrade(local);
  return withInstallation(local, async (source) => {
    await lockOthersOut(source.db);
    await migrate(source.db);
    return withInstallation(config, (target) => fillEmpty(target, source));
  });
}
