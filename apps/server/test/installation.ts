import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { SERVER_SCRIPT } from '../../../tools/build/build.js';
import { removeFolder, startProgram, temporaryFolder } from '../../../tools/harness/server';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/infrastructure/config';
import { runHousekeeping } from '../src/server';
import { createPostgresDatabase } from './database';

const { env } = process;

export const hasServices = Boolean(env.TEST_DATABASE_URL && env.TEST_S3_ENDPOINT);

/** A bucket of its own, so that a test can account for every blob in it. */
async function newBucket() {
  const settings = {
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ENDPOINT: env.TEST_S3_ENDPOINT,
    S3_REGION: env.TEST_S3_REGION,
    S3_ACCESS_KEY_ID: env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: env.TEST_S3_SECRET_ACCESS_KEY,
  };
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: true,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });
  await s3.createBucket({ Bucket: settings.S3_BUCKET }).finally(() => s3.destroy());
  return settings;
}

async function keysInStore({ blobs }) {
  const keys = [];
  for await (const { key } of blobs.list()) keys.push(key);
  return keys;
}

/** Read from the disk itself, since the store does not list half-written files. */
async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `${basename(entry.parentPath)}/${entry.name}`);
}

/** Empty storage, and a way to run the built server on it as real processes. */
export async function newInstallation({ postgres = false, s3 = false } = {}) {
  const database = postgres ? await createPostgresDatabase() : undefined;
  const settings = {
    DATA_DIR: await temporaryFolder('data'),
    ...(database && { DATABASE_URL: database.url }),
    ...(s3 && (await newBucket())),
  };
  const started = [];

  /** Gives `look` the installation's database and blobs, with the clock some hours on. */
  async function inspect(look, hoursLater = 0) {
    const now = () => new Date(Date.now() + hoursLater * 3_600_000);
    const { app, services } = await buildApp(loadConfig(settings), { now });
    return look(services).finally(() => app.close());
  }

  return {
    settings,
    inspect,
    async start(more = {}) {
      const server = await startProgram([SERVER_SCRIPT], { ...settings, ...more });
      started.push(server);
      return server;
    },
    /** Runs the hourly jobs as if two days had passed. */
    tidyLater: () => inspect(runHousekeeping, 48),
    blobKeys: async () =>
      (await (s3 ? inspect(keysInStore) : filesIn(join(settings.DATA_DIR, 'blobs')))).sort(),
    async remove() {
      await Promise.all(started.map((server) => server.stop()));
      await database?.drop();
      await removeFolder(settings.DATA_DIR);
    },
  };
}
