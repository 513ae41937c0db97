import { afterAll } from 'vitest';
import { openPostgres } from '../src/infrastructure/database';
import { startServer } from '../src/server';
import { apiClient, signUp } from './client';
import { createPostgresDatabase } from './database';
import { startStandIn } from './stand-ins';

export { creation, PASSWORD } from './client';

/**
 * A server for one test file. Await it at the top of the file. It takes `env` and any of the
 * services, as `startStandIn` does. With `TEST_DATABASE_URL` it is two servers on one PostgreSQL
 * database, which its clients call in turn, so a test also shows that a server keeps no state.
 */
export async function testServer(options = {}) {
  const postgres =
    process.env.TEST_DATABASE_URL && !options.db ? await createPostgresDatabase() : undefined;
  let skewMs = 0;
  const server = await startStandIn({
    db: postgres && openPostgres(postgres.url),
    now: () => new Date(Date.now() + skewMs),
    ...options,
  });
  const { services } = server;
  const twin =
    postgres &&
    (await startServer(services.config, { ...services, db: openPostgres(postgres.url) }));
  const urls = twin ? [server.url, twin.url] : server.url;
  afterAll(async () => {
    await Promise.all([server.close(), twin?.close()]);
    await postgres?.drop();
  });
  return {
    ...server,
    anonymous: apiClient(urls),
    withToken: (token) => apiClient(urls, token),
    signUp: (account = {}) => signUp(urls, account),
    /** Moves the server's clock forward. Access tokens last 15 minutes. */
    passMinutes(minutes) {
      skewMs += minutes * 60_000;
    },
  };
}
