import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../common';
import { recordTypes } from '../records';
import { portfolioBuilder } from '../testing';
import {
  completenessOf,
  COUNTRIES,
  einWarnings,
  entityDeadlines,
  fiscalYear,
  fiscalYearOn,
  formatEin,
  isUsState,
  parseJurisdiction,
  registeredStates,
  searchEntities,
  taxClassificationOn,
  trackFrom,
  tracksDate,
  US_STATES,
} from '.';

const TODAY = '2027-01-06';
const parse = (fields) =>
  recordTypes.entities.inputSchema.safeParse({ name: 'Example', ...fields });
const problemsOf = (fields) =>
  parse(fields).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

function entityWith(fields, children = {}) {
  const book = portfolioBuilder();
  const entity = book.add('entities', { name: 'Example', ...fields });
  for (const [type, rows] of Object.entries(children)) {
    for (const row of rows) book.add(type, { entityId: entity.id, ...row });
  }
  return book.recordsOf(entity);
}

describe('the entity record', () => {
  test('needs only a name', () => {
    expect(parse({}).data).toMatchObject({
      type: 'LLC',
      status: 'active',
      boiStatus: 'not_required',
      fiscalYearEndMonth: 12,
      ein: null,
    });
  });

  test('refuses a dissolution before formation, and forgets it on revival', () => {
    const dates = { formationDate: '2020-02-29', dissolutionDate: '2020-02-28' };
    expect(problemsOf({ ...dates, status: 'dissolved' })).toEqual([
      'dissolutionDate: Cannot be before the formation date, Feb 29, 2020',
    ]);
    expect(parse({ ...dates, status: 'active' }).data.dissolutionDate).toBeNull();
  });

  test('refuses two tax classifications for one day', () => {
    const taxClassifications = [{ classification: 'partnership' }, { classification: 'exempt' }];
    expect(problemsOf({ taxClassifications })).toEqual([
      'taxClassifications.1.effectiveDate: Give each tax classification its own effective date',
    ]);
  });
});

describe('EIN', () => {
  test.each(['01-2345678', '012345678', ' 01 2345678 ', '01–2345678'])('reads %j', (ein) => {
    expect(formatEin(parse({ ein }).data.ein)).toBe('01-2345678');
  });

  test.each(['12345', '1234567890', '12-345678a', 12345678])('refuses %j', (ein) => {
    expect(problemsOf({ ein })[0]).toContain('An EIN has 9 digits');
  });

  test('warns of a duplicate by name, but not of the entity itself', () => {
    const book = portfolioBuilder();
    const labs = book.add('entities', { name: 'Labs', ein: '123456789' });
    expect(einWarnings(book.portfolio(), '12-3456789')).toEqual(['This EIN is also on Labs']);
    expect(einWarnings(book.portfolio(), '12-3456789', labs.id)).toEqual([]);
  });

  test('warns of all but the 83 prefixes that the IRS issues', () => {
    const portfolio = portfolioBuilder().portfolio();
    const eins = Array.from({ length: 100 }, (_, n) => `${String(n).padStart(2, '0')}1234567`);
    expect(eins.filter((ein) => einWarnings(portfolio, ein).length === 0)).toHaveLength(83);
    expect(einWarnings(portfolio, '07-1234567')).toEqual([
      'The IRS does not issue EINs that start with 07',
    ]);
  });
});

describe('jurisdictions', () => {
  test.each([
    ['de', 'DE'],
    [' DELAWARE ', 'DE'],
    ['State of New York', 'NY'],
    ['US-CA', 'CA'],
    ['Wyoming, USA', 'WY'],
    ['Washington, D.C.', 'DC'],
    ['Puerto Rico', 'PR'],
    ['Georgia', 'GA'],
    ['georgia (country)', 'Georgia (country)'],
    ['germany', 'Germany'],
    ['Canada', 'Canada'],
    ['GB', 'United Kingdom'],
    ['BVI', 'Virgin Islands, British'],
    ['curacao', 'Curaçao'],
    ['Delawear', null],
    ['123', null],
  ])('reads %j as %j', (typed, stored) => expect(parseJurisdiction(typed)).toBe(stored));

  test('every place reads back as itself, and no country passes for a state', () => {
    for (const { code, name } of [...US_STATES, ...COUNTRIES]) {
      expect([parseJurisdiction(code), parseJurisdiction(name)]).toEqual([code, code]);
    }
    expect(COUNTRIES.filter(({ code }) => isUsState(code))).toEqual([]);
    expect(US_STATES).toHaveLength(56);
  });

  test('an entity is registered where it was formed or qualified during the period', () => {
    const records = entityWith(
      { jurisdiction: 'DE', formationDate: '2020-01-01' },
      {
        foreignQualifications: [
          { state: 'california', qualifiedDate: '2026-06-01' },
          { state: 'NY', status: 'withdrawn', withdrawnDate: '2025-03-01' },
          { state: 'TX', status: 'pending' },
        ],
      },
    );
    expect(registeredStates(records, '2025-01-01', '2025-12-31')).toEqual(['DE', 'NY']);
    expect(registeredStates(records, TODAY)).toEqual(['DE', 'CA']);
    expect(registeredStates(records, '2019-12-31')).not.toContain('DE');
  });
});

describe('tax classification', () => {
  test.each([
    [{ type: 'LLC' }, 'disregarded'],
    [{ type: 'LLC', jurisdiction: 'Germany' }, 'c_corporation'],
    [{ type: 'C-corp' }, 'c_corporation'],
    [{ type: 'S-corp' }, 's_corporation'],
    [{ type: 'LP' }, 'partnership'],
    [{ type: 'nonprofit' }, 'exempt'],
  ])('%j defaults to %s', (fields, expected) => {
    expect(taxClassificationOn(entityWith(fields), TODAY)).toBe(expected);
  });

  test('an LLC becomes a partnership on the day that a second owner joins', () => {
    const book = portfolioBuilder();
    const entity = book.add('entities', { name: 'Studio' });
    const entityId = entity.id;
    const units = book.add('shareClasses', { entityId, name: 'Units', authorized: 100 });
    for (const grantDate of ['2025-03-01', '2026-07-01']) {
      const member = book.add('members', { entityId, name: grantDate });
      const grant = { memberId: member.id, shareClassId: units.id, shares: 50, grantDate };
      book.add('grants', { entityId, ...grant });
    }
    const on = (date) => taxClassificationOn(book.recordsOf(entity), date);
    expect(['2025-01-01', '2026-06-30', '2026-07-01'].map(on)).toEqual([
      'disregarded',
      'disregarded',
      'partnership',
    ]);
  });

  test('without a cap table, members count as owners and advisors do not', () => {
    const withRoles = (...roles) =>
      entityWith({}, { members: roles.map((role) => ({ name: role, role })) });
    expect(taxClassificationOn(withRoles('founder', 'advisor'), TODAY)).toBe('disregarded');
    expect(taxClassificationOn(withRoles('founder', 'llc_member'), TODAY)).toBe('partnership');
  });

  test('the latest recorded one applies from its date, in whatever order it was entered', () => {
    const records = entityWith({
      taxClassifications: [
        { classification: 'c_corporation', effectiveDate: '2027-01-01' },
        { classification: 's_corporation', effectiveDate: '2024-01-01' },
      ],
    });
    const on = (date) => taxClassificationOn(records, date);
    expect(['2023-12-31', '2026-12-31', '2027-01-01'].map(on)).toEqual([
      'disregarded',
      's_corporation',
      'c_corporation',
    ]);
  });
});

describe('dates', () => {
  test('a fiscal year is named by the year in which it begins', () => {
    expect(fiscalYear({ fiscalYearEndMonth: 2 }, 2027)).toEqual({
      year: 2027,
      start: '2027-03-01',
      end: '2028-02-29',
    });
  });

  test('every day lies in one fiscal year, and the next starts the day after', () => {
    const days = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2020-01-01', days));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 12 }), days, (fiscalYearEndMonth, date) => {
        const { year, start, end } = fiscalYearOn({ fiscalYearEndMonth }, date);
        expect(start <= date && date <= end).toBe(true);
        expect(fiscalYear({ fiscalYearEndMonth }, year + 1).start).toBe(addDays(end, 1));
      }),
      { seed: 3 },
    );
  });

  test('generated dates run from the day it was added until it is dissolved', () => {
    const { entity } = entityWith({ status: 'dissolved', dissolutionDate: '2024-11-30' });
    expect(trackFrom(entity)).toBe('2020-01-01');
    const dates = ['2019-12-31', '2020-01-01', '2024-11-29', '2024-12-01'];
    expect(dates.map((date) => tracksDate(entity, date))).toEqual([false, true, true, false]);
    expect(tracksDate(entityWith({ status: 'dormant' }).entity, TODAY)).toBe(true);
  });

  test('agent renewals and expiring facts are deadlines until withdrawal or dissolution', () => {
    const fields = { jurisdiction: 'DE', agentRenewalDate: '2027-02-01' };
    const children = {
      foreignQualifications: [
        { state: 'CA', agentRenewalDate: '2027-03-01' },
        { state: 'NY', agentRenewalDate: '2027-03-01', status: 'withdrawn' },
      ],
      entityFacts: [
        { label: 'City license', value: 'A-1', expiryDate: '2026-12-01' },
        { label: 'D-U-N-S', value: '1' },
      ],
    };
    const titles = (more) =>
      entityDeadlines(entityWith({ ...fields, ...more }, children)).map(({ title }) => title);
    expect(titles({})).toEqual([
      'Renew registered agent in Delaware',
      'Renew registered agent in California',
      'City license expires',
    ]);
    expect(titles({ status: 'dissolved', dissolutionDate: TODAY })).toEqual([
      'City license expires',
    ]);
  });
});

describe('search', () => {
  const book = portfolioBuilder();
  const labs = book.add('entities', {
    name: 'Example Labs, Inc.',
    type: 'C-corp',
    ein: '012345678',
    jurisdiction: 'DE',
  });
  const cafe = book.add('entities', { name: 'Café Exemple L.L.C.', status: 'dormant' });
  book.add('foreignQualifications', { entityId: labs.id, state: 'CA', fileNumber: 'C-555' });
  book.add('entityNames', { entityId: labs.id, name: 'Garage Project' });
  book.add('members', { entityId: cafe.id, name: 'Zoë Labs' });
  const find = (query) =>
    searchEntities(book.portfolio(), query).map(({ records, match }) => [
      records.entity.id,
      match?.kind,
    ]);

  test.each([
    ['CAFE llc', cafe, 'name'],
    ['garage', labs, 'former'],
    ['01-2345678', labs, 'ein'],
    ['0123', labs, 'ein'],
    ['c555', labs, 'fileNumber'],
    ['zoe', cafe, 'person'],
  ])('%j finds one entity and says why', (text, entity, kind) => {
    expect(find({ text })).toEqual([[entity.id, kind]]);
  });

  test('a match on the name comes first', () => {
    expect(find({ text: 'labs' }).map(([, kind]) => kind)).toEqual(['name', 'person']);
  });

  test('filters combine, and a state includes qualifications', () => {
    expect(find({ jurisdiction: 'CA' })).toEqual([[labs.id, undefined]]);
    expect(find({ status: 'dormant', type: 'LLC' })).toEqual([[cafe.id, undefined]]);
    expect(find({ status: 'dormant', type: 'C-corp' })).toEqual([]);
  });
});

describe('what is missing', () => {
  const missing = (fields) => completenessOf(entityWith(fields), TODAY).missing;

  test('lists only what this entity needs', () => {
    expect(missing({ ein: '123456789' })).toEqual([
      'jurisdiction',
      'formationDate',
      'fileNumber',
      'registeredAgent',
      'agentAddress',
      'principalAddress',
      'owners',
      'standing',
    ]);
    expect(missing({ type: 'nonprofit' })).not.toContain('owners');
    expect(missing({ status: 'dissolved', jurisdiction: 'DE' })).toEqual([
      'formationDate',
      'dissolutionDate',
    ]);
  });

  test('asks for good standing again after a year', () => {
    const checked = (standingCheckedDate) => missing({ standing: 'good', standingCheckedDate });
    expect(checked('2026-01-06')).not.toContain('standingCheckedDate');
    expect(checked('2026-01-05')).toContain('standingCheckedDate');
  });
});
