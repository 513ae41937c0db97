import { LIMITS } from '@entitybook/core/common';
import {
  ENTITY_RECORD_NAMES,
  historyEntrySchema,
  OWNER_RECORD_NAMES,
  RECENT_HISTORY_LENGTH,
} from '@entitybook/core/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { inSnapshot, type Database } from '../../infrastructure/database';
import { noContent, sendsStoredRows, type Api } from '../../infrastructure/http';
import { applyChanges, historyOf, readRow, RowStorage } from '../../records';
import type { Services } from '../../services';
import { readProfileRow, toProfile } from '../profile';
import {
  changeResultSchema,
  changesSchema,
  cursor,
  entityRecordsSchema,
  idParams,
  pageOf,
  profileRecordsSchema,
} from './contracts';
import { jsonList, jsonObject, jsonPage, sendJson } from './json';

const tags = ['Sync'];

const etagOf = (revision: number) => `"${revision}"`;

/** A proxy that compresses the reply marks its ETag as weak. */
const isCurrent = ({ headers }: FastifyRequest, revision: number) =>
  headers['if-none-match']?.replace(/^W\//, '') === etagOf(revision);

const asMembers = (lists: Map<string, string[]>) =>
  Array.from(lists, ([type, rows]) => [type, jsonList(rows)] as const);

async function profileRecords(db: Database, ownerId: string) {
  const owner = await readProfileRow(db, ownerId);
  const lists = await new RowStorage(db, ownerId).listJson(
    ['entities', ...OWNER_RECORD_NAMES],
    null,
  );
  const entities = lists.get('entities')!;
  lists.delete('entities');
  const json = jsonObject([
    ['profile', JSON.stringify(toProfile(owner))],
    ['revision', String(owner.revision)],
    ['entities', jsonList(entities)],
    ['rows', jsonObject(asMembers(lists))],
  ]);
  return { revision: owner.revision, json };
}

async function entityRecords(db: Database, ownerId: string, entityId: string) {
  const entity = await readRow(db, ownerId, 'entities', entityId);
  const lists = await new RowStorage(db, ownerId).listJson(ENTITY_RECORD_NAMES, entityId);
  const history = await historyOf(db, ownerId, entityId).limit(RECENT_HISTORY_LENGTH).execute();
  const json = jsonObject([
    ['entity', JSON.stringify(entity)],
    ...asMembers(lists),
    ['history', jsonList(history.map((entry) => entry.data))],
  ]);
  return { revision: entity.revision, json };
}

/** What the app uses: whole entities to read, and batches to write. */
export function syncRoutes(api: Api, { db, write }: Services) {
  api.get(
    '/profile/records',
    {
      schema: {
        operationId: 'getOwnerRecords',
        tags,
        response: { 200: profileRecordsSchema, 304: noContent },
      },
    },
    async (request, reply) => {
      const { ownerId, ownerRevision } = request.session;
      if (isCurrent(request, ownerRevision)) {
        return reply.code(304).header('etag', etagOf(ownerRevision)).send(undefined);
      }
      const { revision, json } = await inSnapshot(db, (state) => profileRecords(state, ownerId));
      return sendJson(reply.header('etag', etagOf(revision)), json);
    },
  );

  api.get(
    '/entities/:id/records',
    {
      schema: {
        operationId: 'getEntityRecords',
        tags,
        params: idParams,
        response: { 200: entityRecordsSchema, 304: noContent },
      },
    },
    async (request, reply) => {
      const { ownerId } = request.session;
      const { id } = request.params;
      if (request.headers['if-none-match']) {
        const { revision } = await readRow(db, ownerId, 'entities', id);
        if (isCurrent(request, revision)) {
          return reply.code(304).header('etag', etagOf(revision)).send(undefined);
        }
      }
      const { revision, json } = await inSnapshot(db, (state) => entityRecords(state, ownerId, id));
      return sendJson(reply.header('etag', etagOf(revision)), json);
    },
  );

  api.get(
    '/entities/:id/history',
    {
      schema: {
        operationId: 'listHistory',
        tags,
        params: idParams,
        querystring: z.object({ cursor }),
        response: { 200: pageOf(historyEntrySchema) },
      },
    },
    async ({ session: { ownerId }, params: { id }, query }, reply) => {
      await readRow(db, ownerId, 'entities', id);
      const rows = await historyOf(db, ownerId, id)
        .$if(Boolean(query.cursor), (older) => older.where('position', '<', Number(query.cursor)))
        .limit(RECENT_HISTORY_LENGTH + 1)
        .execute();
      return sendJson(reply, jsonPage(rows, RECENT_HISTORY_LENGTH));
    },
  );

  for (const [path, operationId, bodyLimit] of [
    ['/changes', 'saveChanges', LIMITS.bodyBytes],
    ['/imports', 'saveImport', LIMITS.importBytes],
  ] as const) {
    api.post(
      path,
      {
        ...sendsStoredRows,
        bodyLimit,
        schema: { operationId, tags, body: changesSchema, response: { 200: changeResultSchema } },
      },
      ({ session, body }) => write(session.ownerId, (work) => applyChanges(work, body.changes)),
    );
  }
}
