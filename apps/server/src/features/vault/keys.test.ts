import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { blobKeysOf } from '../../../test/blobs';
import { sampleFile, upload } from '../../../test/documents';
import { PASSWORD, testServer } from '../../../test/server';

const server = await testServer();
const KEY = '/profile/vault-key';

const noise = (length) => randomBytes(length).toString('base64');
const wrapping = () => ({ wrappedVaultKey: noise(60), keySalt: noise(16), keyIterations: 310_000 });

async function signInAgain({ email }) {
  const { body } = await server.anonymous.post('/auth/signin', { email, password: PASSWORD });
  return server.withToken(body.accessToken);
}

test('only a holder of the vault key can replace its wrapping', async () => {
  const owner = await server.signUp();
  const verifier = noise(32);
  await owner.put(KEY, { ...wrapping(), verifier });
  expect((await owner.put(KEY, { ...wrapping(), verifier: noise(32) })).status).toBe(409);

  const changed = wrapping();
  expect((await owner.put(KEY, { ...changed, verifier })).body).toMatchObject(changed);
  const rows = await server.services.db.selectFrom('profiles').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(verifier);
});

test('of devices that race to make the first key, one wins', async () => {
  const owner = await server.signUp();
  const tries = Array.from({ length: 8 }, () =>
    owner.put(KEY, { ...wrapping(), verifier: noise(32) }),
  );
  const winners = (await Promise.all(tries)).filter(({ status }) => status === 200);
  expect(winners.map(({ body }) => body)).toEqual([await owner.read('/profile')]);
});

test('a weak wrapping is refused', async () => {
  const owner = await server.signUp();
  const weak = { ...wrapping(), keyIterations: 1_000, verifier: noise(32) };
  expect((await owner.put(KEY, weak)).status).toBe(400);
});

test('a reset needs a fresh sign-in, and deletes what the key protected and no more', async () => {
  const owner = await server.signUp();
  await owner.put(KEY, { ...wrapping(), verifier: noise(32) });
  const { id: entityId } = await owner.create('/entities', {
    name: 'Example LLC',
    jurisdiction: 'WY',
  });
  const { id: documentId } = (await upload(owner, sampleFile(entityId))).body;
  const filing = await owner.create('/filings', {
    entityId,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2027-03-01',
    documentId,
  });
  const chat = await owner.create('/conversations', { groundType: 'entity', groundId: entityId });
  await owner.create('/messages', { conversationId: chat.id, role: 'user', content: 'Sealed' });
  await owner.create('/reviews', { kind: 'contract', result: { sealed: 'Sealed' } });
  const unfinished = sampleFile(entityId);
  await owner.post('/documents/upload-url', unfinished.fields);
  await owner.put(`/uploads/${unfinished.fields.id}`, unfinished.bytes);

  server.passMinutes(11);
  expect((await owner.delete(KEY)).body.code).toBe('fresh_sign_in');
  const fresh = await signInAgain(owner);
  expect((await fresh.delete(KEY)).body).toMatchObject({ wrappedVaultKey: null, keySalt: null });

  for (const type of ['documents', 'conversations', 'messages', 'reviews']) {
    expect((await fresh.read(`/${type}`)).items, type).toEqual([]);
  }
  expect(await blobKeysOf(server, owner.id)).toEqual([]);
  expect((await fresh.post('/documents', unfinished.fields)).body.code).toBe('upload_missing');
  expect(await fresh.read(`/filings/${filing.id}`)).toMatchObject({ documentId: null });
  expect((await owner.get('/profile')).status).toBe(401);
  expect((await fresh.put(KEY, { ...wrapping(), verifier: noise(32) })).status).toBe(200);
});
