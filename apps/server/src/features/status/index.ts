import { serverInfoSchema } from '@entitybook/core/auth';
import { z } from 'zod';
import { named } from '../../infrastructure/http';
import type { Feature } from '../feature';

const tags = ['Status'];
const serverInfo = named('ServerInfo', serverInfoSchema);

export const status: Feature = {
  publicRoutes(api, { mailer, ai, demoToday }) {
    const health = z.object({ status: z.literal('ok') });
    api.get(
      '/health',
      { schema: { operationId: 'getHealth', tags, response: { 200: health } } },
      async () => ({ status: 'ok' as const }),
    );

    api.get(
      '/server-info',
      { schema: { operationId: 'getServerInfo', tags, response: { 200: serverInfo } } },
      async () => ({
        mail: mailer.delivers,
        ai: ai?.info ?? { mode: 'off' as const },
        demo: demoToday !== undefined,
        today: demoToday ?? null,
      }),
    );

    api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  },
};
