import { existsSync } from 'node:fs';
import { appendFile, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient, creation, signUp } from '../../test/client';
import { sampleFile, upload } from '../../test/documents';
import { addEveryRecord } from '../../test/every-record';
import { hasServices } from '../../test/installation';
import { operationsOf } from '../../test/openapi';
import { emptyInstallation, everythingOf, scratchPath, signIn } from '../../test/operations';
import { backUp, takeBackup } from './backup';
import { moveToPostgres } from './move';
import { restore } from './restore';

const LOCAL = {};
const SHARED = { postgres: true, s3: true };

async function inUse(storage = LOCAL) {
  const installation = await emptyInstallation(storage);
  const server = await installation.serve();
  const owner = await signUp(server.url);
  const { rows } = await addEveryRecord(
    owner,
    await operationsOf({ anonymous: apiClient(server.url) }),
  );
  return { ...installation, server, owner, rows, folder: await scratchPath() };
}

async function restored(folder, storage = LOCAL) {
  const target = await emptyInstallation(storage);
  await restore(target.config, folder);
  return target.serve();
}

const routes = [
  ['SQLite to SQLite', LOCAL, LOCAL],
  ...(hasServices
    ? [
        ['PostgreSQL and S3 to the same', SHARED, SHARED],
        ['PostgreSQL and S3 to SQLite', SHARED, LOCAL],
      ]
    : []),
];

test.each(routes)('a backup restores every record and file: %s', async (_name, from, to) => {
  const { config, owner, rows, folder } = await inUse(from);
  const member = (_, n) => creation('members', { entityId: rows.entities.id, name: `Zoë ${n}` });
  await owner.save(Array.from({ length: 1200 }, member));

  expect(await backUp(config, folder)).toEqual({ accounts: 1, files: 1, missingFiles: [] });

  const again = await signIn((await restored(folder, to)).url, owner.email);
  expect(await everythingOf(again)).toEqual(await everythingOf(owner));
  await again.create('/members', { entityId: rows.entities.id, name: 'After the restore' });
});

test.each(routes.slice(0, 2))(
  'a backup during writes holds whole saves only: %s',
  async (_name, from) => {
    const { config, owner, rows, folder } = await inUse(from);
    const entityId = rows.entities.id;
    let backingUp = true;
    const backup = backUp(config, folder).finally(() => (backingUp = false));
    for (let n = 0; backingUp && n < 500; n++) {
      await owner.save([
        creation('members', { entityId, name: `Pair ${n}` }),
        creation('shareClasses', { entityId, name: `Pair ${n}`, authorized: 1 }),
      ]);
    }
    await backup;

    const again = await signIn((await restored(folder)).url, owner.email);
    const pairs = async (path) =>
      (await again.read(path)).items
        .map(({ name }) => name)
        .filter((name) => name.startsWith('Pair'));
    expect(await pairs('/members')).toEqual(await pairs('/share-classes'));
  },
);

test('a document deleted in the middle of a backup leaves no row without its file', async () => {
  const { server, owner, rows, folder } = await inUse();
  await upload(owner, sampleFile(rows.entities.id));
  const { db, blobs } = server.services;
  async function get(key) {
    if (key === rows.documents.storagePath) {
      await owner.delete(`/documents/${rows.documents.id}`);
      await blobs.delete(key);
    }
    return blobs.get(key);
  }

  const copied = await takeBackup({ db, isPostgres: false, blobs: { ...blobs, get } }, folder);

  expect(copied).toEqual({ accounts: 1, files: 1, missingFiles: [] });
  const again = await signIn((await restored(folder)).url, owner.email);
  expect(await everythingOf(again)).toEqual(await everythingOf(owner));
});

test('a file that the storage has lost is named, and the rest is still backed up', async () => {
  const { config, server, rows, folder } = await inUse();
  const missingFiles = [rows.documents.storagePath];
  await server.services.blobs.delete(missingFiles[0]);
  expect(await backUp(config, folder)).toEqual({ accounts: 1, files: 0, missingFiles });
  const target = await emptyInstallation();
  expect(await restore(target.config, folder)).toEqual({ accounts: 1, files: 0, missingFiles });
});

test('a deleted account is in no later backup, even before it is purged', async () => {
  const { config, server, owner, folder } = await inUse();
  await owner.create('/entities', { name: 'Forget Me LLC', type: 'LLC', jurisdiction: 'WY' });
  await server.services.db
    .updateTable('profiles')
    .set({ deleted_at: '2027-01-06T00:00:00Z' })
    .execute();

  expect(await backUp(config, folder)).toMatchObject({ accounts: 0, files: 0 });
  expect((await readdir(folder)).sort()).toEqual(['backup.json', 'records.sqlite']);
  expect((await readFile(join(folder, 'records.sqlite'))).includes('Forget Me')).toBe(false);
});

test('after a restore, old tokens are dead and no old ETag matches again', async () => {
  const { config, owner, rows, folder } = await inUse();
  await backUp(config, folder);
  const paths = ['/profile/records', `/entities/${rows.entities.id}/records`];
  await owner.create('/members', { entityId: rows.entities.id, name: 'Lost with the server' });
  const cached = await Promise.all(paths.map((path) => owner.get(path)));

  const { url } = await restored(folder);
  expect((await apiClient(url, owner.accessToken).get('/profile')).status).toBe(401);
  const again = await signIn(url, owner.email);
  await again.create('/members', { entityId: rows.entities.id, name: 'Someone else' });
  for (const [index, path] of paths.entries()) {
    const reply = await again.get(path, { 'if-none-match': cached[index].headers.etag });
    expect(reply.status).toBe(200);
  }
});

test('a backup never overwrites, and is never taken of a mistyped folder', async () => {
  const { config, folder } = await inUse();
  const DATA_DIR = await scratchPath();
  await expect(backUp({ ...config, DATA_DIR }, folder)).rejects.toThrow('There are no records in');
  expect(existsSync(DATA_DIR)).toBe(false);

  await backUp(config, folder);
  if (process.platform !== 'win32') expect((await stat(folder)).mode & 0o777).toBe(0o700);
  await expect(backUp(config, folder)).rejects.toThrow('is not empty');
  expect(await readdir(folder)).toContain('backup.json');
});

test('a restore refuses an installation in use, and a damaged or unfinished backup', async () => {
  const { config, rows, folder } = await inUse();
  await backUp(config, folder);
  await expect(restore(config, folder)).rejects.toThrow('DATA_DIR already holds accounts');

  const target = await emptyInstallation();
  await appendFile(join(folder, 'files', rows.documents.storagePath), 'x');
  await expect(restore(target.config, folder)).rejects.toThrow('The backup is damaged');
  await rm(join(folder, 'backup.json'));
  await expect(restore(target.config, folder)).rejects.toThrow('not a finished backup');
  expect(await readdir(target.config.DATA_DIR)).toEqual([]);
});

test.runIf(hasServices)(
  'a stopped installation moves to PostgreSQL and S3, still signed in',
  async () => {
    const { config, server, owner } = await inUse();
    const before = await everythingOf(owner);
    const target = await emptyInstallation(SHARED);
    const move = () => moveToPostgres({ ...target.config, DATA_DIR: config.DATA_DIR });

    await expect(move()).rejects.toThrow('Stop the server');
    await server.close();
    expect(await move()).toEqual({ accounts: 1, files: 1, missingFiles: [] });
    await expect(move()).rejects.toThrow('DATABASE_URL already holds accounts');

    const { url } = await target.serve();
    expect(await everythingOf(apiClient(url, owner.accessToken))).toEqual(before);
  },
);
