import type { ReactNode } from 'react';
import { formatDate, formatMoney, type IsoDate } from '@entitybook/core/common';
import { taxDateLink, type TaxDate } from '@entitybook/core/taxes';
import { Chip, open, Row, RowGroup, Section } from '@/components';
import { useToday } from '@/infrastructure/store';
import type { Tone } from '@/infrastructure/theme';
import { t } from '../../strings';

export function statusOf(
  { state, date, filing }: TaxDate,
  today: IsoDate,
): { label: string; tone: Tone } {
  if (state !== 'open') {
    return { label: t(`dates.${state}`), tone: state === 'done' ? 'success' : 'neutral' };
  }
  if (date < today) return { label: t('dates.overdue'), tone: 'danger' };
  return { label: t(filing?.extended ? 'dates.extended' : 'dates.open'), tone: 'accent' };
}

export function TaxDatesSection({ dates, children }: { dates: TaxDate[]; children?: ReactNode }) {
  const today = useToday();
  if (dates.length === 0) return null;
  return (
    <Section title={t('dates.title')}>
      <RowGroup>
        {dates.map((taxDate) => {
          const { ruleKey, kind, title, date, amount } = taxDate;
          const due = t('dates.due', { date: formatDate(date) });
          return (
            <Row
              key={ruleKey}
              icon={kind === 'tax_return' ? 'document-text-outline' : 'cash-outline'}
              title={title}
              meta={amount ? `${formatMoney(amount.amount)} · ${due}` : due}
              trailing={<Chip {...statusOf(taxDate, today)} />}
              onPress={() => open(taxDateLink(taxDate))}
            />
          );
        })}
        {children}
      </RowGroup>
    </Section>
  );
}
