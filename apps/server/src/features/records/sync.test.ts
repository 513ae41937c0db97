import { applyEdits, EMPTY_PORTFOLIO } from '@entitybook/core/records';
import { expect, test } from 'vitest';
import { addEveryRecord } from '../../../test/every-record';
import { operationsOf } from '../../../test/openapi';
import { creation, testServer } from '../../../test/server';
import { changeResultSchema, entityRecordsSchema, profileRecordsSchema } from './contracts';

const server = await testServer();

test('replies joined from stored rows are exactly what their schemas describe', async () => {
  const owner = await server.signUp();
  const { rows } = await addEveryRecord(owner, await operationsOf(server));
  const ofOwner = await owner.read('/profile/records');
  const ofEntity = await owner.read(`/entities/${rows.entities.id}/records`);
  const result = await owner.save(
    Object.entries(rows).map(([type, { id }]) => ({ op: 'update', type, id })),
  );
  expect(profileRecordsSchema.parse(ofOwner)).toEqual(ofOwner);
  expect(entityRecordsSchema.parse(ofEntity)).toEqual(ofEntity);
  expect(changeResultSchema.parse(result)).toEqual(result);
  expect(result.history, 'saving a row unchanged changes nothing').toEqual([]);

  const { entities, owner: ownerRows } = applyEdits(EMPTY_PORTFOLIO, result);
  const { history: _history, entity: _entity, ...lists } = ofEntity;
  expect(entities).toMatchObject([lists]);
  expect(ownerRows).toEqual(ofOwner.rows);
});

test('a write changes the ETag of the owner and of its entity, and of no other', async () => {
  const owner = await server.signUp();
  const labs = await owner.create('/entities', { name: 'Labs' });
  const holdings = await owner.create('/entities', { name: 'Holdings' });
  const paths = [
    '/profile/records',
    `/entities/${labs.id}/records`,
    `/entities/${holdings.id}/records`,
  ];
  const etags = await Promise.all(paths.map(async (path) => (await owner.get(path)).headers.etag));
  const statuses = () =>
    Promise.all(
      paths.map(
        async (path, i) => (await owner.get(path, { 'if-none-match': `W/${etags[i]}` })).status,
      ),
    );
  expect(await statuses()).toEqual([304, 304, 304]);

  await owner.post('/members', { entityId: labs.id });
  expect(await statuses()).toEqual([304, 304, 304]);

  const result = await owner.save([creation('members', { entityId: labs.id, name: 'Founder A' })]);
  expect(await statuses()).toEqual([200, 200, 304]);
  expect(result.entityRevisions).toEqual({ [labs.id]: 2 });
  expect(await owner.read(paths[0])).toMatchObject({
    revision: result.revision,
    entities: [{ revision: 2, version: 1 }, { revision: 1 }],
  });
});

test('the plan and consent change only by their routes, and reach other devices', async () => {
  const owner = await server.signUp({ plan: 'free' });
  const { revision, profile } = await owner.read('/profile/records');
  expect(profile).toMatchObject({ plan: 'free', aiConsentAt: null, aiConsentRevoked: false });
  const { body: agreed } = await owner.put('/profile/ai-consent', { consent: true, plan: 'paid' });
  expect(agreed).toMatchObject({ plan: 'free', aiConsentAt: expect.any(String) });
  await owner.put('/profile/ai-consent', { consent: false });
  expect(await owner.read('/profile/records')).toMatchObject({
    revision: revision + 2,
    profile: { aiConsentAt: null, aiConsentRevoked: true },
  });
});

test('history gives old and new values, newest first', async () => {
  const owner = await server.signUp();
  const { id: entityId } = await owner.create('/entities', { name: 'Labs' });
  const { id } = await owner.create('/members', { entityId, name: 'Founder A', title: 'CTO' });
  await owner.patch(`/members/${id}`, { title: 'CEO' });
  await owner.delete(`/members/${id}`);
  const [deleted, updated, created, founded] = (await owner.read(`/entities/${entityId}/records`))
    .history;
  expect(founded).toMatchObject({ action: 'created', type: 'entities', title: 'Labs' });
  expect(created.changes).toContainEqual({ field: 'title', from: null, to: 'CTO' });
  expect(updated).toMatchObject({
    recordId: id,
    changes: [{ field: 'title', from: 'CTO', to: 'CEO' }],
  });
  expect(deleted.changes).toContainEqual({ field: 'title', from: 'CEO', to: null });
});

test('a large reply is compressed', async () => {
  const owner = await server.signUp();
  const { id: entityId } = await owner.create('/entities', { name: 'Labs' });
  const notes = 'Agreed. '.repeat(2_000).trim();
  await owner.create('/members', { entityId, name: 'Founder A', notes });
  const { headers, body } = await owner.get(`/entities/${entityId}/records`);
  expect([headers['content-encoding'], body.members[0].notes]).toEqual(['gzip', notes]);
});

test('older history comes a page at a time', async () => {
  const owner = await server.signUp();
  const { id: entityId } = await owner.create('/entities', { name: 'Labs' });
  await owner.save(
    Array.from({ length: 150 }, (_, i) => creation('members', { entityId, name: `${i}` })),
  );
  const newest = await owner.read(`/entities/${entityId}/history`);
  const oldest = await owner.read(`/entities/${entityId}/history?cursor=${newest.nextCursor}`);
  expect(newest.items).toEqual((await owner.read(`/entities/${entityId}/records`)).history);
  expect(oldest.nextCursor).toBeNull();
  expect([...newest.items, ...oldest.items].map((entry) => entry.title).reverse()).toEqual([
    'Labs',
    ...Array.from({ length: 150 }, (_, i) => `${i}`),
  ]);
});
