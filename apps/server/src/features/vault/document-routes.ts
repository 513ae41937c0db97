import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { field, LIMITS } from '@entitybook/core/common';
import { recordTypes } from '@entitybook/core/records';
import { z } from 'zod';
import { API_BASE, named, noContent, Problem, type Api } from '../../infrastructure/http';
import { readRow } from '../../records';
import type { Services } from '../../services';
import { requireCurrentKey } from './key-routes';
import { claimUpload, receiveUpload, reserveUpload } from './uploads';

const BYTES = 'application/octet-stream';
const tags = ['Documents'];
const params = z.object({ id: field.id() });
const { fieldsSchema, rowSchema } = recordTypes.documents;

const uploadRequest = z.object({
  id: field.id().optional(),
  entityId: field.id().optional(),
  /** Before encryption. */
  sizeBytes: field.wholeNumber({ min: 1 }),
});
const uploadTarget = z.object({ id: field.id(), uploadUrl: z.string(), method: z.literal('PUT') });
const newDocument = named(
  'NewDocument',
  z.object({ id: field.id(), ...fieldsSchema.shape, keySalt: z.string().optional() }),
);
const ciphertext = {
  content: {
    [BYTES]: { schema: z.instanceof(Readable).meta({ type: 'string', format: 'binary' }) },
  },
};

export function documentRoutes(api: Api, services: Services) {
  const { db, blobs, write } = services;

  api.post(
    '/documents/upload-url',
    {
      schema: {
        operationId: 'startUpload',
        tags,
        body: uploadRequest,
        response: { 200: uploadTarget },
      },
    },
    async ({ session: { ownerId }, body: { id = randomUUID(), entityId, sizeBytes } }) => {
      if (sizeBytes > LIMITS.fileBytes) {
        throw new Problem(
          413,
          'too_large',
          `A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB.`,
        );
      }
      if (entityId) await readRow(db, ownerId, 'entities', entityId);
      await reserveUpload(services, ownerId, { id, sizeBytes });
      return { id, uploadUrl: `${API_BASE}/uploads/${id}`, method: 'PUT' as const };
    },
  );

  api.register(async (streaming: Api) => {
    // The body stays unread, whatever type it claims, until it is streamed to the blob store.
    streaming.removeAllContentTypeParsers();
    streaming.addContentTypeParser('*', (_request, _body, done) => done(null));
    streaming.put(
      '/uploads/:id',
      {
        schema: {
          operationId: 'sendUpload',
          tags,
          params,
          consumes: [BYTES],
          response: { 204: noContent },
        },
      },
      async ({ session, params: { id }, raw }, reply) => {
        await receiveUpload(services, session.ownerId, { id, body: raw }).finally(() =>
          raw.resume(),
        );
        return reply.code(204).send();
      },
    );
  });

  api.post(
    '/documents',
    {
      schema: {
        operationId: 'createDocument',
        tags,
        body: newDocument,
        response: { 201: rowSchema },
      },
    },
    async ({ session, body: { id, keySalt, ...fields } }, reply) => {
      await write(session.ownerId, async (work) => {
        // A repeat after a lost reply: the stored keys are the ones that fit the stored blob.
        if (await work.find('documents', id)) return;
        requireCurrentKey(work, keySalt);
        const storagePath = await claimUpload(work, { id, ...fields });
        await work.create('documents', fields, {
          id,
          storagePath,
          uploadedAt: work.now.toISOString(),
        });
      });
      return reply.code(201).send(await readRow(db, session.ownerId, 'documents', id));
    },
  );

  api.get(
    '/documents/:id/blob',
    { schema: { operationId: 'getDocumentBlob', tags, params, response: { 200: ciphertext } } },
    async ({ session, params: { id } }, reply) => {
      const { storagePath } = await readRow(db, session.ownerId, 'documents', id);
      const blob = await blobs.get(storagePath);
      if (!blob)
        throw new Problem(
          404,
          'blob_missing',
          'The server no longer has this file. Upload the original again.',
        );
      return reply.type(BYTES).header('content-length', blob.size).send(blob.body);
    },
  );
}
