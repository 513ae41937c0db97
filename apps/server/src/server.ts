import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { FEATURES } from './features';
import type { Config } from './infrastructure/config';
import { migrate } from './infrastructure/database';
import type { Overrides, Services } from './services';

const HOUSEKEEPING_INTERVAL_MS = 60 * 60 * 1000;
/** An AI call's time-out. */
const LONGEST_REQUEST_MS = 120_000;

export async function runHousekeeping(services: Services) {
  for (const feature of FEATURES) {
    await feature.housekeeping?.(services).catch(services.reportFailure);
  }
}

function scheduleHousekeeping(app: FastifyInstance, services: Services) {
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const run = () => {
    running = running.then(() => runHousekeeping(services));
  };
  app.addHook('onListen', async () => {
    run();
    timer = setInterval(run, HOUSEKEEPING_INTERVAL_MS);
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}

/** Node would also wait for kept-alive connections, and for those that a browser opens ahead. */
function disconnectAfterLastReply(app: FastifyInstance) {
  let inFlight = 0;
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => (inFlight -= 1));
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + LONGEST_REQUEST_MS;
    const timer = setInterval(() => {
      if (inFlight === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, 50).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

type Built = Awaited<ReturnType<typeof buildApp>>;

/** Migrates and listens. `close` finishes the requests in flight, then closes the database. */
export async function serve({ app, services }: Built) {
  try {
    await migrate(services.db);
    scheduleHousekeeping(app, services);
    disconnectAfterLastReply(app);
    await app.listen({ port: services.config.PORT, host: services.config.HOST });
  } catch (error) {
    await app.close();
    throw error;
  }
  return { url: app.listeningOrigin, app, services, close: () => app.close() };
}

export const startServer = async (config: Config, overrides: Overrides = {}) =>
  serve(await buildApp(config, overrides));
