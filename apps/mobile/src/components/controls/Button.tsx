import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsReadOnly } from '@/infrastructure/store';
import { RADIUS, SPACE, usePalette, type Palette, type Tone } from '@/infrastructure/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

/** Something that the user can do: a button, a section's action or a sheet's option. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** It needs the server, so it is disabled offline. */
  online?: boolean;
}

export function useIsDisabled({ disabled, online }: Pick<Action, 'disabled' | 'online'>) {
  const readOnly = useIsReadOnly();
  return Boolean(disabled || (online && readOnly));
}

const colorsOf = ({ primary, onPrimary, tones }: Palette) => ({
  primary: { fill: primary, ink: onPrimary },
  secondary: { fill: tones.primary.tint, ink: tones.primary.text },
  ghost: { fill: 'transparent', ink: tones.accent.text },
  danger: { fill: tones.danger.tint, ink: tones.danger.text },
});

interface ButtonProps extends Action {
  variant?: keyof ReturnType<typeof colorsOf>;
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  busy,
  compact,
  ...state
}: ButtonProps) {
  const { fill, ink } = colorsOf(usePalette())[variant];
  const disabled = useIsDisabled(state);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} align="center" style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  ...state
}: Action & { icon: IconName; tone?: Tone }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={useIsDisabled(state)}
      style={styles.iconButton}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: 44, paddingHorizontal: SPACE.md, gap: SPACE.xs },
  iconButton: { alignItems: 'center' },
});
