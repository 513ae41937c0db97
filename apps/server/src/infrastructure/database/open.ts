import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { sqliteDialect } from './sqlite-dialect';
import type { Database } from './tables';

export const sqlitePath = (dataDir: string) => join(dataDir, 'entitybook.sqlite');

export function openSqlite(path: string): Database {
  const database = new Sqlite(path);
  // Before WAL is switched on, since the log takes its mode from the database file.
  if (!database.memory) chmodSync(path, 0o600);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new Kysely({ dialect: sqliteDialect(database) });
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5_000 });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openDatabase(settings: { DATA_DIR: string; DATABASE_URL?: string }): Database {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(sqlitePath(settings.DATA_DIR));
}

/** Runs several reads against one state of the database. */
export const inSnapshot = <Result>(db: Database, read: (snapshot: Database) => Promise<Result>) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);
