import { formatMoney } from '@entitybook/core/common';
import { assessmentsOf, LEFT_OUT_NOTE, type Assessment } from '@entitybook/core/taxes';
import { Card, Notice, RowGroup, Section, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { usePortfolio } from '@/infrastructure/store';
import { usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';
import { FigureFact } from './FigureFact';

/** The tax on last year's return where it was entered, else last year's estimate. */
function YearsChart({ assessment }: { assessment: Assessment }) {
  const { entityId, year, jurisdiction, plan, tax } = assessment;
  const color = usePalette().tones.accent.fill;
  const lastYear = assessmentsOf(usePortfolio(), entityId, year - 1).find(
    (each) => each.jurisdiction === jurisdiction && !each.needsRate,
  );
  const lastTax = plan?.priorYearTax ?? lastYear?.tax.amount;
  if (lastTax === undefined) return null;
  const groups = [lastTax, tax.amount].map((amount, index) => ({
    key: String(index),
    label: String(year - 1 + index),
    caption: formatMoney(amount),
    values: [Number(amount)],
  }));
  return (
    <Card>
      <Text variant="strong">{t('chart.years')}</Text>
      <BarChart
        description={groups.map(({ label, caption }) => `${label}: ${caption}`).join('. ')}
        series={[{ label: t('chart.tax'), color }]}
        groups={groups}
      />
    </Card>
  );
}

export function TaxLinesSection({ assessment }: { assessment: Assessment }) {
  const { lines, tax, notes, entityId, harbor, needsRate } = assessment;
  return (
    <Section title={t('income.working')}>
      <RowGroup>
        {[...lines, ...(needsRate ? [] : [tax])].map((figure) => (
          <FigureFact key={figure.label} figure={figure} />
        ))}
      </RowGroup>
      {notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      {entityId === null && harbor && <Notice message={LEFT_OUT_NOTE} />}
      {!needsRate && <YearsChart assessment={assessment} />}
    </Section>
  );
}
