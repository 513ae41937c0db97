import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { SERVER_SCRIPT } from '../build/build.js';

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

/**
 * Starts the built server on loopback. Unless `settings` say otherwise it gets a free port, and a
 * data folder that `stop` removes.
 */
export async function startServer(
  settings = {},
  { command = [process.execPath, SERVER_SCRIPT] } = {},
) {
  const dataDir = settings.DATA_DIR ?? (await temporaryFolder('data'));
  const port = settings.PORT ?? (await getPort({ host: '127.0.0.1' }));
  const child = spawn(command[0], command.slice(1), {
    cwd: os.tmpdir(),
    env: environmentWith({ ...settings, PORT: port, DATA_DIR: dataDir }),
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
