import { field } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { DateField, open, RowCard, Section, Text, useParsedValues, useZodForm } from '@/components';
import { useToday } from '@/infrastructure/store';
import { fileName, saveReport } from '../../../data/files';
import { t } from '../../../strings';
import { FileCard } from '../FileCard';

const schema = z.object({ asOf: field.date() });

export function EquityFiles({ records }: { records: EntityRecords }) {
  const form = useZodForm(schema, { asOf: useToday() });
  const asOf = useParsedValues(form, schema)?.asOf;
  const { id, name } = records.entity;
  if (records.grants.length === 0) {
    return (
      <Section quiet title={t('sections.equity')}>
        <Text tone="muted">{t('noEquity')}</Text>
      </Section>
    );
  }
  return (
    <Section quiet title={t('sections.equity')}>
      <FormProvider {...form}>
        <DateField name="asOf" label={t('asOf')} warning={asOf ? null : t('needsDate')} />
      </FormProvider>
      <FileCard
        icon="pie-chart"
        tone="violet"
        title={t('capTable')}
        help={t('capTableHelp')}
        formats={['pdf', 'xlsx', 'csv']}
        disabled={!asOf}
        onSave={(format) =>
          saveReport(fileName(name, t('capTable'), asOf!), format, (make) =>
            make.capTableReport(records, asOf!),
          )
        }
      />
      <FileCard
        icon="list"
        tone="violet"
        title={t('ledger')}
        help={t('ledgerHelp')}
        formats={['xlsx', 'csv']}
        disabled={!asOf}
        onSave={(format) =>
          saveReport(fileName(name, t('ledger'), asOf!), format, (make) =>
            make.ledgerReport(records, asOf!),
          )
        }
      />
      <RowCard
        icon="cube"
        tone="violet"
        title={t('kinds.ocf')}
        meta={t('packageHelp')}
        onPress={() => open(`/export/open-cap-format?entityId=${id}`)}
      />
    </Section>
  );
}
