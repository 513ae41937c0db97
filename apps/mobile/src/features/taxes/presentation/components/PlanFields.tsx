import { formatMoney } from '@entitybook/core/common';
import { assessmentsOf, FEDERAL_YEARS, standingOf } from '@entitybook/core/taxes';
import { MoreFields, NumberField, ToggleField } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';
import type { TaxRoute } from '../hooks/useTaxRoute';

/** `prefix` is where the plan's fields sit in the form. */
export function CreditFields({ route, prefix = '' }: { route: TaxRoute; prefix?: string }) {
  const { entityId, year, jurisdiction } = route.key;
  const today = useToday();
  const lastYear = assessmentsOf(route.portfolio, entityId, year - 1).find(
    (each) => each.jurisdiction === jurisdiction && !each.needsRate,
  );
  const overpaid = lastYear && standingOf(lastYear, today).overpaid;
  return (
    <>
      <NumberField
        kind="money"
        name={`${prefix}priorOverpayment`}
        label={t('form.overpayment')}
        help={
          overpaid?.gt(0) ? t('form.overpaymentHelp', { amount: formatMoney(overpaid) }) : undefined
        }
      />
      <NumberField
        signed
        kind="money"
        name={`${prefix}adjustment`}
        label={t('form.adjustment')}
        help={t('form.adjustmentHelp')}
      />
    </>
  );
}

export function FederalPlanFields({ route }: { route: TaxRoute }) {
  const { entityId, year } = route.key;
  return (
    <>
      {!FEDERAL_YEARS[year] && (
        <NumberField
          kind="percent"
          name="plan.ratePct"
          label={t('form.rate')}
          help={t('form.noTable', { year })}
        />
      )}
      <NumberField
        kind="money"
        name="plan.priorYearTax"
        label={t('form.priorTax')}
        help={t('form.priorTaxHelp')}
      />
      {!entityId && (
        <NumberField signed kind="money" name="plan.priorYearAgi" label={t('form.priorAgi')} />
      )}
      <MoreFields label={t('form.more')}>
        <CreditFields route={route} prefix="plan." />
        <ToggleField name="plan.priorYearWasShort" label={t('form.priorShort')} />
        {entityId && (
          <ToggleField
            name="plan.largeCorporation"
            label={t('form.large')}
            help={t('form.largeHelp')}
          />
        )}
      </MoreFields>
    </>
  );
}
