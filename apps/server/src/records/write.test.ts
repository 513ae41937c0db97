import { randomUUID } from 'node:crypto';
import { LIMITS } from '@entitybook/core/common';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sampleFile, upload } from '../../test/documents';
import { creation, testServer } from '../../test/server';

const server = await testServer();

async function company(owner = undefined) {
  owner ??= await server.signUp();
  const entity = await owner.create('/entities', { name: 'Labs', type: 'C-corp' });
  const entityId = entity.id;
  const member = await owner.create('/members', { entityId, name: 'Founder A', role: 'founder' });
  const common = await owner.create('/share-classes', {
    entityId,
    name: 'Common',
    authorized: 1000,
  });
  const grant = {
    entityId,
    memberId: member.id,
    shareClassId: common.id,
    shares: 100,
    grantDate: '2026-01-05',
  };
  const records = () => owner.read(`/entities/${entityId}/records`);
  return { owner, entity, entityId, member, common, grant, records };
}

const refusal = ({ status, body }) => [status, body.code];

describe('one row', () => {
  test('takes figures as people type them, and returns decimals as strings', async () => {
    const { owner, entityId } = await company();
    const typed = { year: 2027, quarter: 1, estIncome: '$40,000', ratePct: '25%', paid: 6000 };
    const row = await owner.create('/tax-estimates', { entityId, dueDate: '2027-04-15', ...typed });
    expect(row).toMatchObject({ estIncome: '40000', ratePct: '25', paid: '6000', version: 1 });
    expect(await owner.read(`/tax-estimates/${row.id}`)).toEqual(row);
  });

  test('a bad field is a 400 that names it, and a broken rule a 422', async () => {
    const { owner, grant } = await company();
    const bad = await owner.post('/entities', { ein: '12345' });
    expect(bad.headers['content-type']).toContain('application/problem+json');
    expect(bad.body).toMatchObject({ status: 400, code: 'invalid', title: 'Bad Request' });
    expect(Object.keys(bad.body.errors).sort()).toEqual(['ein', 'name']);
    const broken = await owner.post('/grants', { ...grant, vestingMonths: 6, cliffMonths: 12 });
    expect([broken.status, Object.keys(broken.body.errors)]).toEqual([422, ['cliffMonths']]);
  });

  test('a patch keeps what it leaves out, and null empties a field', async () => {
    const { owner, member } = await company();
    const path = `/members/${member.id}`;
    await owner.patch(path, { title: 'CEO', canSign: true });
    const { body } = await owner.patch(path, { title: null });
    expect(body).toMatchObject({ role: 'founder', canSign: true, title: null, version: 3 });
  });

  test('a request cannot set what the server owns', async () => {
    const { owner, entity } = await company();
    const forged = { ownerId: randomUUID(), revision: 99, createdAt: '2001-01-01T00:00:00Z' };
    const { body } = await owner.patch(`/entities/${entity.id}`, { ...forged, id: randomUUID() });
    expect(body).toEqual({ ...entity, revision: 4 });
  });

  test('of two edits from the same version, one wins', async () => {
    const { owner, member } = await company();
    const edit = (name) => owner.patch(`/members/${member.id}`, { name, version: 1 });
    const replies = await Promise.all([edit('B'), edit('C')]);
    expect(replies.map(refusal).sort()).toEqual([
      [200, undefined],
      [409, 'stale_version'],
    ]);
  });

  test('a repeated create makes no duplicate, takes corrections, and undoes no edit', async () => {
    const { owner, entityId, records } = await company();
    const fields = { id: randomUUID(), entityId, name: 'Advisor' };
    const row = await owner.create('/members', fields);
    expect(await owner.create('/members', fields)).toEqual(row);
    const corrected = await owner.create('/members', { ...fields, name: 'Advisor B' });
    expect(corrected.name).toBe('Advisor B');
    expect(await owner.create('/members', fields)).toEqual(corrected);
    expect((await records()).members).toHaveLength(2);
  });

  test('a row stored before a field existed is read with that field’s default', async () => {
    const { owner, member, records } = await company();
    const { canSign: _, ...older } = member;
    const data = JSON.stringify({ ...older, retired: 1 });
    await sql`update members set shape = 'older', data = ${data} where id = ${member.id}`.execute(
      server.services.db,
    );
    expect(await owner.read(`/members/${member.id}`)).toEqual(member);
    expect((await records()).members).toEqual([member]);
  });
});

describe('references', () => {
  test('must exist, inside the same entity', async () => {
    const { owner, grant, member } = await company();
    const other = await company(owner);
    const missing = await owner.post('/grants', { ...grant, memberId: randomUUID() });
    expect([missing.status, Object.keys(missing.body.errors)]).toEqual([404, ['memberId']]);
    const crossing = await owner.post('/grants', { ...grant, memberId: other.member.id });
    expect(refusal(crossing)).toEqual([422, 'other_entity']);
    const moving = await owner.patch(`/members/${member.id}`, { entityId: other.entityId });
    expect(refusal(moving)).toEqual([422, 'cannot_move']);
  });

  test('a row in use cannot be deleted, and the refusal names its users', async () => {
    const { owner, entityId, grant, member } = await company();
    const { id } = await owner.create('/grants', grant);
    const { body } = await owner.delete(`/members/${member.id}`);
    expect(body).toMatchObject({ status: 409, code: 'in_use' });
    expect(body.detail).toMatch(/^Founder A cannot be deleted while used by the grant “100 /);
    await owner.delete(`/grants/${id}`);
    const minute = { meetingDate: '2026-02-01', title: 'First meeting', body: 'Text' };
    await owner.create('/minutes', { ...minute, entityId, attendees: [member.id] });
    expect((await owner.delete(`/members/${member.id}`)).body.detail).toContain('First meeting');
  });

  test('an exercise takes its grant’s entity, and goes with the grant', async () => {
    const { owner, entityId, grant } = await company();
    const { id: grantId } = await owner.create('/grants', { ...grant, exercisePrice: 1 });
    const fields = { grantId, date: '2026-02-01', shares: 10, pricePaid: 10 };
    const exercise = await owner.create('/exercises', fields);
    expect(exercise.entityId).toBe(entityId);
    const { removed } = await owner.save([{ op: 'delete', type: 'grants', id: grantId }]);
    expect(removed).toEqual([
      { type: 'grants', id: grantId, entityId },
      { type: 'exercises', id: exercise.id, entityId },
    ]);
  });

  test('deleting an entity reaches its rows, their chats, and links from elsewhere', async () => {
    const { owner, entityId, grant } = await company();
    const other = await company(owner);
    await owner.create('/grants', grant);
    await owner.patch(`/members/${other.member.id}`, { linkedEntityId: entityId });
    const { body: document } = await upload(owner, sampleFile(entityId));
    const chat = await owner.create('/conversations', {
      groundType: 'document',
      groundId: document.id,
    });
    await owner.create('/messages', { conversationId: chat.id, role: 'user', content: 'Sealed' });

    const result = await owner.save([{ op: 'delete', type: 'entities', id: entityId }]);
    expect(result.removed.map(({ type }) => type)).toEqual([
      'entities',
      'conversations',
      'messages',
    ]);
    expect(result.saved).toMatchObject([{ row: { id: other.member.id, linkedEntityId: null } }]);
    expect(Object.keys(result.entityRevisions)).toEqual([other.entityId]);
    for (const path of ['/grants', '/documents', '/messages']) {
      expect((await owner.read(path)).items).toEqual([]);
    }
    const history = server.services.db.selectFrom('history').selectAll();
    expect(await history.where('entity_id', '=', entityId).execute()).toEqual([]);
  });
});

describe('a batch', () => {
  test('is saved whole or not at all, and says which change failed', async () => {
    const { owner, entityId, grant, records } = await company();
    const before = await records();
    for (const fields of [{ shares: 'many' }, { memberId: randomUUID() }, { shares: 1001 }]) {
      const changes = [
        creation('members', { entityId, name: 'B' }),
        creation('grants', { ...grant, ...fields }),
      ];
      expect((await owner.post('/changes', { changes })).body.change, JSON.stringify(fields)).toBe(
        1,
      );
    }
    expect(await records()).toEqual(before);
  });

  test('is judged by its outcome, whatever its order', async () => {
    const { owner, entityId, common, grant } = await company();
    const holder = creation('members', { entityId, name: 'Founder B' });
    const { saved } = await owner.save([
      creation('grants', { ...grant, memberId: holder.id, shares: 5000 }),
      holder,
      { op: 'update', type: 'shareClasses', id: common.id, fields: { authorized: 5000 } },
    ]);
    expect(saved.map(({ type }) => type)).toEqual(['grants', 'members', 'shareClasses']);
  });

  test('can be sent again, but cannot overwrite a newer edit', async () => {
    const { owner, entityId, member, common, records } = await company();
    const changes = [
      creation('members', { entityId, name: 'Founder B' }),
      { op: 'update', type: 'members', id: member.id, version: 1, fields: { title: 'CEO' } },
      { op: 'delete', type: 'shareClasses', id: common.id, version: 1 },
    ];
    const { saved } = await owner.save(changes);
    const { entity: _, ...once } = await records();
    expect(await owner.save(changes)).toMatchObject({ saved, history: [] });
    expect(await records()).toMatchObject(once);

    await owner.patch(`/members/${member.id}`, { title: 'Chair' });
    expect((await owner.post('/changes', { changes })).body).toMatchObject({
      status: 409,
      change: 1,
    });
  });

  test('keeps thousands of rows in their order, across pages and edits', async () => {
    const { owner, entityId, member } = await company();
    const changes = Array.from({ length: 2_500 }, (_, i) =>
      creation('members', { entityId, name: `${i}` }),
    );
    expect((await owner.save(changes)).history).toHaveLength(100);
    await owner.patch(`/members/${member.id}`, { title: 'CEO' });
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.read(`/members?entityId=${entityId}&cursor=${cursor}`);
      listed.push(...page.items.map((row) => row.id));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual([member.id, ...changes.map((change) => change.id)]);
  });
});

describe('limits', () => {
  test('the free plan holds one entity, even when requests race', async () => {
    const owner = await server.signUp({ plan: 'free' });
    const add = () => owner.post('/entities', { name: 'Labs' });
    const replies = await Promise.all([add(), add(), add()]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 402, 402]);
    const changes = [creation('entities', { name: 'Imported' })];
    expect(refusal(await owner.post('/imports', { changes }))).toEqual([402, 'plan_limit']);
  });

  test('going back to free blocks nothing that exists', async () => {
    const { owner } = await company();
    const { entityId, grant } = await company(owner);
    await owner.put('/profile/plan', { plan: 'free' });
    expect((await owner.patch(`/entities/${entityId}`, { name: 'Renamed' })).status).toBe(200);
    expect((await owner.post('/grants', grant)).status).toBe(201);
  });

  test('one row past a limit is refused', async () => {
    const owner = await server.signUp();
    const many = (length, type, fields) => Array.from({ length }, () => creation(type, fields));
    await owner.save(many(LIMITS.entitiesPerOwner, 'entities', { name: 'Shell' }));
    expect(refusal(await owner.post('/entities', { name: 'More' }))).toEqual([
      422,
      'limit_reached',
    ]);
    const changes = many(LIMITS.rowsOfOneType + 1, 'templates', { title: 'A', body: 'B' });
    expect(refusal(await owner.post('/imports', { changes }))).toEqual([422, 'limit_reached']);
  });
});
