import { View } from 'react-native';
import { createStyles, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import { useIsDisabled } from './Button';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  online?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, help, value, onChange, ...state }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={help}
      aria-checked={value}
      disabled={useIsDisabled(state)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text>{label}</Text>
        {help && <Text variant="meta">{help}</Text>}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 50, padding: 2, borderRadius: 15, backgroundColor: palette.tones.neutral.fill },
  on: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: '#FFFFFF' },
}));
