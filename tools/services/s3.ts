import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { findProgram } from './find-program';

const HOST = '127.0.0.1';
const BUCKET = 'entity-book-test';
const REGION = 'us-east-1';
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const START_TIMEOUT_MS = 120_000;

async function freePorts() {
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await getPort({ host: HOST });
    ports[`${part}.port.grpc`] = await getPort({ host: HOST });
  }
  return ports;
}

async function retry(attempt, deadline) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(250);
    }
  }
}

/** SeaweedFS answers before it can store anything, so it is ready only once a write succeeds. */
async function prepareBucket(endpoint) {
  const client = new S3Client({ endpoint, region: REGION, credentials, forcePathStyle: true });
  const deadline = Date.now() + START_TIMEOUT_MS;
  const probe = { Bucket: BUCKET, Key: 'probe' };
  await retry(() => client.send(new CreateBucketCommand({ Bucket: BUCKET })), deadline);
  await retry(() => client.send(new PutObjectCommand({ ...probe, Body: 'probe' })), deadline);
  await client.send(new DeleteObjectCommand(probe));
  client.destroy();
}

/** A throwaway SeaweedFS on loopback, with one empty bucket. */
export async function startS3() {
  const weed = findProgram('weed', ['/opt/seaweedfs/bin'], 'SeaweedFS');
  const folder = await mkdtemp(path.join(os.tmpdir(), 'entity-book-s3-'));
  const config = path.join(folder, 's3.json');
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List', 'Tagging'],
  };
  await writeFile(config, JSON.stringify({ identities: [identity] }));

  const ports = await freePorts();
  const flags = {
    ...ports,
    dir: folder,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 128,
    // Each test's bucket takes seven volumes, and writes fail once they run out.
    'volume.max': 700,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(weed, ['server', ...args], { stdio: 'ignore' });
  const exited = once(server, 'exit');
  async function stop() {
    server.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://${HOST}:${ports['s3.port']}`;
  try {
    await prepareBucket(endpoint);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    env: {
      TEST_S3_ENDPOINT: endpoint,
      TEST_S3_BUCKET: BUCKET,
      TEST_S3_REGION: REGION,
      TEST_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      TEST_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stop,
  };
}
