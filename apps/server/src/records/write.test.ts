import { expect, test } from 'vitest';
import { testServer } from '../../test/server';

const server = await testServer();

test('saves and reads', async () => {
  const owner = await server.signUp();
  const entity = await owner.create('/entities', { name: 'A' });
  const member = await owner.create('/members', { entityId: entity.id, name: 'B' });
  expect((await owner.read(`/entities/${entity.id}/records`)).members).toEqual([member]);
  expect((await owner.read(`/profile/records`)).entities).toHaveLength(1);
  expect((await owner.delete(`/entities/${entity.id}`)).status).toBe(204);
});
