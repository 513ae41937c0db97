import { field, formatPrice } from '@entitybook/core/common';
import { costOf, isOptionKind, kindOf, roomToExercise } from '@entitybook/core/equity';
import { recordTypes } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import {
  DateField,
  Notice,
  NumberField,
  RecordFormScreen,
  recordScreen,
  Section,
  SelectField,
  TextField,
  useParsedValues,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { grantChoices, onlyId } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { stringsFor } from '../../strings';
import { FiledFields } from '../components/election/FiledFields';
import { useEquityEditor } from '../hooks/useEquityEditor';
import { useSuggestion } from '../hooks/useSuggestion';

const targetSchema = recordTypes.exercises.fieldsSchema.pick({ grantId: true, date: true });
const sharesSchema = z.object({ shares: field.shares() });

function ExerciseForm(props: RecordScreenProps<'exercises'>) {
  const { records, row } = props;
  const t = stringsFor(records);
  const options = records.grants.filter((grant) => isOptionKind(kindOf(grant)));
  const { grantId = onlyId(options) } = useLocalSearchParams<{ grantId?: string }>();
  const editor = useEquityEditor('exercises', props, { grantId, date: useToday() });
  const target = useParsedValues(editor.form, targetSchema);
  const shares = useParsedValues(editor.form, sharesSchema)?.shares;
  const room = target && roomToExercise(records, { ...target, id: editor.id });
  const unvested = room && shares && shares <= room.exercisable ? shares - room.vested : 0;
  useSuggestion(
    editor.form,
    'pricePaid',
    room?.strike && shares ? costOf(shares, room.strike) : null,
  );

  return (
    <RecordFormScreen editor={editor} backTo={equityTabOf(records)}>
      <SelectField
        name="grantId"
        label={t('fields.grant')}
        choices={grantChoices(records, options)}
      />
      <DateField name="date" label={t('fields.date')} />
      <NumberField
        name="shares"
        label={t('fields.shares')}
        help={target && t('fields.upTo', { count: room?.exercisable ?? 0 })}
      />
      <NumberField
        name="pricePaid"
        kind="money"
        label={t('exerciseForm.paid')}
        help={
          room?.strike ? t('exerciseForm.paidHelp', { price: formatPrice(room.strike) }) : undefined
        }
      />
      <TextField name="certificateNumber" kind="code" label={t('fields.certificate')} />
      {target && unvested > 0 && (
        <Section quiet title={t('election.title')}>
          <Notice icon="timer-outline" message={t('exerciseForm.early', { count: unvested })} />
          <FiledFields transferDate={target.date} createdAt={row?.createdAt} />
        </Section>
      )}
    </RecordFormScreen>
  );
}

export const ExerciseFormScreen = recordScreen('exercises', ExerciseForm);
