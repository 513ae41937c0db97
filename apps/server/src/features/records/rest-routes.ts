import { randomUUID } from 'node:crypto';
import { field } from '@entitybook/core/common';
import type { RecordName } from '@entitybook/core/records';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import {
  named,
  noContent,
  sendsStoredRows,
  validatorCompiler,
  type Api,
} from '../../infrastructure/http';
import {
  applyChange,
  isCreatedByOwnRoute,
  jsonOf,
  readRow,
  RowStorage,
  separateWords,
  typeOf,
} from '../../records';
import type { Services } from '../../services';
import { cursor, idParams, pageOf, pluralName, singularName, version } from './contracts';
import { jsonPage, sendJson } from './json';

const PAGE_SIZE = 500;

const listQuery = z.object({ entityId: field.id().optional(), cursor });
const createEnvelope = { id: field.id().optional() };
const updateEnvelope = { version: version.optional() };

/** The write path validates the fields, once a patch is merged onto its row. */
function validatesOnly(envelope: z.ZodRawShape) {
  const body = z.looseObject(envelope);
  const compile: FastifySchemaCompiler<unknown> = (route) =>
    validatorCompiler({ ...route, schema: route.httpPart === 'body' ? body : idParams });
  return { validatorCompiler: compile };
}

/** A field left out of a patch keeps its value, so it must not be documented with a default. */
const patchable = (fields: Record<string, z.ZodType>) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, schema]) => [
      name,
      z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
    ]),
  );

function describe(type: RecordName) {
  const { fieldsSchema, rowSchema } = typeOf(type);
  const one = singularName(type);
  return {
    one,
    path: `/${separateWords(type, '-')}`,
    tags: [pluralName(type)],
    row: rowSchema,
    createBody: named(`New${one}`, z.object({ ...createEnvelope, ...fieldsSchema.shape })),
    updateBody: named(
      `${one}Patch`,
      z.object({ ...updateEnvelope, ...patchable(fieldsSchema.shape) }),
    ),
  };
}

export function restRoutes(type: RecordName) {
  const { one, path, tags, row, createBody, updateBody } = describe(type);

  return (api: Api, { db, write, features }: Services) => {
    async function save(ownerId: string, change: Parameters<typeof applyChange>[1]) {
      const { saved } = await write(ownerId, (work) => applyChange(work, change));
      return saved.find((edit) => edit.type === type && edit.row.id === change.id)!.row;
    }

    api.get(
      path,
      {
        schema: {
          operationId: `list${pluralName(type)}`,
          tags,
          querystring: listQuery,
          response: { 200: pageOf(row) },
        },
      },
      async ({ session, query }, reply) => {
        const page = { entityId: query.entityId, after: Number(query.cursor ?? 0) };
        const storage = new RowStorage(db, session.ownerId);
        const stored = await storage.page(type, { ...page, limit: PAGE_SIZE + 1 });
        const rows = stored.map((item) => ({ ...item, data: jsonOf(type, item) }));
        return sendJson(reply, jsonPage(rows, PAGE_SIZE));
      },
    );

    api.get(
      `${path}/:id`,
      {
        ...sendsStoredRows,
        schema: { operationId: `get${one}`, tags, params: idParams, response: { 200: row } },
      },
      ({ session, params }) => readRow(db, session.ownerId, type, params.id),
    );

    if (!isCreatedByOwnRoute(features, type)) {
      api.post(
        path,
        {
          ...sendsStoredRows,
          ...validatesOnly(createEnvelope),
          schema: { operationId: `create${one}`, tags, body: createBody, response: { 201: row } },
        },
        async ({ session, body: { id = randomUUID(), ...fields } }, reply) =>
          reply.code(201).send(await save(session.ownerId, { op: 'create', type, id, fields })),
      );
    }

    api.patch(
      `${path}/:id`,
      {
        ...sendsStoredRows,
        ...validatesOnly(updateEnvelope),
        schema: {
          operationId: `update${one}`,
          tags,
          params: idParams,
          body: updateBody,
          response: { 200: row },
        },
      },
      ({ session, params: { id }, body }) =>
        save(session.ownerId, { op: 'update', type, id, version: body.version, fields: body }),
    );

    api.delete(
      `${path}/:id`,
      {
        schema: {
          operationId: `delete${one}`,
          tags,
          params: idParams,
          response: { 204: noContent },
        },
      },
      async ({ session, params: { id } }, reply) => {
        await write(session.ownerId, (work) => work.remove(type, id));
        return reply.code(204).send();
      },
    );
  };
}
