import { formatDate, formatMoney } from '@entitybook/core/common';
import { creditLabel, estimateLink, type Assessment, type Credit } from '@entitybook/core/taxes';
import { open, Row, RowGroup, Section, Text } from '@/components';
import { newPaymentLink, paymentLink, planFormLink } from '../../domain/links';
import { t } from '../../strings';
import type { PlanProps } from './InstallmentsSection';

function CreditRow({ assessment, credit }: { assessment: Assessment; credit: Credit }) {
  const confirmation = credit.kind === 'payment' && credit.row.confirmation;
  const link =
    credit.kind === 'overpayment'
      ? planFormLink(assessment)
      : credit.kind === 'estimate'
        ? estimateLink(credit.row)
        : paymentLink(assessment, credit.row.id);
  return (
    <Row
      testID="tax-payment"
      icon="cash-outline"
      tone="success"
      title={credit.kind === 'overpayment' ? creditLabel(credit) : formatDate(credit.date)}
      meta={
        credit.kind === 'estimate'
          ? creditLabel(credit)
          : confirmation
            ? t('plan.confirmation', { number: confirmation })
            : null
      }
      trailing={formatMoney(credit.amount)}
      onPress={() => open(link)}
    />
  );
}

export function PaymentsSection({ assessment, standing: { credits } }: PlanProps) {
  const add = () => open(newPaymentLink(assessment));
  return (
    <Section
      title={t('plan.payments')}
      action={{ label: t('plan.addPayment'), online: true, onPress: add }}
    >
      {credits.length === 0 ? (
        <Text variant="meta">{t('plan.noPayments')}</Text>
      ) : (
        <RowGroup>
          {credits.map((credit) => (
            <CreditRow
              key={'row' in credit ? credit.row.id : credit.kind}
              assessment={assessment}
              credit={credit}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
