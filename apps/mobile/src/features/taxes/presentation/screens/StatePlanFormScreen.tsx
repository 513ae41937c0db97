import { useWatch } from 'react-hook-form';
import type { Fields } from '@entitybook/core/records';
import { assessmentsOf, FEDERAL, hasCaliforniaRates, planLink } from '@entitybook/core/taxes';
import {
  MoreFields,
  NumberField,
  RecordFormScreen,
  SelectField,
  useRecordEditor,
} from '@/components';
import { payerLink } from '../../domain/links';
import { t } from '../../strings';
import { CreditFields } from '../components/PlanFields';
import { TAX_JURISDICTION_CHOICES } from '../components/state-choices';
import { taxScreen } from '../components/tax-screen';
import type { TaxRoute } from '../hooks/useTaxRoute';

function StatePlanForm({ route }: { route: TaxRoute }) {
  const { key, rows, records, portfolio } = route;
  const { entityId, year } = key;
  const row = rows.taxPlans.find(
    (each) => each.year === year && each.jurisdiction === key.jurisdiction,
  );
  const editor = useRecordEditor('taxPlans', row, key);
  const state: string = useWatch({ control: editor.form.control, name: 'jurisdiction' });
  const needsRate = !(records && state === 'CA' && hasCaliforniaRates(records, year));
  const taken = [
    FEDERAL,
    ...assessmentsOf(portfolio, entityId, year).map((each) => each.jurisdiction),
  ];

  async function save(values: Fields<'taxPlans'>) {
    const refuse = (name: string, message: string) => {
      editor.form.setError(name, { message });
      return false as const;
    };
    if (values.jurisdiction === FEDERAL) return refuse('jurisdiction', t('form.stateRequired'));
    if (needsRate && values.ratePct === null) return refuse('ratePct', t('form.rateRequired'));
    await editor.save(values);
    return key.jurisdiction ? undefined : planLink(values);
  }

  return (
    <RecordFormScreen
      editor={editor}
      onSubmit={save}
      title={t('form.stateTitle', { year })}
      subtitle={route.payerName}
      backTo={payerLink(entityId)}
      deleteHelp={t('form.deletePlanHelp')}
    >
      {!key.jurisdiction && (
        <SelectField
          name="jurisdiction"
          label={t('form.state')}
          choices={TAX_JURISDICTION_CHOICES.filter(({ value }) => !taken.includes(value))}
        />
      )}
      {needsRate && <NumberField kind="percent" name="ratePct" label={t('form.rate')} />}
      <NumberField
        kind="percent"
        name="incomeSharePct"
        label={t('form.stateShare')}
        help={t('form.stateShareHelp')}
      />
      {!entityId && (
        <NumberField
          kind="money"
          name="withholding"
          label={t('form.withholding')}
          help={t('form.withholdingHelp')}
        />
      )}
      <MoreFields label={t('form.more')}>
        <CreditFields route={route} />
      </MoreFields>
    </RecordFormScreen>
  );
}

export const StatePlanFormScreen = taxScreen(StatePlanForm);
