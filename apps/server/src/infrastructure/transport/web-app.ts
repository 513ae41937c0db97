import path from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type {} from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../http';

const API_PATH = /^api(\/|$)/;
/** Expo names the files in these folders after their contents. */
const HASHED_FILE = /^(_expo\/static|assets)\//;

/** Serves the web build. Any other address gets its page, so that deep links and reloads work. */
export async function serveWebApp(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(compress, { globalDecompression: false, encodings: ['gzip'] });
  await app.register(fastifyStatic, { root: path.resolve(folder), serve: false });
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const file = request.params['*'];
    if (API_PATH.test(file)) throw new Problem(404, 'no_such_route', 'The API has no such route.');
    if (HASHED_FILE.test(file)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
