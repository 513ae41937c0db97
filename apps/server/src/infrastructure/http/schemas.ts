import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import { z } from 'zod';
import { malformed } from './problem';

interface ZodOutputs extends FastifyTypeProvider {
  validator: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
  serializer: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
}

/** Fastify, with requests and replies typed by the route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodOutputs
>;

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (given) => {
    const { data, error } = schema.safeParse(given);
    return error ? { error: malformed(error) } : { value: data };
  };

/** Parsing drops whatever the reply's schema does not name. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (reply) =>
    JSON.stringify(schema.parse(reply));

/** Route options for replies made of stored rows, which their schemas parsed on the way in. */
export const sendsStoredRows = {
  serializerCompiler: () => (reply: unknown) =>
    typeof reply === 'string' ? reply : JSON.stringify(reply),
};

export const schemaNames = z.registry<{ id: string }>();

/** Gives a schema its name in the OpenAPI document and the generated client. */
export function named<Schema extends z.ZodType>(id: string, schema: Schema) {
  schemaNames.add(schema, { id });
  return schema;
}

export const noContent = z.undefined();
