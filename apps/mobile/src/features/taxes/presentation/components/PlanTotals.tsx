import { formatMoney } from '@entitybook/core/common';
import { StatCard, StatGrid } from '@/components';
import { t } from '../../strings';
import { showFigure } from './FigureFact';
import type { PlanProps } from './InstallmentsSection';

export function PlanTotals({ assessment: { tax, plan }, standing }: PlanProps) {
  const { totals, required, shortfall } = standing;
  const withheld =
    plan?.withholding && t('plan.withheld', { amount: formatMoney(plan.withholding) });
  const behind = shortfall.gt(0) && t('income.behind', { amount: formatMoney(shortfall) });
  const ofYear = t('plan.ofYear', { amount: formatMoney(required) });
  const cards = [
    { figure: tax, label: t('plan.tax'), icon: 'calculator-outline', caption: withheld },
    { figure: totals.requiredToDate, icon: 'flag-outline', tone: 'accent', caption: ofYear },
    { figure: totals.paid, icon: 'checkmark-done', tone: 'success', caption: behind },
    { figure: totals.remaining, icon: 'hourglass-outline', tone: 'warning', caption: ofYear },
  ] as const;
  return (
    <StatGrid>
      {cards.map(({ figure, caption, ...look }) => (
        <StatCard
          key={figure.label}
          label={figure.label}
          value={formatMoney(figure.amount)}
          caption={(figure.override ? t('ownFigure') : caption) || undefined}
          onPress={() => showFigure(figure)}
          {...look}
        />
      ))}
    </StatGrid>
  );
}
