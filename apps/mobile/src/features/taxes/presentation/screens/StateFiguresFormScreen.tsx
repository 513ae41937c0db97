import type { EntityRecords } from '@entitybook/core/records';
import { inputsFor, owesCaliforniaLlcTax, owesFranchiseTax } from '@entitybook/core/taxes';
import { MissingScreen, NumberField, RecordFormScreen, useRecordEditor } from '@/components';
import { payerLink } from '../../domain/links';
import { carriedForward } from '../../domain/year-entries';
import { t } from '../../strings';
import { taxScreen } from '../components/tax-screen';

function StateFiguresForm({ records, year }: { records: EntityRecords; year: number }) {
  const row = inputsFor(records, year) ?? undefined;
  const editor = useRecordEditor('entityTaxYears', row, carriedForward(records, year));
  return (
    <RecordFormScreen
      editor={editor}
      removal={undefined}
      title={t('form.stateFigures', { year })}
      subtitle={records.entity.name}
      backTo={payerLink(records.entity.id)}
    >
      {owesFranchiseTax(records, year) && (
        <>
          <NumberField
            kind="money"
            name="grossAssets"
            label={t('form.grossAssets')}
            help={t('form.grossAssetsHelp')}
          />
          <NumberField
            kind="money"
            name="priorDelawareTax"
            label={t('form.priorDelaware')}
            help={t('form.priorDelawareHelp')}
          />
        </>
      )}
      {owesCaliforniaLlcTax(records, year) && (
        <NumberField
          kind="money"
          name="californiaReceipts"
          label={t('form.receipts')}
          help={t('form.receiptsHelp')}
        />
      )}
    </RecordFormScreen>
  );
}

export const StateFiguresFormScreen = taxScreen(({ route: { records, key } }) =>
  records ? <StateFiguresForm records={records} year={key.year} /> : <MissingScreen />,
);
