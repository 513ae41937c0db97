import type { Kysely } from 'kysely';

/** Each column that holds another row's id, with the table of that row. */
type Links = Record<string, string>;

/**
 * Creates the table of one record type. Released migrations call this, so what it creates must
 * not change. Links are checked at commit, which lets a batch be stored in any order.
 */
export async function createRecordTable(db: Kysely<unknown>, name: string, links: Links) {
  let table = db.schema
    .createTable(name)
    .addColumn('owner_id', 'text', (c) => c.notNull().references('profiles.id').onDelete('cascade'))
    .addColumn('id', 'text', (c) => c.notNull())
    .addColumn('position', 'bigint', (c) => c.notNull())
    .addColumn('shape', 'text', (c) => c.notNull())
    .addColumn('data', 'text', (c) => c.notNull())
    .addPrimaryKeyConstraint(`${name}_key`, ['owner_id', 'id']);
  for (const [column, target] of Object.entries(links)) {
    table = table
      .addColumn(column, 'text')
      .addForeignKeyConstraint(
        `${name}_${column}_link`,
        ['owner_id', column],
        target,
        ['owner_id', 'id'],
        (key) =>
          key
            .onDelete(column === 'entity_id' ? 'cascade' : 'no action')
            .deferrable()
            .initiallyDeferred(),
      ) as typeof table;
  }
  await table.execute();

  // The owner comes second, or PostgreSQL may pick these for a look-up by primary key.
  for (const column of Object.keys(links)) {
    await db.schema
      .createIndex(`${name}_by_${column}`)
      .on(name)
      .columns([column, 'owner_id', 'position'])
      .execute();
  }
}
