import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { isLocalOnly, isLocalRequest, refuseUnsafeStart } from './exposure';
import { securityHeaders } from './headers';
import type { TransportConfig } from './settings';
import { tlsOptions } from './tls';
import { serveWebApp } from './web-app';

export { transportSettings, type TransportConfig } from './settings';

/** Fastify's options for TLS and proxies. Throws if the settings are unsafe. */
export function transportOptions(config: TransportConfig) {
  refuseUnsafeStart(config);
  return { https: tlsOptions(config), trustProxy: config.TRUSTED_PROXIES ?? false };
}

/** Call this on the root instance, before the API's routes. */
export async function registerTransport(app: FastifyInstance, config: TransportConfig) {
  await app.register(helmet, securityHeaders(config));
  if (isLocalOnly(config)) {
    app.addHook('onRequest', async (request, reply) => {
      if (isLocalRequest(request)) return;
      return reply.code(403).type('application/problem+json').send({
        status: 403,
        code: 'local_only',
        title: 'Forbidden',
        detail:
          'This server has no mail set up, so it answers only on its own machine. Set SMTP_URL and PUBLIC_URL to open it to others.',
      });
    });
  }
  if (config.WEB_DIR) await serveWebApp(app, config.WEB_DIR);
}
