import { formatMoney } from '@entitybook/core/common';
import { PRIOR_YEAR_BARS, type Harbor, type Standing } from '@entitybook/core/taxes';
import { Card, Chip, Inline, Notice, RowGroup, Section, Text } from '@/components';
import { t } from '../../strings';
import { FigureFact, showFigure } from './FigureFact';

function RouteCard({ harbor, name }: { harbor: Harbor; name: Harbor['route'] }) {
  const route = harbor[name];
  const isLower = harbor.route === name && harbor.priorYear !== null && !harbor.firstInstallmentCap;
  return (
    <Card
      tone={harbor.route === name ? 'accent' : undefined}
      style={{ flex: 1, minWidth: 130 }}
      onPress={() => showFigure(harbor.required)}
    >
      <Text variant="label" tone="muted">
        {route ? t(`harbor.${name}`, { percent: route.percent }) : t('harbor.lastYear')}
      </Text>
      {route ? (
        <Text variant="section">{formatMoney(route.amount)}</Text>
      ) : (
        <Text variant="meta">{PRIOR_YEAR_BARS[harbor.priorYearBar ?? 'not_given']}</Text>
      )}
      {isLower && <Chip label={t('harbor.lower')} tone="accent" icon="checkmark" />}
      {name === 'priorYear' && harbor.firstInstallmentCap && <Chip label={t('harbor.firstOnly')} />}
    </Card>
  );
}

export function HarborSection({ harbor, standing }: { harbor: Harbor; standing: Standing }) {
  const { shortfall, interest } = standing;
  const verdict = shortfall.gt(0) ? 'short' : interest ? 'late' : 'met';
  return (
    <Section title={t('harbor.title')}>
      <Inline gap="md" wrap style={{ alignItems: 'stretch' }}>
        <RouteCard harbor={harbor} name="currentYear" />
        <RouteCard harbor={harbor} name="priorYear" />
      </Inline>
      <Notice
        tone={verdict === 'met' ? 'success' : 'warning'}
        message={t(`harbor.${verdict}`, { amount: formatMoney(shortfall) })}
      />
      <RowGroup>
        <FigureFact figure={harbor.required} />
        {interest && (
          <FigureFact
            figure={interest.figure}
            detail={interest.isAssumed ? t('plan.assumedRate') : undefined}
          />
        )}
      </RowGroup>
    </Section>
  );
}
