import { expect, test } from 'vitest';
import { RECORD_NAMES, recordTypes } from '../records';
import { portfolioBuilder } from '../testing';
import { describeEntry } from '.';

const book = portfolioBuilder();
const holdings = book.add('entities', { name: 'Holdings' });
const labs = book.add('entities', { name: 'Labs' });
const founder = book.add('members', { entityId: labs.id, name: 'Founder A' });

const describeIn = (entity, entry) =>
  describeEntry({ title: 'Title', ...entry }, book.recordsOf(entity), book.portfolio());

function shown(type, field, to) {
  const [change] = describeIn(labs, { type, changes: [{ field, from: null, to }] }).changes;
  return `${change.label}: ${change.to}`;
}

test.each([
  ['entities', 'ein', '012345678', 'EIN: 01-2345678'],
  ['entities', 'jurisdiction', 'DE', 'Jurisdiction: Delaware'],
  ['entities', 'fileNumber', '0001234', 'File number: 0001234'],
  ['entities', 'notes', '2027-01-06', 'Notes: 2027-01-06'],
  ['entities', 'agentRenewalDate', '2027-01-06', 'Agent renewal date: Jan 6, 2027'],
  ['entities', 'fiscalYearEndMonth', 6, 'Fiscal year end: June'],
  ['entities', 'boiStatus', 'not_required', 'BOI status: Not required'],
  [
    'entities',
    'taxClassifications',
    [{ classification: 's_corporation', effectiveDate: '2024-01-01' }],
    'Taxed as: S corporation, Jan 1, 2024',
  ],
  ['members', 'canSign', true, 'Signing authority: Yes'],
  ['members', 'linkedEntityId', holdings.id, 'One of my entities: Holdings'],
  ['grants', 'memberId', founder.id, 'Holder: Founder A'],
  ['grants', 'shareClassId', founder.id, 'Share class: Since deleted'],
  ['grants', 'shares', 4_000_000, 'Shares: 4,000,000'],
  ['grants', 'pricePerShare', '0.00001', 'Price per share: $0.00001'],
  ['grants', 'election83bFiled', '2025-02-10', '83(b) filed: Feb 10, 2025'],
  ['taxEstimates', 'year', 2026, 'Year: 2026'],
  ['taxEstimates', 'ratePct', '8.875', 'Rate: 8.875%'],
  ['minutes', 'attendees', [founder.id], 'Attendees: Founder A'],
])('%s.%s reads as a user would say it', (type, field, value, expected) => {
  expect(shown(type, field, value)).toBe(expected);
});

test('no field of any record type is shown by its name in code', () => {
  for (const type of RECORD_NAMES) {
    const changes = Object.keys(recordTypes[type].fields).map((field) => ({
      field,
      from: null,
      to: null,
    }));
    for (const { label } of describeIn(labs, { type, changes }).changes) {
      expect(label).not.toMatch(/[a-z][A-Z]|_| id$| pct$/);
    }
  }
});

test('the units behind plain percentages are never shown', () => {
  const owner = book.add('members', { entityId: holdings.id, name: 'Partner' });
  const units = book.add('shareClasses', {
    entityId: holdings.id,
    name: 'Ownership',
    authorized: 1_000_000,
    isPercentage: true,
  });
  const grant = {
    memberId: owner.id,
    shareClassId: units.id,
    shares: 400_000,
    grantDate: '2023-03-01',
  };
  const changes = Object.entries(grant).map(([field, to]) => ({ field, from: null, to }));
  expect(describeIn(holdings, { type: 'grants', changes })).toEqual({
    kind: 'ownership share',
    title: 'Partner, 40% from Mar 1, 2023',
    changes: [],
  });
});
