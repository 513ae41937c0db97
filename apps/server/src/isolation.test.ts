import { randomUUID } from 'node:crypto';
import { RECORD_NAMES } from '@entitybook/core/records';
import { expect, test } from 'vitest';
import { sampleFile } from '../test/documents';
import { addEveryRecord, pathOf } from '../test/every-record';
import { operationsOf, sampleOf } from '../test/openapi';
import { testServer } from '../test/server';
import { recordTables, RowStorage } from './records';

const server = await testServer();
const operations = await operationsOf(server);
const signedIn = operations.filter((operation) => !operation.isPublic);

const first = await server.signUp();
const second = await server.signUp();
const theirs = await addEveryRecord(first, operations);
const own = await addEveryRecord(second, operations);
const pending = sampleFile(theirs.rows.entities.id);
await first.post('/documents/upload-url', pending.fields);

const theirIds = [first.id, pending.fields.id, ...Object.values(theirs.rows).map((row) => row.id)];

async function everythingOfTheFirstOwner() {
  const { exportedAt: _, ...archive } = (await first.post('/account/export')).body;
  const blob = await first.read(`/documents/${theirs.rows.documents.id}/blob`);
  return { archive, blob, records: await first.read('/profile/records') };
}
const untouched = await everythingOfTheFirstOwner();

function expectNothingOfTheirs({ body }, label) {
  const text = JSON.stringify(body);
  for (const secret of [first.email, ...theirIds]) expect(text, label).not.toContain(secret);
}

const bodyFor = (operation) => operation.body && sampleOf(operation.body);

test('only sign-in and status are open without a token', async () => {
  const open = operations.filter((operation) => operation.isPublic);
  expect(open.map((operation) => operation.path).sort()).toEqual([
    '/auth/magic-link',
    '/auth/refresh',
    '/auth/signin',
    '/auth/signout',
    '/auth/verify',
    '/health',
    '/server-info',
  ]);
  for (const { method, path } of signedIn) {
    const url = path.replace('{id}', theirs.rows.entities.id);
    expect((await server.anonymous.send(method, url)).status, `${method} ${path}`).toBe(401);
  }
});

test('every route with an id answers 404 for another owner’s', async () => {
  for (const operation of signedIn.filter(({ path }) => path.includes('{'))) {
    const { method, path } = operation;
    const type = RECORD_NAMES.find((name) => path.startsWith(`${pathOf(name)}/`));
    const url = path.replace('{id}', type ? theirs.rows[type].id : pending.fields.id);
    const reply = await second.send(method, url, type ? bodyFor(operation) : pending.bytes);
    expect([method, path, reply.status, reply.body.code]).toEqual([method, path, 404, 'not_found']);
    if (method === 'GET') expect((await first.get(url)).status).toBe(200);
  }
});

test('every list is empty for another owner’s entity', async () => {
  for (const type of RECORD_NAMES) {
    const { items } = await second.read(`${pathOf(type)}?entityId=${theirs.rows.entities.id}`);
    expect(items, type).toEqual([]);
  }
});

test('no row can point at another owner’s row, by any reference or route', async () => {
  for (const type of RECORD_NAMES) {
    for (const { field, to, column, when } of recordTables[type].links) {
      if (!(field in own.rows[type]) || (field === 'entityId' && !own.fields[type].entityId))
        continue;
      const { id } = own.rows[type];
      const attempts = (target) => {
        const link = {
          [field]: column ? target : [target],
          ...(when && { [when.field]: when.equals }),
        };
        const fields = { ...own.fields[type], ...link, id: randomUUID() };
        return Promise.all([
          second.post(pathOf(type), fields),
          second.patch(`${pathOf(type)}/${id}`, link),
          second.post('/changes', { changes: [{ op: 'create', type, id: fields.id, fields }] }),
          second.post('/imports', { changes: [{ op: 'update', type, id, fields: link }] }),
        ]);
      };
      const foreign = await attempts(theirs.rows[to].id);
      const missing = await attempts(randomUUID());
      for (const [index, { status, body }] of foreign.entries()) {
        expect([404, 422], `${type}.${field}`).toContain(status);
        expect(body, `${type}.${field}`).toEqual(missing[index].body);
      }
    }
  }
});

test('a batch cannot edit or delete another owner’s rows', async () => {
  for (const [type, { id }] of Object.entries(theirs.rows)) {
    const edit = await second.post('/changes', { changes: [{ op: 'update', type, id }] });
    expect(edit.status, type).toBe(404);
    expect(await second.save([{ op: 'delete', type, id }])).toMatchObject({ removed: [] });
  }
});

test('the database itself refuses a reference across owners', async () => {
  const row = { ...own.rows.grants, memberId: theirs.rows.members.id };
  const saving = new RowStorage(server.services.db, second.id).save('grants', [
    { row, position: 1 },
  ]);
  await expect(saving).rejects.toThrow(/foreign key/i);
});

test('no other route shows or changes anything of another owner’s', async () => {
  await second.put('/profile/ai-consent', { consent: true });
  const endsTheAccount = ({ operationId }) => Number(operationId === 'deleteAccount');
  const others = signedIn.filter(({ path }) => !path.includes('{'));
  for (const operation of others.sort((a, b) => endsTheAccount(a) - endsTheAccount(b))) {
    const { method, path } = operation;
    const body = operation.body && { ...bodyFor(operation), ownerId: first.id };
    const reply = await second.send(method, path, body);
    expect(reply.status, `${method} ${path}`).not.toBe(401);
    expectNothingOfTheirs(reply, `${method} ${path}`);
  }
});

test('an id that another owner uses makes a separate row', async () => {
  const third = await server.signUp();
  const entity = await third.create('/entities', { id: theirs.rows.entities.id, name: 'Mine' });
  expect(entity).toMatchObject({ name: 'Mine', ownerId: third.id });
  expect((await third.read(`/entities/${entity.id}/records`)).members).toEqual([]);
  await third.delete(`/entities/${entity.id}`);
});

test('after all of that, the first owner’s data is as it was', async () => {
  expect(await everythingOfTheFirstOwner()).toEqual(untouched);
});
