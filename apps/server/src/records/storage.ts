import type { RecordName } from '@entitybook/core/records';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../infrastructure/database';
import { recordTables, targetsOf, typeOf, type AnyRow, type Values } from './layout';

/** `data` is the whole row as JSON. The other columns repeat what the database must see of it. */
interface StoredRow {
  owner_id: string;
  id: string;
  position: number;
  shape: string;
  data: string;
  [link: `${string}_id${string}`]: string | null;
}

type Stored = Pick<StoredRow, 'shape' | 'data'>;

const tablesOf = (db: Database) => db as unknown as Kysely<Record<string, StoredRow>>;

/** Keeps a statement under both databases' limits on parameters. */
export function* inChunks<Item>(items: readonly Item[], size = 1_000) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** A row written by another release gets the defaults of the fields that it lacks. */
function inCurrentShape(type: RecordName, row: Values) {
  const fields = Object.entries(typeOf(type).rowSchema.shape);
  return Object.fromEntries(
    fields.map(([name, schema]) => [name, name in row ? row[name] : schema.parse(undefined)]),
  );
}

export const jsonOf = (type: RecordName, { shape, data }: Stored) =>
  shape === recordTables[type].shape
    ? data
    : JSON.stringify(inCurrentShape(type, JSON.parse(data)));

const rowOf = (type: RecordName, stored: Stored): AnyRow => JSON.parse(jsonOf(type, stored));

/** The stored rows of one owner. Every query on a record table goes through here. */
export class RowStorage {
  constructor(
    private readonly db: Database,
    private readonly ownerId: string,
  ) {}

  private from(type: RecordName) {
    return tablesOf(this.db)
      .selectFrom(recordTables[type].name)
      .where('owner_id', '=', this.ownerId);
  }

  /** `home` is an entity's id, null for the owner's own rows, or undefined for all. */
  private within(type: RecordName, home?: string | null) {
    const rows = this.from(type);
    if (home === undefined) return rows;
    if (typeOf(type).scope === 'owner') return home === null ? rows : rows.where(sql.lit(false));
    return rows.where('entity_id', home === null ? 'is' : '=', home);
  }

  async find(type: RecordName, values: readonly string[], column = 'id') {
    const found: AnyRow[][] = [];
    for (const chunk of inChunks(values)) {
      const query = this.from(type).select(['shape', 'data']).where(sql.ref(column), 'in', chunk);
      found.push((await query.execute()).map((stored) => rowOf(type, stored)));
    }
    return found.flat();
  }

  /** The rows of each type as JSON texts, in the order of creation, read in one query. */
  async listJson(types: readonly RecordName[], home?: string | null) {
    const lists = new Map(types.map((type) => [type, [] as string[]]));
    const [first, ...others] = types.map((type) =>
      this.within(type, home).select([sql.lit(type).as('type'), 'position', 'shape', 'data']),
    );
    const all = others.reduce((union, next) => union!.unionAll(next), first);
    for (const stored of (await all?.orderBy('position').execute()) ?? []) {
      lists.get(stored.type)!.push(jsonOf(stored.type, stored));
    }
    return lists;
  }

  async lists(types: readonly RecordName[], home?: string | null) {
    const lists = [...(await this.listJson(types, home))];
    return new Map(lists.map(([type, rows]) => [type, rows.map((r): AnyRow => JSON.parse(r))]));
  }

  async list(type: RecordName, home?: string | null) {
    return (await this.lists([type], home)).get(type)!;
  }

  page(type: RecordName, page: { entityId?: string; after: number; limit: number }) {
    return this.within(type, page.entityId)
      .select(['position', 'shape', 'data'])
      .where('position', '>', page.after)
      .orderBy('position')
      .limit(page.limit)
      .execute();
  }

  async count(type: RecordName, home: string | null) {
    const counted = this.within(type, home).select((row) => row.fn.countAll<number>().as('count'));
    return (await counted.executeTakeFirstOrThrow()).count;
  }

  /** Adds or replaces rows. One that exists keeps its position. */
  async save(type: RecordName, rows: { row: AnyRow; position: number }[]) {
    const { name, columns, shape } = recordTables[type];
    const replaced = ['shape', 'data', ...columns.map((link) => link.column)];
    const updates = Object.fromEntries(replaced.map((c) => [c, sql.ref<never>(`excluded.${c}`)]));
    for (const chunk of inChunks(rows)) {
      const values = chunk.map(({ row, position }) => ({
        owner_id: this.ownerId,
        id: row.id,
        position,
        shape,
        data: JSON.stringify(row),
        ...Object.fromEntries(columns.map((c) => [c.column, targetsOf(row, c)[0] ?? null])),
      }));
      await tablesOf(this.db)
        .insertInto(name)
        .values(values)
        .onConflict((conflict) => conflict.columns(['owner_id', 'id']).doUpdateSet(updates))
        .execute();
    }
  }

  async remove(type: RecordName, ids: readonly string[]) {
    for (const chunk of inChunks(ids)) {
      await tablesOf(this.db)
        .deleteFrom(recordTables[type].name)
        .where('owner_id', '=', this.ownerId)
        .where('id', 'in', chunk)
        .execute();
    }
  }
}
