import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays } from '../common';
import { company } from '../testing/company';
import {
  afterWrites,
  capTable,
  checkEquity,
  electionsOf,
  equityDeadlines,
  GRANT_KINDS,
  isStockKind,
  ledger,
  ownershipView,
  SHARE_EVENT_KINDS,
} from '.';

const RUNS = { seed: 2027, numRuns: 150 };
const dayOf = (index) => addDays('2024-01-31', index * 45);
const DAYS = Array.from({ length: 30 }, (_, index) => dayOf(index));

const attempt = (actions) =>
  fc.record({
    action: fc.constantFrom(...actions),
    kind: fc.constantFrom(...GRANT_KINDS),
    day: fc.nat(20),
    shares: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constant(120)),
    pick: fc.nat(100),
    other: fc.nat(100),
    flag: fc.boolean(),
  });
const history = (actions) => fc.array(attempt(actions), { minLength: 20, maxLength: 50 });
const ANY_HISTORY = history([
  'grant',
  'grant',
  'exercise',
  'exercise',
  'leave',
  'split',
  ...SHARE_EVENT_KINDS,
]);

function rowFor(records, { action, kind, day, shares, pick, other, flag }) {
  const from = (type, index) => records[type][index % records[type].length]?.id;
  const date = dayOf(day);
  const grantId = from('grants', pick);
  if (action === 'leave') return ['departures', { memberId: from('members', pick), date }];
  if (action === 'split') {
    const ratio = { newShares: (pick % 3) + 1, oldShares: (other % 3) + 1 };
    return ['splits', { shareClassId: from('shareClasses', shares), date, ...ratio }];
  }
  if (action === 'grant' || !grantId) {
    const inPool = other % 4 === 0;
    const fields = {
      kind,
      shares: 120,
      memberId: from('members', pick),
      shareClassId: from('shareClasses', other),
      optionPoolId: inPool ? from('optionPools', 0) : null,
      grantDate: dayOf(day % 6),
      vestingMonths: (pick % 4) * 7,
      earlyExercise: flag,
      needs83b: isStockKind(kind),
      expirationDate: dayOf(15 + (other % 10)),
    };
    return ['grants', fields];
  }
  if (action === 'exercise') return ['exercises', { grantId, date, shares, pricePaid: 1 }];
  const fields = {
    kind: action,
    grantId,
    date,
    shares,
    memberId: other % 3 === 0 ? from('members', shares) : null,
    toMemberId: from('members', other),
    toShareClassId: from('shareClasses', other),
    resultingShares: flag ? null : other + 1,
    vestedOnly: flag,
    keptInTreasury: pick % 2 === 0,
  };
  return ['shareEvents', fields];
}

/** Tries each attempt in turn, as the server would, and keeps those that pass. */
function accepted(attempts) {
  const co = company();
  co.add('shareClasses', { name: 'Preferred', authorized: 500 });
  co.pool(300);
  for (const name of ['A', 'B', 'C']) co.person(name);
  return attempts.reduce((records, each, index) => {
    const [type, fields] = rowFor(records, each);
    const id = `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
    const next = afterWrites(records, [{ op: 'create', type, id, fields }]);
    return checkEquity(next).length === 0 ? next : records;
  }, co.records());
}

const sum = (items, value) => items.reduce((total, item) => total + value(item), 0);
const forAll = (histories, check) =>
  fc.assert(
    fc.property(histories, (attempts) => void check(accepted(attempts))),
    RUNS,
  );

afterEach(() => vi.unstubAllEnvs());

test('shares are conserved, and nothing is negative or over its limit on any day', () => {
  forAll(ANY_HISTORY, (records) => {
    for (const date of DAYS) {
      const { totals, holders, classes, pools } = capTable(records, date);
      const parts = holders.flatMap(({ holdings }) =>
        holdings.flatMap((each) => [
          each.vestedStock,
          each.unvestedStock,
          each.vestedOptions,
          each.unvestedOptions,
        ]),
      );
      const room = [...classes, ...pools].map(({ available }) => available);
      expect([
        sum(parts, Number),
        sum(ledger(records, date), (entry) => entry.issuedChange),
      ]).toEqual([totals.issued, totals.issued]);
      expect([...parts, ...room].filter((count) => !Number.isInteger(count) || count < 0)).toEqual(
        [],
      );
    }
  });
});

test('percentages sum to 100 in every view', () => {
  forAll(ANY_HISTORY, (records) => {
    for (const basis of ['issued', 'outstanding', 'fullyDiluted']) {
      const { total, stakes } = ownershipView(records, dayOf(12), basis);
      expect(sum(stakes, ({ percent }) => percent)).toBeCloseTo(total > 0 ? 100 : 0, 9);
    }
  });
});

test('vested never falls with time, except by options that expire', () => {
  forAll(history(['grant', 'exercise', 'transfer', 'acceleration', 'leave']), (records) => {
    const everVested = DAYS.map((date) => {
      const expired = ledger(records, date).filter(({ kind }) => kind === 'expiry');
      return (
        capTable(records, date).totals.vested + sum(expired, (each) => each.shares - each.unvested)
      );
    });
    expect(everVested).toEqual([...everVested].sort((a, b) => a - b));
  });
});

test('no result depends on the time zone', () => {
  const resultsIn = (zone, attempts) => {
    vi.stubEnv('TZ', zone);
    const records = accepted(attempts);
    const today = dayOf(4);
    const results = [
      ledger(records),
      capTable(records, today).totals,
      electionsOf(records, today),
      equityDeadlines(records, today),
    ];
    return { offset: new Date(0).getTimezoneOffset(), results };
  };
  const holds = (attempts) => {
    const west = resultsIn('America/Los_Angeles', attempts);
    const east = resultsIn('Pacific/Auckland', attempts);
    expect(west.offset).not.toBe(east.offset);
    expect(west.results).toEqual(east.results);
  };
  fc.assert(fc.property(ANY_HISTORY, holds), { ...RUNS, numRuns: 25 });
});
