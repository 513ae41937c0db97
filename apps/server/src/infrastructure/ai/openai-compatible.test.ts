import { once } from 'node:events';
import { inspect } from 'node:util';
import { REVIEW_KINDS } from '@entitybook/core/assistant';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openAiCompatibleProvider, sampleAiProvider } from '.';
import { completion, sendJson, startLoopbackProvider } from '../../../test/loopback-ai';

const TEXT = 'MARKED-TEXT "}\nThe fee is $500.';
const grounding = { type: 'document', text: TEXT, isTruncated: false };
const question = { role: 'user', content: 'What is the fee?' };
const chat = { grounding, turns: [question] };
const review = { kind: 'contract', text: TEXT, isTruncated: false };
const refusal = (status) => sendJson(status, { error: { message: `About ${TEXT}` } });

let endpoint;
const provider = (settings = {}) =>
  openAiCompatibleProvider({ baseUrl: endpoint.baseUrl, model: 'test-model', ...settings });

beforeEach(async () => {
  endpoint = await startLoopbackProvider();
});
afterEach(() => endpoint.close());

describe('a chat', () => {
  it('calls the model with the key, and with the text apart from the instructions', async () => {
    expect(await provider({ apiKey: 'test-key' }).chat(chat)).toBe('An answer.');

    const [{ url, headers, body }] = endpoint.requests;
    expect([url, headers.authorization, body.model]).toEqual([
      '/v1/chat/completions',
      'Bearer test-key',
      'test-model',
    ]);
    const [system, user] = body.messages;
    expect(system.role).toBe('system');
    expect(system.content).not.toContain('MARKED-TEXT');
    expect(JSON.parse(user.content[0].text)).toEqual({ isTruncated: false, text: TEXT });
    expect(user.content[1].text).toBe(question.content);
  });

  it('needs no key for a local model', async () => {
    await provider().chat(chat);
    expect(endpoint.requests[0].headers.authorization).toBeUndefined();
  });

  it('alternates roles whichever turn comes first', async () => {
    const answer = { role: 'assistant', content: 'It is $500.' };
    await provider().chat({ grounding, turns: [question, answer, question] });
    await provider().chat({ grounding, turns: [answer, question] });
    expect(endpoint.requests.map(({ body }) => body.messages.map(({ role }) => role))).toEqual(
      Array(2).fill(['system', 'user', 'assistant', 'user']),
    );
  });

  it('leaves out what the model thought aloud', async () => {
    endpoint.reply = completion('<think>Let me see.</think>\nIt is $500.');
    expect(await provider().chat(chat)).toBe('It is $500.');
  });
});

describe('a review', () => {
  it.each(REVIEW_KINDS)('of a %s asks for a strict schema and reads the reply', async (kind) => {
    const result = await sampleAiProvider.review({ ...review, kind });
    endpoint.reply = completion(JSON.stringify({ ...result, kind: undefined }));

    expect(await provider().review({ ...review, kind })).toEqual(result);
    const { strict, schema } = endpoint.requests[0].body.response_format.json_schema;
    expect(strict).toBe(true);
    expect(schema.additionalProperties).toBe(false);
    expect(schema.required).toEqual(Object.keys(schema.properties));
  });

  it('reads JSON in a code fence after a thought', async () => {
    const result = await sampleAiProvider.review(review);
    endpoint.reply = completion(
      `<think>Hm.</think>\n\`\`\`json\n${JSON.stringify(result)}\n\`\`\``,
    );
    expect(await provider().review(review)).toEqual(result);
  });

  it.each(['Here is my review.', '{"summary":"No sections"}', '{"summary":'])(
    'is malformed when the reply is %s',
    async (content) => {
      endpoint.reply = completion(content);
      await expect(provider().review(review)).rejects.toMatchObject({ reason: 'malformed' });
    },
  );
});

describe.each([
  ['chat', chat],
  ['review', review],
])('a failed %s', (call, request) => {
  it.each([
    ['a rate limit', 'rate_limited', refusal(429)],
    ['a wrong key', 'misconfigured', refusal(401)],
    ['an unknown model', 'misconfigured', refusal(404)],
    ['a text past the context window', 'rejected', refusal(400)],
    ['a server error', 'unreachable', refusal(500)],
    ['a gateway time-out', 'timeout', refusal(504)],
    ['a redirect', 'misconfigured', sendJson(307, {}, { location: '/elsewhere' })],
    ['a dropped connection', 'unreachable', (response) => response.destroy()],
    ['a reply stopped by the token limit', 'cut_off', completion('{"summary":"The', 'length')],
    ['a content filter', 'refused', completion(null, 'content_filter')],
    ['a refusal', 'refused', completion(null, 'stop', { refusal: 'I cannot help.' })],
    ['an empty reply', 'malformed', completion(' ')],
    ['no choices', 'malformed', sendJson(200, { choices: [] })],
    ['a web page', 'malformed', (response) => response.end('<html>Welcome</html>')],
  ])('names %s as %s, tries once and carries no content', async (_, reason, reply) => {
    endpoint.reply = reply;
    const failure = await provider()
      [call](request)
      .catch((error) => error);
    expect(failure.reason).toBe(reason);
    expect(endpoint.requests).toHaveLength(1);
    expect(inspect(failure, { depth: null })).not.toContain('MARKED-TEXT');
  });

  it('times out on a provider that never finishes', async () => {
    endpoint.reply = (response) => response.writeHead(200).write('{');
    await expect(provider({ timeoutMs: 50 })[call](request)).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it('hangs up on the provider when the caller leaves', async () => {
    const caller = new AbortController();
    const hungUp = new Promise((resolve) => {
      endpoint.reply = (response) => {
        resolve(once(response, 'close'));
        caller.abort();
      };
    });
    await expect(provider()[call](request, caller.signal)).rejects.toThrow();
    await hungUp;
  });
});
