import type { ChartNode } from '@entitybook/core/ownership';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, SPACE } from '@/infrastructure/theme';

const STEP = 20;
const LINE = 2;
/** Deeper levels stop moving right, which keeps their cards wide enough to read. */
const MOST_LEVELS = 4;
const ELBOW_DROP = 29;

/** Indents a card, and draws the lines that lead to it and past it. */
export function Branch({ lines, children }: Pick<ChartNode, 'lines'> & { children: ReactNode }) {
  const styles = useStyles();
  const levels =
    lines.length > MOST_LEVELS
      ? [...lines.slice(0, MOST_LEVELS - 1), lines.slice(MOST_LEVELS - 1).includes(true)]
      : lines;
  return (
    <View style={styles.branch}>
      {levels.map((runsOn, level) => (
        <View key={level} style={styles.level}>
          {runsOn && <View style={styles.trunk} />}
          {level === levels.length - 1 && <View style={styles.elbow} />}
        </View>
      ))}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((palette) => {
  // Lines start in the gap above the row, so that they meet those of the row before.
  const line = {
    position: 'absolute',
    left: STEP / 2,
    top: -SPACE.md,
    borderLeftWidth: LINE,
    borderColor: palette.tones.accent.fill,
  } as const;
  return {
    branch: { flexDirection: 'row' },
    level: { width: STEP },
    trunk: { ...line, bottom: 0 },
    elbow: {
      ...line,
      right: 0,
      height: ELBOW_DROP + SPACE.md,
      borderBottomWidth: LINE,
      borderBottomLeftRadius: SPACE.sm,
    },
    card: { flex: 1 },
  };
});
