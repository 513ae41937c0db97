import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { removeFolder, temporaryFolder } from '../../../tools/harness/server';
import { loadConfig } from '../src/infrastructure/config';
import { startServer } from '../src/server';
import { apiClient, PASSWORD } from './client';
import { newInstallation } from './installation';

export async function scratchPath() {
  const folder = await temporaryFolder('scratch');
  onTestFinished(() => removeFolder(folder));
  return join(folder, 'backup');
}

/** Empty storage for one test, with its checked settings and a server in this process. */
export async function emptyInstallation(storage = {}) {
  const installation = await newInstallation(storage);
  onTestFinished(installation.remove);
  const config = loadConfig({ ...installation.settings, PORT: '0' });
  async function serve() {
    const server = await startServer(config, { rateLimits: false });
    onTestFinished(server.close);
    return server;
  }
  return { ...installation, config, serve };
}

export async function signIn(url, email) {
  const { body } = await apiClient(url).post('/auth/signin', { email, password: PASSWORD });
  return apiClient(url, body.accessToken);
}

/** All that an owner can read, files included. Revisions are left out: a restore raises them. */
export async function everythingOf(owner) {
  const own = await owner.read('/profile/records');
  const { items: entities } = await owner.read('/entities');
  const { items: documents } = await owner.read('/documents');
  const records = await Promise.all(
    entities.map(({ id }) => owner.read(`/entities/${id}/records`)),
  );
  const files = await Promise.all(documents.map(({ id }) => owner.read(`/documents/${id}/blob`)));
  const text = JSON.stringify({
    own,
    records,
    files: files.map((file) => file.toString('base64')),
  });
  return JSON.parse(text, (key, value) => (key === 'revision' ? undefined : value));
}
