import { monthName } from '@entitybook/core/common';
import { TAX_CLASSIFICATIONS } from '@entitybook/core/entities';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, choicesOf, DateField, SelectField, Text } from '@/components';
import { t } from '../../strings';

const CLASSIFICATION_CHOICES = choicesOf(TAX_CLASSIFICATIONS, (each) =>
  t(`classification.${each}`),
);
const MONTH_CHOICES = choicesOf(
  Array.from({ length: 12 }, (_, index) => index + 1),
  monthName,
);

export function TaxFields() {
  const { fields, append, remove } = useFieldArray({ name: 'taxClassifications' });
  const add = () => append({ classification: null, effectiveDate: null }, { shouldFocus: false });
  return (
    <>
      <Text variant="meta">{t('form.defaultClassification')}</Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <SelectField
            name={`taxClassifications.${index}.classification`}
            label={t('field.taxClassification')}
            choices={CLASSIFICATION_CHOICES}
          />
          <DateField
            name={`taxClassifications.${index}.effectiveDate`}
            label={t('field.effectiveDate')}
            placeholder={t('form.fromTheStart')}
          />
          <Button
            variant="ghost"
            compact
            label={t('form.removeClassification')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        compact
        icon="add"
        label={t('form.addClassification')}
        onPress={add}
      />
      <SelectField
        name="fiscalYearEndMonth"
        label={t('field.fiscalYearEndMonth')}
        choices={MONTH_CHOICES}
      />
    </>
  );
}
