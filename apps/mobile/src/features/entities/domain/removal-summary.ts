import { equityRecordTypes, usesPercentages } from '@entitybook/core/equity';
import {
  ENTITY_RECORD_NAMES,
  type EntityRecordName,
  type EntityRecords,
  type Portfolio,
} from '@entitybook/core/records';
import { taxRecordTypes } from '@entitybook/core/taxes';
import { t } from '../strings';

const GROUPS = ['people', 'documents', 'equity', 'taxes', 'filings', 'minutes', 'other'] as const;

function groupOf(type: EntityRecordName): (typeof GROUPS)[number] {
  if (type === 'members') return 'people';
  if (type in equityRecordTypes) return 'equity';
  if (type in taxRecordTypes) return 'taxes';
  return GROUPS.find((group) => group === type) ?? 'other';
}

/** What goes with an entity, counted, and where its name will remain. */
export function removalSummary(portfolio: Portfolio, records: EntityRecords): string {
  const counted = ENTITY_RECORD_NAMES.filter(
    (type) => type !== 'shareClasses' || !usesPercentages(records),
  );
  const lines = GROUPS.flatMap((group) => {
    const count = counted
      .filter((type) => groupOf(type) === group)
      .reduce((sum, type) => sum + records[type].length, 0);
    return count > 0 ? [`• ${t(`remove.count.${group}`, { count })}`] : [];
  });
  const names = portfolio.entities
    .filter(({ members }) => members.some((member) => member.linkedEntityId === records.entity.id))
    .map(({ entity }) => entity.name);
  const remains =
    names.length > 0 ? `${t('remove.staysHolder', { names: names.join('; ') })} ` : '';
  const goes =
    lines.length > 0 ? t('remove.withRecords', { records: lines.join('\n') }) : t('remove.alone');
  return `${goes}\n\n${remains}${t('remove.final')}`;
}
