import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { DIST, ROOT } from '../build/run.js';

export const PINNED_TODAY = '2027-01-06';

export const temporaryFolder = (purpose) =>
  mkdtemp(path.join(os.tmpdir(), `entity-book-${purpose}-`));

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 5 });

/** Only what Node needs, so that a throwaway server never inherits a real database's address. */
export const environmentWith = (settings) => ({
  PATH: process.env.PATH,
  SYSTEMROOT: process.env.SYSTEMROOT,
  ...settings,
});

/** Node's arguments for running a TypeScript file of this project. */
export const fromSource = (file, ...args) => ['--import', 'tsx', path.join(ROOT, file), ...args];

/**
 * Starts the server and the web build on loopback, with no rate limits and its clock set to the
 * pinned day. `overrides` are those of tools/harness/serve.ts.
 */
export const startServer = (settings = {}, overrides = {}) =>
  startProgram(
    fromSource(
      'tools/harness/serve.ts',
      JSON.stringify({ rateLimits: false, startsAt: `${PINNED_TODAY}T12:00:00Z`, ...overrides }),
    ),
    { WEB_DIR: path.join(DIST, 'web'), ...settings },
  );

/** Unless `settings` say otherwise, the server gets a free port and a folder that `stop` removes. */
export async function startProgram(nodeArguments, settings = {}) {
  const dataDir = settings.DATA_DIR ?? (await temporaryFolder('data'));
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: environmentWith({ ...settings, PORT: settings.PORT ?? '0', DATA_DIR: dataDir }),
  });
  const closed = once(child, 'close');

  let output = '';
  async function stop() {
    child.kill();
    await closed;
    if (!settings.DATA_DIR) await removeFolder(dataDir);
  }

  const ready = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, url] = /is running at (\S+)\s/.exec(output) ?? [];
        if (url) resolve(url);
      });
    }
  });
  const url = await Promise.race([ready, closed.then(() => null)]);
  if (!url) {
    await stop();
    throw new Error(`The server did not start:\n${output}`);
  }
  return { url, dataDir, stop, output: () => output, process: child };
}
