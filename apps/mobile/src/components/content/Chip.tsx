import { StyleSheet, View } from 'react-native';
import { SPACE, usePalette, type Tone } from '@/infrastructure/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status in words, so that colour is never the only signal. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      <View style={[styles.chip, { backgroundColor: palette.tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="chip" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as wide as its words inside a column.
  line: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
  },
});
