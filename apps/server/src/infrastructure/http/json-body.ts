import type { FastifyInstance } from 'fastify';
import { Problem } from './problem';

const DEEPEST = 32;

function isTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth >= DEEPEST || Object.values(value).some((inner) => isTooDeep(inner, depth + 1));
}

/** Fastify's parser, but a DELETE may name a type and send nothing, as many clients do. */
export function acceptJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null);
      parse(request, text, (error, body) => {
        if (error || !isTooDeep(body)) return done(error, body);
        done(new Problem(400, 'invalid', `The body is nested more than ${DEEPEST} levels deep.`));
      });
    },
  );
}
