import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { get, useController, useFormState, type FieldError } from 'react-hook-form';
import { View } from 'react-native';
import { SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';

export interface FieldProps {
  /** The path of the value in the form, such as `vesting.cliffMonths`. */
  name: string;
  label: string;
  help?: string;
  /** Shown like an error, but does not stop a save. */
  warning?: string | null;
}

interface FormFrame {
  /** The fields on screen, so that an error with no field of its own is still shown. */
  shownFields: Map<string, () => View | null>;
  submit: () => void;
}

export const FormFrameContext = createContext<FormFrame | null>(null);

/** Opens the folded part of a form that a field is in. */
export const RevealContext = createContext<(() => void) | null>(null);

/** Binds a control to the surrounding form. */
export function useField<Value>(name: string) {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value | null | undefined,
    setValue: field.onChange as (value: Value | null) => void,
    focusRef: field.ref,
    invalid: fieldState.invalid,
  };
}

function useErrorMessage(name: string) {
  const errors = get(useFormState({ name }).errors, name) as FieldError | undefined;
  return errors?.message ?? errors?.root?.message;
}

/** Label above, then the control, then its error or help. Without a label, only the error. */
export function FieldShell({
  name,
  label,
  help,
  warning,
  children,
}: Omit<FieldProps, 'label'> & { label?: string; children: ReactNode }) {
  const error = useErrorMessage(name);
  const view = useRef<View>(null);
  const shownFields = use(FormFrameContext)?.shownFields;
  const reveal = use(RevealContext);
  useEffect(() => {
    shownFields?.set(name, () => view.current);
    return () => void shownFields?.delete(name);
  }, [shownFields, name]);
  useEffect(() => {
    if (error) reveal?.();
  }, [error, reveal]);
  const note = error ?? warning ?? help;
  return (
    <View ref={view} style={{ gap: SPACE.xs + 2 }}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {note ? (
        <Text
          variant="meta"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : warning ? 'warning' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
