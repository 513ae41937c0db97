import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { wrapVaultKey } from '../../../../../tools/harness/vault';
import { completion, sendJson, startLoopbackProvider } from '../../../test/loopback-ai';
import { creation, testServer } from '../../../test/server';
import { openAiCompatibleProvider } from '../../infrastructure/ai';

const endpoint = await startLoopbackProvider();
afterAll(() => endpoint.close());
const ai = openAiCompatibleProvider({ baseUrl: endpoint.baseUrl, model: 'test-model' });
const server = await testServer({ ai });
const sampleServer = await testServer({ rateLimits: true });
const serverWithoutAi = await testServer({ ai: null });

const TEXT = 'MARKED-TEXT. The report is due on March 1.';
const turns = [{ role: 'user', content: 'When is it due?' }];
const chat = { grounding: { type: 'text', text: TEXT }, turns };
const review = { kind: 'filing', text: TEXT };
const CALLS = [
  ['/ai/chat', chat],
  ['/ai/review', review],
];

async function consentingOwner(on = server) {
  const owner = await on.signUp();
  await owner.put('/profile/ai-consent', { consent: true });
  return owner;
}

beforeEach(() => {
  endpoint.requests.length = 0;
  endpoint.reply = completion('On March 1.');
});

describe.each(CALLS)('%s', (path, body) => {
  it('is refused before consent and after a revoke, and the provider hears nothing', async () => {
    const owner = await server.signUp();
    const refusal = { status: 403, body: { code: 'ai_consent_required' } };
    expect(await owner.post(path, body)).toMatchObject(refusal);
    await owner.put('/profile/ai-consent', { consent: true });
    await owner.put('/profile/ai-consent', { consent: false });
    expect(await owner.post(path, body)).toMatchObject(refusal);
    expect(endpoint.requests).toEqual([]);
  });

  it('says when AI is not set up', async () => {
    const owner = await consentingOwner(serverWithoutAi);
    expect((await owner.post(path, body)).body.detail).toBe('AI is not set up on this server.');
  });

  it("marks the stand-in's reply as a sample", async () => {
    const owner = await consentingOwner(sampleServer);
    expect((await owner.post(path, body)).body.isSample).toBe(true);
  });

  it.each([
    [429, 'ai_rate_limited', sendJson(429, { error: { message: TEXT } })],
    // A 401 from the provider must not look like the end of the owner's sign-in.
    [502, 'ai_misconfigured', sendJson(401, { error: { message: TEXT } })],
    [502, 'ai_cut_off', completion(TEXT, 'length')],
    [422, 'ai_refused', completion(null, 'content_filter')],
  ])('answers %i %s, and logs no content', async (status, code, reply) => {
    const logged = [];
    const log = { info() {}, debug() {}, trace() {}, child: () => log };
    log.warn = log.error = (...entry) => logged.push(entry);
    const child = vi.spyOn(server.app.log, 'child').mockReturnValue(log);
    endpoint.reply = reply;

    const response = await (await consentingOwner()).post(path, body);
    child.mockRestore();
    expect(response).toMatchObject({ status, body: { code } });
    expect(JSON.stringify(logged)).toContain('An AI call failed');
    expect(JSON.stringify([response.body, logged])).not.toContain('MARKED-TEXT');
  });
});

it('answers a question, and stores nothing of it', async () => {
  const owner = await consentingOwner();
  const before = await owner.read('/profile/records');
  expect((await owner.post('/ai/chat', chat)).body).toEqual({
    answer: 'On March 1.',
    isSample: false,
  });
  expect(await owner.read('/profile/records')).toEqual(before);
});

it('keeps only the quotes that are in the text', async () => {
  const action = (quote) => ({ action: 'File it', detail: '', due: null, quote });
  const actions = [action('due on March 1'), action('due on April 1')];
  endpoint.reply = completion(JSON.stringify({ summary: 'A notice.', actions }));
  const { body } = await (await consentingOwner()).post('/ai/review', review);
  expect(body.result.actions).toEqual([action('due on March 1'), action(null)]);
});

it('takes 100,000 characters and 20 turns, and no more', async () => {
  const owner = await consentingOwner();
  const statusOf = async (length, count) => {
    const grounding = { type: 'document', text: '語'.repeat(length) };
    return (await owner.post('/ai/chat', { grounding, turns: Array(count).fill(turns[0]) })).status;
  };
  expect(await statusOf(100_000, 20)).toBe(200);
  expect(await statusOf(100_001, 1)).toBe(400);
  expect(await statusOf(1, 21)).toBe(400);
  expect((await owner.post('/ai/review', { ...review, text: 'a'.repeat(100_001) })).status).toBe(
    400,
  );
  expect(endpoint.requests).toHaveLength(1);
});

it('allows each owner 60 calls an hour', async () => {
  const [owner, other] = [await consentingOwner(sampleServer), await consentingOwner(sampleServer)];
  const replies = await Promise.all(
    Array.from({ length: 61 }, (_, index) => owner.post(...CALLS[index % 2])),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await other.post('/ai/chat', chat)).status).toBe(200);
});

describe('saved chats and reviews', () => {
  async function ownerWithChats() {
    const owner = await server.signUp();
    const entity = await owner.create('/entities', { name: 'Example Labs, Inc.' });
    const documentId = await addDocument(owner, entity.id);
    const conversations = [
      creation('conversations', { groundType: 'entity', groundId: entity.id }),
      creation('conversations', { groundType: 'document', groundId: documentId }),
      creation('conversations', { groundType: 'text', pastedText: 'Sealed' }),
    ];
    await owner.save([
      ...conversations,
      ...conversations.map(({ id }) => creation('messages', { conversationId: id, ...turns[0] })),
      creation('reviews', { documentId, kind: 'contract', result: { sealed: 'Sealed' } }),
    ]);
    const left = async () => {
      const { rows } = await owner.read('/profile/records');
      return [
        rows.conversations.map((row) => row.groundType),
        rows.messages.length,
        rows.reviews.length,
      ];
    };
    return { owner, entity, documentId, left };
  }

  async function addDocument(owner, entityId) {
    const id = crypto.randomUUID();
    await owner.put('/profile/vault-key', wrapVaultKey(Buffer.alloc(32), 'a long passphrase'));
    await owner.post('/documents/upload-url', { id, sizeBytes: 1 });
    await owner.put(`/uploads/${id}`, new Uint8Array(17));
    const keys = { iv: 'A'.repeat(16), wrappedFileKey: 'A'.repeat(80) };
    await owner.create('/documents', {
      id,
      entityId,
      fileName: 'a.pdf',
      mime: 'pdf',
      sizeBytes: 1,
      ...keys,
    });
    return id;
  }

  it('go with their document', async () => {
    const { owner, documentId, left } = await ownerWithChats();
    await owner.delete(`/documents/${documentId}`);
    expect(await left()).toEqual([['entity', 'text'], 2, 0]);
  });

  it("go with their entity, as do its documents'", async () => {
    const { owner, entity, left } = await ownerWithChats();
    await owner.delete(`/entities/${entity.id}`);
    expect(await left()).toEqual([['text'], 1, 0]);
  });

  it('keep their order, also within one write', async () => {
    const owner = await server.signUp();
    const conversation = creation('conversations', { groundType: 'text', pastedText: 'Sealed' });
    const contents = Array.from({ length: 12 }, (_, index) => `Turn ${index}`);
    const messages = contents.map((content) =>
      creation('messages', { conversationId: conversation.id, role: 'user', content }),
    );
    await owner.save([conversation, ...messages]);
    const { rows } = await owner.read('/profile/records');
    expect(rows.messages.map(({ content }) => content)).toEqual(contents);
  });
});
