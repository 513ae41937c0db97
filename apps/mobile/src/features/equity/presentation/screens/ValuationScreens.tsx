import { valuationHistory } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  DateField,
  EmptyState,
  Footer,
  NumberField,
  PageList,
  RecordFormScreen,
  recordScreen,
  RowGroup,
  Screen,
  SelectField,
  TextField,
  WithEntity,
  type RecordScreenProps,
} from '@/components';
import { DocumentField } from '@/features/vault';
import { useToday } from '@/infrastructure/store';
import { namedChoices } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { stringsFor } from '../../strings';
import { addOption } from '../add-options';
import { ValuationRow } from '../components/ValuationRow';
import { useEquityEditor } from '../hooks/useEquityEditor';

function ValuationForm(props: RecordScreenProps<'valuations'>) {
  const { records, row } = props;
  const t = stringsFor(records);
  const editor = useEquityEditor('valuations', props, { date: useToday() });
  return (
    <RecordFormScreen editor={editor} backTo={equityTabOf(records)}>
      <NumberField name="pricePerShare" kind="money" label={t('fields.price')} />
      <DateField name="date" label={t('fields.date')} />
      <TextField
        name="method"
        label={t('valuationForm.method')}
        help={t('valuationForm.methodHint')}
      />
      {(records.shareClasses.length > 1 || row?.shareClassId) && (
        <SelectField
          clearable
          name="shareClassId"
          label={t('fields.shareClass')}
          placeholder={t('valuationForm.everyClass')}
          choices={namedChoices(records.shareClasses)}
        />
      )}
      <DocumentField
        name="documentId"
        label={t('valuationForm.report')}
        entityId={records.entity.id}
      />
    </RecordFormScreen>
  );
}

function Valuations({ records }: { records: EntityRecords }) {
  const t = stringsFor(records);
  const today = useToday();
  const history = valuationHistory(records.valuations);
  const inForce = history.find(({ date }) => date <= today);
  return (
    <Screen
      title={t('valuations.title')}
      subtitle={records.entity.name}
      backTo={equityTabOf(records)}
    >
      <PageList
        items={history}
        keyOf={({ id }) => id}
        renderItem={(valuation) => (
          <RowGroup>
            <ValuationRow
              records={records}
              valuation={valuation}
              judgedOn={valuation === inForce ? today : undefined}
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="trending-up-outline"
            title={t('valuations.none')}
            help={t('valuations.noneHelp')}
          />
        }
      />
      <Footer>
        <Button {...addOption(records, 'valuation')} icon="add" label={t('add.valuationAction')} />
      </Footer>
    </Screen>
  );
}

export const ValuationFormScreen = recordScreen('valuations', ValuationForm);
export const ValuationsScreen = () => (
  <WithEntity>{(records) => <Valuations records={records} />}</WithEntity>
);
