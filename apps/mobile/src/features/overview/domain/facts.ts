import { formatDate, monthName, type IsoDate } from '@entitybook/core/common';
import {
  formatEin,
  jurisdictionName,
  taxStatusOn,
  type Entity,
  type Registration,
} from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { entityText } from '@/features/entities';
import type { Tone } from '@/infrastructure/theme';
import { t } from '../strings';

export interface FactLine {
  label: string;
  value: string;
  detail?: string | null;
  tone?: Tone;
}

type Candidate = Omit<FactLine, 'value'> & { value: string | null };

const filledIn = (facts: Candidate[]) =>
  facts.filter((fact): fact is FactLine => fact.value !== null);
const dateText = (date: IsoDate | null) => date && formatDate(date);

function taxedAs(records: EntityRecords, today: IsoDate): FactLine {
  const { classification, isDefault, effectiveDate } = taxStatusOn(records, today);
  const origin = isDefault
    ? t('facts.byDefault')
    : effectiveDate && t('facts.since', { date: formatDate(effectiveDate) });
  const upcoming = records.entity.taxClassifications.flatMap((next) =>
    next.effectiveDate && next.effectiveDate > today && next.effectiveDate !== effectiveDate
      ? t('facts.upcoming', {
          classification: entityText(`classification.${next.classification}`),
          date: formatDate(next.effectiveDate),
        })
      : [],
  );
  return {
    label: entityText('field.taxClassification'),
    value: entityText(`classification.${classification}`),
    detail: [origin, ...upcoming].filter(Boolean).join('. '),
  };
}

const standingOf = ({ standing, standingCheckedDate }: Entity): Candidate => ({
  label: t('facts.standingLabel'),
  value: standing && t(`facts.standing.${standing}`),
  detail: standingCheckedDate && t('facts.checked', { date: formatDate(standingCheckedDate) }),
  tone: standing === 'good' ? 'success' : 'danger',
});

/** The facts that are filled in, those that a bank asks for first. */
export function keyFacts(records: EntityRecords, today: IsoDate): FactLine[] {
  const { entity } = records;
  return filledIn([
    { label: t('facts.legalName'), value: entity.name },
    { label: entityText('field.ein'), value: entity.ein && formatEin(entity.ein) },
    { label: entityText('field.fileNumber'), value: entity.fileNumber },
    {
      label: entityText('field.jurisdiction'),
      value: entity.jurisdiction && jurisdictionName(entity.jurisdiction),
    },
    { label: entityText('field.formationDate'), value: dateText(entity.formationDate) },
    { label: entityText('field.dissolutionDate'), value: dateText(entity.dissolutionDate) },
    taxedAs(records, today),
    { label: entityText('field.fiscalYearEndMonth'), value: monthName(entity.fiscalYearEndMonth) },
    standingOf(entity),
    { label: entityText('field.principalAddress'), value: entity.principalAddress },
    { label: entityText('field.mailingAddress'), value: entity.mailingAddress },
  ]);
}

export const registrationFacts = ({ row }: Registration): FactLine[] =>
  filledIn([
    { label: t('registrations.fileNumber'), value: row.fileNumber },
    { label: entityText('field.registeredAgent'), value: row.registeredAgent },
    { label: entityText('field.agentAddress'), value: row.agentAddress },
    { label: entityText('field.agentEmail'), value: row.agentEmail },
    { label: entityText('field.agentPhone'), value: row.agentPhone },
    { label: t('registrations.renews'), value: dateText(row.agentRenewalDate) },
  ]);

/** `from Jan 6, 2025 until Jun 30, 2026`, leaving out an end that is not known. */
export const periodOf = ({ startDate, endDate }: Pick<Registration, 'startDate' | 'endDate'>) =>
  [
    startDate && t('period.from', { date: formatDate(startDate) }),
    endDate && t('period.until', { date: formatDate(endDate) }),
  ]
    .filter(Boolean)
    .join(' ');
