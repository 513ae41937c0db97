import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@entitybook/core/common';
import { describe, expect, test, vi } from 'vitest';
import { blobKeysOf } from '../../../test/blobs';
import { sampleFile, upload } from '../../../test/documents';
import { creation, testServer } from '../../../test/server';
import { runHousekeeping } from '../../server';

const server = await testServer();

async function ownerWithFile(sizeBytes) {
  const owner = await server.signUp();
  const entity = await owner.create('/entities', { name: 'Example LLC', jurisdiction: 'WY' });
  const file = sampleFile(entity.id, sizeBytes);
  const { id } = file.fields;
  return {
    owner,
    entity,
    file,
    id,
    blobs: () => blobKeysOf(server, owner.id),
    start: () => owner.post('/documents/upload-url', file.fields),
    send: (bytes = file.bytes) => owner.put(`/uploads/${id}`, bytes),
    finish: (fields) => owner.post('/documents', { ...file.fields, ...fields }),
    stored: () => owner.read(`/documents/${id}/blob`),
  };
}

/** An upload of which only the first byte has been sent, once the server is storing it. */
async function slowUpload({ owner, id }, bytes) {
  const put = vi.spyOn(server.services.blobs, 'put');
  const sending = request(`${server.url}/api/uploads/${id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${owner.accessToken}`, 'content-length': bytes.length },
  });
  const answer = new Promise((resolve) => sending.on('response', resolve).on('error', resolve));
  sending.write(bytes.subarray(0, 1));
  await expect.poll(() => put.mock.calls.length, { timeout: 20_000 }).toBe(1);
  put.mockRestore();
  return {
    complete: () => (sending.end(bytes.subarray(1)), answer.then(json)),
    breakOff: () => sending.destroy(),
  };
}

describe('uploading', () => {
  test('the largest file comes back byte for byte', async () => {
    const { owner, file, stored } = await ownerWithFile(LIMITS.fileBytes);
    const { status, body } = await upload(owner, file);
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...file.fields, category: 'other' });
    expect((await stored()).equals(file.bytes)).toBe(true);
  });

  test('a larger one is refused before any byte is sent', async () => {
    const { owner } = await ownerWithFile();
    const reply = await owner.post('/documents/upload-url', { sizeBytes: LIMITS.fileBytes + 1 });
    expect(reply).toMatchObject({ status: 413, body: { detail: 'A file can be at most 25 MB.' } });
  });

  test('no document exists until its bytes are stored in full', async () => {
    const { owner, file, start, send, finish, blobs } = await ownerWithFile();
    expect((await send()).status).toBe(404);
    await start();
    expect((await send(file.bytes.subarray(1))).body.code).toBe('wrong_size');
    expect((await send(Buffer.alloc(3_000_000))).body.code).toBe('wrong_size');
    expect((await finish()).body.code).toBe('upload_missing');
    const viaBatch = await owner.post('/changes', {
      changes: [creation('documents', file.fields)],
    });
    expect(viaBatch.status).toBe(422);
    expect((await owner.read('/documents')).items).toEqual([]);
    expect(await blobs()).toEqual([]);

    await send();
    expect((await finish({ sizeBytes: 1 })).body.code).toBe('upload_missing');
    expect((await finish()).status).toBe(201);
  });

  test('a lost connection leaves nothing, and a retry works', async () => {
    const job = await ownerWithFile();
    await job.start();
    (await slowUpload(job, job.file.bytes)).breakOff();
    expect((await job.finish()).body.code).toBe('upload_missing');
    expect((await upload(job.owner, job.file)).status).toBe(201);
    expect(await job.blobs()).toHaveLength(1);
  });

  test('a retry after a lost reply keeps the keys that fit the stored bytes', async () => {
    const { owner, entity, file, id, stored } = await ownerWithFile();
    const first = await upload(owner, file);
    const again = sampleFile(entity.id);
    const second = await upload(owner, { ...again, fields: { ...again.fields, id } });
    expect(second).toMatchObject({ status: 201, body: first.body });
    expect(await stored()).toEqual(file.bytes);
  });

  test('a slow first try cannot write over the retry that overtook it', async () => {
    const job = await ownerWithFile();
    await job.start();
    const slow = await slowUpload(job, Buffer.alloc(job.file.bytes.length));
    await upload(job.owner, job.file);
    expect((await slow.complete()).code).toBe('not_found');
    expect(await job.stored()).toEqual(job.file.bytes);
    expect(await job.blobs()).toHaveLength(1);
  });

  test('a device that holds an old key stores nothing', async () => {
    const { start, send, finish } = await ownerWithFile();
    await start();
    await send();
    expect((await finish({ keySalt: 'of a key that was reset' })).body.code).toBe('vault_changed');
  });
});

test('a document can be renamed and recategorised, but its keys stay, out of history', async () => {
  const { owner, entity, file, id } = await ownerWithFile();
  await upload(owner, file);
  const edit = { fileName: 'Bylaws 2027.pdf', category: 'bylaws' };
  expect((await owner.patch(`/documents/${id}`, edit)).body).toMatchObject(edit);
  expect((await owner.patch(`/documents/${id}`, { iv: 'A'.repeat(16) })).status).toBe(422);
  const { history } = await owner.read(`/entities/${entity.id}/records`);
  expect(JSON.stringify(history)).not.toContain(file.fields.wrappedFileKey);
});

test('a blob that the store has lost is reported as such', async () => {
  const { owner, file, id } = await ownerWithFile();
  await server.services.blobs.delete((await upload(owner, file)).body.storagePath);
  expect((await owner.get(`/documents/${id}/blob`)).body.code).toBe('blob_missing');
});

describe('deleting', () => {
  test.each(['document', 'entity'])('the blob goes with its %s', async (what) => {
    const { owner, entity, file, id, blobs } = await ownerWithFile();
    await upload(owner, file);
    await owner.delete(what === 'entity' ? `/entities/${entity.id}` : `/documents/${id}`);
    expect(await blobs()).toEqual([]);
  });

  test('a blob that could not be deleted then goes at the next sweep', async () => {
    const { owner, file, id, blobs } = await ownerWithFile();
    await upload(owner, file);
    vi.spyOn(server.services.blobs, 'delete').mockRejectedValueOnce(new Error('Storage is down'));
    expect((await owner.delete(`/documents/${id}`)).status).toBe(204);
    expect(await blobs()).toHaveLength(1);
    await runHousekeeping(server.services);
    expect(await blobs()).toEqual([]);
  });

  test('the sweep takes an upload abandoned for a day, and nothing else', async () => {
    const { owner, entity, start, send, blobs } = await ownerWithFile();
    const kept = (await upload(owner, sampleFile(entity.id))).body;
    await start();
    await send();
    server.passMinutes(23 * 60);
    await runHousekeeping(server.services);
    expect(await blobs()).toHaveLength(2);
    server.passMinutes(2 * 60);
    await runHousekeeping(server.services);
    expect(await blobs()).toEqual([kept.storagePath]);
  });
});
