import { formatDate, type IsoDate } from '../../common';
import { fiscalYear, formatEin, taxClassificationOn } from '../../entities';
import { findMe } from '../../people';
import { findEntity, type EntityRecords, type Portfolio } from '../../records';
import { FEDERAL, taxYearSummary } from '../../taxes';
import { inWords } from '../names';
import { knownFacts, tableOf, type Report } from './report';

function entityFacts(records: EntityRecords, year: number) {
  const { entity } = records;
  const { start, end } = fiscalYear(entity, year);
  return knownFacts([
    ['EIN', entity.ein && formatEin(entity.ein)],
    ['Tax year', `${formatDate(start)} to ${formatDate(end)}`],
    ['Tax classification', inWords(taxClassificationOn(records, end))],
  ]);
}

/** One payer's year. A null entity is the owner. */
export function taxYearReport(
  portfolio: Portfolio,
  entityId: string | null,
  year: number,
  today: IsoDate,
): Report {
  const records = findEntity(portfolio, entityId);
  const sections = taxYearSummary(portfolio, entityId, year, today);
  const estimates = (records?.taxEstimates ?? [])
    .filter((estimate) => estimate.year === year)
    .sort((a, b) => a.quarter - b.quarter);
  const tables = [
    ...tableOf('Quarterly estimates', estimates, [
      ['Quarter', 'text', ({ quarter }) => `Q${quarter} ${year}`],
      [
        'Jurisdiction',
        'text',
        ({ jurisdiction }) => (jurisdiction === FEDERAL ? 'Federal' : jurisdiction),
      ],
      ['Due date', 'date', (estimate) => estimate.dueDate],
      ['Estimated income', 'money', (estimate) => estimate.estIncome],
      ['Rate', 'percent', (estimate) => estimate.ratePct],
      ['Paid', 'money', (estimate) => estimate.paid],
    ]),
    ...sections.flatMap(({ heading, lines }) =>
      tableOf(heading, lines, [
        ['Item', 'text', (line) => line.label],
        ['Note', 'text', (line) => line.note],
        ['Date', 'date', (line) => line.date],
        ['Amount', 'money', (line) => line.amount],
      ]),
    ),
  ];
  return {
    title: records?.entity.name ?? findMe(portfolio)?.name ?? 'Personal taxes',
    subtitle: `Tax year ${year}, as estimated on ${formatDate(today)}`,
    facts: records ? entityFacts(records, year) : [],
    tables,
    notes: [
      ...(tables.length === 0 ? ['Nothing has been entered for this year.'] : []),
      ...new Set(sections.flatMap(({ notes }) => notes)),
      'These are estimates from the figures entered, not a tax return.',
    ],
  };
}
