import type { EntityStatus, EntityType } from '../../../entities/schemas';
import { agree, nameKey } from '../../names';
import { column, RowError, spellings, type KindOfTable } from './kind';
import { addOnce } from './known-rows';

const TYPES = spellings<EntityType>({
  LLC: 'limited liability company, PLLC, SMLLC, single member LLC, multi member LLC, series LLC, domestic LLC',
  'C-corp':
    'C corporation, C, corporation, corp, inc, incorporated, PBC, public benefit corporation, Delaware C-corp',
  'S-corp': 'S corporation, S, subchapter S',
  LP: 'limited partnership',
  nonprofit: 'not for profit, nonprofit corporation, 501(c)(3)',
  other:
    'LLP, partnership, general partnership, sole proprietorship, sole proprietor, trust, Ltd, GmbH',
});

const STATUSES = spellings<EntityStatus>({
  active: 'good standing, in good standing, open, operating, current',
  dormant: 'inactive, on hold',
  dissolved: 'closed, cancelled, canceled, terminated, wound up',
});

const TYPE_BY_ENDING: [RegExp, EntityType][] = [
  [/ (?:p?llc|limited liability company)$/, 'LLC'],
  [/ (?:inc|incorporated|corp|corporation|pbc)$/, 'C-corp'],
  [/ lp$/, 'LP'],
];

export const typeFromName = (name: string): EntityType =>
  TYPE_BY_ENDING.find(([ending]) => ending.test(nameKey(name)))?.[1] ?? 'other';

export const entitiesTable: KindOfTable = {
  columns: [
    column(
      'name',
      'line',
      'Name, Legal name, Entity name, Company name, Business name, Legal entity name, Legal entity, Entity, Company, Business, Organization',
      { required: true },
    ),
    column(
      'type',
      'choice',
      'Type, Entity type, Company type, Business type, Type of entity, Legal form, Legal structure, Structure, Form, Kind',
      { choices: TYPES },
    ),
    column(
      'formationDate',
      'date',
      'Formation date, Date formed, Formed, Formed on, Date of formation, Incorporation date, Date of incorporation, Date incorporated, Incorporated, Registration date, Founded, Established, Formation',
    ),
    column(
      'ein',
      'ein',
      'EIN, FEIN, Federal EIN, EIN number, Employer identification number, Federal tax ID, Tax ID, Tax ID number, Tax ID (EIN), EIN / Tax ID, TIN',
    ),
    column(
      'jurisdiction',
      'line',
      'Jurisdiction, State of formation, Formation state, State of incorporation, State of organization, State formed, Home state, Domicile, State, State / Country, Country',
    ),
    column('status', 'choice', 'Status, Entity status, Company status', { choices: STATUSES }),
    column(
      'registeredAgent',
      'line',
      'Registered agent, Registered agent name, Agent, Agent name, Statutory agent',
    ),
    column(
      'fileNumber',
      'line',
      'State file number, File number, File no, Filing number, Entity number, Registration number',
    ),
    column('principalAddress', 'text', 'Principal address, Business address, Address'),
    column('mailingAddress', 'text', 'Mailing address', { extra: true }),
    column('dissolutionDate', 'date', 'Dissolution date, Date dissolved, Dissolved on', {
      extra: true,
    }),
    column('notes', 'text', 'Notes, Note, Comments'),
  ],
  importer({ plan }) {
    const saved = plan.portfolio.entities.map(({ entity }) => entity);
    const add = addOnce(plan, 'entities', saved, {
      keyOf: ({ name }) => nameKey(name),
      isSame: (a, b) => agree(a.ein, b.ein) && agree(a.jurisdiction, b.jurisdiction),
    });
    return {
      add(row) {
        const { values, notes } = row;
        if (!values.type && values.name) {
          values.type = typeFromName(String(values.name));
          notes.push(`No type is given, so the name makes it “${values.type}”`);
        }
        values.status ??= values.dissolutionDate ? 'dissolved' : 'active';
        if (values.dissolutionDate && values.status !== 'dissolved') {
          throw new RowError(`It has a dissolution date, but its status is ${values.status}`);
        }
        return add(row, { ...values });
      },
    };
  },
};
