import type { EntityRecords } from '@entitybook/core/records';
import { taxPosition, taxYearsOf } from '@entitybook/core/taxes';
import { router } from 'expo-router';
import { Card, Icon, IconTile, Inline, Section, Text } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

/** One line on the tax year whose payment is next, which the Taxes tab explains. */
export function TaxPosition({ records }: { records: EntityRecords }) {
  const portfolio = usePortfolio();
  const today = useToday();
  const { id, status } = records.entity;
  const position = taxPosition(portfolio, records, taxYearsOf(portfolio, id, today).current, today);
  if (position === null && status === 'dissolved') return null;
  return (
    <Section title={t('taxes.title')}>
      <Card onPress={() => router.setParams({ tab: 'taxes' })} testID="tax-position">
        <Inline gap="md">
          <IconTile name="calculator" tone="success" />
          <Text tone={position ? 'plain' : 'muted'} style={{ flex: 1 }}>
            {position ?? t('taxes.none')}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Inline>
      </Card>
    </Section>
  );
}
