import { use, useState } from 'react';
import { IconButton } from '../controls/Button';
import { Input, type InputProps } from '../controls/Input';
import { t } from '../strings';
import { FieldShell, FormFrameContext, useField, type FieldProps } from './FieldShell';

const LITERAL = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  sentence: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { ...LITERAL, inputMode: 'numeric' },
  email: { ...LITERAL, inputMode: 'email', autoComplete: 'email' },
  phone: { ...LITERAL, inputMode: 'tel' },
  url: { ...LITERAL, inputMode: 'url' },
} satisfies Record<string, InputProps>;

interface Spelling {
  /** The value to store for what was typed. */
  read?: (typed: string) => string;
  /** How a stored value is shown while it is not being typed. */
  show?: (value: string) => string;
}

export interface TextFieldProps extends FieldProps, Spelling, Omit<InputProps, 'value' | 'ref'> {
  kind?: keyof typeof KEYBOARDS;
  /** Makes it a text area of this height. */
  lines?: number;
  /** The return key submits the form. */
  submits?: boolean;
}

const asItIs = (text: string) => text;

export function TextField({
  name,
  label,
  help,
  warning,
  kind = 'sentence',
  lines,
  submits,
  read = asItIs,
  show = asItIs,
  ...input
}: TextFieldProps) {
  const { value, setValue, focusRef, invalid } = useField<string | number>(name);
  const [typed, setTyped] = useState<string | null>(null);
  const submit = use(FormFrameContext)?.submit;
  const stored = String(value ?? '');
  return (
    <FieldShell name={name} label={label} help={help} warning={warning}>
      <Input
        ref={focusRef}
        aria-label={label}
        invalid={invalid}
        value={typed !== null && read(typed) === stored ? typed : stored && show(stored)}
        onChangeText={(text) => {
          setTyped(text);
          setValue(read(text));
        }}
        onBlur={() => setTyped(null)}
        onSubmitEditing={submits ? submit : undefined}
        multiline={lines !== undefined}
        style={lines !== undefined && { minHeight: (lines + 1) * 24 }}
        {...KEYBOARDS[kind]}
        {...input}
      />
    </FieldShell>
  );
}

/** A password or a passphrase, which can be shown while it is typed. */
export function SecretField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...LITERAL}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="neutral"
          label={t(shown ? 'hideSecret' : 'showSecret')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
