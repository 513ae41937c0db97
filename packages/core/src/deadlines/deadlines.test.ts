import { expect, test } from 'vitest';
import { portfolioBuilder } from '../testing';
import { deadlineFeed, dueSoon, groupByMonth, urgencyOf } from '.';

const TODAY = '2027-01-06';
const datesOf = (deadlines) => deadlines.map(({ date }) => date);

test('the feed joins every feature, soonest first, with unique ids', () => {
  const book = portfolioBuilder('2027-01-01T12:00:00.000Z');
  const { id: entityId } = book.add('entities', { name: 'Labs', agentRenewalDate: '2027-01-20' });
  const member = book.add('members', { entityId, name: 'Director' });
  const common = book.add('shareClasses', { entityId, name: 'Common', authorized: 100 });
  const keys = { entityId, memberId: member.id, shareClassId: common.id };
  book.add('grants', { ...keys, shares: 1, grantDate: '2026-12-11', needs83b: true });
  book.add('filings', { entityId, kind: 'other', jurisdiction: 'DE', dueDate: '2027-01-05' });
  const estimate = { year: 2026, quarter: 4, estIncome: 100, ratePct: 25, dueDate: '2027-01-15' };
  book.add('taxEstimates', { entityId, ...estimate });

  const feed = deadlineFeed(book.portfolio(), TODAY);
  expect(dueSoon(feed, TODAY).map(({ kind, date }) => `${kind} ${date}`)).toEqual([
    'filing 2027-01-05',
    'election 2027-01-10',
    'tax_payment 2027-01-15',
    'renewal 2027-01-20',
  ]);
  expect(new Set(feed.map(({ id }) => id)).size).toBe(feed.length);
});

test('"due soon" is what is overdue and the next 30 days', () => {
  const feed = ['2020-01-01', '2027-02-05', '2027-02-06'].map((date) => ({ date }));
  expect(datesOf(dueSoon(feed, TODAY))).toEqual(['2020-01-01', '2027-02-05']);
});

test.each([
  [{ date: '2027-01-05' }, 'overdue'],
  [{ date: '2027-01-05', lastTimelyDay: '2027-01-06' }, 'grace'],
  [{ date: '2027-01-06' }, 'urgent'],
  [{ date: '2027-01-11' }, 'urgent'],
  [{ date: '2027-01-12' }, 'soon'],
  [{ date: '2027-02-06' }, 'later'],
])('%j is %s', (deadline, urgency) => expect(urgencyOf(deadline, TODAY)).toBe(urgency));

test('overdue dates are grouped first, and the rest by month', () => {
  const groups = groupByMonth(
    [
      { date: '2027-01-03', lastTimelyDay: '2027-01-06' },
      { date: '2027-01-04' },
      { date: '2027-01-31' },
      { date: '2028-01-01' },
    ],
    TODAY,
  );
  expect(groups.map(({ month, deadlines }) => [month, datesOf(deadlines)])).toEqual([
    [null, ['2027-01-04']],
    ['2027-01-01', ['2027-01-03', '2027-01-31']],
    ['2028-01-01', ['2028-01-01']],
  ]);
});
