import { field, formatDate, formatMoney, formatNumber, indexById } from '@entitybook/core/common';
import {
  exerciseWindow,
  isOptionKind,
  kindOf,
  ledger,
  memberName,
  planDeparture,
  type Departure,
  type DeparturePlan,
  type Leaving,
} from '@entitybook/core/equity';
import { recordTypes, type Change, type EntityRecords } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  ChoiceField,
  confirm,
  DateField,
  Fact,
  FormScreen,
  Notice,
  RecordFormScreen,
  recordScreen,
  RowGroup,
  Section,
  SelectField,
  Text,
  useParsedValues,
  useZodForm,
  type RecordScreenProps,
} from '@/components';
import { saveChanges, useToday } from '@/infrastructure/store';
import { saveEquity } from '../../data/save';
import { namedChoices } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { entryKey } from '../../domain/list-items';
import { stringsFor, t } from '../../strings';
import { EntryRow } from '../components/rows';
import { useEquityEditor } from '../hooks/useEquityEditor';
import { useRepeatableIds } from '../hooks/useRepeatableIds';

const BUY_BACKS = ['retire', 'treasury', 'none'] as const;

const leavingSchema = recordTypes.departures.inputSchema.and(
  z.object({ buyBack: field.choice(BUY_BACKS) }),
);
const whoAndWhenSchema = recordTypes.departures.fieldsSchema.pick({ memberId: true, date: true });

function WindowField({ date, isIso }: { date: string; isIso: boolean }) {
  const { planEnd, isoStatusEnd } = exerciseWindow({ date, exerciseUntil: null });
  const usual = t('departureForm.untilHelp', { date: formatDate(planEnd) });
  const iso = isIso ? ` ${t('departureForm.isoEnds', { date: formatDate(isoStatusEnd) })}` : '';
  return <DateField name="exerciseUntil" label={t('departureForm.until')} help={usual + iso} />;
}

function Outcome({
  plan: { lines, totals },
  buyBack,
}: {
  plan: DeparturePlan;
  buyBack: Leaving['buyBack'];
}) {
  if (lines.length === 0) return <Notice message={t('departureForm.nothing')} />;
  const isBuying = totals.unvestedStock > 0 && buyBack !== 'none';
  const count = (label: string, shares: number) =>
    shares > 0 && <Fact label={label} value={formatNumber(shares)} />;
  return (
    <Section quiet title={t('departureForm.outcome')}>
      <RowGroup testID="departure-outcome">
        <Fact label={t('departureForm.keeps')} value={formatNumber(totals.keepsStock)} />
        {count(t('departureForm.keepsOptions'), totals.keepsOptions)}
        {count(t('departureForm.forfeited'), totals.forfeited)}
        {count(
          t(isBuying ? 'departureForm.boughtBack' : 'departureForm.frozen'),
          totals.unvestedStock,
        )}
        {isBuying && <Fact label={t('departureForm.cost')} value={formatMoney(totals.cost)} />}
      </RowGroup>
    </Section>
  );
}

function NewDeparture({ records }: { records: EntityRecords }) {
  const t = stringsFor(records);
  const ids = useRepeatableIds();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const form = useZodForm(leavingSchema, {
    entityId: records.entity.id,
    memberId,
    date: useToday(),
    buyBack: 'retire',
  });
  const buyBack: Leaving['buyBack'] = useWatch({ control: form.control, name: 'buyBack' });
  const leaver = useParsedValues(form, whoAndWhenSchema);
  const plan = leaver && planDeparture(records, { ...leaver, exerciseUntil: null, buyBack }, ids());
  const holderIds = new Set(records.grants.map((grant) => grant.memberId));
  return (
    <FormScreen
      form={form}
      title={t('departureForm.title')}
      backTo={equityTabOf(records)}
      submitLabel={t('departureForm.submit')}
      onSubmit={(leaving) => saveEquity(records, planDeparture(records, leaving, ids()).writes)}
    >
      <SelectField
        name="memberId"
        label={t('departureForm.who')}
        choices={namedChoices(
          records.members.filter(({ id }) => holderIds.has(id) || id === memberId),
        )}
      />
      <DateField name="date" label={t('departureForm.date')} />
      {plan && plan.totals.unvestedStock > 0 && (
        <ChoiceField
          name="buyBack"
          label={t('departureForm.buyBack')}
          choices={BUY_BACKS.map((value) => ({
            value,
            label: t(`departureForm.${value}`),
            help: t(`departureForm.${value}Help`),
          }))}
        />
      )}
      {plan && plan.totals.keepsOptions > 0 && (
        <WindowField
          date={leaver.date}
          isIso={plan.lines.some(({ account }) => account.kind === 'iso')}
        />
      )}
      {plan && <Outcome plan={plan} buyBack={buyBack} />}
    </FormScreen>
  );
}

/** The buy-back was worked out for the day they left, so only the exercise window can be edited. */
function RecordedDeparture({ records, row }: { records: EntityRecords; row: Departure }) {
  const editor = useEquityEditor('departures', { records, row });
  const events = indexById(records.shareEvents);
  const entries = ledger(records).filter(
    ({ source }) => (events.get(source.id)?.departureId ?? source.id) === row.id,
  );

  const kinds = records.grants.filter(({ memberId }) => memberId === row.memberId).map(kindOf);

  async function undo() {
    const label = t('departureForm.undo');
    if (
      !(await confirm({
        title: label,
        message: t('departureForm.undoHelp'),
        confirmLabel: label,
        destructive: true,
      }))
    )
      return false;
    const changes: Change[] = [{ op: 'delete', type: 'departures', id: row.id }];
    if (indexById(records.members).get(row.memberId)?.endDate === row.date) {
      changes.push({ op: 'update', type: 'members', id: row.memberId, fields: { endDate: null } });
    }
    await saveChanges(changes);
  }

  return (
    <RecordFormScreen
      editor={editor}
      title={memberName(records, row.memberId)}
      subtitle={t('holder.leftOn', { date: formatDate(row.date) })}
      backTo={equityTabOf(records)}
      removal={{ label: t('departureForm.undo'), run: undo }}
    >
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entryKey(entry)} records={records} entry={entry} />
        ))}
      </RowGroup>
      {kinds.some(isOptionKind) && <WindowField date={row.date} isIso={kinds.includes('iso')} />}
      <Text variant="meta">{t('departureForm.changeHelp')}</Text>
    </RecordFormScreen>
  );
}

function DepartureOrNew({ records, row }: RecordScreenProps<'departures'>) {
  return row ? (
    <RecordedDeparture records={records} row={row} />
  ) : (
    <NewDeparture records={records} />
  );
}

export const DepartureScreen = recordScreen('departures', DepartureOrNew);
