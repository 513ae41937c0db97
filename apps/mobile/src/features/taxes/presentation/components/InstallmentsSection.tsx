import { formatDate, formatMoney } from '@entitybook/core/common';
import type { Assessment, InstallmentStanding, Standing } from '@entitybook/core/taxes';
import { Card, Row, RowGroup, Section, showOptions, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';
import { FigureFact, showFigure } from './FigureFact';

export interface PlanProps {
  assessment: Assessment;
  standing: Standing;
}

function lookOf({ required, unpaid, paid, isPast }: InstallmentStanding) {
  const amount = formatMoney(unpaid);
  if (required.amount.eq(0))
    return { icon: 'remove', tone: 'neutral', meta: t('plan.nothing') } as const;
  if (unpaid.eq(0))
    return { icon: 'checkmark', tone: 'success', meta: t('plan.paidInFull') } as const;
  if (isPast) return { icon: 'alert', tone: 'warning', meta: t('plan.short', { amount }) } as const;
  const meta = paid.gt(0) ? t('plan.toPay', { amount }) : t('plan.upcoming');
  return { icon: 'time-outline', tone: 'primary', meta } as const;
}

function InstallmentRow({ installment }: { installment: InstallmentStanding }) {
  const { quarter, required, due } = installment;
  const title = t('plan.installment', { quarter, date: formatDate(due.date) });
  const explain = () =>
    showOptions(title, [
      {
        icon: 'calculator-outline',
        label: t('plan.explainAmount'),
        onPress: () => showFigure(required),
      },
      { icon: 'calendar-outline', label: t('plan.explainDate'), onPress: () => showFigure(due) },
    ]);
  return (
    <Row
      testID="installment"
      {...lookOf(installment)}
      title={title}
      trailing={formatMoney(required.amount)}
      onPress={explain}
    >
      {(required.override ?? due.override) && <Text variant="meta">{t('ownFigure')}</Text>}
    </Row>
  );
}

function QuarterChart({ installments }: Pick<Standing, 'installments'>) {
  const { tones } = usePalette();
  const inWords = installments.map(({ quarter, required, paid }) =>
    t('chart.quarterInWords', {
      quarter,
      required: formatMoney(required.amount),
      paid: formatMoney(paid),
    }),
  );
  return (
    <Card>
      <BarChart
        description={inWords.join('. ')}
        series={[
          { label: t('chart.required'), color: tones.primary.fill },
          { label: t('chart.paid'), color: tones.success.fill },
        ]}
        groups={installments.map(({ quarter, required, paid }) => ({
          key: String(quarter),
          label: t('chart.quarter', { quarter }),
          values: [required.amount.toNumber(), paid.toNumber()],
        }))}
      />
    </Card>
  );
}

export function InstallmentsSection({ assessment, standing }: PlanProps) {
  const { installments, required, balance, overpaid } = standing;
  return (
    <Section title={t('plan.installments')}>
      {assessment.taxByPeriod && <Text variant="meta">{t('plan.annualized')}</Text>}
      {required.gt(0) && <QuarterChart installments={installments} />}
      <RowGroup>
        {installments.map((installment) => (
          <InstallmentRow key={installment.quarter} installment={installment} />
        ))}
        {balance.amount.gt(0) && <FigureFact figure={balance} />}
        {balance.amount.gt(0) && overpaid.eq(0) && <FigureFact figure={assessment.settlement} />}
      </RowGroup>
    </Section>
  );
}
