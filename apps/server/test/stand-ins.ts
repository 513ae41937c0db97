import { buildApp } from '../src/app';
import { ensureAccount, startSession } from '../src/features/auth';
import { digestOf } from '../src/features/auth/secrets';
import { sampleAiProvider } from '../src/infrastructure/ai';
import { memoryBlobStore } from '../src/infrastructure/blobs';
import { loadConfig } from '../src/infrastructure/config';
import { openSqlite } from '../src/infrastructure/database';
import { Problem } from '../src/infrastructure/http';
import { serve } from '../src/server';

export const TEST_USER = { email: 'test@example.com', token: 'test-token' };

async function addTestUser(services) {
  const { id } = await ensureAccount(services, TEST_USER.email);
  const { accessToken } = await startSession(services, id, 'password');
  await services.db
    .updateTable('tokens')
    .set({ access_hash: digestOf(TEST_USER.token), issued_at: '9999' })
    .where('access_hash', '=', digestOf(accessToken))
    .execute();
}

/**
 * The real server on an in-memory database, a blob map, canned AI answers and a mailbox. Nothing
 * under `src` imports this file, so a normal start cannot switch any of it on.
 */
export async function startStandIn({ env = {}, ...overrides } = {}) {
  const mailbox = [];
  const built = await buildApp(loadConfig({ PORT: '0', LOG_LEVEL: 'error', ...env }), {
    blobs: memoryBlobStore(),
    ai: sampleAiProvider,
    mailer: { delivers: false, send: async (mail) => void mailbox.push(mail) },
    rateLimits: false,
    ...overrides,
    db: overrides.db ?? openSqlite(':memory:'),
  });

  let failure = null;
  const hanging = new Set();
  built.app.addHook('onRequest', async (request, reply) => {
    if (!failure || !request.url.startsWith('/api/')) return;
    if (failure === 401) throw new Problem(401, 'unauthorized', 'Sign in again to continue.');
    hanging.add(reply.hijack().raw);
  });
  built.app.addHook('preClose', async () => hanging.forEach((response) => response.destroy()));

  const server = await serve(built);
  await addTestUser(server.services);
  return {
    ...server,
    mailbox,
    /** Makes every API call answer 401, or never answer ('timeout'); null ends it. */
    failWith(mode) {
      failure = mode;
    },
  };
}
