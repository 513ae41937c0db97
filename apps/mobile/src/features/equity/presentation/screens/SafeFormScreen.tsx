import { field, formatPercent } from '@entitybook/core/common';
import { percentAtCap } from '@entitybook/core/equity';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  DateField,
  MoreFields,
  NumberField,
  RecordFormScreen,
  recordScreen,
  SelectField,
  TextField,
  useParsedValues,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { grantChoices } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { t } from '../../strings';
import { PersonField } from '../components/PersonField';
import { useEquityEditor } from '../hooks/useEquityEditor';
import { useNewRow } from '../hooks/useNewRow';

const cappedSchema = z.object({ amount: field.decimal(), postMoneyCap: field.decimal({ min: 1 }) });

function SafeForm(props: RecordScreenProps<'safes'>) {
  const { records, row } = props;
  const investor = useNewRow('members', records);
  const defaults = { memberId: investor.id, date: useToday(), newPerson: { role: 'investor' } };
  const editor = useEquityEditor('safes', props, defaults);
  const { form } = editor;
  const capped = useParsedValues(form, cappedSchema);
  const memberId = useWatch({ control: form.control, name: 'memberId' });
  const theirGrants = records.grants.filter(
    (grant) => grant.memberId === memberId || grant.id === row?.convertedGrantId,
  );
  return (
    <RecordFormScreen
      editor={editor}
      backTo={equityTabOf(records)}
      onSubmit={async (safe) =>
        void (await editor.saveWith(safe, investor.writesToSave(form, safe.memberId)))
      }
    >
      <PersonField
        name="memberId"
        label={t('safeForm.investor')}
        records={records}
        newId={investor.id}
      />
      <NumberField name="amount" kind="money" label={t('safeForm.amount')} />
      <NumberField
        name="postMoneyCap"
        kind="money"
        label={t('safeForm.cap')}
        help={
          capped &&
          t('safeForm.atCap', {
            percent: formatPercent(percentAtCap(capped.amount, capped.postMoneyCap)),
          })
        }
      />
      <DateField name="date" label={t('fields.date')} />
      <MoreFields startOpen={row !== undefined}>
        <NumberField name="discountPct" kind="percent" label={t('safeForm.discount')} />
        <SelectField
          clearable
          name="convertedGrantId"
          label={t('safeForm.converted')}
          help={t('safeForm.convertedHelp')}
          choices={grantChoices(records, theirGrants)}
        />
        <DateField name="endedOn" label={t('safeForm.ended')} />
        <TextField name="notes" lines={3} label={t('fields.notes')} />
      </MoreFields>
    </RecordFormScreen>
  );
}

export const SafeFormScreen = recordScreen('safes', SafeForm);
