import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildServer } from '../../../tools/build/build.js';
import { apiClient } from '../test/client';
import { sampleFile, upload } from '../test/documents';
import { hasServices, newInstallation } from '../test/installation';
import { startMailServer } from '../test/mail-server';
import { startProxy } from '../test/proxy';

describe.runIf(hasServices)('two processes on PostgreSQL and S3, behind one address', () => {
  let installation, mail, proxy, anonymous, servers;

  const startBoth = () => {
    const settings = { SMTP_URL: mail.url, PUBLIC_URL: 'https://books.example.com' };
    return Promise.all([installation.start(settings), installation.start(settings)]);
  };

  beforeAll(async () => {
    await buildServer();
    installation = await newInstallation({ postgres: true, s3: true });
    mail = await startMailServer();
    servers = await startBoth();
    proxy = await startProxy(servers.map((server) => server.url));
    anonymous = apiClient(proxy.url);
  });
  afterAll(() => Promise.all([proxy.stop(), mail.close(), installation.remove()]));

  async function signInByLink() {
    const email = `${randomUUID()}@example.com`;
    await anonymous.post('/auth/magic-link', { email });
    const { body } = await anonymous.post('/auth/verify', { token: mail.received.at(-1).token });
    return { email, ...body, ...apiClient(proxy.url, body.accessToken) };
  }

  const statusesFromBoth = async (client, path) => [
    (await client.get(path)).status,
    (await client.get(path)).status,
  ];

  test('both start at once on an empty database, and keep nothing on disk', async () => {
    expect(await statusesFromBoth(await signInByLink(), '/profile/records')).toEqual([200, 200]);
    expect(await readdir(installation.settings.DATA_DIR)).toEqual([]);
  });

  test('tokens from one rotate and end on the other', async () => {
    const { refreshToken } = await signInByLink();
    const { body: next } = await anonymous.post('/auth/refresh', { refreshToken });
    const owner = apiClient(proxy.url, next.accessToken);
    expect(await statusesFromBoth(owner, '/profile')).toEqual([200, 200]);
    await anonymous.post('/auth/signout', next);
    expect(await statusesFromBoth(owner, '/profile')).toEqual([401, 401]);
  });

  test('a rate limit counts the attempts on both', async () => {
    const { email } = await signInByLink();
    const guess = () => anonymous.post('/auth/signin', { email, password: 'a wrong guess' });
    const replies = await Promise.all(Array.from({ length: 16 }, guess));
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(6).fill(429),
    ]);
  });

  test('50 grants racing across both never pass the authorized limit', async () => {
    const owner = await signInByLink();
    const { id: entityId } = await owner.create('/entities', { name: 'Labs', type: 'C-corp' });
    const { id: memberId } = await owner.create('/members', { entityId, name: 'Founder A' });
    const { id: shareClassId } = await owner.create('/share-classes', {
      entityId,
      name: 'Common',
      authorized: 1_000,
    });
    const grant = { entityId, memberId, shareClassId, shares: 100, grantDate: '2026-01-05' };
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => owner.post('/grants', grant)),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(40).fill(422),
    ]);
  });

  test('an upload’s steps may go to either, and both purging at once remove one account', async () => {
    async function ownerWithFile() {
      const owner = await signInByLink();
      const file = sampleFile((await owner.create('/entities', { name: 'Labs' })).id, 1_000_000);
      const { body: document } = await upload(owner, file);
      const path = `/documents/${document.id}/blob`;
      expect(
        [await owner.read(path), await owner.read(path)].every((blob) => blob.equals(file.bytes)),
      ).toBe(true);
      return { ...owner, document, id: (await owner.read('/profile')).id };
    }
    const staying = await ownerWithFile();
    const leaving = await ownerWithFile();
    await leaving.delete('/account');
    expect(await statusesFromBoth(leaving, '/profile')).toEqual([401, 401]);

    // A process runs its jobs as it starts, and finishes them before it stops.
    const purgers = await startBoth();
    await Promise.all(purgers.map((server) => server.stop()));
    const owners = await installation.inspect(({ db }) =>
      db.selectFrom('profiles').select('id').where('id', 'in', [staying.id, leaving.id]).execute(),
    );
    expect(owners).toEqual([{ id: staying.id }]);
    expect(await installation.blobKeys()).toEqual([staying.document.storagePath]);
    for (const server of [...servers, ...purgers])
      expect(server.output()).not.toContain('"level":50');
  });
});
