import { STATUS_CODES } from 'node:http';
import { formatNumber } from '@entitybook/core/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Problem } from './problem';

type Failure = Error & { code?: unknown; statusCode?: number };

// SQLite's, Node's and PostgreSQL's codes, in that order.
const OUT_OF_SPACE = /^(SQLITE_(FULL|IOERR_WRITE)|ENOSPC|EDQUOT|EFBIG|53100)$/;
const OUT_OF_REACH =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN).*|ECONN.*|EPIPE|ETIMEDOUT|EAI_AGAIN|E(HOST|NET)UNREACH|ENOTFOUND|08...|53300|57P0.)$/;
// `pg` gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

function toProblem(error: Failure, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) {
    const megabytes = formatNumber(Math.floor(request.routeOptions.bodyLimit / 2 ** 20));
    return new Problem(413, 'too_large', `The request is over the limit of ${megabytes} MB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Problem(error.statusCode, 'invalid', error.message);
  }
  if (OUT_OF_SPACE.test(String(error.code))) {
    return new Problem(507, 'disk_full', "The server's disk has no room, so nothing was saved.");
  }
  if (OUT_OF_REACH.test(String(error.code)) || CONNECTION_LOST.test(error.message)) {
    const detail = 'The server cannot use its database or storage just now. Try again shortly.';
    return new Problem(503, 'unavailable', detail, { retryAfterSeconds: 5 });
  }
  return new Problem(500, 'internal', 'Something went wrong on the server. Try again.');
}

/** Leaves out the message, in which a driver may quote the user's data. */
export function describeFailure(error: unknown) {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { name: error.name, code: (error as Failure).code, frames };
}

/** Left half read, as by a failed upload, it would block the next request on the connection. */
function discardUnreadBody({ raw }: FastifyRequest) {
  if (!raw.readableEnded) raw.removeAllListeners('readable').on('data', () => {});
}

export function sendProblem(error: Failure, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, particulars } = toProblem(error, request);
  const { retryAfterSeconds, ...rest } = particulars;
  if (status >= 500) request.log.error({ failure: describeFailure(error) }, code);
  discardUnreadBody(request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply
    .code(status)
    .removeHeader('etag')
    .type('application/problem+json')
    .send(JSON.stringify({ status, code, title: STATUS_CODES[status], detail: message, ...rest }));
}
