import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = await testServer({ now: () => new Date(2027, 0, 6, 12) });

test('names and EINs are stored as codes and digits, and a duplicate EIN still saves', async () => {
  const owner = await server.signUp();
  const fields = { name: 'Labs', ein: '01-2345678', jurisdiction: 'delaware' };
  expect(await owner.create('/entities', fields)).toMatchObject({
    ein: '012345678',
    jurisdiction: 'DE',
  });
  expect((await owner.post('/entities', fields)).status).toBe(201);
  const refused = await owner.post('/entities', { ...fields, ein: '12345' });
  expect([refused.status, refused.body.errors.ein]).toEqual([
    400,
    'An EIN has 9 digits, such as 12-3456789',
  ]);
});

test('dissolving an entity dates it today, but one entered as dissolved stays undated', async () => {
  const owner = await server.signUp();
  const live = await owner.create('/entities', { name: 'Live' });
  const { body } = await owner.patch(`/entities/${live.id}`, { status: 'dissolved' });
  expect(body.dissolutionDate).toBe('2027-01-06');
  const old = await owner.create('/entities', { name: 'Old', status: 'dissolved' });
  expect(old.dissolutionDate).toBeNull();
});

test('a holder takes its entity’s new name, and keeps it when that entity is deleted', async () => {
  const owner = await server.signUp();
  const holdings = await owner.create('/entities', { name: 'Holdings' });
  const studio = await owner.create('/entities', { name: 'Studio' });
  const holder = await owner.create('/members', {
    entityId: studio.id,
    name: 'Holdings',
    linkedEntityId: holdings.id,
  });
  await owner.patch(`/entities/${holdings.id}`, { name: 'Group' });
  await owner.delete(`/entities/${holdings.id}`);
  expect(await owner.read(`/members/${holder.id}`)).toMatchObject({
    name: 'Group',
    linkedEntityId: null,
  });
});
