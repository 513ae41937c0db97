import { ARCHIVE_BYTES, archiveSchema } from '@entitybook/core/archive';
import { z } from 'zod';
import { named, noContent, sendsStoredRows } from '../../infrastructure/http';
import type { Feature } from '../feature';
import { requireCurrentKey } from '../vault';
import { hideAccount, purgeDeletedAccounts } from './deletion';
import { exportAccount } from './export';
import { restoreArchive } from './restore';

const tags = ['Account'];
const givesNothing = { tags, response: { 204: noContent } };
const restoreBody = archiveSchema
  .pick({ format: true, formatVersion: true, records: true, history: true })
  .extend({ keySalt: z.string().optional() });

export const account: Feature = {
  routes(api, services) {
    api.post(
      '/account/export',
      {
        ...sendsStoredRows,
        schema: {
          operationId: 'exportAccount',
          tags,
          response: { 200: named('Archive', archiveSchema) },
        },
      },
      ({ session }) => exportAccount(services, session.ownerId),
    );

    api.post(
      '/account/restore',
      {
        bodyLimit: ARCHIVE_BYTES,
        schema: { ...givesNothing, operationId: 'restoreAccount', body: restoreBody },
      },
      async ({ session, body }, reply) => {
        await services.write(session.ownerId, (write) => {
          requireCurrentKey(write, body.keySalt);
          return restoreArchive(write, body);
        });
        return reply.code(204).send();
      },
    );

    api.delete(
      '/account',
      { schema: { ...givesNothing, operationId: 'deleteAccount' } },
      async ({ session }, reply) => {
        await hideAccount(services, session.ownerId);
        return reply.code(204).send();
      },
    );
  },
  housekeeping: purgeDeletedAccounts,
};
