import type { FastifyCorsOptions } from '@fastify/cors';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import { hasHttpsAddress, type TransportConfig } from './settings';

const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60;
const NONE = ["'none'"];

const CONTENT_POLICY = {
  defaultSrc: NONE,
  scriptSrc: ["'self'"],
  // React Native for Web and expo-font write their style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  // pdf.js reads documents in a worker made from a blob.
  workerSrc: ['blob:'],
  // A decrypted PDF opens as a blob, which inherits this policy and needs the browser's viewer.
  objectSrc: ['blob:'],
  frameSrc: ['blob:'],
  baseUri: NONE,
  formAction: NONE,
  frameAncestors: NONE,
};

export const securityHeaders = (config: TransportConfig): FastifyHelmetOptions => ({
  contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  strictTransportSecurity: (hasHttpsAddress(config) || config.TLS_CERT_FILE !== undefined) && {
    maxAge: ONE_YEAR_SECONDS,
    includeSubDomains: false,
  },
  xFrameOptions: { action: 'deny' },
});

/** In development the web app comes from Expo's server, on another port of this machine. */
export const DEVELOPMENT_CORS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['etag', 'retry-after'],
};
