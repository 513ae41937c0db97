import { LIMITS } from '@entitybook/core/common';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { FEATURES } from './features';
import { authenticate } from './features/auth';
import type { Config } from './infrastructure/config';
import {
  acceptJson,
  API_BASE,
  describeFailure,
  Problem,
  registerOpenApi,
  sendProblem,
  serializerCompiler,
  validatorCompiler,
  type Api,
} from './infrastructure/http';
import { registerTransport, transportOptions } from './infrastructure/transport';
import { createServices, type Overrides, type Services } from './services';

/** Logs name the route, never the address asked for, the client or the user. */
const loggerOptions = (config: Config): FastifyServerOptions['logger'] => ({
  level: config.LOG_LEVEL,
  base: null,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({ type: error.name, message: '', stack: '', ...describeFailure(error) }),
  },
});

function addApi(api: Api, services: Services) {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  acceptJson(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  api.register(async (open: Api) => {
    open.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [] };
    });
    for (const feature of FEATURES) feature.publicRoutes?.(open, services);
  });

  api.register(async (signedIn: Api) => {
    signedIn.decorateRequest('session');
    signedIn.addHook('onRequest', async (request) => {
      request.session = await authenticate(services, request.headers.authorization);
    });
    for (const feature of FEATURES) feature.routes?.(signedIn, services);
  });
}

/** The server with every route, not yet migrated or listening. Closing it closes the database. */
export async function buildApp(config: Config, overrides: Overrides = {}) {
  const app = Fastify({
    ...(transportOptions(config) as FastifyServerOptions),
    logger: loggerOptions(config),
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: sendProblem,
    return503OnClosing: false,
  }) as FastifyInstance;
  const reportFailure = (error: unknown) => app.log.error({ failure: describeFailure(error) });
  const services = await createServices({ config, features: FEATURES, reportFailure }, overrides);
  app.addHook('onClose', () => services.db.destroy());
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new Problem(404, 'no_such_route', 'There is nothing at this address.');
  });

  await registerTransport(app, config);
  await registerOpenApi(app);
  app.register(async (api: Api) => addApi(api, services), { prefix: API_BASE });
  return { app, services };
}
