import { z } from 'zod';
import { id, timestamp } from './fields';

/** A broken rule, in words for the user. `field` puts the message beside that input. */
export interface Violation {
  code: string;
  message: string;
  field?: string;
}

export interface Reference {
  /** The record type pointed to. */
  to: string;
  /** What deleting the target does: refuse with 409, delete this row, or empty the field. */
  onDelete: 'restrict' | 'cascade' | 'clear';
  /** The field that holds the id, or a list of ids. */
  field: string;
  /** For a field whose target type depends on another field. */
  when?: { field: string; equals: string };
  /** The row takes its `entityId` from the target. */
  givesEntity?: true;
}

type Fields<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

export type RecordScope = 'owner' | 'entity' | 'either';

interface RecordDescription<Scope, Shape extends z.ZodRawShape, ServerShape extends z.ZodRawShape> {
  /** Singular, as it reads in a sentence: "share class". */
  label: string;
  /** Where rows live. With `either`, a null `entityId` puts the row with the owner. */
  scope: Scope;
  fields: Shape;
  /** Set by the server alone. */
  serverFields?: ServerShape;
  /** Links besides `entityId`. Rows of an entity may point only inside it, or at an entity. */
  references?: Reference[];
  /** Fills defaults that depend on other fields. It must give the same row when run twice. */
  complete?(fields: Fields<Shape>): Fields<Shape>;
  /** Rules between the fields of one row. */
  check?(fields: Fields<Shape>): Violation[];
  /** Names a row in history and in messages. */
  title(fields: Fields<Shape>): string;
}

const rowStamps = { id: id(), version: z.int(), createdAt: timestamp(), updatedAt: timestamp() };

/** Describes a record type once, for the form, the routes, the API document and the importer. */
export function defineRecord<
  Scope extends RecordScope,
  Shape extends z.ZodRawShape,
  ServerShape extends z.ZodRawShape = Record<never, never>,
>(description: RecordDescription<Scope, Shape, ServerShape>) {
  const { fields, serverFields, complete, check, references = [] } = description;
  const fieldsSchema = z.object(fields);
  return {
    ...description,
    references,
    /** Each field on its own. */
    fieldsSchema,
    /** Fields, dependent defaults and row rules: what a form or an import validates with. */
    inputSchema: fieldsSchema.transform((given, context) => {
      const completed = complete?.(given) ?? given;
      for (const { message, field, code } of check?.(completed) ?? []) {
        context.addIssue({
          code: 'custom',
          message,
          path: field?.split('.'),
          params: { rule: code },
        });
      }
      return completed;
    }),
    /** A stored row. */
    rowSchema: z.object({ ...rowStamps, ...fields, ...(serverFields as ServerShape) }),
  };
}

export type RowOf<Type extends { rowSchema: z.ZodType }> = z.output<Type['rowSchema']>;
export type FieldsOf<Type extends { fieldsSchema: z.ZodType }> = z.output<Type['fieldsSchema']>;
