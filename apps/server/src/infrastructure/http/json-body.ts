import type { FastifyInstance } from 'fastify';
import { Problem } from './problem';

const DEEPEST = 32;
/** The long lists that the API takes are of rows or changes, and none is this short. */
const BYTES_PER_ITEM = 64;

/** Finds what would take long to validate, or overflow the stack. */
function excessIn(value: unknown, longestList: number, depth = 0): string | undefined {
  if (typeof value !== 'object' || value === null) return;
  if (depth >= DEEPEST) return `The body is nested more than ${DEEPEST} levels deep.`;
  const parts = Array.isArray(value) ? value : Object.values(value);
  if (parts.length > longestList) return 'A list in the body is too long.';
  for (const part of parts) {
    const excess = excessIn(part, longestList, depth + 1);
    if (excess) return excess;
  }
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
        const excess = excessIn(body, request.routeOptions.bodyLimit / BYTES_PER_ITEM);
        done(excess ? new Problem(400, 'invalid', excess) : error, body);
      });
    },
  );
}
