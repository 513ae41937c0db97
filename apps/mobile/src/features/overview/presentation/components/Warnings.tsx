import { einWarnings, isAbroad, registeredStates } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { Notice } from '@/components';
import { HolderWarning } from '@/features/ownership';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

export function Warnings({ records }: { records: EntityRecords }) {
  const { id, ein, standing, status, jurisdiction, boiStatus } = records.entity;
  const isInUs = registeredStates(records, useToday()).length > 0;
  const messages = [
    ...einWarnings(usePortfolio(), ein, id),
    ...(standing === 'not_good' && status !== 'dissolved' ? [t('warning.standing')] : []),
    ...(isAbroad(jurisdiction) && isInUs && boiStatus === 'not_required' ? [t('warning.boi')] : []),
  ];
  return (
    <>
      <HolderWarning records={records} />
      {messages.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
