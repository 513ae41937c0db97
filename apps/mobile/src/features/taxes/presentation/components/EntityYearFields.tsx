import { useWatch } from 'react-hook-form';
import {
  ANNUALIZING_OPTIONS,
  INCOME_KIND_NAMES,
  INCOME_KINDS,
  type AnnualizingOption,
} from '@entitybook/core/taxes';
import {
  ChoiceField,
  choicesOf,
  MoreFields,
  NumberField,
  SelectField,
  Text,
  ToggleField,
} from '@/components';
import { actualField, periodsOf } from '../../domain/year-entries';
import { t } from '../../strings';

export function UnevenIncomeFields(props: { passesThrough: boolean; startOpen: boolean }) {
  const option: AnnualizingOption = useWatch({ name: 'inputs.annualizingOption' });
  return (
    <MoreFields label={t('form.uneven')} startOpen={props.startOpen}>
      <Text variant="meta">{t('form.unevenHelp')}</Text>
      {!props.passesThrough && (
        <ChoiceField
          name="inputs.annualizingOption"
          label={t('form.option')}
          help={t('form.optionHelp')}
          choices={choicesOf(ANNUALIZING_OPTIONS, (each) => t(`form.options.${each}`))}
        />
      )}
      {periodsOf(props.passesThrough, option).map((months) => (
        <NumberField
          key={months}
          signed
          kind="money"
          name={`actuals.${actualField(months)}`}
          label={t('form.firstMonths', { months })}
        />
      ))}
    </MoreFields>
  );
}

export const PassThroughFields = () => (
  <>
    <NumberField
      kind="percent"
      name="inputs.mySharePct"
      label={t('form.share')}
      help={t('form.shareHelp')}
    />
    <SelectField
      name="inputs.incomeKind"
      label={t('form.kind')}
      choices={[
        { value: null, label: t('form.kindDefault') },
        ...choicesOf(INCOME_KINDS, (kind) => INCOME_KIND_NAMES[kind]),
      ]}
    />
    <MoreFields label={t('form.qbi')}>
      <NumberField
        kind="money"
        name="inputs.w2WagesPaid"
        label={t('form.w2Wages')}
        help={t('form.w2WagesHelp')}
      />
      <NumberField kind="money" name="inputs.propertyBasis" label={t('form.property')} />
      <ToggleField
        name="inputs.isServiceBusiness"
        label={t('form.service')}
        help={t('form.serviceHelp')}
      />
    </MoreFields>
  </>
);

export const OtherReturnFields = () => (
  <MoreFields label={t('form.otherReturns')}>
    <ToggleField
      name="inputs.paidContractors"
      label={t('form.contractors')}
      help={t('form.contractorsHelp')}
    />
    <ToggleField
      name="inputs.foreignOwned"
      label={t('form.foreignOwned')}
      help={t('form.foreignOwnedHelp')}
    />
  </MoreFields>
);
