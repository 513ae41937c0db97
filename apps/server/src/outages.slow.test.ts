import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../../tools/build/build.js';
import { startPostgres } from '../../../tools/services/postgres';
import { apiClient, creation, signUp } from '../test/client';
import { sampleFile, upload } from '../test/documents';
import { hasServices, newInstallation } from '../test/installation';
import { startProxy } from '../test/proxy';
import { startStandIn } from '../test/stand-ins';

beforeAll(buildServer);

async function install(storage = {}) {
  const installation = await newInstallation(storage);
  onTestFinished(installation.remove);
  return installation;
}

async function withEntity(server) {
  const owner = await signUp(server.url);
  const { id: entityId } = await owner.create('/entities', { name: 'Labs' });
  const records = () => owner.read(`/entities/${entityId}/records`);
  return { owner, entityId, records };
}

const largeBatch = (entityId) =>
  Array.from({ length: 200 }, () =>
    creation('members', { entityId, name: 'A', notes: 'x'.repeat(20_000) }),
  );

const refusal = ({ status, body }) => [status, body.code];

test('a database with no room refuses a write whole, and takes it once there is room', async () => {
  const server = await startStandIn({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const { owner, entityId, records } = await withEntity(server);
  const allowPages = (count) =>
    sql.raw(`pragma max_page_count = ${count}`).execute(server.services.db);
  const changes = largeBatch(entityId);

  await allowPages(1);
  expect(refusal(await owner.post('/imports', { changes }))).toEqual([507, 'disk_full']);
  expect((await records()).members).toEqual([]);
  await allowPages(1e6);
  await owner.save(changes);
  expect((await records()).members).toHaveLength(changes.length);
});

test.runIf(process.platform === 'linux')(
  'a disk that takes no more bytes stops writes and uploads, not reads',
  async () => {
    const installation = await install();
    const server = await installation.start();
    const { owner, entityId, records } = await withEntity(server);
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.process.pid}`, `--fsize=${bytes}:`]);
    const file = sampleFile(entityId, 5_000_000);
    const changes = largeBatch(entityId);

    limitFileSize(3_000_000);
    expect(refusal(await upload(owner, file))).toEqual([507, 'disk_full']);
    expect(refusal(await owner.post('/imports', { changes }))).toEqual([507, 'disk_full']);
    expect(await records()).toMatchObject({ members: [], documents: [] });

    limitFileSize('unlimited');
    await owner.save(changes);
    const { body: document } = await upload(owner, file);
    expect(await installation.blobKeys()).toEqual([document.storagePath]);
  },
);

test.runIf(hasServices)('a database restart gives 503 and signs nobody out', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const server = await (await install()).start({ DATABASE_URL: postgres.url });
  const { owner, entityId, records } = await withEntity(server);
  const add = () => owner.post('/members', { entityId, name: 'Holder' });

  const saved = [];
  async function addUntilRefused() {
    for (;;) {
      const reply = await add();
      if (reply.status !== 201) return refusal(reply);
      saved.push(reply.body.id);
    }
  }
  const writers = [addUntilRefused(), addUntilRefused(), addUntilRefused()];
  await expect.poll(() => saved.length, { timeout: 30_000 }).toBeGreaterThan(5);
  await postgres.pause();
  for (const answer of await Promise.all(writers)) expect(answer).toEqual([503, 'unavailable']);
  const refresh = await owner.post('/auth/refresh', { refreshToken: owner.refreshToken });
  expect(refusal(refresh)).toEqual([503, 'unavailable']);

  await postgres.resume();
  expect((await add()).status).toBe(201);
  expect((await records()).members.map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
});

test.runIf(hasServices)('a storage outage stops only files, and strands no blob', async () => {
  const installation = await install({ s3: true });
  const storage = await startProxy([installation.settings.S3_ENDPOINT]);
  onTestFinished(storage.stop);
  const { owner, entityId, records } = await withEntity(
    await installation.start({ S3_ENDPOINT: storage.url }),
  );
  const { body: earlier } = await upload(owner, sampleFile(entityId));
  const file = sampleFile(entityId, 2_000_000);

  await storage.stop();
  expect(refusal(await upload(owner, file))).toEqual([503, 'unavailable']);
  expect(refusal(await owner.get(`/documents/${earlier.id}/blob`))).toEqual([503, 'unavailable']);
  expect((await owner.delete(`/documents/${earlier.id}`)).status).toBe(204);
  expect((await records()).documents).toEqual([]);

  await storage.resume();
  const { body: document } = await upload(owner, file);
  expect((await owner.read(`/documents/${document.id}/blob`)).equals(file.bytes)).toBe(true);
  await installation.tidyLater();
  expect(await installation.blobKeys()).toEqual([document.storagePath]);
});

test('a call whose reply was lost after the commit can be repeated', async () => {
  const server = await (await install()).start();
  const proxy = await startProxy([server.url]);
  onTestFinished(proxy.stop);
  const { owner, entityId, records } = await withEntity(proxy);
  async function twice(call) {
    proxy.loseReplies(true);
    await expect(call()).rejects.toThrow('fetch failed');
    proxy.loseReplies(false);
    return (await call()).status;
  }
  const member = creation('members', { entityId, name: 'Founder A' });
  const changes = [creation('members', { entityId, name: 'Founder B' })];
  const { fields, bytes } = sampleFile(entityId);

  expect([
    await twice(() => owner.post('/members', { id: member.id, ...member.fields })),
    await twice(() => owner.post('/changes', { changes })),
    await twice(() => owner.post('/documents/upload-url', fields)),
    await twice(() => owner.put(`/uploads/${fields.id}`, bytes)),
    await twice(() => owner.post('/documents', fields)),
    await twice(() => owner.post('/auth/refresh', { refreshToken: owner.refreshToken })),
  ]).toEqual([201, 200, 200, 204, 201, 200]);
  const { members, documents, history } = await records();
  expect([members.length, documents.length, history.length]).toEqual([2, 1, 4]);
});

test('shutdown finishes the request in flight, and waits for no idle connection', async () => {
  const installation = await install();
  const server = await installation.start();
  const { owner, entityId } = await withEntity(server);
  const { fields, bytes } = sampleFile(entityId, 100_000);
  await owner.post('/documents/upload-url', fields);
  const { hostname, port } = new URL(server.url);
  await once(
    connect(Number(port), hostname).on('error', () => {}),
    'connect',
  );

  const sending = request(`${server.url}/api/uploads/${fields.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'application/octet-stream',
      'content-length': bytes.length,
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');
  sending.write(bytes.subarray(0, 1_000));
  const exited = once(server.process, 'exit');
  server.process.kill('SIGTERM');
  const isListening = () => owner.get('/health').then(Boolean, () => false);
  await expect.poll(isListening, { timeout: 30_000 }).toBe(false);

  const [reply] = await once(sending.end(bytes.subarray(1_000)), 'response');
  expect(reply.statusCode).toBe(204);
  expect(await exited).toEqual([0, null]);
  const restarted = apiClient((await installation.start()).url, owner.accessToken);
  await restarted.create('/documents', fields);
  expect((await restarted.read(`/documents/${fields.id}/blob`)).equals(bytes)).toBe(true);
});

test('logs hold no address, name, id or token', async () => {
  const server = await (await install()).start({ LOG_LEVEL: 'info' });
  const { owner, entityId } = await withEntity(server);
  await owner.get(`/members?entityId=${entityId}`);
  await owner.patch(`/entities/${entityId}`, { name: 'Secret Ventures', ein: '12-3456789' });
  await owner.get(`/nothing/${entityId}`);
  await server.stop();
  const log = server
    .output()
    .split('\n')
    .filter((line) => line.includes('reqId'))
    .join('\n');
  expect(log).toContain('/api/entities/:id');
  for (const secret of [
    owner.email,
    owner.id,
    owner.accessToken,
    entityId,
    'Secret',
    '123456789',
    '127.0.0.1',
  ]) {
    expect(log).not.toContain(secret);
  }
});
