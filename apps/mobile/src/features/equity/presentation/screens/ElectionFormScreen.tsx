import { ELECTION_METHODS } from '@entitybook/core/equity';
import { useLocalSearchParams } from 'expo-router';
import {
  choicesOf,
  DateField,
  MoreFields,
  NumberField,
  RecordFormScreen,
  SelectField,
  TextField,
  useRecordEditor,
} from '@/components';
import { DocumentField } from '@/features/vault';
import { linkIn } from '../../domain/links';
import { stringsFor } from '../../strings';
import { electionScreen, type ElectionScreenProps } from '../components/election/electionScreen';
import { FiledFields } from '../components/election/FiledFields';

function ElectionForm({ records, election }: ElectionScreenProps) {
  const t = stringsFor(records);
  const asked = useLocalSearchParams<{ filed?: string; overrides?: string }>();
  const { id, type, row, transferDate, holderName } = election;
  const editor = useRecordEditor(type, row);
  const hasOverrides = Boolean(asked.overrides ?? row.fairMarketValue ?? row.election83bLastDay);
  return (
    <RecordFormScreen
      editor={editor}
      title={t('election.edit')}
      subtitle={t('election.for', { name: holderName })}
      backTo={linkIn(records, `elections/${id}`)}
      removal={undefined}
    >
      <FiledFields
        transferDate={transferDate}
        createdAt={row.createdAt}
        wasFiled={Boolean(asked.filed)}
      />
      <SelectField
        clearable
        name="election83bMethod"
        label={t('filing.method')}
        choices={choicesOf(ELECTION_METHODS, (method) => t(`methods.${method}`))}
      />
      <TextField name="election83bTracking" kind="code" label={t('filing.tracking')} />
      <DateField name="election83bPrepared" label={t('filing.prepared')} />
      <DateField name="election83bCopyGiven" label={t('filing.copyGiven')} />
      <DocumentField
        name="election83bDocumentId"
        label={t('filing.proof')}
        entityId={records.entity.id}
      />
      <MoreFields label={t('filing.overrides')} startOpen={hasOverrides}>
        <NumberField
          name="fairMarketValue"
          kind="money"
          label={t('filing.value')}
          help={t('filing.valueHelp')}
        />
        <DateField
          name="election83bLastDay"
          label={t('filing.lastDay')}
          help={t('filing.lastDayHelp')}
        />
      </MoreFields>
    </RecordFormScreen>
  );
}

export const ElectionFormScreen = electionScreen(ElectionForm);
