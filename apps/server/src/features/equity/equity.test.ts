import { expect, test } from 'vitest';
import { creation, testServer } from '../../../test/server';

const server = await testServer();
const owner = await server.signUp();

async function company() {
  const { id: entityId } = await owner.create('/entities', {
    name: 'Example, Inc.',
    type: 'C-corp',
  });
  const { id: memberId } = await owner.create('/members', { entityId, name: 'Founder A' });
  const { id: shareClassId } = await owner.create('/share-classes', {
    entityId,
    name: 'Common',
    authorized: 1_000,
  });
  const grantOf = (shares, fields) => ({
    entityId,
    memberId,
    shareClassId,
    shares,
    grantDate: '2026-01-15',
    ...fields,
  });
  return {
    entityId,
    memberId,
    classPath: `/share-classes/${shareClassId}`,
    grantOf,
    grant: (shares, fields) => owner.create('/grants', grantOf(shares, fields)),
    async counts() {
      const { grants, shareClasses } = await owner.read(`/entities/${entityId}/records`);
      return {
        issued: grants.reduce((sum, { shares }) => sum + shares, 0),
        authorized: shareClasses[0].authorized,
      };
    },
  };
}

const times = (count, request) => Array.from({ length: count }, request);
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('a grant past the limit is refused with the date and the excess', async () => {
  const co = await company();
  await co.grant(900);
  const { status, body } = await owner.post(
    '/grants',
    co.grantOf(200, { grantDate: '2026-03-04' }),
  );
  expect([status, body.code]).toEqual([422, 'exceeds_authorized']);
  expect(body.detail).toMatch(/Mar 4, 2026.* by 100/);
  expect((await co.counts()).issued).toBe(900);
});

test('of 50 racing grants, exactly those that fit are saved', async () => {
  const co = await company();
  const replies = await Promise.all(times(50, () => owner.post('/grants', co.grantOf(100))));
  expect([countOf(replies, 201), countOf(replies, 422)]).toEqual([10, 40]);
  expect((await co.counts()).issued).toBe(1_000);
});

test('neither editing a grant nor lowering the limit passes it', async () => {
  const co = await company();
  const { id } = await co.grant(900);
  expect((await owner.patch(`/grants/${id}`, { shares: 1_001 })).status).toBe(422);
  expect((await owner.patch(co.classPath, { authorized: 899 })).status).toBe(422);
  expect(await co.counts()).toEqual({ issued: 900, authorized: 1_000 });
});

test('of an edit, a lowered limit and new grants that race for the same room, one wins', async () => {
  const co = await company();
  const { id } = await co.grant(500);
  const replies = await Promise.all([
    owner.patch(`/grants/${id}`, { shares: 900 }),
    owner.patch(co.classPath, { authorized: 600 }),
    ...times(8, () => owner.post('/grants', co.grantOf(400))),
  ]);
  expect(countOf(replies, 422)).toBe(9);
  const { issued, authorized } = await co.counts();
  expect(authorized - issued).toBe(100);
});

test('an event that later grants depend on cannot be deleted, directly or by cascade', async () => {
  const co = await company();
  const { entityId, memberId } = co;
  const { id: grantId } = await co.grant(1_000, { vestingMonths: 48 });
  const departure = await owner.create('/departures', { entityId, memberId, date: '2026-02-01' });
  const buyBack = {
    kind: 'repurchase',
    date: '2026-02-01',
    shares: 1_000,
    departureId: departure.id,
  };
  const event = await owner.create('/share-events', { entityId, grantId, ...buyBack });
  await co.grant(600, { grantDate: '2026-03-01' });

  expect((await owner.delete(`/share-events/${event.id}`)).status).toBe(422);
  expect((await owner.delete(`/departures/${departure.id}`)).status).toBe(422);
  expect((await owner.delete(`/grants/${grantId}`)).status).toBe(204);
});

test('an exercise needs only the plain fields, and pins the option that it came from', async () => {
  const co = await company();
  const option = await co.grant(480, { exercisePrice: '0.05', vestingMonths: 48 });
  const exercise = { grantId: option.id, date: '2026-03-15', pricePaid: 1 };
  expect(option.kind).toBe('nso');
  expect((await owner.post('/exercises', { ...exercise, shares: 21 })).status).toBe(422);
  expect((await owner.post('/exercises', { ...exercise, shares: 20 })).status).toBe(201);
  expect((await owner.patch(`/grants/${option.id}`, { cliffMonths: 12 })).status).toBe(422);
});

test('events of one day that are saved together keep their order', async () => {
  const co = await company();
  const { entityId } = co;
  const { id: grantId } = await co.grant(100);
  const people = times(12, (_, index) =>
    creation('members', { entityId, name: `Holder ${index}` }),
  );
  const transfers = people.map(({ id: toMemberId }, index) => {
    const memberId = people[index - 1]?.id;
    return creation('shareEvents', {
      entityId,
      grantId,
      kind: 'transfer',
      date: '2026-02-01',
      shares: 100,
      memberId,
      toMemberId,
    });
  });
  await owner.save([...people, ...transfers]);
  expect((await owner.post('/grants', co.grantOf(1))).status).toBe(201);
});

test('a person or a class with grants cannot be deleted', async () => {
  const co = await company();
  await co.grant(1);
  expect((await owner.delete(`/members/${co.memberId}`)).status).toBe(409);
  expect((await owner.delete(co.classPath)).status).toBe(409);
  expect((await owner.delete(`/entities/${co.entityId}`)).status).toBe(204);
});
