import { StyleSheet } from 'react-native';
import { SPACE } from '@/infrastructure/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { Action } from '../controls/Button';
import type { Choice } from '../controls/choice';
import { useInputStyles } from '../controls/Input';
import { Touchable } from '../controls/Touchable';
import { choose } from '../overlay/choose';
import { t } from '../strings';
import { FieldShell, useField, type FieldProps } from './FieldShell';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  /** Offers "None". */
  clearable?: boolean;
  placeholder?: string;
  action?: Action;
  onPick?: (value: Value | null) => void;
}

/** One of many, chosen in a sheet. */
export function SelectField<Value>({
  choices,
  clearable,
  placeholder = t('choose'),
  action,
  onPick,
  ...field
}: SelectFieldProps<Value>) {
  const { value, setValue, invalid } = useField<Value>(field.name);
  const inputStyles = useInputStyles();
  const shown =
    choices.find((choice) => choice.value === value)?.label ??
    (value == null || value === '' ? null : String(value));
  const pick = async () => {
    const offered: readonly Choice<Value | null>[] =
      clearable && shown ? [{ value: null, label: t('none') }, ...choices] : choices;
    const picked = await choose({ title: field.label, choices: offered, value, action });
    if (!picked) return;
    setValue(picked.value);
    onPick?.(picked.value);
  };
  return (
    <FieldShell {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        onPress={pick}
        style={[inputStyles.box, styles.box, invalid && inputStyles.invalid]}
      >
        <Text tone={shown ? 'plain' : 'muted'}>{shown ?? placeholder}</Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
