import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hasServices } from '../../test/installation';
import { emptyInstallation, everythingOf, signIn } from '../../test/operations';
import { sqlitePath } from '../infrastructure/database';
import { restore } from './restore';
import { prepareUpgrade } from './upgrade';

// Written by the first release, with a row of each record type. It must never be regenerated.
const FIXTURE = join(import.meta.dirname, '../../test/fixtures/first-format');
const expected = JSON.parse(await readFile(join(FIXTURE, 'expected.json'), 'utf8'));

async function expectFixtureIn(installation) {
  const owner = await signIn((await installation.serve()).url, 'founder@example.com');
  expect(await everythingOf(owner)).toMatchObject(expected);
  await owner.create('/members', { entityId: expected.own.entities[0].id, name: 'Founder B' });
}

test('a database of the first format opens in place', async () => {
  const installation = await emptyInstallation();
  const { DATA_DIR } = installation.config;
  await cp(join(FIXTURE, 'records.sqlite'), sqlitePath(DATA_DIR));
  await cp(join(FIXTURE, 'files'), join(DATA_DIR, 'blobs'), { recursive: true });
  await prepareUpgrade(installation.config);
  await expectFixtureIn(installation);
});

test('a backup of the first format restores', async () => {
  const installation = await emptyInstallation({ postgres: hasServices, s3: hasServices });
  await restore(installation.config, FIXTURE);
  await expectFixtureIn(installation);
});
