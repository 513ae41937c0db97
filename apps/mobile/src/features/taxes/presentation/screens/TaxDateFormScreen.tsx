import type { Fields } from '@entitybook/core/records';
import { taxDateLink } from '@entitybook/core/taxes';
import { DateField, RecordFormScreen, TextField, useRecordEditor } from '@/components';
import { filingFor } from '../../domain/filing-marks';
import { t } from '../../strings';
import { taxDateScreen, type TaxDateProps } from '../components/tax-screen';

function TaxDateForm({ route, taxDate }: TaxDateProps) {
  const editor = useRecordEditor('filings', taxDate.filing ?? undefined, filingFor(taxDate));
  const save = async (values: Fields<'filings'>) =>
    void (await editor.save({ ...values, status: values.filedDate ? 'filed' : 'upcoming' }));
  return (
    <RecordFormScreen
      editor={editor}
      onSubmit={save}
      removal={undefined}
      title={taxDate.title}
      subtitle={route.payerName}
      backTo={taxDateLink(taxDate)}
    >
      <DateField name="dueDate" label={t('dates.dueDate')} />
      <DateField name="filedDate" label={t('dates.filedDate')} help={t('dates.filedDateHelp')} />
      <TextField name="notes" label={t('dates.notes')} help={t('dates.notesHelp')} multiline />
    </RecordFormScreen>
  );
}

export const TaxDateFormScreen = taxDateScreen(TaxDateForm);
