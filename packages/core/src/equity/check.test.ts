import { describe, expect, test } from 'vitest';
import { company } from '../testing/company';
import { capTable, checkEquity, holdingsOn, ledger, adjustedPrice, sharePriceOn } from '.';

const YEARLY = { vestingMonths: 48, vestingEveryMonths: 12 };
const OPTION = { ...YEARLY, exercisePrice: '1' };

const problems = (co) => checkEquity(co.records()).map(({ message }) => message);
const totals = (co, date) => capTable(co.records(), date).totals;

function withGrant(fields, shares = 400) {
  const co = company();
  const holder = co.person('A');
  return { co, holder, grant: co.grant(holder, shares, '2020-01-01', fields) };
}

describe('limits', () => {
  test('a grant past the authorized count says when and by how much', () => {
    const { co, holder } = withGrant({}, 900);
    const { id } = co.grant(holder, 200, '2021-03-04');
    expect(checkEquity(co.records())[0].rowId).toBe(id);
    expect(problems(co)).toEqual([
      'On Mar 4, 2021, Common would exceed its 1,000 authorized by 100, with 1,100 issued.',
    ]);
  });

  test('a backdated grant is refused even though there is room today', () => {
    const { co, holder, grant } = withGrant({}, 1_000);
    co.event('repurchase', grant, 500, '2022-01-01');
    co.grant(holder, 500, '2022-01-01');
    expect(problems(co)).toEqual([]);
    co.event('repurchase', grant, 100, '2023-01-01');
    co.grant(holder, 100, '2021-01-01');
    expect(problems(co)).toEqual([expect.stringMatching(/Jan 1, 2021.* by 100/)]);
  });

  test('a raised limit counts from its date, and a lowered one must hold what is issued', () => {
    const { co, holder } = withGrant({}, 1_000);
    const limit = (authorized, date) =>
      co.add('authorizedChanges', { shareClassId: co.common.id, authorized, date });
    limit(2_000, '2021-01-01');
    co.grant(holder, 500, '2021-01-01');
    expect(problems(co)).toEqual([]);
    limit(1_499, '2022-01-01');
    expect(problems(co)).toEqual([expect.stringMatching(/Jan 1, 2022.* by 1,/)]);
  });

  test("a pool's reserve counts against its class", () => {
    const { co } = withGrant({}, 900);
    co.pool(101);
    expect(problems(co)).toEqual([
      expect.stringMatching(/by 1, with 900 issued and 101 held for the pool/),
    ]);
  });

  test('a pool cannot be overdrawn, and takes back what never vested', () => {
    const co = company();
    const optionPoolId = co.pool(400).id;
    const holder = co.person('A');
    const grant = co.grant(holder, 400, '2020-01-01', { ...YEARLY, optionPoolId });
    co.event('repurchase', grant, 400, '2021-01-01');
    co.grant(holder, 301, '2021-06-01', { optionPoolId });
    expect(problems(co)).toEqual([
      'On Jun 1, 2021, Option pool would be 1 over its reserve of 400.',
    ]);
  });
});

describe('options and RSUs', () => {
  test('a grant with only an exercise price is an NSO, unless it needs an election', () => {
    expect(withGrant({ exercisePrice: 1 }).grant.kind).toBe('nso');
    expect(withGrant({ exercisePrice: 1, needs83b: true }).grant.kind).toBe('stock');
    expect(() => withGrant({ kind: 'rsu', needs83b: true })).toThrow(/no 83\(b\)/);
  });

  test('an exercise makes stock and leaves issued alone', () => {
    const { co, grant } = withGrant(OPTION);
    co.exercise(grant, 100, '2021-01-01');
    expect(totals(co, '2021-01-01')).toMatchObject({ issued: 400, outstanding: 100, vested: 100 });
    co.exercise(grant, 101, '2022-01-01');
    expect(problems(co)).toEqual([
      'On Jan 1, 2022, A would exercise 1 more than the 100 exercisable.',
    ]);
  });

  test('stock cannot be exercised, nor an option before it exists', () => {
    const { co, holder, grant } = withGrant({});
    co.exercise(co.grant(holder, 1, '2021-01-01', OPTION), 1, '2020-06-01');
    co.exercise(grant, 1, '2021-01-01');
    expect(checkEquity(co.records()).map(({ code }) => code)).toEqual([
      'before_grant',
      'exceeds_exercisable',
    ]);
  });

  test('options lapse after their last day, and cancelling never reaches exercised stock', () => {
    const { co, grant } = withGrant({ ...OPTION, expirationDate: '2029-12-31' });
    co.exercise(grant, 150, '2029-12-31');
    expect(totals(co, '2029-12-31').issued).toBe(400);
    expect(totals(co, '2030-01-01').issued).toBe(150);
    co.event('cancellation', grant, 10, '2030-06-01');
    expect(problems(co)).toEqual([expect.stringMatching(/10 short: 0 can be cancelled/)]);
  });

  test('leaving forfeits unvested options and leaves 90 days for the rest', () => {
    const { co, holder, grant } = withGrant(OPTION);
    co.leave(holder, '2022-01-01');
    co.exercise(grant, 50, '2022-04-01');
    expect(
      ledger(co.records()).map(({ kind, date, issuedChange }) => [kind, date, issuedChange]),
    ).toEqual([
      ['grant', '2020-01-01', 400],
      ['departure', '2022-01-01', 0],
      ['forfeiture', '2022-01-01', -200],
      ['exercise', '2022-04-01', 0],
      ['expiry', '2022-04-02', -150],
    ]);
    co.exercise(grant, 1, '2022-04-02');
    expect(problems(co)).toEqual([expect.stringMatching(/the last day was Apr 1, 2022/)]);
  });

  test('after a partial early exercise, leaving forfeits the options and freezes the stock', () => {
    const { co, holder, grant } = withGrant({ ...OPTION, earlyExercise: true });
    co.exercise(grant, 250, '2020-02-01');
    co.leave(holder, '2021-06-01');
    expect(capTable(co.records(), '2030-01-01').holders[0].holdings[0]).toMatchObject({
      vestedStock: 100,
      unvestedStock: 150,
      unvestedOptions: 0,
    });
  });

  test('an earlier departure does not end a grant made after coming back', () => {
    const { co, holder } = withGrant(OPTION);
    co.leave(holder, '2020-06-01');
    co.grant(holder, 400, '2021-01-01', OPTION);
    expect(totals(co, '2025-01-01')).toMatchObject({ issued: 400, vested: 400 });
  });

  test('RSUs become stock as they vest', () => {
    const { co, holder } = withGrant({ ...YEARLY, kind: 'rsu' });
    co.leave(holder, '2022-06-01');
    expect(totals(co, '2021-01-01')).toMatchObject({ issued: 400, outstanding: 100 });
    expect(totals(co, '2025-01-01')).toMatchObject({ issued: 200, outstanding: 200 });
  });

  test('acceleration comes off the end, and counts on the day of leaving', () => {
    const { co, holder, grant } = withGrant(OPTION);
    co.leave(holder, '2022-06-01');
    co.event('acceleration', grant, 100, '2020-06-01');
    co.event('acceleration', grant, 50, '2022-06-01');
    expect(totals(co, '2021-01-01').vested).toBe(200);
    expect(totals(co, '2022-06-01')).toMatchObject({ issued: 350, vested: 350 });
  });
});

describe('moving shares', () => {
  test('transferred shares can be passed on the same day, and create no grant', () => {
    const { co, holder, grant } = withGrant({});
    const [b, c] = [co.person('B'), co.person('C')];
    co.event('transfer', grant, 300, '2021-01-01', { toMemberId: b.id });
    co.event('transfer', grant, 100, '2021-01-01', { memberId: b.id, toMemberId: c.id });
    expect(holdingsOn(co.records(), '2021-01-01')).toEqual({
      byMember: new Map([
        [holder.id, 100],
        [b.id, 200],
        [c.id, 100],
      ]),
      total: 400,
    });
    co.event('repurchase', grant, 101, '2020-06-01');
    expect(problems(co)[0]).toMatch(/Jan 1, 2021, A would be 1 short/);
  });

  test('unvested shares move only with the whole holding, and go on vesting', () => {
    const part = withGrant(YEARLY);
    part.co.event('transfer', part.grant, 101, '2021-01-01', {
      toMemberId: part.co.person('B').id,
    });
    expect(checkEquity(part.co.records())[0].code).toBe('moves_unvested');

    const { co, grant } = withGrant(YEARLY);
    co.event('transfer', grant, 400, '2021-01-01', { toMemberId: co.person('Trust').id });
    expect(capTable(co.records(), '2022-01-01').holders).toMatchObject([
      { name: 'Trust', vested: 200 },
    ]);
  });

  test('a conversion must fit the class that it goes to', () => {
    const { co, grant } = withGrant({});
    const toShareClassId = co.add('shareClasses', { name: 'Class B', authorized: 500 }).id;
    co.event('conversion', grant, 200, '2021-01-01', { toShareClassId, resultingShares: 400 });
    expect(capTable(co.records(), '2021-01-01').classes.map(({ issued }) => issued)).toEqual([
      200, 400,
    ]);
    co.event('conversion', grant, 101, '2022-01-01', { toShareClassId });
    expect(problems(co)).toEqual([
      expect.stringMatching(/Class B would exceed its 500 authorized by 1,/),
    ]);
  });

  test('a repurchase takes unvested shares first, unless told otherwise', () => {
    const vestedAfter = (fields) => {
      const { co, grant } = withGrant(YEARLY);
      co.event('repurchase', grant, 100, '2021-01-01', fields);
      return totals(co, '2021-01-01').vested;
    };
    expect([vestedAfter({}), vestedAfter({ vestedOnly: true })]).toEqual([100, 0]);
  });

  test('a split scales holdings, vesting, pool, limit, strike and valuation, rounding down', () => {
    const co = company();
    const optionPoolId = co.pool(501).id;
    co.grant(co.person('A'), 401, '2020-01-01', { ...YEARLY, exercisePrice: 3, optionPoolId });
    co.add('valuations', { date: '2020-01-01', pricePerShare: 6, method: 'Board' });
    co.split(3, 2, '2021-06-01');
    const { classes, pools, holders } = capTable(co.records(), '2022-01-01');
    expect(classes[0]).toMatchObject({ authorized: 1_500, issued: 601 });
    expect(pools[0]).toMatchObject({ reserved: 751, granted: 601, available: 150 });
    expect(holders[0].vested).toBe(300);
    expect(adjustedPrice(holders[0].holdings[0].account)).toBe('2');
    expect(sharePriceOn(co.records(), co.common.id, '2022-01-01').pricePerShare).toBe('4');
    expect(totals(co, '2024-01-01').vested).toBe(601);
  });

  test('a split cannot pass the largest share count', () => {
    const co = company({ authorized: 1e12 });
    co.split(2, 1, '2020-01-01');
    expect(checkEquity(co.records())[0].code).toBe('too_many_shares');
  });
});
