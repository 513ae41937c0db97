import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { BlobSizeError, diskBlobStore, memoryBlobStore, s3BlobStore } from '.';

const directory = mkdtempSync(join(tmpdir(), 'blobs-'));
afterAll(() => rmSync(directory, { recursive: true }));

const { env } = process;
const stores = { memory: memoryBlobStore(), disk: diskBlobStore(directory) };
if (env.TEST_S3_ENDPOINT) {
  stores.s3 = await s3BlobStore({
    endpoint: env.TEST_S3_ENDPOINT,
    bucket: env.TEST_S3_BUCKET,
    region: env.TEST_S3_REGION,
    accessKeyId: env.TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: env.TEST_S3_SECRET_ACCESS_KEY,
  });
}

const bytes = randomBytes(200_000);
const halves = () => Readable.from([bytes.subarray(0, 100_000), bytes.subarray(100_000)]);
const newKey = () => `${randomUUID()}/${randomUUID()}`;

describe.each(Object.entries(stores))('blobs on %s', (_, store) => {
  async function keysIn(folder) {
    const keys = [];
    for await (const { key } of store.list(folder)) keys.push(key);
    return keys;
  }

  test('a blob is stored, read back and deleted', async () => {
    const key = newKey();
    await store.put(key, halves(), bytes.length);
    const { body, size } = await store.get(key);
    expect(size).toBe(bytes.length);
    expect((await buffer(body)).equals(bytes)).toBe(true);

    await store.delete(key);
    await store.delete(key);
    expect(await store.get(key)).toBeNull();
  });

  test('a folder lists its own blobs only', async () => {
    const owner = randomUUID();
    await store.put(`${owner}/a`, halves(), bytes.length);
    await store.put(`${owner}-other/b`, halves(), bytes.length);
    expect(await keysIn(owner)).toEqual([`${owner}/a`]);
    expect(await keysIn()).toEqual(expect.arrayContaining([`${owner}/a`, `${owner}-other/b`]));
    expect(await keysIn(randomUUID())).toEqual([]);
  });

  test.each([100_000, 199_999, 200_001])(
    'a body that is not %i bytes stores nothing',
    async (size) => {
      const key = newKey();
      await expect(store.put(key, halves(), size)).rejects.toThrow(BlobSizeError);
      expect(await store.get(key)).toBeNull();
    },
  );

  test('a body that breaks off stores nothing', async () => {
    async function* breakingOff() {
      yield* halves();
      throw new Error('Connection lost');
    }
    const key = newKey();
    await expect(store.put(key, Readable.from(breakingOff()), 300_000)).rejects.toThrow('lost');
    expect(await store.get(key)).toBeNull();
  });

  test('a key cannot leave the store', async () => {
    await expect(store.get('../database')).rejects.toThrow('Not a valid blob key');
  });
});

test('on disk, blobs are private and failed writes leave no file', () => {
  const entries = readdirSync(directory, { recursive: true });
  expect(entries.length).toBeGreaterThan(0);
  expect(entries.filter((name) => name.endsWith('.partial'))).toEqual([]);
  expect(entries.filter((name) => statSync(join(directory, name)).mode & 0o077)).toEqual([]);
});
