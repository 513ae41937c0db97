// Starts from the tables that the database has, so that a new one cannot be forgotten.
import { RECORD_NAMES } from '@entitybook/core/records';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { blobKeysOf } from '../../../test/blobs';
import { sampleFile } from '../../../test/documents';
import { addEveryRecord } from '../../../test/every-record';
import { operationsOf } from '../../../test/openapi';
import { testServer } from '../../../test/server';
import { TEST_USER } from '../../../test/stand-ins';
import { recordTables } from '../../records';
import { runHousekeeping } from '../../server';

const NOT_EXPORTED = {
  profiles: 'exported as `profile`, less its secrets',
  sessions: 'credentials',
  tokens: 'credentials',
  sign_in_links: 'credentials',
  rate_limits: 'short-lived counters under a digest',
  uploads: 'files that never became documents',
};

const server = await testServer({ rateLimits: true });
const { db } = server.services;

async function dump() {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = (await sql`select * from ${sql.table(name)}`.execute(db)).rows;
  }
  return tables;
}

const tablesThat = (tables, test) => Object.keys(tables).filter((name) => test(tables[name]));

async function fullAccount() {
  const owner = await server.signUp();
  const { rows } = await addEveryRecord(owner, await operationsOf(server));
  const abandoned = sampleFile(rows.entities.id);
  await owner.post('/documents/upload-url', abandoned.fields);
  await owner.put(`/uploads/${abandoned.fields.id}`, abandoned.bytes);
  await server.anonymous.post('/auth/magic-link', { email: owner.email });
  return { owner, entityId: rows.entities.id };
}

test('no table is missing from export, cascade or purge', async () => {
  const { owner, entityId } = await fullAccount();
  const full = await dump();
  expect(
    tablesThat(full, (rows) => rows.length === 0),
    'tables that this test leaves empty',
  ).toEqual([]);

  const { body: archive } = await owner.post('/account/export');
  const exported = { history: archive.history };
  for (const type of RECORD_NAMES) exported[recordTables[type].name] = archive.records[type];
  for (const [name, rows] of Object.entries(full)) {
    if (name in NOT_EXPORTED) continue;
    const stored = rows.map((row) => JSON.parse(row.data));
    expect(exported[name], `the export of ${name}`).toHaveLength(stored.length);
    expect(exported[name]).toEqual(expect.arrayContaining(stored));
  }
  expect(JSON.stringify(archive)).not.toContain(
    full.profiles.find(({ id }) => id === owner.id).password_hash,
  );

  await owner.delete(`/entities/${entityId}`);
  const mentionsEntity = (rows) => JSON.stringify(rows).includes(entityId);
  expect(tablesThat(await dump(), mentionsEntity), 'tables that the cascade missed').toEqual([]);

  const { owner: stillFull } = await fullAccount();
  for (const account of [owner, stillFull, server.withToken(TEST_USER.token)]) {
    await account.delete('/account');
  }
  server.passMinutes(24 * 60);
  await runHousekeeping(server.services);
  expect(
    tablesThat(await dump(), (rows) => rows.length > 0),
    'tables that the purge missed',
  ).toEqual([]);
  expect(await blobKeysOf(server)).toEqual([]);
});
