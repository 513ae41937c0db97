import { useWatch } from 'react-hook-form';
import { formatDate } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import {
  FILING_STATUS_CODES,
  FILING_STATUS_NAMES,
  inputsFor,
  taxProfile,
} from '@entitybook/core/taxes';
import { choicesOf, FormScreen, Notice, NumberField, SelectField } from '@/components';
import { payerLink } from '../../domain/links';
import {
  actualsOf,
  carriedForward,
  entityYearSchema,
  personalYearSchema,
} from '../../domain/year-entries';
import { t } from '../../strings';
import {
  OtherReturnFields,
  PassThroughFields,
  UnevenIncomeFields,
} from '../components/EntityYearFields';
import { FederalPlanFields } from '../components/PlanFields';
import { taxScreen } from '../components/tax-screen';
import type { TaxRoute } from '../hooks/useTaxRoute';
import { useYearForm } from '../hooks/useYearForm';

function EntityYearForm({ route, records }: { route: TaxRoute; records: EntityRecords }) {
  const { entityId, year } = route.key;
  const { classification, passesThrough, period } = taxProfile(records, year);
  const row = inputsFor(records, year);
  const { form, save } = useYearForm(
    route,
    { type: 'entityTaxYears', row, defaults: carriedForward(records, year) },
    entityYearSchema(passesThrough),
    { actuals: actualsOf(row) },
  );
  const dates = t('form.period', { start: formatDate(period.start), end: formatDate(period.end) });
  return (
    <FormScreen
      form={form}
      onSubmit={save}
      title={t('income.plan', { year })}
      subtitle={route.payerName}
      backTo={payerLink(entityId)}
    >
      <Notice message={`${t(`whoPays.${classification}`)} ${dates}`} />
      <NumberField
        signed
        kind="money"
        name="inputs.expectedProfit"
        label={t(classification === 'exempt' ? 'form.unrelatedProfit' : 'form.profit')}
        help={t('form.profitHelp')}
      />
      {passesThrough ? <PassThroughFields /> : <FederalPlanFields route={route} />}
      <UnevenIncomeFields
        passesThrough={passesThrough}
        startOpen={Boolean(row?.profitToDate.length)}
      />
      <OtherReturnFields />
    </FormScreen>
  );
}

function PersonalYearForm({ route }: { route: TaxRoute }) {
  const { year } = route.key;
  const years = route.portfolio.owner.personalTaxYears;
  const filingStatus = years.find((row) => row.year === year - 1)?.filingStatus;
  const row = years.find((each) => each.year === year) ?? null;
  const { form, save } = useYearForm(
    route,
    { type: 'personalTaxYears', row, defaults: { year, filingStatus } },
    personalYearSchema,
  );
  const isJoint = useWatch({ control: form.control, name: 'inputs.filingStatus' }) === 'mfj';
  return (
    <FormScreen
      form={form}
      onSubmit={save}
      title={t('form.myTitle', { year })}
      backTo={payerLink(null)}
    >
      <SelectField
        name="inputs.filingStatus"
        label={t('form.filingStatus')}
        choices={choicesOf(FILING_STATUS_CODES, (status) => FILING_STATUS_NAMES[status])}
      />
      <NumberField
        kind="money"
        name="inputs.wages"
        label={t('form.wages')}
        help={t('form.wagesHelp')}
      />
      {isJoint && (
        <NumberField kind="money" name="inputs.spouseWages" label={t('form.spouseWages')} />
      )}
      <NumberField
        kind="money"
        name="plan.withholding"
        label={t('form.withholding')}
        help={t('form.withholdingHelp')}
      />
      <NumberField
        signed
        kind="money"
        name="inputs.otherIncome"
        label={t('form.otherIncome')}
        help={t('form.otherIncomeHelp')}
      />
      <FederalPlanFields route={route} />
    </FormScreen>
  );
}

export const YearFormScreen = taxScreen(({ route }) =>
  route.records ? (
    <EntityYearForm route={route} records={route.records} />
  ) : (
    <PersonalYearForm route={route} />
  ),
);
