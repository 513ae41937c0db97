import { expect, test } from 'vitest';
import { formatMoney } from '../../common';
import { renderPdf } from '../../pdf';
import { company } from '../../testing/company';
import { pdfFonts, pdfPages } from '../../testing/pdf';
import {
  compareIncome,
  electionApplies,
  electionDates,
  electionIncome,
  electionsOf,
  electionStatement,
  equityDeadlines,
  transferIncome,
  usualRestrictions,
} from '..';

function restricted(fields, { createdAt = '2026-12-17T12:00:00.000Z', name = 'A' } = {}) {
  const co = company({ createdAt });
  co.grant(co.person(name), 1_000, '2026-12-17', { needs83b: true, vestingMonths: 48, ...fields });
  return co.records();
}

test.each([
  ['2026-03-15', '2026-04-14', '2026-04-14'],
  ['2026-01-31', '2026-03-02', '2026-03-02'],
  ['2026-06-30', '2026-07-30', '2026-07-30'],
  ['2027-03-17', '2027-04-16', '2027-04-19'],
  ['2027-06-04', '2027-07-04', '2027-07-06'],
  ['2028-01-30', '2028-02-29', '2028-02-29'],
])('a transfer on %s has day 30 on %s, and is timely to %s', (date, day30, lastTimelyDay) => {
  expect(electionDates(date)).toMatchObject({ day30, lastTimelyDay });
});

// Day 30 is Saturday, January 16; Monday is a holiday.
test.each([
  ['2027-01-10', {}, 'open', false, true],
  ['2027-01-11', {}, 'open', true, true],
  ['2027-01-16', {}, 'due_today', true, true],
  ['2027-01-19', {}, 'grace', true, true],
  ['2027-01-20', {}, 'missed', true, true],
  ['2027-01-20', { election83bOutcome: 'missed' }, 'missed', true, false],
  ['2027-01-20', { election83bLastDay: '2027-02-01' }, 'grace', true, true],
  ['2027-01-11', { election83bOutcome: 'declined' }, 'declined', false, false],
  ['2027-01-11', { election83bOutcome: 'unknown' }, 'open', true, true],
  ['2027-02-01', { election83bFiled: '2027-01-19' }, 'filed_on_time', false, false],
  ['2027-02-01', { election83bFiled: '2027-01-20' }, 'filed_late', false, false],
])('on %s with %j it is %s', (today, fields, state, isUrgent, isInFeed) => {
  const records = restricted(fields);
  expect(electionsOf(records, today)).toMatchObject([{ state, isUrgent }]);
  expect(equityDeadlines(records, today)).toHaveLength(Number(isInFeed));
});

test('an old grant entered today asks what happened, and is not called overdue', () => {
  const records = restricted({}, { createdAt: '2028-01-01T12:00:00.000Z' });
  expect(electionsOf(records, '2028-01-01')).toMatchObject([
    { state: 'unknown', needsAttention: true },
  ]);
  expect(equityDeadlines(records, '2028-01-01')).toEqual([]);
});

test('an explicit need starts the clock with or without vesting', () => {
  expect(electionsOf(restricted({ vestingMonths: null }), '2027-01-01')).toMatchObject([
    { shares: 1_000 },
  ]);
});

test.each([
  [{}, true],
  [{ kind: 'profits_interest' }, true],
  [{ vestingMonths: 0 }, false],
  [{ vestingStart: '2020-01-01' }, false],
  [{ kind: 'iso' }, false],
  [{ kind: 'rsu' }, false],
])('a grant with %j has an election suggested: %s', (fields, applies) => {
  expect(electionApplies(restricted({ needs83b: false, ...fields }).grants[0])).toBe(applies);
});

test('each early exercise has its own clock, for the shares that were unvested', () => {
  const co = company();
  const terms = {
    exercisePrice: 1,
    earlyExercise: true,
    vestingMonths: 48,
    vestingEveryMonths: 12,
  };
  const grant = co.grant(co.person('A'), 400, '2020-01-01', terms);
  co.add('valuations', { date: '2020-01-01', pricePerShare: 1, method: 'Board' });
  co.exercise(grant, 50, '2021-01-01', { pricePaid: 50 });
  co.exercise(grant, 150, '2021-01-02', { pricePaid: 150 });
  co.exercise(grant, 100, '2021-01-03', { pricePaid: 100 });
  const elections = electionsOf(co.records(), '2021-01-03');
  expect(elections).toMatchObject([
    { transferDate: '2021-01-02', shares: 100 },
    { transferDate: '2021-01-03', shares: 100 },
  ]);
  // At 100% a year, the first hundred vest at about twice the price and the next at four times.
  const without = elections.map((each) => compareIncome(co.records(), each, 100).withoutElection);
  expect(without.map((income) => income.round(-1).toNumber())).toEqual([100, 300]);
});

// Rev. Proc. 2012-29, examples 1, 2, 4 and 5.
test.each([
  [1, true, '$0', '$0', '$25,000'],
  [1, false, '$0', '$15,000', '$40,000'],
  [0, true, '$25,000', '$0', '$25,000'],
  [0, false, '$0', '$40,000', '$40,000'],
])('25,000 shares bought at $%d, elected: %s', (pricePaidPerShare, elected, ...expected) => {
  const vesting = [{ shares: 25_000, fmv: 1.6 }];
  const result = transferIncome({
    shares: 25_000,
    pricePaidPerShare,
    fmvAtTransfer: 1,
    elected,
    vesting,
  });
  expect([result.incomeAtTransfer, result.incomeAtVesting, result.basis].map(formatMoney)).toEqual(
    expected,
  );
});

test('free shares with no valuation have no income figure until a value is entered', () => {
  const incomeWith = (fields) => {
    const records = restricted(fields);
    return electionIncome(records, electionsOf(records, '2027-01-01')[0])?.income.toNumber();
  };
  expect([{}, { fairMarketValue: 2 }, { kind: 'profits_interest' }].map(incomeWith)).toEqual([
    undefined,
    2_000,
    0,
  ]);
});

test('the statement has every item, and prints accents', async () => {
  const records = restricted(
    { pricePerShare: '0.00001', fairMarketValue: '0.05' },
    { name: 'Founder Zoë Łễ' },
  );
  const [election] = electionsOf(records, '2027-01-01');
  const details = {
    address: '1 Example Street',
    restrictions: usualRestrictions(records, election),
  };
  const { bytes, missingCharacters } = await renderPdf(
    electionStatement(records, election, details),
    pdfFonts,
  );
  const [statement, letter, steps] = await pdfPages(bytes);

  expect(missingCharacters).toEqual([]);
  for (const item of [
    'Founder Zoë Łễ',
    '1 Example Street',
    'Taxpayer number ____',
    '1,000 shares (Common) of Example, Inc.',
    'Dec 17, 2026',
    'Calendar year 2026',
    'the last on Dec 17, 2030',
    '$50 ($0.05 for each share)',
    '$0.01 ($0.00001 for each share)',
    '$49.99',
    'Signature of',
  ]) {
    expect(statement).toContain(item);
  }
  expect(letter).toContain('Internal Revenue Service');
  expect(steps).toMatch(/Send it by Jan 16, 2027.* up to Jan 19, 2027/);
});
