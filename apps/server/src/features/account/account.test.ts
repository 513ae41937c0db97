import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { blobKeysOf } from '../../../test/blobs';
import { sampleFile, upload } from '../../../test/documents';
import { addEveryRecord } from '../../../test/every-record';
import { operationsOf } from '../../../test/openapi';
import { PASSWORD, testServer } from '../../../test/server';
import { runHousekeeping } from '../../server';

const server = await testServer();
const operations = await operationsOf(server);

const exportOf = async (owner) => (await owner.post('/account/export')).body;

/** Less what belongs to the account that holds the rows. */
const contents = ({ records, history }) =>
  JSON.parse(JSON.stringify({ records, history }), (key, value) =>
    ['ownerId', 'storagePath', 'revision'].includes(key) ? undefined : value,
  );

async function uploadFilesOf(archive, owner) {
  for (const { id, sizeBytes } of archive.records.documents) {
    await owner.post('/documents/upload-url', { id, sizeBytes });
    await owner.put(`/uploads/${id}`, sampleFile(null, sizeBytes).bytes);
  }
}

async function restore(archive, owner) {
  await uploadFilesOf(archive, owner);
  return owner.post('/account/restore', archive);
}

describe('restoring', async () => {
  const source = await server.signUp();
  const { rows } = await addEveryRecord(source, operations);
  await source.create('/entities', { name: 'Second LLC', jurisdiction: 'TX' });
  const yearly = {
    entityId: rows.entities.id,
    kind: 'annual_report',
    jurisdiction: 'DE',
    dueDate: '2027-03-01',
    repeatYears: 1,
  };
  await source.patch(`/filings/${(await source.create('/filings', yearly)).id}`, {
    status: 'filed',
    filedDate: '2027-01-05',
  });
  const archive = await exportOf(source);

  test('reproduces every row and its history on the free plan, under the new owner', async () => {
    const owner = await server.signUp({ plan: 'free' });
    expect((await restore(archive, owner)).status).toBe(204);
    const restored = await exportOf(owner);
    expect(contents(restored)).toEqual(contents(archive));
    expect(JSON.stringify(restored)).not.toContain(source.id);
    expect(restored.profile).toMatchObject({ email: owner.email, plan: 'free' });
    expect((await exportOf(source)).records).toEqual(archive.records);
  });

  test('never overwrites an account that has entities', async () => {
    expect((await restore(archive, source)).body.code).toBe('account_not_empty');
  });

  test('into the same account gives revisions that no device has seen', async () => {
    const owner = await server.signUp();
    const { id } = await owner.create('/entities', { name: 'Before', jurisdiction: 'WY' });
    const template = await owner.create('/templates', { title: 'Before', body: 'Text' });
    const earlier = await exportOf(owner);
    const { body: seen } = await owner.patch(`/entities/${id}`, { name: 'After' });
    await owner.patch(`/templates/${template.id}`, { title: 'After' });
    await owner.delete(`/entities/${id}`);
    await restore(earlier, owner);
    const restored = await owner.read(`/entities/${id}`);
    expect(restored.name).toBe('Before');
    expect(restored.revision).toBeGreaterThan(seen.revision);
    expect((await owner.read('/templates')).items).toMatchObject([{ title: 'After' }]);
  });

  test.each([
    ['a grant over the authorized limit', 422, ({ grants }) => (grants[0].shares = 1e9)],
    ['a grant to nobody', 404, ({ grants }) => (grants[0].memberId = randomUUID())],
    ['an impossible date', 400, ({ grants }) => (grants[0].grantDate = '2027-02-30')],
    ['a record type that it does not know', 400, (records) => (records.warrants = [])],
  ])('refuses %s and stores nothing', async (_, status, damage) => {
    const owner = await server.signUp();
    const damaged = structuredClone(archive);
    damage(damaged.records);
    expect((await restore(damaged, owner)).status).toBe(status);
    expect(Object.values((await exportOf(owner)).records).flat()).toEqual([]);
  });

  test("does not take a document's path on trust", async () => {
    const owner = await server.signUp();
    expect((await owner.post('/account/restore', archive)).body.code).toBe('upload_missing');
  });
});

describe('deleting an account', () => {
  async function ownerWithDocument() {
    const owner = await server.signUp();
    const entity = await owner.create('/entities', { name: 'Example LLC', jurisdiction: 'WY' });
    await upload(owner, sampleFile(entity.id));
    return owner;
  }

  test('ends every sign-in at once, and signing up again starts empty', async () => {
    const owner = await ownerWithDocument();
    const signIn = async () =>
      (await server.anonymous.post('/auth/signin', { email: owner.email, password: PASSWORD }))
        .body;
    const other = await signIn();
    expect((await owner.delete('/account')).status).toBe(204);

    expect((await owner.get('/entities')).status).toBe(401);
    expect((await server.withToken(other.accessToken).get('/entities')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', other)).status).toBe(401);

    const again = server.withToken((await signIn()).accessToken);
    await runHousekeeping(server.services);
    expect((await again.read('/profile')).id).not.toBe(owner.id);
    expect((await again.read('/entities')).items).toEqual([]);
  });

  test('the purge outlasts a storage failure, runs side by side, and spares others', async () => {
    const [owner, neighbour] = [await ownerWithDocument(), await ownerWithDocument()];
    await owner.delete('/account');
    vi.spyOn(server.services.blobs, 'delete').mockRejectedValueOnce(new Error('Storage is down'));
    await runHousekeeping(server.services);
    expect(await blobKeysOf(server, owner.id)).toHaveLength(1);

    await Promise.all([runHousekeeping(server.services), runHousekeeping(server.services)]);
    expect(await blobKeysOf(server, owner.id)).toEqual([]);
    expect(await blobKeysOf(server, neighbour.id)).toHaveLength(1);
    expect((await neighbour.read('/documents')).items).toHaveLength(1);
  });
});
