import { expect, test } from 'vitest';
import { createWriter } from '.';
import { testServer } from '../../test/server';

const server = await testServer();

async function writingWith(rules) {
  const owner = await server.signUp();
  const { id: entityId } = await owner.create('/entities', { name: 'Labs' });
  const failures = [];
  const writer = createWriter({
    ...server.services,
    features: [rules],
    reportFailure: (error) => failures.push(error),
  });
  const addMember = (name) =>
    writer(owner.id, (write) => write.create('members', { entityId, name }));
  const names = async () => (await owner.read('/members')).items.map((member) => member.name);
  return { addMember, names, failures };
}

test('a follow-up may edit the row that set it off', async () => {
  const followUp = ({ after }, write) => write.update('members', after.id, { title: 'Founder' });
  const { addMember } = await writingWith({ records: { members: { followUp } } });
  const { saved, history } = await addMember('Founder A');
  expect(saved).toMatchObject([{ row: { title: 'Founder', version: 1 } }]);
  expect(history).toHaveLength(1);
});

test('a task runs only after a commit, and its failure does not undo the write', async () => {
  const followUp = ({ after }, write) => write.afterCommit(() => Promise.reject(after.name));
  const check = ({ members }) => (members.length > 1 ? [{ code: 'full', message: 'Full' }] : []);
  const { addMember, names, failures } = await writingWith({
    records: { members: { followUp } },
    entityChecks: [{ watches: ['members'], check }],
  });
  await addMember('Founder A');
  await expect(addMember('Founder B')).rejects.toMatchObject({ status: 422, code: 'full' });
  expect([await names(), failures]).toEqual([['Founder A'], ['Founder A']]);
});
