import { defineStrings } from '@/infrastructure/localization';
import { FilterChip } from '../controls/ChipRow';
import type { Choice } from '../controls/choice';
import { choose } from '../overlay/choose';

const t = defineStrings('filters', { all: 'All' });

interface PickerChipProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** A filter that shows its name while it is off and its choice while it is on. */
export function PickerChip<Value>({
  label,
  choices,
  value = null,
  onChange,
}: PickerChipProps<Value>) {
  const pick = async () => {
    const picked = await choose<Value | null>({
      title: label,
      value,
      choices: [{ value: null, label: t('all') }, ...choices],
    });
    if (picked) onChange(picked.value);
  };
  const shown = choices.find((choice) => choice.value === value)?.label ?? label;
  return (
    <FilterChip label={shown} chosen={value !== null} trailingIcon="chevron-down" onPress={pick} />
  );
}
