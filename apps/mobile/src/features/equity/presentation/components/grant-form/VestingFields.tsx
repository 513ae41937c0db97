import { ALLOCATIONS, vestingSchedule, type Allocation } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  DateField,
  FieldShell,
  FilterChip,
  IconButton,
  Inline,
  NumberField,
  SelectField,
} from '@/components';
import { PRESET_NAMES, VESTING_PRESETS, type VestingPreset } from '../../../domain/vesting-presets';
import { stringsFor, t } from '../../../strings';
import { SideBySide } from '../SideBySide';

const STEPS = [
  { value: 1, label: t('vesting.monthly') },
  { value: 3, label: t('vesting.quarterly') },
  { value: 12, label: t('vesting.yearly') },
];

const EXAMPLE = {
  shares: 18,
  grantDate: '2000-01-01',
  vestingStart: null,
  vestingMonths: 4,
  cliffMonths: null,
  vestingEveryMonths: 1,
  tranches: [],
};

function roundingChoice(allocation: Allocation) {
  const amounts = vestingSchedule({ ...EXAMPLE, allocation })
    .map(({ shares }) => shares)
    .join(', ');
  return {
    value: allocation,
    label: t(`vesting.allocations.${allocation}`),
    help: t('vesting.roundingExample', { amounts }),
  };
}

const NEW_TRANCHE = { date: '', shares: '' };

/** Presets fill in the length and the cliff; custom tranches take their place. */
export function VestingFields({ records }: { records: EntityRecords }) {
  const t = stringsFor(records);
  const { setValue } = useFormContext();
  const tranches = useFieldArray({ name: 'tranches' });
  const [months, cliff, step] = useWatch({
    name: ['vestingMonths', 'cliffMonths', 'vestingEveryMonths'],
  });
  const isCustom = tranches.fields.length > 0;
  const steps = STEPS.some(({ value }) => value === step)
    ? STEPS
    : [...STEPS, { value: step, label: t('vesting.every', { count: step }) }];

  const isChosen = (preset: VestingPreset) =>
    !isCustom &&
    Number(months) === Number(VESTING_PRESETS[preset].vestingMonths) &&
    Number(cliff) === Number(VESTING_PRESETS[preset].cliffMonths);
  const choose = (preset: VestingPreset, list: object[] = []) => {
    tranches.replace(list);
    for (const [name, value] of Object.entries(VESTING_PRESETS[preset]))
      setValue(name, value, { shouldDirty: true });
  };

  return (
    <>
      <Inline wrap role="radiogroup" aria-label={t('vesting.title')} style={{ rowGap: 0 }}>
        {PRESET_NAMES.map((preset) => (
          <FilterChip
            key={preset}
            role="radio"
            label={t(`vesting.presets.${preset}`)}
            chosen={isChosen(preset)}
            onPress={() => choose(preset)}
          />
        ))}
        <FilterChip
          role="radio"
          label={t('vesting.custom')}
          chosen={isCustom}
          onPress={() => isCustom || choose('none', [NEW_TRANCHE])}
        />
      </Inline>
      {tranches.fields.map(({ id }, index) => {
        const values = { number: index + 1 };
        return (
          <SideBySide
            key={id}
            first={
              <DateField name={`tranches.${index}.date`} label={t('vesting.trancheDate', values)} />
            }
            second={
              <NumberField
                name={`tranches.${index}.shares`}
                label={t('vesting.trancheShares', values)}
              />
            }
            action={
              <IconButton
                icon="close"
                tone="neutral"
                label={t('vesting.removeTranche', values)}
                onPress={() => tranches.remove(index)}
              />
            }
          />
        );
      })}
      {isCustom ? (
        <FieldShell name="tranches" help={t('vesting.tranchesHelp')}>
          <Button
            variant="secondary"
            compact
            icon="add"
            label={t('vesting.addTranche')}
            onPress={() => tranches.append(NEW_TRANCHE)}
          />
        </FieldShell>
      ) : (
        <SideBySide
          first={<NumberField name="vestingMonths" label={t('vesting.months')} />}
          second={<NumberField name="cliffMonths" label={t('vesting.cliff')} />}
        />
      )}
      {!isCustom && Number(months) > 0 && (
        <>
          <DateField
            name="vestingStart"
            label={t('vesting.start')}
            placeholder={t('vesting.startHint')}
          />
          <ChoiceField name="vestingEveryMonths" label={t('vesting.step')} choices={steps} />
        </>
      )}
    </>
  );
}

export const RoundingField = () => (
  <SelectField
    name="allocation"
    label={t('vesting.rounding')}
    choices={ALLOCATIONS.map(roundingChoice)}
  />
);
