import { profileSchema } from '@entitybook/core/account';
import { field } from '@entitybook/core/common';
import {
  ENTITY_RECORD_NAMES,
  historyEntrySchema,
  OWNER_RECORD_NAMES,
  RECORD_NAMES,
  type ChangeResult,
  type RecordName,
} from '@entitybook/core/records';
import { z } from 'zod';
import { named } from '../../infrastructure/http';
import { typeOf } from '../../records';

const MOST_CHANGES = 100_000;

export const pluralName = (type: RecordName) => type[0]!.toUpperCase() + type.slice(1);

export const singularName = (type: RecordName) =>
  pluralName(type)
    .replace(/ies$/, 'y')
    .replace(/(?<=ss|x|ch)es$|s$/, '');

for (const type of RECORD_NAMES) named(singularName(type), typeOf(type).rowSchema);
named('HistoryEntry', historyEntrySchema);

const recordName = named('RecordName', z.enum(RECORD_NAMES));
const rowLists = (types: RecordName[]) =>
  Object.fromEntries(types.map((type) => [type, z.array(typeOf(type).rowSchema)]));

export const idParams = z.object({ id: field.id() });
export const version = z.int().min(1);

export const cursor = z
  .string()
  .regex(/^\d{0,16}$/, 'Not a cursor from this server')
  .optional();

export const pageOf = (item: z.ZodType) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

const change = named(
  'Change',
  z.object({
    op: z.enum(['create', 'update', 'delete']),
    type: recordName,
    id: field.id(),
    version: version.optional(),
    fields: z.record(z.string(), z.unknown()).optional(),
  }),
);

export const changesSchema = z.object({
  changes: z.array(change).min(1).max(MOST_CHANGES),
});

const savedRow = z.union(
  RECORD_NAMES.map((type) => z.object({ type: z.literal(type), row: typeOf(type).rowSchema })),
);

export const changeResultSchema = named(
  'ChangeResult',
  z.object({
    saved: z.array(named('SavedRow', savedRow)),
    removed: z.array(
      z.object({ type: recordName, id: field.id(), entityId: field.id().nullable() }),
    ),
    history: z.array(historyEntrySchema),
    revision: z.int(),
    entityRevisions: z.record(z.string(), z.int()),
  }),
) as z.ZodType as z.ZodType<ChangeResult>;

export const profileRecordsSchema = named(
  'ProfileRecords',
  z.object({
    profile: profileSchema,
    revision: z.int(),
    entities: z.array(typeOf('entities').rowSchema),
    rows: z.object(rowLists(OWNER_RECORD_NAMES)),
  }),
);

export const entityRecordsSchema = named(
  'EntityRecords',
  z.object({
    entity: typeOf('entities').rowSchema,
    ...rowLists(ENTITY_RECORD_NAMES),
    history: z.array(historyEntrySchema),
  }),
);
