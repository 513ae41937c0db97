import { dateParts, dayOfMonth, type FieldsOf, type IsoDate } from '../common';
import type { Deadline } from '../deadlines/deadline';
import { jurisdictionName } from '../entities';
import type { EntityRecords } from '../records';
import type { complianceRecordTypes, Filing } from './schemas';

type FilingFields = FieldsOf<typeof complianceRecordTypes.filings>;

const KIND_NAMES: Record<Filing['kind'], string> = {
  annual_report: 'Annual report',
  boi: 'BOI report',
  franchise_tax: 'Franchise tax',
  other: 'Other filing',
};

export const filingKindName = (kind: Filing['kind']) => KIND_NAMES[kind];

export const filingName = (filing: Filing) => filing.title ?? KIND_NAMES[filing.kind];

export const isOpenFiling = (filing: FilingFields) =>
  filing.status !== 'filed' && !filing.notApplicable;

/** Overdue follows from the dates, whatever status was stored. */
export function filingStatusOn(filing: Filing, today: IsoDate) {
  if (filing.notApplicable) return 'not_applicable';
  if (filing.status === 'filed') return 'filed';
  return filing.dueDate < today ? 'overdue' : 'upcoming';
}

/** The filing that follows one that repeats and has just been filed; otherwise null. */
export function nextFiling(filing: FilingFields): Partial<FilingFields> | null {
  const { entityId, kind, jurisdiction, title, repeatYears, dueDate } = filing;
  if (filing.status !== 'filed' || !repeatYears || filing.repeated) return null;
  const { year, month, day } = dateParts(dueDate);
  const fromLeapDay = month === 2 && (day === 29 || (day === 28 && filing.fromLeapDay));
  const nextDueDate = dayOfMonth(year + repeatYears, month, fromLeapDay ? 29 : day);
  return { entityId, kind, jurisdiction, title, repeatYears, fromLeapDay, dueDate: nextDueDate };
}

/** A filing with a rule key stands for a generated date, which its own feature lists. */
export const complianceDeadlines = ({ entity, filings }: EntityRecords): Deadline[] =>
  filings
    .filter((filing) => isOpenFiling(filing) && !filing.ruleKey)
    .map((filing) => ({
      id: `filing:${filing.id}`,
      entityId: entity.id,
      kind: 'filing',
      date: filing.dueDate,
      title: filingName(filing),
      detail: jurisdictionName(filing.jurisdiction),
      link: `/entities/${entity.id}/filings/${filing.id}`,
    }));
