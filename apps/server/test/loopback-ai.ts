import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const sendJson =
  (status, body, headers = {}) =>
  (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));

export const completion = (content, finishReason = 'stop', extra = {}) =>
  sendJson(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1,
    model: 'test-model',
    choices: [
      { index: 0, message: { role: 'assistant', content, ...extra }, finish_reason: finishReason },
    ],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  });

/** A server on loopback that speaks the chat completions protocol. Set `reply` before a call. */
export async function startLoopbackProvider() {
  const server = createServer(async (request, response) => {
    provider.requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    provider.reply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const provider = {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    requests: [],
    reply: completion('An answer.'),
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
  return provider;
}
