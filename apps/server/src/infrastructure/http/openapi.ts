import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { problemSchema } from './problem';
import { named, schemaNames } from './schemas';

export const API_BASE = '/api';

const refusal = {
  description: 'A refusal or a failure',
  content: { 'application/problem+json': { schema: named('Problem', problemSchema) } },
};

/** Each named schema comes as an input and an output, and most are used as only one. */
function usedSchemas(paths: unknown, schemas: Record<string, unknown>) {
  const used: Record<string, unknown> = {};
  const visit = (part: unknown) => {
    for (const [, name] of JSON.stringify(part).matchAll(/"#\/components\/schemas\/(\w+)"/g)) {
      if (!(name! in used)) visit((used[name!] = schemas[name!]));
    }
  };
  visit(paths);
  return used;
}

export async function registerOpenApi(app: FastifyInstance) {
  const describeRoute = createJsonSchemaTransform({ schemaRegistry: schemaNames });
  const addNamedSchemas = createJsonSchemaTransformObject({ schemaRegistry: schemaNames });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Entity Book API', version: '1' },
      servers: [{ url: API_BASE }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform(route) {
      if (!route.url.startsWith(`${API_BASE}/`)) return { schema: { hide: true }, url: route.url };
      const response = { ...(route.schema?.response as object), default: refusal };
      return describeRoute({ ...route, schema: { ...route.schema, response } });
    },
    transformObject(draft) {
      const document = addNamedSchemas(draft) as {
        paths: object;
        components: { schemas: Record<string, unknown> };
      };
      document.components.schemas = usedSchemas(document.paths, document.components.schemas);
      return document as object;
    },
  });
}
