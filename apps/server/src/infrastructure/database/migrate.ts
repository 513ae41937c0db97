import { Migrator, type Migration } from 'kysely';
import { firstFormat } from './migrations/0001-first-format';
import type { Database } from './tables';

/** Run in the order of their names. One that has been released never changes. */
export const MIGRATIONS: Record<string, Migration> = { '0001-first-format': firstFormat };

/** All or nothing. On PostgreSQL, other processes wait for it. */
export async function migrate(db: Database, migrations = MIGRATIONS) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
