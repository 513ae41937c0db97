import { formatNumber, formatPrice } from '@entitybook/core/common';
import { roomForEvent, SHARE_EVENT_KINDS } from '@entitybook/core/equity';
import { recordTypes } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import {
  DateField,
  NumberField,
  RecordFormScreen,
  recordScreen,
  SelectField,
  TextField,
  ToggleField,
  useParsedValues,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { grantChoices, namedChoices, onlyId } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { stringsFor } from '../../strings';
import { ClassField } from '../components/ClassField';
import { PersonField } from '../components/PersonField';
import { useEquityEditor } from '../hooks/useEquityEditor';
import { useNewRow } from '../hooks/useNewRow';

const targetSchema = recordTypes.shareEvents.fieldsSchema.pick({
  grantId: true,
  kind: true,
  date: true,
  memberId: true,
  shareClassId: true,
  vestedOnly: true,
});

function ShareEventForm(props: RecordScreenProps<'shareEvents'>) {
  const { records, row } = props;
  const t = stringsFor(records);
  const asked = useLocalSearchParams<{ kind?: string; grantId?: string }>();
  const kind = row?.kind ?? SHARE_EVENT_KINDS.find((each) => each === asked.kind) ?? 'transfer';
  const defaults = { kind, grantId: asked.grantId || onlyId(records.grants), date: useToday() };
  const editor = useEquityEditor('shareEvents', props, defaults);
  const recipient = useNewRow('members', records);
  const { form } = editor;

  const target = useParsedValues(form, targetSchema);
  const room = target && roomForEvent(records, { ...target, id: editor.id });
  const lots = room?.lots ?? [];
  const holders = records.members.filter(({ id }) => lots.some((lot) => lot.memberId === id));
  const classes = records.shareClasses.filter(({ id }) =>
    lots.some((lot) => lot.shareClassId === id),
  );
  const nameIn = (rows: readonly { id: string; name: string }[], id?: string) =>
    rows.find((each) => each.id === id)?.name;
  const counts = { count: room?.shares ?? 0, unvested: formatNumber(room?.unvested ?? 0) };
  const takesBack = kind === 'repurchase' || kind === 'cancellation';
  const forgetHolding = () =>
    ['memberId', 'shareClassId'].forEach((name) => form.setValue(name, null));

  return (
    <RecordFormScreen
      editor={editor}
      title={t(`events.${kind}`)}
      subtitle={t(`eventHelp.${kind}`)}
      backTo={equityTabOf(records)}
      onSubmit={async (event) =>
        void (await editor.saveWith(event, recipient.writesToSave(form, event.toMemberId)))
      }
    >
      <SelectField
        name="grantId"
        label={t('fields.grant')}
        choices={grantChoices(records, records.grants)}
        onPick={forgetHolding}
      />
      <DateField name="date" label={t('fields.date')} />
      {holders.length > 1 && (
        <SelectField
          name="memberId"
          label={t('eventForm.heldBy')}
          placeholder={nameIn(holders, lots[0]?.memberId)}
          choices={namedChoices(holders)}
        />
      )}
      {classes.length > 1 && (
        <SelectField
          name="shareClassId"
          label={t('eventForm.heldIn')}
          placeholder={nameIn(classes, lots[0]?.shareClassId)}
          choices={namedChoices(classes)}
        />
      )}
      <NumberField
        name="shares"
        label={t('fields.shares')}
        help={target && t(room?.unvested ? 'eventForm.room' : 'fields.upTo', counts)}
      />
      {kind === 'transfer' && (
        <PersonField
          name="toMemberId"
          label={t('eventForm.to')}
          records={records}
          newId={recipient.id}
        />
      )}
      {kind === 'conversion' && (
        <>
          <ClassField name="toShareClassId" label={t('eventForm.toClass')} records={records} />
          <NumberField
            name="resultingShares"
            label={t('eventForm.resulting')}
            placeholder={t('eventForm.oneForOne')}
          />
        </>
      )}
      {(kind === 'transfer' || kind === 'repurchase') && (
        <NumberField
          name="pricePerShare"
          kind="money"
          label={t('fields.price')}
          help={room?.cost ? t('eventForm.cost', { price: formatPrice(room.cost) }) : undefined}
        />
      )}
      {kind === 'repurchase' && (
        <ToggleField
          name="keptInTreasury"
          label={t('eventForm.treasury')}
          help={t('eventForm.treasuryHelp')}
        />
      )}
      {takesBack && (room?.unvested || target?.vestedOnly) ? (
        <ToggleField
          name="vestedOnly"
          label={t('eventForm.vestedOnly')}
          help={t('eventForm.vestedOnlyHelp')}
        />
      ) : null}
      <TextField name="notes" lines={2} label={t('fields.notes')} />
    </RecordFormScreen>
  );
}

export const ShareEventFormScreen = recordScreen('shareEvents', ShareEventForm);
