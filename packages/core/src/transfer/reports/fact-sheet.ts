import { formatDate, monthName, type IsoDate } from '../../common';
import { formatEin, jurisdictionName, taxStatusOn, type EntityType } from '../../entities';
import { isFormer } from '../../people';
import type { EntityRecords } from '../../records';
import { ownersTable } from './cap-table';
import { inWords } from '../names';
import { knownFacts, tableOf, type Report } from './report';

const TYPE_NAMES: Record<EntityType, string | null> = {
  LLC: 'Limited liability company',
  'C-corp': 'C corporation',
  'S-corp': 'S corporation',
  LP: 'Limited partnership',
  nonprofit: 'Nonprofit',
  other: null,
};

const GOVERNING_ROLES = ['director', 'officer', 'manager'];

const dated = (date: IsoDate | null) => date && formatDate(date);

/** What a bank or an accountant asks for. Notes, custom facts and people's contact details stay out. */
export function factSheetReport(records: EntityRecords, today: IsoDate): Report {
  const { entity, members, entityNames, foreignQualifications } = records;
  const { classification, isDefault } = taxStatusOn(records, today);
  const namesOf = (kind: string) =>
    entityNames
      .filter(
        (other) => other.kind === kind && (kind === 'former' || (other.endDate ?? today) >= today),
      )
      .map(({ name }) => name)
      .join('\n');
  const leaders = members.filter(
    (member) =>
      !isFormer(member, today) &&
      (member.canSign || member.title || GOVERNING_ROLES.includes(member.role)),
  );
  return {
    title: entity.name,
    subtitle: `Fact sheet as of ${formatDate(today)}`,
    facts: knownFacts([
      ['Legal name', entity.name],
      ['Doing business as', namesOf('dba')],
      ['Former names', namesOf('former')],
      ['Type', TYPE_NAMES[entity.type]],
      ['Status', inWords(entity.status)],
      ['Formed in', entity.jurisdiction && jurisdictionName(entity.jurisdiction)],
      ['Formed on', dated(entity.formationDate)],
      ['Dissolved on', dated(entity.dissolutionDate)],
      ['State file number', entity.fileNumber],
      ['EIN', entity.ein && formatEin(entity.ein)],
      [
        'Tax classification',
        `${inWords(classification)}${isDefault && entity.type === 'LLC' ? ' (by default; no election is recorded)' : ''}`,
      ],
      ['Fiscal year ends in', monthName(entity.fiscalYearEndMonth)],
      ['Principal address', entity.principalAddress],
      ['Mailing address', entity.mailingAddress],
      [
        'Registered agent',
        [entity.registeredAgent, entity.agentAddress].filter(Boolean).join('\n'),
      ],
    ]),
    tables: [
      ...ownersTable(records, today),
      ...tableOf('Management and signers', leaders, [
        ['Name', 'text', (member) => member.name],
        ['Role', 'text', (member) => inWords(member.role)],
        ['Title', 'text', (member) => member.title],
        ['Since', 'date', (member) => member.startDate],
        ['May sign', 'text', (member) => (member.canSign ? 'Yes' : null)],
      ]),
      ...tableOf('Other states', foreignQualifications, [
        ['State', 'text', (row) => jurisdictionName(row.state)],
        ['Status', 'text', (row) => inWords(row.status)],
        ['Qualified', 'date', (row) => row.qualifiedDate],
        ['File number', 'text', (row) => row.fileNumber],
        ['Registered agent', 'text', (row) => row.registeredAgent],
      ]),
    ],
    notes: [
      'This sheet is not a certificate of good standing. Ownership counts stock or interests actually held, without options.',
    ],
  };
}
