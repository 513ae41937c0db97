import { daysBetween, formatDate, formatMoney, formatPercent, type IsoDate } from '../../common';
import { deadlineFeed, isOverdue, type Deadline } from '../../deadlines';
import { jurisdictionName, taxClassificationOn } from '../../entities';
import { myShareOf } from '../../ownership';
import { isFormer } from '../../people';
import type { EntityRecords, Portfolio } from '../../records';
import type { CappedText } from '../caps';
import { cleanText } from '../file-text';
import { equitySections } from './equity';
import { factSection, inWords, labelled, line, section } from './lines';
import { withoutTaxIds } from './tax-ids';
import { taxSections } from './taxes';

function entityFacts(portfolio: Portfolio, records: EntityRecords, today: IsoDate) {
  const { entity } = records;
  const myShare = myShareOf(portfolio, entity.id, today);
  return factSection('Entity', [
    labelled('Today', formatDate(today)),
    labelled('Name', entity.name),
    labelled('Type', entity.type),
    labelled('Status', entity.status),
    labelled('Formed', entity.formationDate && formatDate(entity.formationDate)),
    labelled('Dissolved', entity.dissolutionDate && formatDate(entity.dissolutionDate)),
    labelled('Jurisdiction', entity.jurisdiction && jurisdictionName(entity.jurisdiction)),
    labelled('Registered agent', entity.registeredAgent),
    labelled('Taxed as', inWords(taxClassificationOn(records, today))),
    labelled('BOI report', inWords(entity.boiStatus)),
    myShare.gt(0) &&
      `The user's share of what is outstanding, direct and through other entities: ${formatPercent(myShare.times(100))}`,
  ]);
}

function describeDeadline(deadline: Deadline, today: IsoDate) {
  const { date, title, detail, amount, lastTimelyDay } = deadline;
  return line(
    `${formatDate(date)}: ${title}`,
    isOverdue(deadline, today) ? 'overdue' : `days left: ${Math.max(0, daysBetween(today, date))}`,
    lastTimelyDay && `last timely day: ${formatDate(lastTimelyDay)}`,
    amount && formatMoney(amount),
    detail,
  );
}

/**
 * What the model is told about an entity: its records, and the figures that core computed from
 * them. It holds no tax ID, contact details, custom facts or document contents.
 */
export function entityGrounding(
  portfolio: Portfolio,
  records: EntityRecords,
  today: IsoDate,
): CappedText {
  const { entity, members, foreignQualifications, filings, minutes } = records;
  const deadlines = deadlineFeed(portfolio, today).filter(({ entityId }) => entityId === entity.id);
  const filed = filings.filter(({ status }) => status === 'filed').reverse();
  const text = [
    entityFacts(portfolio, records, today),
    section('Open deadlines, soonest first', deadlines, (each) => describeDeadline(each, today)),
    ...taxSections(portfolio, records, today),
    ...equitySections(records, today),
    section('People', members, (member) =>
      line(
        member.name,
        inWords(member.role),
        member.title,
        member.isMe && 'this is the user',
        isFormer(member, today) && 'former',
      ),
    ),
    section('Foreign qualifications', foreignQualifications, ({ state, status }) =>
      line(jurisdictionName(state), status),
    ),
    section('Filings made', filed, (filing) =>
      line(
        filing.title ?? inWords(filing.kind),
        jurisdictionName(filing.jurisdiction),
        `due ${formatDate(filing.dueDate)}`,
        filing.filedDate && `filed ${formatDate(filing.filedDate)}`,
      ),
    ),
    section('Minutes, titles only', [...minutes].reverse(), (minute) =>
      line(`${formatDate(minute.meetingDate)}: ${minute.title}`, minute.resolutionStatus),
    ),
    factSection('Notes', [entity.notes]),
  ].join('');

  const eins = portfolio.entities.flatMap((each) => each.entity.ein ?? []);
  return cleanText(withoutTaxIds(text, eins));
}
