import { formatNumber } from '@entitybook/core/common';
import { Platform } from 'react-native';
import { SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'kind'> {
  /** `count` is a whole number; `year` has no thousands separator. */
  kind?: 'count' | 'year' | 'decimal' | 'money' | 'percent';
  /** May be negative, so the keypad has a minus sign. */
  signed?: boolean;
}

const PLAIN_DIGITS = /^-?\d+(\.\d+)?$/;

function grouped(value: string) {
  if (!PLAIN_DIGITS.test(value)) return value;
  const [whole = '', fraction] = value.split('.');
  const sign = whole.startsWith('-') ? '-' : '';
  return `${sign}${formatNumber(whole.replace('-', ''))}${fraction ? `.${fraction}` : ''}`;
}

// The decimal pad has no minus on iOS, and only a comma in some regions.
const FULL_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function NumberField({ kind = 'count', signed, ...field }: NumberFieldProps) {
  const whole = kind === 'count' || kind === 'year';
  const webDecimal = Platform.OS === 'web' && !signed ? 'decimal-pad' : FULL_KEYPAD;
  return (
    <TextField
      autoCorrect={false}
      keyboardType={whole && !signed ? 'number-pad' : webDecimal}
      read={(typed) => typed.replace(kind === 'money' ? /^\s*\$/ : /%\s*$/, '')}
      show={kind === 'year' ? undefined : grouped}
      leading={kind === 'money' && <Text tone="muted">$</Text>}
      trailing={
        kind === 'percent' && (
          <Text tone="muted" style={{ paddingRight: SPACE.md }}>
            %
          </Text>
        )
      }
      {...field}
    />
  );
}
