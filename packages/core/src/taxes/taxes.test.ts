import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { roundToCents, sumOf } from '../common';
import { portfolioBuilder } from '../testing';
import {
  amountOwed,
  assessmentsOf,
  cashNeeded,
  checkTaxes,
  franchiseTaxOf,
  standingOf,
  taxDeadlines,
  taxPosition,
  taxYearSummary,
} from '.';

const TODAY = '2027-01-06';
const ME = { isMe: true };
const cents = ({ amount }) => roundToCents(amount).toNumber();

function books(enteredOn = TODAY) {
  const builder = portfolioBuilder(`${enteredOn}T12:00:00.000Z`);
  const add = (type, fields) => builder.add(type, { year: 2026, ...fields });
  return {
    builder,
    add,
    company(fields, owners = [], expectedProfit = null) {
      const { id: entityId } = builder.add('entities', { name: 'Example', ...fields });
      const stock = { entityId, name: 'Common', authorized: 10_000_000, parValue: '0.00001' };
      const { id: shareClassId } = builder.add('shareClasses', stock);
      for (const [who, shares, grantDate = '2024-01-01'] of owners) {
        const { id: memberId } = builder.add('members', { entityId, name: 'Owner', ...who });
        builder.add('grants', { entityId, memberId, shareClassId, shares, grantDate });
      }
      if (expectedProfit !== null) add('entityTaxYears', { entityId, expectedProfit });
      return entityId;
    },
    plan: (entityId = null, year = 2026) => assessmentsOf(builder.portfolio(), entityId, year)[0],
    feed: (today = TODAY) => taxDeadlines(builder.portfolio(), today),
    payments(today = TODAY) {
      const due = this.feed(today).filter(({ kind }) => kind === 'tax_payment');
      return due.map(({ date, amount }) => [date, amount]);
    },
  };
}

function founder() {
  const book = books();
  const holdings = book.company({}, [[ME, 1]]);
  const studio = book.company(
    {},
    [
      [{ linkedEntityId: holdings }, 600],
      [{}, 400],
    ],
    50_000,
  );
  book.company({ type: 'S-corp' }, [[ME, 1]], 70_000);
  book.add('personalTaxYears', { wages: 80_000 });
  book.add('taxPlans', { withholding: 9_000, priorYearTax: 22_000, priorYearAgi: 160_000 });
  book.add('taxPayments', { date: '2026-04-15', amount: 3_800 });
  book.add('taxPayments', { date: '2026-06-15', amount: 3_800 });
  book.add('taxPayments', { date: '2026-09-15', amount: 2_000 });
  return { ...book, studio };
}

test('an estimate owes income × rate − paid, and never less than nothing', () => {
  expect(amountOwed({ estIncome: '40000', ratePct: '25', paid: '6000' })).toBe('4000');
  expect(amountOwed({ estIncome: '-5000', ratePct: '25', paid: '0' })).toBe('0');
});

describe('my taxes', () => {
  test('add up every pass-through, and reach the feed once with the shortfall caught up', () => {
    const book = founder();
    const { lines, harbor, parts } = book.plan();
    expect(lines.map(cents)).toEqual([4_238.87, 177_880.57, 19_576.11, 142_204.45, 26_727.07, 0]);
    expect(cents(harbor.required)).toBe(24_200);
    expect(parts.map(({ income }) => cents(income))).toEqual([30_000, 70_000]);
    // Wages alone would owe $8,770.
    expect(sumOf(parts.map(({ tax }) => tax.amount)).toNumber()).toBe(22_195.93);
    expect(book.payments()).toEqual([
      ['2027-01-15', '5600'],
      ['2027-04-15', '6765.93'],
    ]);
    expect(cashNeeded(book.builder.portfolio(), TODAY)[0].mine.toNumber()).toBe(5_600);
  });

  test('charge interest on the shortfall, and say that the 2027 rate is assumed', () => {
    const { interest } = standingOf(founder().plan(), TODAY);
    expect([cents(interest.figure), interest.isAssumed]).toEqual([39.01, true]);
  });

  test('count a covered estimate once, with no deadline of its own', () => {
    const book = founder();
    const row = {
      entityId: book.studio,
      quarter: 4,
      estIncome: 40_000,
      ratePct: 25,
      dueDate: '2027-01-15',
    };
    book.add('taxEstimates', { ...row, paid: 600 });
    book.add('taxEstimates', { ...row, jurisdiction: 'Oregon', dueDate: '2027-05-01' });
    expect(book.payments()).toEqual([
      ['2027-01-15', '5000'],
      ['2027-04-15', '6765.93'],
      ['2027-05-01', '10000'],
    ]);
  });

  test('carry an override into every later figure', () => {
    const book = founder();
    book.add('taxOverrides', { figure: 'federal.qbiDeduction', amount: 0 });
    book.add('taxOverrides', { figure: 'federal.q4Due', date: '2027-02-01' });
    expect(cents(book.plan().tax)).toBe(35_664.2);
    expect(book.payments()[0]).toEqual(['2027-02-01', '5600']);
  });

  test('refuse a negative override of anything but income', () => {
    const { add } = books();
    expect(add('taxOverrides', { figure: 'federal.agi', amount: -1 }).amount).toBe('-1');
    expect(() => add('taxOverrides', { figure: 'federal.q1', amount: -1 })).toThrow('at least 0');
  });

  test('are summed up in words', () => {
    const { builder, studio } = founder();
    const records = builder.recordsOf({ id: studio });
    expect(taxPosition(builder.portfolio(), records, 2026, TODAY)).toMatch(
      /your \$30,000 share adds/,
    );
    const [federal] = taxYearSummary(builder.portfolio(), null, 2026, TODAY);
    expect(federal.lines).toContainEqual({ label: 'Required for the year', amount: '24200' });
  });

  test('leave out profit that stops at a C corporation, which pays on it', () => {
    const book = books();
    const parent = book.company({ type: 'C-corp' }, [[ME, 1]]);
    book.company({}, [[{ linkedEntityId: parent }, 1]], 100_000);
    expect(book.plan()).toBeUndefined();
    expect(cents(book.plan(parent).tax)).toBe(21_000);
  });

  test('weigh a share by the days for which it was held', () => {
    const book = books();
    book.company(
      {},
      [
        [ME, 1],
        [{}, 1, '2026-10-20'],
      ],
      100_000,
    );
    expect(cents(book.plan().parts[0].income)).toBe(90_000);
  });

  test("take a fiscal year's profit in the year in which it ends", () => {
    const book = books();
    book.company({ type: 'S-corp', fiscalYearEndMonth: 9 }, [[ME, 1]], 100_000);
    expect(book.plan()).toBeUndefined();
    expect(cents(book.plan(null, 2027).parts[0].income)).toBe(100_000);
  });

  test('do not change when holding companies are inserted', () => {
    const taxWith = (depth, profit, mine, theirs) => {
      const book = books();
      let holder = ME;
      for (let level = 0; level < depth; level += 1) {
        holder = { linkedEntityId: book.company({}, [[holder, 7]]) };
      }
      book.company(
        {},
        [
          [holder, mine],
          [{}, theirs],
        ],
        profit,
      );
      return cents(book.plan().tax);
    };
    const units = fc.integer({ min: 1, max: 1e6 });
    const inputs = fc.tuple(fc.integer({ min: -1e5, max: 2e6 }), units, units);
    const property = fc.property(
      fc.integer({ min: 1, max: 3 }),
      inputs,
      (depth, rest) => taxWith(depth, ...rest) === taxWith(0, ...rest),
    );
    fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

describe("a corporation's plan", () => {
  function corporation() {
    const book = books('2026-01-10');
    return { ...book, entityId: book.company({ type: 'C-corp' }, [], 100_000) };
  }

  test('keeps a skipped installment overdue', () => {
    expect(corporation().payments('2026-04-20').slice(0, 2)).toEqual([
      ['2026-04-15', '5250'],
      ['2026-06-15', '5250'],
    ]);
  });

  test("carries last year's overpayment forward", () => {
    const book = corporation();
    book.add('taxPlans', { entityId: book.entityId, priorOverpayment: 6_000 });
    expect(book.payments('2026-04-20')[0]).toEqual(['2026-06-15', '4500']);
  });

  test('needs a rate from the user in a year with no table', () => {
    const { add, plan, entityId } = corporation();
    add('entityTaxYears', { entityId, year: 2040, expectedProfit: 100_000 });
    expect(plan(entityId, 2040).needsRate).toBe(true);
    add('taxPlans', { entityId, year: 2040, ratePct: 25 });
    expect(cents(plan(entityId, 2040).tax)).toBe(25_000);
    expect(plan(entityId, 2040).notes[0]).toMatch(/no federal tax table for 2040/);
  });

  test('cannot be stored twice', () => {
    const { add, builder, entityId } = corporation();
    add('entityTaxYears', { entityId });
    expect(checkTaxes(builder.recordsOf({ id: entityId }))).toHaveLength(1);
  });
});

describe('generated dates', () => {
  const titles = (book) => book.feed().map(({ date, title }) => `${date} ${title}`);

  test('start with tracking, give way to a filing, and stop at dissolution', () => {
    const book = books();
    const entityId = book.company({ type: 'C-corp', formationDate: '2010-01-01' });
    book.company({ jurisdiction: 'DE', status: 'dissolved', dissolutionDate: '2024-11-30' });
    expect(titles(book)).toEqual(['2027-04-15 Form 1120 for 2026']);
    const filing = { entityId, kind: 'other', jurisdiction: 'Federal', ruleKey: '2026:form-1120' };
    book.add('filings', { ...filing, dueDate: '2027-10-15', extended: true });
    expect(titles(book)).toEqual(['2027-10-15 Form 1120 for 2026']);
  });

  test('include the state taxes of a Delaware LLC that is qualified in California', () => {
    const book = books();
    const entityId = book.company({ jurisdiction: 'DE', formationDate: '2025-01-01' });
    book.add('foreignQualifications', { entityId, state: 'CA', qualifiedDate: '2027-01-06' });
    book.add('entityTaxYears', { entityId, year: 2027, californiaReceipts: 300_000 });
    expect(book.payments()).toEqual([
      ['2027-04-15', '400'],
      ['2027-06-01', '400'],
      ['2027-06-15', '900'],
    ]);
  });

  test('name no Delaware amount until gross assets are known', () => {
    const book = books();
    const entityId = book.company({ type: 'C-corp', jurisdiction: 'DE' }, [[ME, 5_316_666]]);
    expect(book.payments()).toEqual([['2027-03-01', undefined]]);
    book.add('entityTaxYears', { entityId, grossAssets: 700_000 });
    expect(book.payments()).toEqual([['2027-03-01', '850']]);
    expect(franchiseTaxOf(book.builder.recordsOf({ id: entityId }), 2026).saving.toNumber()).toBe(
      84_365,
    );
  });
});
