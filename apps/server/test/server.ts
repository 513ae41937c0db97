import { afterAll } from 'vitest';
import { openPostgres } from '../src/infrastructure/database';
import { apiClient, signUp } from './client';
import { createPostgresDatabase } from './database';
import { startStandIn } from './stand-ins';

export { creation, PASSWORD } from './client';

/**
 * A server for one test file, on PostgreSQL if `TEST_DATABASE_URL` is set. Await it at the top of
 * the file. It takes `env` and any of the services, as `startStandIn` does.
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
  afterAll(async () => {
    await server.close();
    await postgres?.drop();
  });
  return {
    ...server,
    anonymous: apiClient(server.url),
    withToken: (token) => apiClient(server.url, token),
    signUp: (account = {}) => signUp(server.url, account),
    /** Moves the server's clock forward. Access tokens last 15 minutes. */
    passMinutes(minutes) {
      skewMs += minutes * 60_000;
    },
  };
}
