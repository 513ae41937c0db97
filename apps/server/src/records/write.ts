import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { localDateOf } from '@entitybook/core/common';
import {
  ENTITY_RECORD_NAMES,
  homeOf,
  type EntityRecords,
  type Fields,
  type HistoryEntry,
  type RecordName,
  type Row,
} from '@entitybook/core/records';
import type { BlobStore } from '../infrastructure/blobs';
import type { Database, ProfileRow } from '../infrastructure/database';
import { malformed, notFound, Problem, refuseViolations } from '../infrastructure/http';
import { recordTables, targetsOf, typeOf, type AnyRow, type Values } from './layout';
import { missingTarget } from './references';
import { rulesFor, type WriteRules } from './rules';
import type { Entry, Workspace } from './workspace';

type CommittedTask = (stores: { db: Database; blobs: BlobStore }) => Promise<void>;

/** One transaction on one owner's records. Reads see its own edits; all are stored at its end. */
export class Write {
  /**
   * Set to restore an archive. Its history is stored in place of this write's own, no follow-up
   * runs, since the archive holds what they made, and the plan blocks nothing.
   */
  restoredHistory: HistoryEntry[] | null = null;
  readonly committed: CommittedTask[] = [];

  constructor(
    /** The transaction. On SQLite, using `services.db` during a write would wait for ever. */
    readonly db: Database,
    readonly owner: ProfileRow,
    readonly now: Date,
    readonly workspace: Workspace,
    readonly features: readonly WriteRules[],
  ) {}

  /** By the server's clock, which may be a day off the user's. */
  get today() {
    return localDateOf(this.now);
  }

  async find<Name extends RecordName>(type: Name, id: string) {
    return (await this.workspace.entry(type, id)).after as Row<Name> | null;
  }

  /** The rows of one entity, the owner's own with null, or else all. */
  async list<Name extends RecordName>(type: Name, entityId?: string | null) {
    const [rows] = await this.workspace.list([type], entityId);
    return rows as Row<Name>[];
  }

  async entityRecords(entityId: string): Promise<EntityRecords> {
    const entity = await this.find('entities', entityId);
    if (!entity) throw notFound('entity');
    const lists = await this.workspace.list(ENTITY_RECORD_NAMES, entityId);
    const byType = ENTITY_RECORD_NAMES.map((type, index) => [type, lists[index]]);
    return { entity, ...Object.fromEntries(byType) };
  }

  /** `set` gives what no request may: the id, `serverFields`, or a restored `createdAt`. */
  async create<Name extends RecordName>(
    type: Name,
    fields: Partial<Fields<Name>>,
    set: Partial<Row<Name>> = {},
  ) {
    const { id = randomUUID() } = set as Partial<Row>;
    const entry = await this.workspace.entry(type, id);
    // A repeated create: the first reply was lost. The user may have corrected the form since,
    // so its values count, unless the row has been edited in the meantime.
    if (entry.after && entry.after.version > 1) this.workspace.set(entry, entry.after);
    else await this.save(entry, fields, set);
    return entry.after as Row<Name>;
  }

  async update<Name extends RecordName>(
    type: Name,
    id: string,
    fields: Partial<Fields<Name>>,
    set: Partial<Row<Name>> = {},
  ) {
    const entry = await this.existing(type, id);
    await this.save(entry, { ...entry.after, ...withoutUndefined(fields) }, set);
    return entry.after as Row<Name>;
  }

  async remove(type: RecordName, id: string) {
    this.workspace.set(await this.existing(type, id), null);
  }

  /** For what cannot be rolled back. A failure is logged, and the write stands. */
  afterCommit(task: CommittedTask) {
    this.committed.push(task);
  }

  private async existing(type: RecordName, id: string) {
    const entry = await this.workspace.entry(type, id);
    if (!entry.after) throw notFound(typeOf(type).label);
    return entry;
  }

  private async save(entry: Entry, given: Values, set: Values) {
    const { type, id, before } = entry;
    const fields = await this.validFields(entry, given);
    const stamps = entry.after ?? before ?? this.newRow(type, id);
    // Several times quicker than spreading, which tells in a large import.
    const row = Object.assign({}, stamps, fields, set) as AnyRow;
    await this.inheritEntity(type, row);
    if (before && homeOf(type, before) !== homeOf(type, row)) {
      const message = `This ${typeOf(type).label} cannot be moved to another entity.`;
      throw new Problem(422, 'cannot_move', message, { errors: { entityId: message } });
    }
    this.replace(entry, row);
  }

  /** Stages a row with no validation. Saving the same values again sets off no follow-up. */
  replace(entry: Entry, row: AnyRow) {
    const next = entry.before ? this.asEditOf(entry.before, row) : row;
    this.workspace.set(entry, isDeepStrictEqual(next, entry.after) ? entry.after : next);
  }

  /** The version rises once in a write, and only if something differs. */
  private asEditOf(before: AnyRow, row: AnyRow) {
    const { version, updatedAt } = before;
    if (isDeepStrictEqual({ ...row, version, updatedAt }, before)) return before;
    return { ...row, version: version + 1, updatedAt: this.now.toISOString() };
  }

  private async validFields({ type, id, after }: Entry, given: Values) {
    const { fieldsSchema, complete, check } = typeOf(type);
    const { data, error } = fieldsSchema.safeParse(given);
    if (error) throw malformed(error);
    let fields = complete?.(data) ?? data;
    for (const { adjust } of rulesFor(this.features, type)) {
      if (adjust) fields = await adjust(fields as Fields, { id, before: after, write: this });
    }
    refuseViolations(check?.(fields) ?? []);
    return fields;
  }

  private newRow(type: RecordName, id: string) {
    const at = this.now.toISOString();
    const { shape } = typeOf(type).rowSchema;
    return {
      id,
      version: 1,
      createdAt: at,
      updatedAt: at,
      ...('ownerId' in shape && { ownerId: this.owner.id }),
      ...('entityId' in shape && { entityId: null }),
      ...(type === 'entities' && { revision: 0 }),
    };
  }

  private async inheritEntity(type: RecordName, row: AnyRow) {
    for (const link of recordTables[type].links) {
      const [targetId] = link.givesEntity ? targetsOf(row, link) : [];
      if (!targetId) continue;
      const target = await this.find(link.to, targetId);
      if (!target) throw missingTarget(link);
      row.entityId = homeOf(link.to, target);
    }
  }
}

const withoutUndefined = (fields: Values) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
