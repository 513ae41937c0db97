import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate, MIGRATIONS, openSqlite } from '.';
import { recordTables } from '../../records';

const rowsOf = async (db, query) => (await query.execute(db)).rows;

test('the migrations give every record type its table, and every reference its key', async () => {
  const db = openSqlite(':memory:');
  await migrate(db);
  const migrated = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'shape')) continue;
    const keys = await rowsOf(db, sql`select * from pragma_foreign_key_list(${name})`);
    const links = keys.filter((key) => key.from !== 'owner_id');
    migrated[name] = Object.fromEntries(links.map((key) => [key.from, key.table]));
  }
  const described = Object.values(recordTables).map(({ name, columns }) => [
    name,
    Object.fromEntries(columns.map((link) => [link.column, recordTables[link.to].name])),
  ]);
  expect(migrated, 'A new record type or reference needs a new migration').toEqual(
    Object.fromEntries(described),
  );
});

test('a migration that fails leaves the database as it was', async () => {
  const db = openSqlite(':memory:');
  await migrate(db);
  const tables = await db.introspection.getTables();
  const failing = {
    async up({ schema }) {
      await schema.dropTable('history').execute();
      throw new Error('Stopped halfway');
    },
  };
  await expect(migrate(db, { ...MIGRATIONS, '9999-failing': failing })).rejects.toThrow('halfway');
  expect(await db.introspection.getTables()).toEqual(tables);
});
