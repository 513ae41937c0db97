import { expect, test } from 'vitest';
import { portfolioBuilder } from '../testing';
import { appointmentsOf, isFormer, peopleElsewhere } from '.';

function threeEntities() {
  const book = portfolioBuilder();
  const [a, b, c] = ['A', 'B', 'C'].map((name) => book.add('entities', { name }));
  const add = (entity, name, fields) =>
    book.add('members', { entityId: entity.id, name, ...fields });
  return { book, a, b, c, add };
}

test('one person is recognised across entities by mark, e-mail or name', () => {
  const { book, a, b, c, add } = threeEntities();
  const me = add(a, 'Founder A', { isMe: true });
  add(b, 'F. A.', { isMe: true });
  const advisor = add(a, 'Advisor É', { email: 'advisor@example.com' });
  add(b, 'The Advisor', { email: 'ADVISOR@example.com' });
  add(c, 'advisor e');
  add(c, 'Advisor É', { email: 'namesake@example.com' });
  const names = (member) => appointmentsOf(book.portfolio(), member).map((at) => at.member.name);
  expect(names(me)).toEqual(['Founder A', 'F. A.']);
  expect(names(advisor)).toEqual(['Advisor É', 'The Advisor', 'advisor e']);
});

test('people from other entities are offered once, unless they are already here', () => {
  const { book, a, b, c, add } = threeEntities();
  add(a, 'Director');
  add(b, 'director');
  add(b, 'Advisor');
  add(c, 'Advisor');
  add(c, 'Founder A', { isMe: true });
  const offered = peopleElsewhere(book.portfolio(), book.recordsOf(a));
  expect(offered.map(({ member }) => member.name)).toEqual(['Advisor']);
});

test('someone is former from the day after their end date', () => {
  const { a, add } = threeEntities();
  const member = add(a, 'Director', { endDate: '2027-01-06' });
  expect([isFormer(member, '2027-01-06'), isFormer(member, '2027-01-07')]).toEqual([false, true]);
});

test('a member cannot end before starting, or be both me and an entity', () => {
  const { a, b, add } = threeEntities();
  expect(() => add(a, 'X', { startDate: '2027-01-02', endDate: '2027-01-01' })).toThrow(
    'Cannot be before the start date',
  );
  expect(() => add(a, 'X', { isMe: true, linkedEntityId: b.id })).toThrow('not both');
});
