import { dateParts, formatMoney, formatMonth, monthName, sumOf } from '@entitybook/core/common';
import { cashNeeded } from '@entitybook/core/taxes';
import { Card, Column, Disclosure, Fact, Section, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';

export function CashSection() {
  const [mineColor = '', entitiesColor = ''] = usePalette().series;
  const months = cashNeeded(usePortfolio(), useToday());
  const withPayments = months
    .map(({ month, mine, entities }) => ({ label: formatMonth(month), total: mine.plus(entities) }))
    .filter(({ total }) => total.gt(0));
  if (withPayments.length === 0) return null;
  return (
    <Section title={t('chart.cash')}>
      <Card testID="cash-needed">
        <Column gap="none">
          <Text variant="figure">{formatMoney(sumOf(withPayments.map(({ total }) => total)))}</Text>
          <Text variant="meta">{t('chart.cashTotal')}</Text>
        </Column>
        <BarChart
          stacked
          description={withPayments
            .map((each) => `${each.label}: ${formatMoney(each.total)}`)
            .join('. ')}
          series={[
            { label: t('chart.me'), color: mineColor },
            { label: t('chart.entities'), color: entitiesColor },
          ]}
          groups={months.map(({ month, mine, entities }) => ({
            key: month,
            label: monthName(dateParts(month).month).charAt(0),
            values: [mine.toNumber(), entities.toNumber()],
          }))}
        />
        <Disclosure label={t('chart.byMonth')}>
          {withPayments.map(({ label, total }) => (
            <Fact key={label} label={label} value={formatMoney(total)} />
          ))}
        </Disclosure>
      </Card>
    </Section>
  );
}
