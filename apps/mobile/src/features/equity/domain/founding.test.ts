import { afterWrites, checkEquity, electionsOf } from '@entitybook/core/equity';
import { portfolioBuilder } from '@entitybook/core/testing';
import { foundingDefaults, foundingSchema, foundingWrites } from './founding';

const TODAY = '2027-01-06';

function entityWith(type, members = []) {
  const builder = portfolioBuilder();
  const entity = builder.add('entities', { name: 'Example', type });
  for (const member of members) builder.add('members', { entityId: entity.id, ...member });
  return builder.recordsOf(entity);
}

function setUp(records, names) {
  const defaults = foundingDefaults(records, TODAY);
  const founders = defaults.founders.map((founder, index) => ({ ...founder, name: names[index] }));
  let count = 0;
  const newId = () => `00000000-0000-4000-9000-${String(++count).padStart(12, '0')}`;
  return afterWrites(
    records,
    foundingWrites(records, foundingSchema.parse({ ...defaults, founders }), newId),
  );
}

test('two names are enough for a corporation with two 83(b) clocks', () => {
  const records = setUp(entityWith('C-corp'), ['Founder A', 'Founder B']);
  expect(checkEquity(records)).toEqual([]);
  expect(records.members.map(({ isMe }) => isMe)).toEqual([true, false]);
  expect(electionsOf(records, TODAY)).toMatchObject([
    { holderName: 'Founder A', shares: 4_000_000, daysLeft: 30 },
    { holderName: 'Founder B', shares: 4_000_000, daysLeft: 30 },
  ]);
});

test('an LLC gets units that do not vest, and so no clocks', () => {
  const records = setUp(entityWith('LLC'), ['Member A', 'Member B']);
  expect(records.grants).toMatchObject([
    { kind: 'units', shares: 500 },
    { kind: 'units', shares: 500 },
  ]);
  expect(electionsOf(records, TODAY)).toEqual([]);
});

test('someone who is listed already is offered, and not added twice', () => {
  const before = entityWith('C-corp', [{ name: 'Founder Zoë', role: 'founder' }]);
  expect(foundingDefaults(before, TODAY).founders.map(({ name }) => name)).toEqual([
    'Founder Zoë',
    '',
  ]);
  expect(setUp(before, ['founder zoe', 'Founder B']).members).toHaveLength(2);
});

test('one name twice is refused', () => {
  expect(() => setUp(entityWith('C-corp'), ['Founder A', 'founder a'])).toThrow(
    /Two founders have this name/,
  );
});
