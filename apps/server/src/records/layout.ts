import { createHash } from 'node:crypto';
import type { Reference, RecordScope, Violation } from '@entitybook/core/common';
import { RECORD_NAMES, recordTypes, type RecordName, type Row } from '@entitybook/core/records';
import { z } from 'zod';

export type Values = Record<string, unknown>;
/** A row of any type, as the code that serves every type sees it. */
export type AnyRow = Row & Values & { entityId?: string | null };

interface AnyRecordType {
  label: string;
  scope: RecordScope;
  references: Reference[];
  fieldsSchema: z.ZodObject<Record<string, z.ZodType>>;
  rowSchema: z.ZodObject<Record<string, z.ZodType>>;
  complete?(fields: Values): Values;
  check?(fields: Values): Violation[];
  title(fields: Values): string;
}

export const typeOf = (name: RecordName) => recordTypes[name] as unknown as AnyRecordType;

/** A reference, with the column that lets the database enforce it. A list of ids has none. */
export interface Link extends Reference {
  from: RecordName;
  to: RecordName;
  column: string | null;
}

export const separateWords = (name: string, separator: string) =>
  name.replace(/[A-Z]/g, (capital) => separator + capital.toLowerCase());

function holdsList(schema: z.core.$ZodType): boolean {
  if (schema instanceof z.ZodPipe) return holdsList(schema.out);
  const { def } = schema._zod;
  return 'innerType' in def ? holdsList(def.innerType as z.ZodType) : def.type === 'array';
}

function linksFrom(from: RecordName): Link[] {
  const { scope, references, rowSchema } = typeOf(from);
  const home: Reference = { field: 'entityId', to: 'entities', onDelete: 'cascade' };
  return [...(scope === 'owner' ? [] : [home]), ...references].map((reference) => {
    const { field, to, when } = reference;
    const column = separateWords(when ? `${field}_${to}` : field, '_');
    const isList = holdsList(rowSchema.shape[field]!);
    return { ...reference, from, to: to as RecordName, column: isList ? null : column };
  });
}

function describeTable(type: RecordName) {
  const links = linksFrom(type);
  const fieldNames = Object.keys(typeOf(type).rowSchema.shape).sort();
  return {
    name: separateWords(type, '_'),
    links,
    columns: links.filter((link): link is Link & { column: string } => link.column !== null),
    /** Stored with each row, to tell one that was written before a field was added or removed. */
    shape: createHash('sha256').update(fieldNames.join()).digest('hex').slice(0, 8),
  };
}

export const recordTables = Object.fromEntries(
  RECORD_NAMES.map((type) => [type, describeTable(type)]),
) as Record<RecordName, ReturnType<typeof describeTable>>;

const ALL_LINKS = RECORD_NAMES.flatMap((type) => recordTables[type].links);

export const linksTo = (type: RecordName) => ALL_LINKS.filter((link) => link.to === type);

/** The ids that a row points at through one link. */
export function targetsOf(row: Values, { field, when }: Link): string[] {
  const value = row[field] as string | string[] | null | undefined;
  if (value == null || (when && row[when.field] !== when.equals)) return [];
  return Array.isArray(value) ? value : [value];
}
