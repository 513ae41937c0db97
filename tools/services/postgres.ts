import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { findProgram } from './find-program';

const DEBIAN_HOME = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN_HOME)
  ? readdirSync(DEBIAN_HOME).map((version) => path.join(DEBIAN_HOME, version, 'bin'))
  : [];

function runTool(name, args) {
  const command = [findProgram(name, debianFolders, 'PostgreSQL'), ...args];
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) command.unshift('runuser', '-u', 'postgres', '--');
  return promisify(execFile)(command[0], command.slice(1), { cwd: os.tmpdir() });
}

/** A throwaway PostgreSQL on loopback. `pause` and `resume` stage an outage on the same port. */
export async function startPostgres() {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'entity-book-postgres-'));
  await chmod(folder, 0o777);
  const data = path.join(folder, 'data');
  const port = await getPort({ host: '127.0.0.1' });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const log = path.join(folder, 'log');

  await runTool('initdb', ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  const resume = () => runTool('pg_ctl', ['start', '-w', '-D', data, '-l', log, '-o', options]);
  const pause = () => runTool('pg_ctl', ['stop', '-w', '-D', data, '-m', 'immediate']);
  await resume();

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    env: { TEST_DATABASE_URL: url },
    pause,
    resume,
    async stop() {
      if (existsSync(path.join(data, 'postmaster.pid'))) await pause();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
