import { useLocalSearchParams } from 'expo-router';
import { planLink, taxAdjective, type TaxPayment } from '@entitybook/core/taxes';
import {
  DateField,
  Notice,
  NumberField,
  RecordFormScreen,
  TextField,
  useRecordEditor,
  WithRow,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';
import { taxScreen } from '../components/tax-screen';
import type { TaxRoute } from '../hooks/useTaxRoute';

function PaymentForm({ route: { key, payerName }, row }: { route: TaxRoute; row?: TaxPayment }) {
  const { amount } = useLocalSearchParams<{ amount?: string }>();
  const editor = useRecordEditor('taxPayments', row, { ...key, amount, date: useToday() });
  return (
    <RecordFormScreen editor={editor} subtitle={payerName} backTo={planLink(key)}>
      <Notice
        message={t('payment.to', { year: key.year, jurisdiction: taxAdjective(key.jurisdiction) })}
      />
      <NumberField kind="money" name="amount" label={t('payment.amount')} />
      <DateField name="date" label={t('payment.date')} />
      <TextField name="confirmation" label={t('payment.confirmation')} autoCorrect={false} />
    </RecordFormScreen>
  );
}

export const PaymentFormScreen = taxScreen(({ route }) => (
  <WithRow type="taxPayments">{(row) => <PaymentForm route={route} row={row} />}</WithRow>
));
