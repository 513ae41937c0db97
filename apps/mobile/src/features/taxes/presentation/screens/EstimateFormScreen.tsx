import { formatDate, formatMoney } from '@entitybook/core/common';
import { amountOwed, explainAmountOwed } from '@entitybook/core/taxes';
import {
  ChoiceField,
  choicesOf,
  DateField,
  Fact,
  Notice,
  NumberField,
  RecordFormScreen,
  recordScreen,
  RowGroup,
  SelectField,
  type RecordScreenProps,
} from '@/components';
import { payerLink } from '../../domain/links';
import { t } from '../../strings';
import { TAX_JURISDICTION_CHOICES } from '../components/state-choices';
import { useEstimateForm } from '../hooks/useEstimateForm';

const QUARTER_CHOICES = choicesOf([1, 2, 3, 4], (quarter) => t('chart.quarter', { quarter }));

function EstimateForm({ records, row }: RecordScreenProps<'taxEstimates'>) {
  const { editor, figures, usual, isCovered } = useEstimateForm(records, row);
  return (
    <RecordFormScreen
      editor={editor}
      subtitle={records.entity.name}
      backTo={payerLink(records.entity.id)}
    >
      {isCovered && <Notice message={t('estimate.coveredHelp')} />}
      <NumberField kind="year" name="year" label={t('estimate.year')} />
      <ChoiceField name="quarter" label={t('estimate.quarter')} choices={QUARTER_CHOICES} />
      <NumberField
        signed
        kind="money"
        name="estIncome"
        label={t('estimate.income')}
        help={t('estimate.incomeHelp')}
      />
      <NumberField kind="percent" name="ratePct" label={t('estimate.rate')} />
      <NumberField kind="money" name="paid" label={t('estimate.paid')} />
      <RowGroup>
        <Fact
          testID="amount-owed"
          label={t('estimate.owed')}
          value={figures ? formatMoney(amountOwed(figures)) : '–'}
          working={figures && explainAmountOwed(figures)}
        />
        {usual && (
          <Fact
            label={t('estimate.usualDate')}
            value={formatDate(usual.date)}
            working={usual.working}
          />
        )}
      </RowGroup>
      <DateField name="dueDate" label={t('estimate.dueDate')} />
      <SelectField
        name="jurisdiction"
        label={t('estimate.jurisdiction')}
        choices={TAX_JURISDICTION_CHOICES}
      />
    </RecordFormScreen>
  );
}

export const EstimateFormScreen = recordScreen('taxEstimates', EstimateForm);
