import { formatDate, formatMoney } from '@entitybook/core/common';
import { deadlineOf, explainAmountOwed, payeeOf, type OpenItem } from '@entitybook/core/taxes';
import { Button, Card, Chip, Column, Inline, open, showWorking, Text } from '@/components';
import { useDeadlineLook } from '@/components/deadline';
import { newPaymentLink } from '../../domain/links';
import { t } from '../../strings';
import { showFigure } from './FigureFact';

function factsOf(item: OpenItem, whoPays: string) {
  const { link, amount } = deadlineOf(item);
  if (item.kind === 'estimate') {
    const explain = () => void showWorking(explainAmountOwed(item.estimate));
    return { jurisdiction: item.estimate.jurisdiction, reasons: [whoPays], explain, payAt: link };
  }
  if (item.kind === 'date') {
    const { jurisdiction, amount: figure, detail } = item.taxDate;
    const explain = figure && (() => showFigure(figure));
    return { jurisdiction, reasons: detail ? [`${detail}.`] : [], explain, payAt: link };
  }
  const { assessment, due } = item;
  return {
    jurisdiction: assessment.jurisdiction,
    reasons: [
      ...(due.carried.gt(0) ? [t('next.carried', { amount: formatMoney(due.carried) })] : []),
      ...(assessment.harbor && whoPays ? [whoPays] : []),
      ...(assessment.parts.length > 1 ? [t('next.shared')] : []),
    ],
    explain: () => showFigure(due.payment),
    payAt: newPaymentLink(assessment, amount),
  };
}

function PaymentCard({ item, whoPays }: { item: OpenItem; whoPays: string }) {
  const deadline = deadlineOf(item);
  const { countdown, tone, amount } = useDeadlineLook(deadline);
  const { jurisdiction, reasons, explain, payAt } = factsOf(item, whoPays);
  const terms = { payee: payeeOf(jurisdiction), date: formatDate(item.date) };
  return (
    <Card tone={tone === 'danger' ? tone : undefined} testID="next-payment">
      <Inline spread wrap>
        <Text variant="label" tone="muted">
          {t('next.title')}
        </Text>
        <Chip label={countdown} tone={tone} />
      </Inline>
      <Column gap="xs">
        <Text variant={amount ? 'title' : 'section'}>{amount ?? t('next.unknown')}</Text>
        <Text variant="strong">{t(deadline.entityId ? 'next.byEntity' : 'next.byMe', terms)}</Text>
        <Text variant="meta">{[`${deadline.title}.`, ...reasons].join(' ')}</Text>
      </Column>
      <Inline wrap>
        <Button
          compact
          online
          label={t(item.kind === 'date' ? 'next.open' : 'next.record')}
          onPress={() => open(payAt)}
        />
        {explain && <Button compact variant="secondary" label={t('next.why')} onPress={explain} />}
      </Inline>
    </Card>
  );
}

interface NextPaymentProps {
  items: readonly OpenItem[];
  whoPays?: string;
}

/** How much, to whom, by when and why. */
export function NextPayment({ items, whoPays = '' }: NextPaymentProps) {
  const item = items.find((each) => deadlineOf(each).kind === 'tax_payment');
  if (item) return <PaymentCard item={item} whoPays={whoPays} />;
  return (
    <Card testID="next-payment">
      <Column gap="xs">
        <Text variant="section">{t('next.none')}</Text>
        {whoPays ? <Text variant="meta">{whoPays}</Text> : null}
      </Column>
    </Card>
  );
}
