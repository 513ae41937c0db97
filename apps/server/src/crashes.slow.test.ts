import { once } from 'node:events';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { buildServer } from '../../../tools/build/build.js';
import { apiClient, creation, signUp } from '../test/client';
import { sampleFile, upload } from '../test/documents';
import { hasServices, newInstallation } from '../test/installation';

const ROUNDS = 30;
const BATCH_SIZE = 20;
const repliesBeforeEachKill = fc.sample(fc.integer({ min: 3, max: 25 }), {
  seed: 9,
  numRuns: ROUNDS,
  unbiased: true,
});

beforeAll(buildServer);

/** Each job does one thing, and notes in the ledger what the server acknowledged. */
function jobsFor(owner, entityId, ledger) {
  async function saveBatch() {
    const title = `Batch ${ledger.batchesSent++}`;
    await owner.save(
      Array.from({ length: BATCH_SIZE }, () =>
        creation('members', { entityId, name: 'Holder', title }),
      ),
    );
    ledger.batches.push(title);
  }
  async function keepFile() {
    const file = sampleFile(entityId, 300_000);
    ledger.bytes.set(file.fields.id, file.bytes);
    expect((await upload(owner, file)).status).toBe(201);
    ledger.kept.push(file.fields.id);
  }
  async function addAndDeleteFile() {
    const file = sampleFile(entityId, 1_000);
    ledger.bytes.set(file.fields.id, file.bytes);
    expect((await upload(owner, file)).status).toBe(201);
    expect((await owner.delete(`/documents/${file.fields.id}`)).status).toBe(204);
    ledger.deleted.push(file.fields.id);
  }
  return [saveBatch, keepFile, keepFile, addAndDeleteFile];
}

async function killDuring(server, jobs, replies) {
  const exited = once(server.process, 'exit');
  let done = 0;
  async function repeat(job) {
    try {
      for (;;) {
        await job();
        if (++done === replies) server.process.kill('SIGKILL');
      }
    } catch (error) {
      if (done < replies)
        throw new Error(`The server printed:\n${server.output()}`, { cause: error });
    }
  }
  await Promise.all([exited, ...jobs.map(repeat)]);
}

test.for([
  ['SQLite and disk', {}],
  ['PostgreSQL and S3', { postgres: true, s3: true }],
])(
  'kill -9 on %s loses no acknowledged write and strands nothing',
  async ([, storage], context) => {
    context.skip(Boolean(storage.postgres) && !hasServices);
    const installation = await newInstallation(storage);
    context.onTestFinished(installation.remove);
    let server = await installation.start();
    const { accessToken, create } = await signUp(server.url);
    const { id: entityId } = await create('/entities', { name: 'Labs' });
    const ledger = { batchesSent: 0, batches: [], bytes: new Map(), kept: [], deleted: [] };

    for (const replies of repliesBeforeEachKill) {
      await killDuring(
        server,
        jobsFor(apiClient(server.url, accessToken), entityId, ledger),
        replies,
      );
      server = await installation.start();
    }

    const owner = apiClient(server.url, accessToken);
    const { members, documents } = await owner.read(`/entities/${entityId}/records`);
    const batchSizes = new Map();
    for (const { title } of members) batchSizes.set(title, (batchSizes.get(title) ?? 0) + 1);
    expect([...batchSizes.keys()]).toEqual(expect.arrayContaining(ledger.batches));
    expect(new Set(batchSizes.values())).toEqual(new Set([BATCH_SIZE]));

    const documentIds = documents.map(({ id }) => id);
    expect(ledger.kept.length).toBeGreaterThan(0);
    expect(documentIds).toEqual(expect.arrayContaining(ledger.kept));
    expect(documentIds.filter((id) => ledger.deleted.includes(id))).toEqual([]);
    for (const id of documentIds) {
      expect((await owner.read(`/documents/${id}/blob`)).equals(ledger.bytes.get(id))).toBe(true);
    }

    await installation.tidyLater();
    expect(await installation.blobKeys()).toEqual(documents.map((row) => row.storagePath).sort());
  },
);
