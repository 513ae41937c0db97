import { FilterChip } from '../controls/ChipRow';
import type { Choice } from '../controls/choice';
import { Segmented } from '../controls/Segmented';
import { Toggle } from '../controls/Toggle';
import { Inline } from '../layout/Stack';
import { FieldShell, useField, type FieldProps } from './FieldShell';

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
}

const MOST_SEGMENTS = 4;
const MOST_SEGMENT_LETTERS = 30;

/** One of a few, in one tap: segments while they fit a line, else wrapping chips. */
export function ChoiceField<Value>({
  choices,
  onPick,
  ...field
}: ChoiceFieldProps<Value> & { onPick?: (value: Value) => void }) {
  const { value, setValue } = useField<Value>(field.name);
  const pick = (picked: Value) => {
    setValue(picked);
    onPick?.(picked);
  };
  const fitsOneLine =
    choices.length <= MOST_SEGMENTS &&
    choices.map((choice) => choice.label).join('').length <= MOST_SEGMENT_LETTERS;
  return (
    <FieldShell help={choices.find((choice) => choice.value === value)?.help} {...field}>
      {fitsOneLine ? (
        <Segmented label={field.label} choices={choices} value={value as Value} onChange={pick} />
      ) : (
        <Inline wrap role="radiogroup" aria-label={field.label} style={{ rowGap: 0 }}>
          {choices.map((choice) => (
            <FilterChip
              key={choice.label}
              role="radio"
              label={choice.label}
              chosen={choice.value === value}
              onPress={() => pick(choice.value)}
            />
          ))}
        </Inline>
      )}
    </FieldShell>
  );
}

/** Any number of the choices, stored as a list. */
export function ManyChoicesField({ choices, ...field }: ChoiceFieldProps<string>) {
  const { value, setValue } = useField<string[]>(field.name);
  const chosen = value ?? [];
  const toggle = (picked: string) =>
    setValue(
      chosen.includes(picked) ? chosen.filter((other) => other !== picked) : [...chosen, picked],
    );
  return (
    <FieldShell {...field}>
      <Inline wrap role="group" aria-label={field.label} style={{ rowGap: 0 }}>
        {choices.map((choice) => (
          <FilterChip
            key={choice.value}
            role="checkbox"
            label={choice.label}
            chosen={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </Inline>
    </FieldShell>
  );
}

export function ToggleField({ name, label, help, warning }: FieldProps) {
  const { value, setValue } = useField<boolean>(name);
  return (
    <FieldShell name={name} warning={warning}>
      <Toggle label={label} help={help} value={Boolean(value)} onChange={setValue} />
    </FieldShell>
  );
}
