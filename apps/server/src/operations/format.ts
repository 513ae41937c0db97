import { existsSync } from 'node:fs';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { MIGRATIONS, sqlitePath, type Database } from '../infrastructure/database';

/** The names of the migrations that a database has had. Throws if a later release wrote it. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];

  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  const applied = rows.map(({ name }) => name);
  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new Error(
      `A newer release wrote this database (format ${unknown}), so it was left untouched. Upgrade Entity Book to open it.`,
    );
  }
  return applied;
}

/** Opening SQLite creates it, which would turn a mistyped folder into an empty success. */
export function requireSqliteFile(dataDir: string) {
  if (!existsSync(sqlitePath(dataDir)))
    throw new Error(`There are no records in ${dataDir}. Check DATA_DIR.`);
}
