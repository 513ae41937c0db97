import { field, formatMoney } from '@entitybook/core/common';
import { compareIncome, type Election } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  Card,
  Notice,
  NumberField,
  open,
  Section,
  showWorking,
  StatCard,
  StatGrid,
  useParsedValues,
  useZodForm,
} from '@/components';
import { linkIn } from '../../../domain/links';
import { stringsFor } from '../../../strings';

const growthSchema = z.object({ growth: field.decimal({ min: -99, max: 1_000 }) });
const STARTING_GROWTH_PCT = 50;

export function IncomeSection({
  records,
  election,
}: {
  records: EntityRecords;
  election: Election;
}) {
  const t = stringsFor(records);
  const form = useZodForm(growthSchema, { growth: STARTING_GROWTH_PCT });
  const growth = useParsedValues(form, growthSchema)?.growth;
  const comparison = compareIncome(records, election, Number(growth ?? 0));
  const edit = {
    online: true,
    onPress: () => open(linkIn(records, `elections/${election.id}/edit?overrides=1`)),
  };

  if (!comparison) {
    return (
      <Section title={t('income.title')}>
        <Notice message={t('income.noValue')}>
          <Button variant="secondary" compact label={t('income.enterValue')} {...edit} />
        </Notice>
      </Section>
    );
  }
  const explain = () => showWorking(comparison.working, { label: t('income.override'), ...edit });
  return (
    <Section title={t('income.title')} action={{ label: t('income.working'), onPress: explain }}>
      <StatGrid>
        <StatCard
          testID="income-with"
          icon="document-text-outline"
          tone="accent"
          label={t('income.with')}
          value={formatMoney(comparison.withElection)}
          caption={t('income.withHelp')}
        />
        <StatCard
          testID="income-without"
          icon="trending-up-outline"
          tone="warning"
          label={t('income.without')}
          value={growth === undefined ? '–' : formatMoney(comparison.withoutElection)}
          caption={t('income.withoutHelp')}
        />
      </StatGrid>
      <Card>
        <FormProvider {...form}>
          <NumberField
            signed
            name="growth"
            kind="percent"
            label={t('income.growth')}
            warning={growth === undefined ? t('income.growthRange') : null}
          />
        </FormProvider>
      </Card>
    </Section>
  );
}
