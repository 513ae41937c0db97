import { expect, test } from 'vitest';
import { portfolioBuilder } from '../testing';
import { complianceDeadlines, filingStatusOn, nextFiling } from '.';

function withFiling(fields) {
  const builder = portfolioBuilder();
  const entity = builder.add('entities', { name: 'Example LLC' });
  const filing = builder.add('filings', {
    entityId: entity.id,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2027-01-05',
    ...fields,
  });
  return { filing, records: builder.recordsOf(entity) };
}

test.each([
  ['upcoming', '2027-01-05', 'upcoming'],
  ['upcoming', '2027-01-06', 'overdue'],
  ['overdue', '2027-01-04', 'upcoming'],
  ['filed', '2027-01-06', 'filed'],
])('a filing stored as %s shows on %s as %s', (status, today, shown) => {
  expect(filingStatusOn(withFiling({ status }).filing, today)).toBe(shown);
});

test('only open filings of the user’s own join the feed', () => {
  expect(complianceDeadlines(withFiling({}).records)).toMatchObject([
    { date: '2027-01-05', title: 'Annual report', detail: 'Wyoming' },
  ]);
  for (const fields of [{ status: 'filed' }, { notApplicable: true }, { ruleKey: '1065:2026' }]) {
    expect(complianceDeadlines(withFiling(fields).records)).toEqual([]);
  }
});

function series(dueDate, repeatYears, length) {
  const dates = [];
  let fields = { dueDate, repeatYears };
  while (dates.length < length) {
    fields = nextFiling(withFiling({ ...fields, status: 'filed' }).filing);
    dates.push(fields.dueDate);
  }
  return dates;
}

test('a February 29 filing falls back in common years and returns in leap years', () => {
  expect(series('2024-02-29', 1, 4)).toEqual([
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
  expect(series('2024-02-29', 2, 2)).toEqual(['2026-02-28', '2028-02-29']);
  expect(series('2027-02-28', 1, 1)).toEqual(['2028-02-28']);
});

test('nothing follows a filing that is open, does not repeat, or already has its next', () => {
  for (const fields of [
    { repeatYears: 1 },
    { status: 'filed' },
    { status: 'filed', repeatYears: 1, repeated: true },
  ]) {
    expect(nextFiling(withFiling(fields).filing)).toBeNull();
  }
});
