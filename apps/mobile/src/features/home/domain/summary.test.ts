import { amountToPay, stripOrder } from './summary';

const TODAY = '2027-01-06';

test('an open 83(b) leads the strip, ahead of older dates', () => {
  const feed = [
    { id: 'missed', kind: 'election', date: '2026-01-01' },
    { id: 'overdue', kind: 'filing', date: '2026-12-01' },
    { id: 'open', kind: 'election', date: '2027-01-30' },
    { id: 'later', kind: 'filing', date: '2027-03-01' },
  ];
  expect(stripOrder(feed, TODAY).map(({ id }) => id)).toEqual(['open', 'missed', 'overdue']);
});

test('"To pay" adds what is overdue or due in 90 days', () => {
  const feed = [
    { kind: 'tax_payment', date: '2026-09-15', amount: '0.10' },
    { kind: 'renewal', date: '2027-02-01' },
    { kind: 'filing', date: '2027-04-06', amount: '850.20' },
    { kind: 'tax_payment', date: '2027-04-07', amount: '5000' },
  ];
  expect(amountToPay(feed, TODAY).toFixed()).toBe('850.3');
});
