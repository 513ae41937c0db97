import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../common';
import { reminderPlan } from './plan';

const TODAY = '2027-01-06';
const NAMES = new Map([['labs', 'Example Labs, Inc.']]);
const deadline = (date, fields = {}) => ({
  id: date,
  entityId: 'labs',
  kind: 'filing',
  date,
  title: 'Annual report',
  link: '/entities/labs/filings/1',
  ...fields,
});
const plan = (...deadlines) => reminderPlan(deadlines, NAMES, TODAY);
const days = (...deadlines) => plan(...deadlines).map(({ day }) => day);

it('reminds 30 and 7 days before and on the day, and opens the record', () => {
  const record = { body: 'Annual report · Example Labs, Inc.', link: '/entities/labs/filings/1' };
  expect(plan(deadline('2027-03-01'))).toEqual([
    { day: '2027-01-30', title: 'Due in 30 days, Mar 1, 2027', ...record },
    { day: '2027-02-22', title: 'Due in 7 days, Mar 1, 2027', ...record },
    { day: '2027-03-01', title: 'Due today, Mar 1, 2027', ...record },
  ]);
});

it('reminds of an 83(b) election at 14, 3 and 1 days too, counting to day 30', () => {
  const election = deadline('2027-02-06', { kind: 'election', lastTimelyDay: '2027-02-08' });
  expect(days(election)).toEqual([
    '2027-01-07',
    '2027-01-23',
    '2027-01-30',
    '2027-02-03',
    '2027-02-05',
    '2027-02-06',
  ]);
});

it('leaves out the days that have passed', () => {
  expect(days(deadline('2027-01-05'), deadline('2027-01-13'))).toEqual([TODAY, '2027-01-13']);
});

it('joins what falls on one day, most urgent first, and opens the list', () => {
  const [first] = plan(
    deadline('2027-01-13', { entityId: null, title: 'Estimated tax' }),
    ...Array(4).fill(deadline('2027-02-05')),
    deadline('2027-01-07', { kind: 'election', title: '83(b) election' }),
  );
  expect(first).toMatchObject({ day: TODAY, title: '6 deadlines', link: '/deadlines' });
  expect(first.body.split('\n')).toEqual([
    'Due tomorrow: 83(b) election · Example Labs, Inc.',
    'Due in 7 days: Estimated tax',
    'Due in 30 days: Annual report · Example Labs, Inc.',
    'Due in 30 days: Annual report · Example Labs, Inc.',
    'and 2 more',
  ]);
});

it('shows neither the amount nor the detail', () => {
  const reminders = plan(deadline('2027-01-15', { amount: '5600', detail: '$5,600 to pay' }));
  expect(JSON.stringify(reminders)).not.toMatch(/5,?600/);
});

it('keeps exactly the 64 soonest days', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -40, max: 400 }), { size: 'large' }), (offsets) => {
      const wanted = [...new Set(offsets.flatMap((offset) => [offset - 30, offset - 7, offset]))]
        .filter((offset) => offset >= 0)
        .sort((a, b) => a - b)
        .slice(0, 64);
      expect(days(...offsets.map((offset) => deadline(addDays(TODAY, offset))))).toEqual(
        wanted.map((offset) => addDays(TODAY, offset)),
      );
    }),
    { seed: 7 },
  );
});
