export interface Choice<Value = string> {
  value: Value;
  label: string;
  help?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const choicesOf = <Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Choice<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));
