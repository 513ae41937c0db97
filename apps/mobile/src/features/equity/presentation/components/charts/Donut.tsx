import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/infrastructure/theme';

const SIZE = 188;
const THICKNESS = 22;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP = 2;
const THINNEST_SLICE = 1;

interface DonutProps {
  /** The chart in words. */
  label: string;
  slices: readonly { id: string; percent: number; color: string }[];
  /** Shown in the hole. */
  children: ReactNode;
}

const lengthOf = (percent: number) => (percent / 100) * CIRCUMFERENCE;

export function Donut({ label, slices, children }: DonutProps) {
  const palette = usePalette();
  const ring = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: THICKNESS };
  const gap = slices.length > 1 ? GAP : 0;
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={label} style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          {slices.length === 0 && <Circle {...ring} stroke={palette.input} />}
          {slices.map(({ id, percent, color }, index) => {
            const before = slices.slice(0, index).reduce((sum, slice) => sum + slice.percent, 0);
            return (
              <Circle
                key={id}
                {...ring}
                stroke={color}
                strokeDasharray={[Math.max(THINNEST_SLICE, lengthOf(percent) - gap), CIRCUMFERENCE]}
                strokeDashoffset={-lengthOf(before)}
              />
            );
          })}
        </Svg>
      </View>
      <View style={styles.hole}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  hole: {
    position: 'absolute',
    inset: THICKNESS + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
