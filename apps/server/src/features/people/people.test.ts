import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = await testServer();

async function groupOf(...names) {
  const owner = await server.signUp();
  const entities = [];
  for (const name of names) {
    const entity = await owner.create('/entities', { name });
    const units = await owner.create('/share-classes', {
      entityId: entity.id,
      name: 'Units',
      authorized: 100,
    });
    entities.push({ ...entity, shareClassId: units.id });
  }
  const join = (holder, { id }) =>
    owner.create('/members', { entityId: id, name: holder.name, linkedEntityId: holder.id });
  const grant = (member, { id, shareClassId }) =>
    owner.post('/grants', {
      entityId: id,
      memberId: member.id,
      shareClassId,
      shares: 10,
      grantDate: '2026-01-01',
    });
  return { owner, entities, join, grant };
}

test('a grant that would close a circle is refused by name', async () => {
  const { owner, entities, join, grant } = await groupOf('Holdings', 'Studio', 'Shop');
  const [holdings, studio, shop] = entities;
  await grant(await join(holdings, studio), studio);
  await grant(await join(studio, shop), shop);
  const { status, body } = await grant(await join(shop, holdings), holdings);
  expect([status, body.code]).toEqual([422, 'circular_ownership']);
  expect(body.detail).toContain('Holdings would own Studio, which owns Shop, which owns Holdings');
  expect((await owner.read(`/grants?entityId=${holdings.id}`)).items).toEqual([]);
});

test('so is marking an existing holder as the entity that would close it', async () => {
  const { owner, entities, join, grant } = await groupOf('Holdings', 'Studio');
  const [holdings, studio] = entities;
  await grant(await join(holdings, studio), studio);
  const outsider = await join({ name: 'Outsider' }, holdings);
  await grant(outsider, holdings);
  const { status, body } = await owner.patch(`/members/${outsider.id}`, {
    linkedEntityId: studio.id,
  });
  expect([status, body.code]).toEqual([422, 'circular_ownership']);
});

test('of two racing grants that would own each other, one is saved', async () => {
  const { entities, join, grant } = await groupOf('A', 'B');
  const [a, b] = entities;
  const [aInB, bInA] = [await join(a, b), await join(b, a)];
  const replies = await Promise.all([grant(aInB, b), grant(bInA, a)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test('an entity cannot be its own member', async () => {
  const { entities, join } = await groupOf('Holdings');
  await expect(join(entities[0], entities[0])).rejects.toThrow(
    'Holdings cannot be a member of itself',
  );
});
