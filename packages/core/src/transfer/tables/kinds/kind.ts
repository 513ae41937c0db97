import type { EntityRecords } from '../../../records';
import type { PlanBuilder } from '../../plan';
import type { Value } from '../cells/reading';

export const TABLE_KINDS = ['entities', 'people', 'grants', 'taxEstimates'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

type CellType =
  | 'line'
  | 'text'
  | 'date'
  | 'count'
  | 'amount'
  | 'percent'
  | 'flag'
  | 'ein'
  | 'year'
  | 'quarter'
  | 'choice';

export interface Column {
  /** The record's field of the same name, where there is one. */
  key: string;
  heading: string;
  /** Other products' headings, the closest first. */
  synonyms: string[];
  type: CellType;
  required?: true;
  /** The other spellings of each value of a choice. */
  choices?: Record<string, string[]>;
  /** The choice that stands in, with a note, for a word that is not known. */
  otherwise?: string;
  /** A first value like this shows that the heading means something else in that file. */
  notLike?: RegExp;
  /** Read when a file has it, but left off the template. */
  extra?: true;
}

/** `headings` is the template's heading, then its synonyms, separated by commas. */
export function column(
  key: string,
  type: CellType,
  headings: string,
  rest: Partial<Column> = {},
): Column {
  const [heading, ...synonyms] = headings.split(', ');
  return { key, type, heading: heading!, synonyms, ...rest };
}

/** The other spellings of each value, separated by commas. */
export const spellings = <Choice extends string>(lists: Record<Choice, string>) =>
  Object.fromEntries(
    Object.entries<string>(lists).map(([value, list]) => [value, list ? list.split(', ') : []]),
  );

/** A row's cells by field. */
export type Values = Record<string, Value | undefined>;

/** Thrown by a row that cannot be imported. */
export class RowError extends Error {}

export interface RowInFile {
  line: number;
  /** An importer completes these with what it works out. */
  values: Values;
  notes: string[];
}

export interface NewClass {
  id: string;
  name: string;
  /** The sum of its rows. */
  shares: number;
  authorized: number;
}

/** Adds one entity's rows to a plan, or the owner's for a list of entities. */
export interface Importer {
  /** Throws a `RowError`, or a `ZodError` for invalid fields. */
  add(row: RowInFile): 'new' | 'exists';
  /** Called after the last row. Gives what the rows needed and the entity lacked. */
  finish?(): { newHolders: string[]; newClasses: NewClass[] };
}

export interface ImporterSetting {
  plan: PlanBuilder;
  records: EntityRecords;
  /** The file's heading for each field that it fills. */
  headings: Record<string, string>;
  /** The user's authorized count for a new class, by its id. */
  authorized: Record<string, number>;
  createMissing: boolean;
}

export interface KindOfTable {
  columns: Column[];
  importer(setting: ImporterSetting): Importer;
}

export const entityColumn = (headings: string) =>
  column('entity', 'line', `Entity, Entity name, Issuer${headings}`, { extra: true });
