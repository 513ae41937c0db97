import type { EntityRecords } from '@entitybook/core/records';
import { ocfDefaults, ocfDetailsSchema, unpricedGrants } from '@entitybook/core/transfer';
import {
  DateField,
  FormScreen,
  NumberField,
  Section,
  Text,
  TextField,
  useZodForm,
  WithEntity,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { savePackage } from '../../data/files';
import { t } from '../../strings';

function DetailsForm({ records }: { records: EntityRecords }) {
  const today = useToday();
  const form = useZodForm(ocfDetailsSchema(records), ocfDefaults(records));
  const unpriced = unpricedGrants(records).length;
  return (
    <FormScreen
      title={t('kinds.ocf')}
      subtitle={records.entity.name}
      backTo={`/export?entityId=${records.entity.id}`}
      form={form}
      online={false}
      submitLabel={t('details.submit')}
      onSubmit={(details) => savePackage(records, details, today)}
    >
      <Text tone="muted">{t('details.help')}</Text>
      <DateField name="formationDate" label={t('details.formationDate')} />
      <TextField name="jurisdiction" label={t('details.jurisdiction')} />
      {unpriced > 0 && (
        <NumberField
          name="missingPrice"
          kind="money"
          label={t('details.missingPrice')}
          help={t('details.missingPriceHelp', { count: unpriced })}
        />
      )}
      {records.shareClasses.map(({ id, name }, index) => (
        <Section key={id} quiet title={name}>
          <NumberField
            name={`classes.${index}.votesPerShare`}
            kind="decimal"
            label={t('details.votes')}
          />
          <NumberField
            name={`classes.${index}.seniority`}
            kind="decimal"
            label={t('details.seniority')}
            help={t('details.seniorityHelp')}
          />
        </Section>
      ))}
    </FormScreen>
  );
}

export const OcfExportScreen = () => (
  <WithEntity>{(records) => <DetailsForm records={records} />}</WithEntity>
);
