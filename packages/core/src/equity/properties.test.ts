import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { accepted, ANY_HISTORY, dayOf, DAYS, history } from '../testing/histories';
import { capTable, electionsOf, equityDeadlines, ledger, ownershipView } from '.';

const RUNS = { seed: 2027, numRuns: 80 };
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
