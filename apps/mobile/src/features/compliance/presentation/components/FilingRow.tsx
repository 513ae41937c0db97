import { formatDate } from '@entitybook/core/common';
import { filingName, filingStatusOn, type Filing } from '@entitybook/core/compliance';
import { jurisdictionName } from '@entitybook/core/entities';
import { taxDateLink } from '@entitybook/core/taxes';
import { Chip, open, RowCard } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

const TONES = {
  upcoming: 'accent',
  overdue: 'danger',
  filed: 'success',
  not_applicable: 'neutral',
} as const;

export function FilingRow({ filing }: { filing: Filing }) {
  const { entityId, ruleKey } = filing;
  const status = filingStatusOn(filing, useToday());
  const where = jurisdictionName(filing.jurisdiction);
  const filedDate = status === 'filed' ? filing.filedDate : null;
  return (
    <RowCard
      icon={filing.repeatYears ? 'repeat' : 'clipboard-outline'}
      tone={TONES[status]}
      title={filingName(filing)}
      meta={t(filedDate ? 'filedOn' : 'due', {
        where,
        date: formatDate(filedDate ?? filing.dueDate),
      })}
      trailing={<Chip label={t(`status.${status}`)} tone={TONES[status]} />}
      onPress={() =>
        open(
          ruleKey
            ? taxDateLink({ entityId, ruleKey })
            : `/entities/${entityId}/filings/${filing.id}`,
        )
      }
    />
  );
}
