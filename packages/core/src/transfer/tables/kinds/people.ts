import type { MemberRole } from '../../../people/schemas';
import { agree, nameKey } from '../../names';
import { column, entityColumn, spellings, type KindOfTable } from './kind';
import { addOnce } from './known-rows';

const ROLES = spellings<MemberRole>({
  founder: 'co-founder',
  advisor: 'adviser, ex-advisor',
  director: 'board member, board, board director, chair',
  officer: 'executive, CEO, CFO, CTO, COO, president, secretary, treasurer',
  contractor: 'consultant, ex-consultant, freelancer, independent contractor',
  employee: 'ex-employee, former employee, international employee, staff',
  manager: 'managing member',
  llc_member: 'member',
  investor: 'angel, angel investor',
  other: '',
});

export const emailColumn = column(
  'email',
  'line',
  'E-mail, Email address, Stakeholder email, Holder email, Contact email, Work email',
);

export const roleColumn = column(
  'role',
  'choice',
  'Role, Relationship, Issue date relationship, Association, Stakeholder relationship',
  { choices: ROLES, otherwise: 'other' },
);

const NAME_PARTS = ['firstName', 'lastName'];
const ADDRESS_PARTS = ['address', 'city', 'state', 'postalCode', 'country'];
const extra = { extra: true } as const;

export const peopleTable: KindOfTable = {
  columns: [
    column(
      'name',
      'line',
      'Name, Full name, Legal name, Stakeholder name, Member name, Contact name, Stakeholder, Shareholder, Holder, Grantee, Person, Member, Contact',
      { required: true },
    ),
    column('firstName', 'line', 'First name, Given name, First', extra),
    column('lastName', 'line', 'Last name, Surname, Family name, Last', extra),
    roleColumn,
    emailColumn,
    column(
      'phone',
      'line',
      'Phone, Phone number, Telephone, Tel, Mobile, Mobile phone, Cell, Cell phone',
    ),
    column('title', 'line', 'Title, Job title, Position'),
    column('address', 'text', 'Address, Mailing address, Street address, Street'),
    column('city', 'line', 'City', extra),
    column('state', 'line', 'State, Province', extra),
    column('postalCode', 'line', 'Postal code, ZIP, ZIP code, Postcode', extra),
    column('country', 'line', 'Country, Residence country', extra),
    column('startDate', 'date', 'Start date, Started, Date joined, Joined, Hire date'),
    column('endDate', 'date', 'End date, Ended, Date left, Termination date'),
    column('notes', 'text', 'Notes, Note, Comments'),
    entityColumn(''),
  ],
  importer({ plan, records }) {
    const add = addOnce(plan, 'members', records.members, {
      keyOf: ({ name }) => nameKey(name),
      isSame: (a, b) => agree(a.email, b.email),
    });
    return {
      add(row) {
        const { values } = row;
        const join = (keys: string[], separator: string) => {
          const parts = keys.map((key) => values[key]).filter(Boolean);
          for (const key of keys) delete values[key];
          return parts.join(separator) || null;
        };
        const joinedName = join(NAME_PARTS, ' ');
        values.name ??= joinedName;
        values.address = join(ADDRESS_PARTS, ', ');
        values.role ??= 'other';
        return add(row, { ...values, entityId: records.entity.id });
      },
    };
  },
};
