import { existsSync } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../../test/client';
import { hasServices } from '../../test/installation';
import { emptyInstallation, scratchPath, signIn } from '../../test/operations';
import { MIGRATIONS, sqlitePath } from '../infrastructure/database';
import { backUp } from './backup';
import { restore } from './restore';
import { prepareUpgrade, removeExpiredCopies } from './upgrade';

/** Makes this program a release with one more migration. Returns the way back. */
function becomeNextRelease() {
  const name = '9999-next-release';
  MIGRATIONS[name] = { up: (db) => sql`alter table profiles add column later text`.execute(db) };
  const undo = () => void delete MIGRATIONS[name];
  onTestFinished(undo);
  return undo;
}

async function stoppedWithAnEntity(storage = {}) {
  const installation = await emptyInstallation(storage);
  const server = await installation.serve();
  const owner = await signUp(server.url);
  await owner.create('/entities', { name: 'Example LLC', type: 'LLC', jurisdiction: 'WY' });
  await server.close();
  return { ...installation, email: owner.email };
}

async function entityNames(installation, email) {
  const owner = await signIn((await installation.serve()).url, email);
  return (await owner.read('/entities')).items.map(({ name }) => name);
}

test('a new or current database gets no copy', async () => {
  expect(await prepareUpgrade((await emptyInstallation()).config)).toBeNull();
  expect(await prepareUpgrade((await stoppedWithAnEntity()).config)).toBeNull();
});

test('the copy taken before a migration opens in the earlier release', async () => {
  const { config, email, serve } = await stoppedWithAnEntity();
  const goBack = becomeNextRelease();
  const copy = await prepareUpgrade(config);
  await (await serve()).close();

  goBack();
  const earlier = await emptyInstallation();
  await copyFile(copy, sqlitePath(earlier.config.DATA_DIR));
  expect(await prepareUpgrade(earlier.config)).toBeNull();
  expect(await entityNames(earlier, email)).toEqual(['Example LLC']);
});

test('the copy is removed after 14 days', async () => {
  const { config } = await stoppedWithAnEntity();
  becomeNextRelease();
  const copy = await prepareUpgrade(config);
  const inDays = (days) => new Date(Date.now() + days * 86_400_000);

  await removeExpiredCopies(config.DATA_DIR, inDays(13));
  expect(existsSync(copy)).toBe(true);
  await removeExpiredCopies(config.DATA_DIR, inDays(15));
  expect(existsSync(copy)).toBe(false);
});

test('the next release backs up a database it has not migrated, and restores it', async () => {
  const { config, email } = await stoppedWithAnEntity({ postgres: hasServices });
  becomeNextRelease();
  const [folder, target] = [await scratchPath(), await emptyInstallation()];
  await backUp(config, folder);
  await restore(target.config, folder);
  expect(await entityNames(target, email)).toEqual(['Example LLC']);
});

test('a newer database or backup is refused, and not a byte changes', async () => {
  const goBack = becomeNextRelease();
  const { config } = await stoppedWithAnEntity();
  const folder = await scratchPath();
  await backUp(config, folder);
  const before = await readFile(sqlitePath(config.DATA_DIR));

  goBack();
  await expect(prepareUpgrade(config)).rejects.toThrow('A newer release wrote this database');
  expect(before.equals(await readFile(sqlitePath(config.DATA_DIR)))).toBe(true);
  await expect(restore((await emptyInstallation()).config, folder)).rejects.toThrow(
    'A newer release',
  );
});

test.runIf(hasServices)('a newer PostgreSQL database is refused', async () => {
  const goBack = becomeNextRelease();
  const { config } = await stoppedWithAnEntity({ postgres: true });
  goBack();
  await expect(prepareUpgrade(config)).rejects.toThrow('A newer release wrote this database');
});
