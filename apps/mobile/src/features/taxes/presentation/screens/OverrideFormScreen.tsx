import { useLocalSearchParams } from 'expo-router';
import { DateField, NumberField, RecordFormScreen, useRecordEditor } from '@/components';
import { payerLink } from '../../domain/links';
import { t } from '../../strings';
import { taxScreen } from '../components/tax-screen';
import type { TaxRoute } from '../hooks/useTaxRoute';

type Params = Partial<Record<'figure' | 'label' | 'amount' | 'date', string>>;

function OverrideForm({ route: { key, rows, payerName } }: { route: TaxRoute }) {
  const { figure, label = t('ownFigure'), amount, date } = useLocalSearchParams<Params>();
  const { entityId, year } = key;
  const row = rows.taxOverrides.find((each) => each.year === year && each.figure === figure);
  const editor = useRecordEditor('taxOverrides', row, { entityId, year, figure, amount, date });
  const remove = async () => void (await editor.remove());
  return (
    <RecordFormScreen
      editor={editor}
      title={label}
      subtitle={payerName}
      backTo={payerLink(entityId)}
      removal={row && { label: t('override.remove'), run: remove }}
    >
      {date ? (
        <DateField name="date" label={t('override.dateField')} help={t('override.help')} />
      ) : (
        <NumberField
          signed
          kind="money"
          name="amount"
          label={t('override.amountField')}
          help={t('override.help')}
        />
      )}
    </RecordFormScreen>
  );
}

export const OverrideFormScreen = taxScreen(OverrideForm);
