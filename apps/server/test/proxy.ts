import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/** Stands in front of servers that a test started on loopback, and calls them in turn. */
export async function startProxy(targets) {
  let turn = 0;
  let losesReplies = false;
  const proxy = createServer((request, response) => {
    const { method, headers, url } = request;
    const upstream = forward(targets[turn++ % targets.length], {
      method,
      headers,
      path: url,
      agent: false,
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    upstream.on('response', (reply) => {
      if (losesReplies) return response.destroy();
      reply.on('error', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(upstream);
  });

  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = proxy.address();
  return {
    url: `http://127.0.0.1:${port}`,
    /** Requests still reach their server, but the caller's connection drops before the reply. */
    loseReplies(isLosing) {
      losesReplies = isLosing;
    },
    async stop() {
      const closed = new Promise((resolve) => proxy.close(resolve));
      proxy.closeAllConnections();
      await closed;
    },
    resume: () => listen(port),
  };
}
