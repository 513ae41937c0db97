import { field, groupBy } from '@entitybook/core/common';
import type { Fields, RecordName } from '@entitybook/core/records';
import { Problem } from '../infrastructure/http';
import { recordTables, typeOf, type Values } from './layout';
import { rulesFor } from './rules';
import type { Entry } from './workspace';
import type { Write } from './write';

/** A `Change` as it arrives: its fields are not yet known to be valid. */
interface RequestedChange {
  op: 'create' | 'update' | 'delete';
  type: RecordName;
  id: string;
  version?: number;
  fields?: Values;
}

const idSchema = field.id();

export const isCreatedByOwnRoute = (features: Write['features'], type: RecordName) =>
  rulesFor(features, type).some((rules) => rules.createdByOwnRoute);

function staleVersion(type: RecordName) {
  const detail = `This ${typeOf(type).label} was changed elsewhere after you opened it.`;
  return new Problem(409, 'stale_version', detail);
}

const isStale = ({ before }: Entry, { version }: RequestedChange) =>
  before !== null && version !== undefined && version !== before.version;

export async function applyChange(write: Write, change: RequestedChange) {
  const { op, type, id } = change;
  const fields = (change.fields ?? {}) as Partial<Fields>;
  if (op === 'create') {
    if (!isCreatedByOwnRoute(write.features, type)) return write.create(type, fields, { id });
    const detail = `A ${typeOf(type).label} is added through its own route.`;
    throw new Problem(422, 'own_route', detail);
  }
  if (isStale(await write.workspace.entry(type, id), change)) throw staleVersion(type);
  return op === 'update' ? write.update(type, id, fields) : write.remove(type, id);
}

/** A batch may be sent again after a lost reply, so a step that is already done succeeds. */
async function applyRepeatably(write: Write, change: RequestedChange, entry: Entry) {
  if (change.op === 'delete' && !entry.after) return;
  if (change.op !== 'update' || !isStale(entry, change)) return applyChange(write, change);
  await applyChange(write, { ...change, version: undefined });
  if (entry.after !== entry.before) throw staleVersion(change.type);
}

/** Reads in bulk what the changes would otherwise read row by row. */
async function preload({ workspace }: Write, changes: RequestedChange[]) {
  for (const [type, ofType] of groupBy(changes, (change) => change.type)) {
    const ids = ofType.map((change) => change.id);
    await workspace.load(type, ids);
    for (const link of recordTables[type].links.filter(({ givesEntity }) => givesEntity)) {
      const targets = ofType.flatMap((c) => idSchema.safeParse(c.fields?.[link.field]).data ?? []);
      await workspace.load(link.to, targets);
    }
  }
}

export async function applyChanges(write: Write, changes: RequestedChange[]) {
  await preload(write, changes);
  for (const [index, change] of changes.entries()) {
    const entry = write.workspace.loaded(change.type, change.id);
    entry.change = index;
    try {
      await applyRepeatably(write, change, entry);
    } catch (error) {
      if (error instanceof Problem) error.particulars.change = index;
      throw error;
    }
  }
}
