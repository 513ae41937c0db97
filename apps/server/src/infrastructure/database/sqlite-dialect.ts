import type Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

const STATEMENTS_KEPT = 500;
const LONGEST_KEPT = 8_000;

/** Preparing a short query costs more than running it. */
function keepingStatements(database: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql: string) {
      const kept = statements.get(sql);
      if (kept) return kept;
      if (statements.size >= STATEMENTS_KEPT) statements.clear();
      const statement = database.prepare(sql);
      // A bulk statement is large, and seldom comes twice at the same length.
      if (sql.length <= LONGEST_KEPT) statements.set(sql, statement);
      return statement;
    },
  };
}

/** SQLite can roll a schema change back, but Kysely migrates in a transaction only if told so. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Driver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: keepingStatements(database) });
  }

  /** On a full disk SQLite rolls back by itself, and a second try would hide that error. */
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

export const sqliteDialect = (database: Sqlite.Database): Dialect => ({
  createAdapter: () => new Adapter(),
  createDriver: () => new Driver(database),
  createIntrospector: (db) => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
