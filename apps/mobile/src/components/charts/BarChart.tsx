import { View } from 'react-native';
import { createStyles, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { Column, Inline } from '../layout/Stack';

interface BarGroup {
  key: string;
  label: string;
  /** One for each series. None is negative. */
  values: number[];
  /** Shown under the label. */
  caption?: string;
}

interface BarChartProps {
  /** The whole chart in words, which is what a screen reader says. */
  description: string;
  series: { label: string; color: string }[];
  groups: BarGroup[];
  /** The series stand on one another and not side by side. */
  stacked?: boolean;
}

const PLOT_HEIGHT = 112;
const THINNEST_BAR = 2;

export function BarChart({ description, series, groups, stacked }: BarChartProps) {
  const styles = useStyles();
  const tallest = Math.max(
    ...groups.flatMap(({ values }) => (stacked ? values.reduce((a, b) => a + b, 0) : values)),
  );
  const heightOf = (value: number) =>
    value > 0 ? Math.max((value / tallest) * PLOT_HEIGHT, THINNEST_BAR) : 0;
  return (
    <Column accessible role="img" aria-label={description}>
      <View style={styles.groups}>
        {groups.map(({ key, label, caption, values }) => (
          <View key={key} style={styles.group}>
            <View style={styles.plot}>
              <View style={stacked ? styles.stack : styles.cluster}>
                {series.map(({ label: name, color }, index) => (
                  <View
                    key={name}
                    style={[
                      !stacked && styles.bar,
                      { backgroundColor: color, height: heightOf(values[index] ?? 0) },
                    ]}
                  />
                ))}
              </View>
            </View>
            <Text variant="meta" align="center">
              {label}
            </Text>
            {caption && (
              <Text variant="label" align="center">
                {caption}
              </Text>
            )}
          </View>
        ))}
      </View>
      {series.length > 1 && (
        <Inline wrap gap="lg" style={styles.legend}>
          {series.map(({ label, color }) => (
            <Inline key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="meta">{label}</Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Column>
  );
}

const roundedTop = { borderTopLeftRadius: 5, borderTopRightRadius: 5 };

const useStyles = createStyles((palette) => ({
  groups: { flexDirection: 'row' },
  group: { flex: 1, minWidth: 0 },
  plot: {
    height: PLOT_HEIGHT + SPACE.xs,
    marginBottom: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  cluster: {
    width: '70%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  stack: { width: '64%', flexDirection: 'column-reverse', overflow: 'hidden', ...roundedTop },
  bar: { flex: 1, maxWidth: 56, ...roundedTop },
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
