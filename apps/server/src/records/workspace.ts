import { homeOf, type RecordName } from '@entitybook/core/records';
import { targetsOf, type AnyRow, type Link } from './layout';
import type { RowStorage } from './storage';

/** One row in a write: as stored, and as it will be. Null where it does not exist. */
export interface Entry {
  type: RecordName;
  id: string;
  before: AnyRow | null;
  after: AnyRow | null;
  /** The index of the last change in the request that named the row. */
  change?: number;
}

export const latestOf = (entry: Entry) => (entry.after ?? entry.before)!;
export const homeOfEntry = (entry: Entry) => homeOf(entry.type, latestOf(entry));

/** The owner's rows as one write sees them: read on demand, in bulk, with its edits on top. */
export class Workspace {
  private readonly known = new Map<RecordName, Map<string, Entry>>();
  private readonly lists = new Map<string, Entry[]>();
  private readonly added = new Map<RecordName, Entry[]>();
  /** What the write named or changed, in the order that it first did. */
  readonly touched = new Set<Entry>();

  constructor(readonly storage: RowStorage) {}

  private entriesOf(type: RecordName) {
    return this.known.get(type) ?? this.known.set(type, new Map()).get(type)!;
  }

  private addedOf(type: RecordName) {
    return this.added.get(type) ?? this.added.set(type, []).get(type)!;
  }

  private remember(type: RecordName, id: string, row: AnyRow | null) {
    const entries = this.entriesOf(type);
    return entries.get(id) ?? entries.set(id, { type, id, before: row, after: row }).get(id)!;
  }

  async load(type: RecordName, ids: Iterable<string>) {
    const entries = this.entriesOf(type);
    const missing = [...new Set(ids)].filter((id) => !entries.has(id));
    for (const row of await this.storage.find(type, missing)) this.remember(type, row.id, row);
    for (const id of missing) this.remember(type, id, null);
  }

  /** For a row that `load` has read. */
  loaded(type: RecordName, id: string) {
    return this.entriesOf(type).get(id)!;
  }

  async entry(type: RecordName, id: string) {
    if (!this.entriesOf(type).has(id)) await this.load(type, [id]);
    return this.loaded(type, id);
  }

  set(entry: Entry, row: AnyRow | null) {
    if (!entry.before && !this.touched.has(entry)) this.addedOf(entry.type).push(entry);
    entry.after = row;
    this.touched.add(entry);
  }

  /** The live rows of each type, in the order of creation; `home` as for `RowStorage`. */
  async list(types: readonly RecordName[], home?: string | null): Promise<AnyRow[][]> {
    const keyOf = (type: RecordName) => `${type} ${home}`;
    const unread = types.filter((type) => !this.lists.has(keyOf(type)));
    for (const [type, rows] of await this.storage.lists(unread, home)) {
      const entries = rows.map((row) => this.remember(type, row.id, row));
      this.lists.set(keyOf(type), entries);
    }
    const isHere = ({ after }: Entry) => home === undefined || (after?.entityId ?? null) === home;
    return types.map((type) =>
      [...this.lists.get(keyOf(type))!, ...this.addedOf(type).filter(isHere)].flatMap(
        (entry) => entry.after ?? [],
      ),
    );
  }

  /** The live rows that point at any of these ids through one link. */
  async usersOf(link: Link, ids: ReadonlySet<string>): Promise<Entry[]> {
    const stored = link.column
      ? await this.storage.find(link.from, [...ids], link.column)
      : await this.storage.list(link.from);
    for (const row of stored) this.remember(link.from, row.id, row);
    return [...this.entriesOf(link.from).values()].filter(
      ({ after }) => after && targetsOf(after, link).some((id) => ids.has(id)),
    );
  }
}
