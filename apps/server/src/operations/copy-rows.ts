import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { inSnapshot, type Database } from '../infrastructure/database';

const ROWS_AT_ONCE = 500;

type AnyRow = Record<string, unknown>;
type Reader = (db: Database, table: string) => AsyncIterable<AnyRow[]>;

async function* readSqlite(db: Database, table: string) {
  for (let after = 0; ;) {
    const { rows } = await sql<AnyRow & { row_number: number }>`
      select rowid as row_number, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${ROWS_AT_ONCE}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)!.row_number;
    yield rows.map(({ row_number, ...row }) => row);
  }
}

async function* readPostgres(db: Database, table: string) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

/** Every table, each after those that it refers to, so that a new table needs no change here. */
async function tablesInOrder(sqlite: Database) {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select tables.name, links."table" as parent
    from sqlite_schema as tables left join pragma_foreign_key_list(tables.name) as links
    where tables.type = 'table' and tables.name not like 'sqlite_%'`.execute(sqlite);

  const seen = new Set([DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE]);
  function withParents(table: string): string[] {
    if (seen.has(table)) return [];
    seen.add(table);
    const parents = rows.flatMap(({ name, parent }) => (name === table && parent ? parent : []));
    return [...parents.flatMap(withParents), table];
  }
  return rows.flatMap(({ name }) => withParents(name));
}

export interface Store {
  db: Database;
  isPostgres: boolean;
}

/**
 * Copies one state of `source` into `target`, whole or not at all. They have the same format, and
 * at least one of them is SQLite.
 */
export async function copyRows(source: Store, target: Store, { except = [] as string[] } = {}) {
  const tables = await tablesInOrder(source.isPostgres ? target.db : source.db);
  const read: Reader = source.isPostgres ? readPostgres : readSqlite;
  await inSnapshot(source.db, (snapshot) =>
    target.db.transaction().execute(async (transaction) => {
      for (const table of tables.filter((name) => !except.includes(name))) {
        for await (const rows of read(snapshot, table)) {
          await transaction
            .withTables<Record<string, AnyRow>>()
            .insertInto(table)
            .values(rows)
            .execute();
        }
      }
    }),
  );
}
