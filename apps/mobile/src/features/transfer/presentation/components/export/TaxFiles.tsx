import type { Entity } from '@entitybook/core/entities';
import { taxYearsOf } from '@entitybook/core/taxes';
import { router, useLocalSearchParams } from 'expo-router';
import { ChipRow, choicesOf, Section } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { fileName, saveReport } from '../../../data/files';
import { t } from '../../../strings';
import { FileCard } from '../FileCard';

/** Without an entity, the owner's own taxes. */
export function TaxFiles({ entity }: { entity?: Entity }) {
  const portfolio = usePortfolio();
  const today = useToday();
  const entityId = entity?.id ?? null;
  const { years, current } = taxYearsOf(portfolio, entityId, today);
  const asked = Number(useLocalSearchParams<{ year?: string }>().year);
  const year = years.includes(asked) ? asked : current;
  const name = fileName(entity?.name ?? t('personal'), t('year'), year);
  return (
    <Section quiet title={t('sections.taxes')}>
      <ChipRow
        label={t('year')}
        choices={choicesOf(years, String)}
        value={year}
        onChange={(chosen) => router.setParams({ year: chosen })}
      />
      <FileCard
        icon="calculator"
        tone="success"
        title={t('taxYear')}
        help={t('taxYearHelp')}
        formats={['pdf', 'xlsx', 'csv']}
        onSave={(format) =>
          saveReport(name, format, (make) => make.taxYearReport(portfolio, entityId, year, today))
        }
      />
    </Section>
  );
}
