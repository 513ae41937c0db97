import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../http';
import { isLocalOnly, isLocalRequest, refuseUnsafeStart } from './exposure';
import { DEVELOPMENT_CORS, securityHeaders } from './headers';
import type { TransportConfig } from './settings';
import { tlsOptions } from './tls';
import { serveWebApp } from './web-app';

export { transportSettings, type TransportConfig } from './settings';

const LOCAL_ONLY =
  'This server has no mail set up, so it answers only on its own machine. Set SMTP_URL and PUBLIC_URL to open it to others.';

/** Fastify's options for TLS and proxies. Throws if the settings are unsafe. */
export function transportOptions(config: TransportConfig) {
  refuseUnsafeStart(config);
  return { https: tlsOptions(config), trustProxy: config.TRUSTED_PROXIES ?? false };
}

/** Call this on the root instance, before the API's routes. */
export async function registerTransport(app: FastifyInstance, config: TransportConfig) {
  await app.register(helmet, securityHeaders(config));
  if (isLocalOnly(config)) {
    app.addHook('onRequest', (request, _reply, done) => {
      done(isLocalRequest(request) ? undefined : new Problem(403, 'local_only', LOCAL_ONLY));
    });
  }
  if (config.development) await app.register(cors, DEVELOPMENT_CORS);
  if (config.WEB_DIR) await app.register(serveWebApp, { folder: config.WEB_DIR });
}
