import { expect, test } from 'vitest';
import { ARCHIVE_FORMAT, readPackedArchive } from '.';

const AT = '2027-01-06T12:00:00.000Z';
const ID = '00000000-0000-4000-8000-000000000001';
const entity = {
  id: ID,
  ownerId: ID,
  version: 1,
  revision: 1,
  createdAt: AT,
  updatedAt: AT,
  name: 'Example LLC',
  jurisdiction: 'WY',
};

const archiveWith = (changes) =>
  JSON.stringify({
    format: ARCHIVE_FORMAT,
    formatVersion: 1,
    exportedAt: AT,
    profile: {
      email: 'founder@example.com',
      createdAt: AT,
      plan: 'free',
      aiConsentAt: null,
      wrappedVaultKey: null,
      keySalt: null,
      keyIterations: null,
    },
    records: { entities: [entity] },
    history: [],
    decrypted: true,
    files: {},
    ...changes,
  });

test('lists and fields that an archive lacks take their defaults', () => {
  expect(readPackedArchive(archiveWith()).records).toMatchObject({
    entities: [{ name: 'Example LLC', ein: null }],
    grants: [],
  });
});

test.each([
  ['cut short', archiveWith().slice(0, 50), 'not valid JSON'],
  ['of another app', '{"format":"other"}', 'not an Entity Book export'],
  ['from a later release', archiveWith({ formatVersion: 2 }), 'Update the app'],
  [
    'with a bad field',
    archiveWith({ records: { entities: [{ ...entity, name: '' }] } }),
    'damaged at records.entities[0].name: Required',
  ],
])('an archive %s is refused with the cause', (_, text, cause) => {
  expect(() => readPackedArchive(text)).toThrow(cause);
});
