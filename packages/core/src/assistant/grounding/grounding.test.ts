import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { entityGrounding } from '.';
import { portfolioBuilder } from '../../testing';

const TODAY = '2027-01-06';

function labs(entityFields = {}) {
  const book = portfolioBuilder('2026-12-11T12:00:00.000Z');
  const entity = book.add('entities', {
    name: 'Example Labs, Inc.',
    type: 'C-corp',
    jurisdiction: 'DE',
    ein: '12-3456789',
    ...entityFields,
  });
  const add = (type, fields) => book.add(type, { entityId: entity.id, ...fields });
  const common = add('shareClasses', { name: 'Common', authorized: 1e9, parValue: '0.000000001' });
  const grant = (member, fields) =>
    add('grants', { memberId: add('members', member).id, shareClassId: common.id, ...fields });
  const ground = () => entityGrounding(book.portfolio(), book.recordsOf(entity), TODAY);
  return { book, add, grant, ground };
}

it('carries the figures that core computed', () => {
  const { add, grant, ground } = labs();
  grant({ name: 'Founder A', isMe: true }, { shares: 150_000, grantDate: '2025-02-03' });
  grant(
    { name: 'Director' },
    { shares: 50_000, grantDate: '2026-12-11', vestingMonths: 24, needs83b: true },
  );
  const quarter = { year: 2026, quarter: 4, dueDate: '2027-01-15' };
  add('taxEstimates', { ...quarter, estIncome: 40_000, ratePct: 25, paid: 6_000 });

  const { text } = ground();
  expect(text).toContain('Founder A; issued 150,000 (75%)');
  expect(text).toContain('through other entities: 75%');
  expect(text).toContain('days left to day 30: 4; day 30: Jan 10, 2027; last timely day: Jan 11');
  expect(text).toMatch(/Open deadlines.*\n- Jan 10, 2027: .*83\(b\)/);
  expect(text).toContain('income $40,000; rate 25%; paid $6,000; owed $4,000');
  expect(text).toContain('## Tax year 2026: Delaware franchise tax');
  expect(text).toContain('par $0.000000001');
});

it('says how much of a long list it left out', () => {
  const { grant, ground } = labs({ notes: 'The last section.' });
  for (let index = 0; index < 1_000; index++) {
    grant({ name: `Employee ${index}` }, { shares: 100, grantDate: '2025-02-03' });
  }
  const { text, isTruncated } = ground();
  expect(isTruncated).toBe(false);
  expect(text).toContain('900 more are not listed here');
  expect(text).toContain('The last section.');
});

describe('what stays out', () => {
  it('is the EIN, wherever and however it was typed', () => {
    const gaps = fc.array(fc.constantFrom('', '', '-', ' ', '.', '–', ' - ', '\n'), {
      minLength: 9,
      maxLength: 9,
    });
    fc.assert(
      fc.property(gaps, (between) => {
        const typed = between.map((gap, index) => `${index + 1}${gap}`).join('');
        const { add, ground } = labs({ notes: `Our EIN is ${typed}`, registeredAgent: typed });
        add('members', { name: `Trust ${typed}` });
        expect(ground().text.replace(/\D/g, '')).not.toContain('123456789');
      }),
      { seed: 8, numRuns: 40 },
    );
  });

  it("is any other tax ID, contact details, custom facts and other entities' records", () => {
    const { book, add, ground } = labs({ notes: 'Vendor 98-7654321, owner 000-12-3456.' });
    book.add('entities', { name: 'Example Shop LLC' });
    add('members', { name: 'Founder A', email: 'a@example.com', phone: '555-0100' });
    add('entityFacts', { label: 'Bank account', value: '0011' });
    const { text } = ground();
    expect(text).toContain('Vendor [tax ID left out], owner [tax ID left out].');
    expect(text).not.toMatch(/example\.com|555-0100|Bank account|Example Shop/);
  });

  it('is not a share count with the same digits', () => {
    const { grant, ground } = labs();
    grant({ name: 'Founder A' }, { shares: 123_456_789, grantDate: '2025-02-03' });
    expect(ground().text).toContain('issued 123,456,789');
  });
});
