import {
  capTable,
  GRANT_KIND_NAMES,
  hasUnits,
  isOptionKind,
  isStockKind,
  type GrantKind,
} from '@entitybook/core/equity';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  MoreFields,
  NumberField,
  RecordFormScreen,
  recordScreen,
  Section,
  SelectField,
  TextField,
  ToggleField,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { namedChoices } from '../../domain/choices';
import { equityTabOf } from '../../domain/links';
import { stringsFor } from '../../strings';
import { ClassField } from '../components/ClassField';
import { FiledFields } from '../components/election/FiledFields';
import { GrantPreview } from '../components/grant-form/GrantPreview';
import { RoundingField, VestingFields } from '../components/grant-form/VestingFields';
import { PersonField } from '../components/PersonField';
import { useGrantForm } from '../hooks/useGrantForm';

const CORPORATE_KINDS: GrantKind[] = ['stock', 'iso', 'nso', 'rsu', 'warrant'];
const LLC_KINDS: GrantKind[] = ['units', 'profits_interest', 'nso'];

export function GrantForm({ records, row }: RecordScreenProps<'grants'>) {
  const t = stringsFor(records);
  const today = useToday();
  const grant = useGrantForm({ records, row });
  const { editor, kind, grantDate, pools, suggestsElection } = grant;
  const [needs83b, poolId] = useWatch({
    control: editor.form.control,
    name: ['needs83b', 'optionPoolId'],
  });
  const draft = useDeferredValue(grant.draft);

  const kinds = new Set([...(hasUnits(records) ? LLC_KINDS : CORPORATE_KINDS), row?.kind ?? kind]);
  const kindChoices = [...kinds].map((value) => ({
    value,
    label: GRANT_KIND_NAMES[value],
    help: t(`kindHelp.${value}`),
  }));
  const table = capTable(records, today);
  const pool = table.pools.find((line) => line.pool.id === poolId);
  const inClass = table.classes.find((line) => line.shareClass.id === grant.shareClassId);
  const room = pool
    ? { count: pool.available, name: pool.pool.name }
    : inClass && { count: inClass.available, name: inClass.shareClass.name };
  const showsElection = suggestsElection || needs83b;

  return (
    <RecordFormScreen
      editor={editor}
      subtitle={records.entity.name}
      backTo={equityTabOf(records)}
      onSubmit={grant.save}
      removal={undefined}
    >
      <PersonField
        name="memberId"
        label={t('fields.holder')}
        records={records}
        newId={grant.newPersonId}
      />
      <ChoiceField
        name="kind"
        label={t('grantForm.kind')}
        choices={kindChoices}
        onPick={grant.switchKind}
      />
      <ClassField records={records} newId={grant.newClassId} />
      {(pools.length > 0 || poolId) && (
        <SelectField
          clearable
          name="optionPoolId"
          label={t('grantForm.pool')}
          placeholder={t('grantForm.outsidePool')}
          choices={namedChoices(records.optionPools)}
        />
      )}
      <NumberField
        name="shares"
        label={t('fields.shares')}
        help={room && t('grantForm.available', room)}
      />
      <DateField
        name="grantDate"
        label={t('grantForm.date')}
        help={isStockKind(kind) ? t('grantForm.transferHelp') : undefined}
      />
      {isStockKind(kind) && (
        <NumberField name="pricePerShare" kind="money" label={t('fields.price')} />
      )}
      {kind === 'profits_interest' && (
        <NumberField
          name="hurdlePrice"
          kind="money"
          label={t('grantForm.hurdle')}
          help={t('grantForm.hurdleHelp')}
        />
      )}
      {isOptionKind(kind) && (
        <>
          <NumberField name="exercisePrice" kind="money" label={t('grantForm.strike')} />
          <DateField name="expirationDate" label={t('grantForm.expiry')} />
          <ToggleField
            name="earlyExercise"
            label={t('grantForm.early')}
            help={t('grantForm.earlyHelp')}
          />
        </>
      )}

      <Section quiet title={t('vesting.title')}>
        <VestingFields records={records} />
      </Section>

      {showsElection && (
        <Section quiet title={t('election.title')}>
          <ToggleField
            name="needs83b"
            label={t('election.needs')}
            help={suggestsElection ? t('election.needsHelp') : undefined}
          />
          {needs83b && grantDate && (
            <FiledFields transferDate={grantDate} createdAt={row?.createdAt} />
          )}
        </Section>
      )}

      <MoreFields>
        <TextField name="certificateNumber" kind="code" label={t('fields.certificate')} />
        <DateField name="boardApprovalDate" label={t('grantForm.approval')} />
        <RoundingField />
        {isStockKind(kind) && !showsElection && (
          <ToggleField
            name="needs83b"
            label={t('election.needs')}
            help={t('election.needsOtherHelp')}
          />
        )}
        <TextField name="notes" lines={3} label={t('fields.notes')} />
      </MoreFields>

      {draft && <GrantPreview records={records} grantId={editor.id} writes={draft} />}
    </RecordFormScreen>
  );
}

export const GrantFormScreen = recordScreen('grants', GrantForm);
