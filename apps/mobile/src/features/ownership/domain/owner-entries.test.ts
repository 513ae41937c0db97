import { directShares } from '@entitybook/core/ownership';
import { portfolioBuilder } from '@entitybook/core/testing';
import { newId } from '@/infrastructure/crypto';
import { latestOwners, ME, ownerChanges, ownersSchema, SOMEONE_NEW } from './owner-entries';

const TODAY = '2027-01-06';
const entry = (who, percent, name = null) => ({ who, percent, name, newMemberId: newId() });

function studioUnderHoldings() {
  const book = portfolioBuilder();
  const holdings = book.add('entities', { name: 'Holdings' });
  book.add('members', { entityId: holdings.id, name: 'Founder A', isMe: true });
  const studio = book.add('entities', { name: 'Studio', formationDate: '2023-03-01' });
  return { book, holdings, studio };
}

test('a new entity is suggested as all mine since its formation', () => {
  const { book, studio } = studioUnderHoldings();
  expect(latestOwners(book.recordsOf(studio), TODAY, newId)).toMatchObject({
    date: '2023-03-01',
    owners: [{ who: ME, percent: '100' }],
  });
});

test('owners become members without retyping, and read back as they were entered', () => {
  const { book, holdings, studio } = studioUnderHoldings();
  const owners = [
    entry(holdings.id, '50'),
    entry(SOMEONE_NEW, '37.5', 'Partner'),
    entry(ME, '12.5'),
  ];
  const entries = { owners, date: '2023-03-01' };
  for (const { type, id, fields } of ownerChanges(
    book.portfolio(),
    book.recordsOf(studio),
    entries,
    newId,
  )) {
    book.add(type, { id, ...fields });
  }
  const records = book.recordsOf(studio);
  expect(directShares(records, TODAY).map(({ member }) => member.name)).toEqual([
    'Holdings',
    'Partner',
    'Founder A',
  ]);
  expect(
    latestOwners(records, TODAY, newId).owners.map(({ who, percent }) => [who, percent]),
  ).toEqual([
    [holdings.id, '50'],
    [owners[1].newMemberId, '37.5'],
    [ME, '12.5'],
  ]);
});

test('a repeated owner, a missing name and a wrong total are each named', () => {
  const owners = [entry(ME, '50'), entry(ME, '30'), entry(SOMEONE_NEW, '30')];
  const schema = ownersSchema(studioUnderHoldings().book.portfolio());
  const { issues } = schema.safeParse({ owners, date: TODAY }).error;
  expect(issues.map(({ path }) => path.join('.'))).toEqual([
    'owners.1.who',
    'owners.2.name',
    'total',
  ]);
});
