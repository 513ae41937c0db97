import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '@/infrastructure/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.input }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.tones[tone].fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });
