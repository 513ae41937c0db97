import { formatDate, formatNumber } from '@entitybook/core/common';
import type { Grant, GrantStanding } from '@entitybook/core/equity';
import { Card, Column, Disclosure, Inline, Section, Table, Text } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../../strings';
import { VestingCurve } from '../charts/VestingCurve';

function TrancheTable({ tranches }: Pick<GrantStanding, 'tranches'>) {
  const rows = [];
  let total = 0;
  for (const { date, shares, isAccelerated } of tranches) {
    total += shares;
    const when = isAccelerated ? t('grant.early', { date: formatDate(date) }) : formatDate(date);
    rows.push({ key: String(total), cells: [when, formatNumber(shares), formatNumber(total)] });
  }
  return (
    <Table
      label={t('grant.vesting')}
      headings={[t('grant.date'), t('grant.vests'), t('grant.total')]}
      rows={rows}
    />
  );
}

export function VestingCard({ grant, standing }: { grant: Grant; standing: GrantStanding }) {
  const today = useToday();
  const { tranches, vested, unvested, departure } = standing;
  const next = tranches.find(({ date }) => date > today);
  return (
    <Section title={t('grant.vesting')}>
      <Card>
        <Column gap="none">
          <Inline spread wrap>
            <Text variant="section">{t('grant.vested', { vested: formatNumber(vested) })}</Text>
            {unvested > 0 && (
              <Text variant="meta">
                {t('grant.unvested', { unvested: formatNumber(unvested) })}
              </Text>
            )}
          </Inline>
          {next && (
            <Text variant="meta">
              {t('grant.next', { amount: formatNumber(next.shares), date: formatDate(next.date) })}
            </Text>
          )}
          {departure && (
            <Text variant="meta">{t('grant.stopped', { date: formatDate(departure.date) })}</Text>
          )}
        </Column>
        {tranches.length > 0 && (
          <>
            <VestingCurve start={grant.grantDate} today={today} tranches={tranches} />
            <Disclosure label={t('grant.tranches', { count: tranches.length })}>
              <TrancheTable tranches={tranches} />
            </Disclosure>
          </>
        )}
      </Card>
    </Section>
  );
}
