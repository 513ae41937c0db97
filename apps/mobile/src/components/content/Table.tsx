import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles, FONT, SPACE } from '@/infrastructure/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from './Text';

interface TableRow {
  key: string;
  cells: string[];
  onPress?: () => void;
}

interface TableProps {
  label: string;
  /** The first column holds names; the rest hold figures. */
  headings: string[];
  rows: TableRow[];
  total?: string[];
}

const CHARACTER_WIDTH = 8;
const NAME_WIDTH = 64;

/** A short table for a `Card`. It scrolls sideways before it would break a figure. */
export function Table({ label, headings, rows, total }: TableProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const widths = headings.map((heading, column) => {
    const figures = [...rows.map((row) => row.cells), total ?? []].map(
      (cells) => cells[column]?.length ?? 0,
    );
    const headingWords = heading.split(' ').map((word) => word.length * 0.85);
    return (
      (column === 0
        ? NAME_WIDTH
        : Math.ceil(Math.max(...figures, ...headingWords) * CHARACTER_WIDTH)) * fontScale
    );
  });
  const cellsOf = (cells: string[], kind: 'heading' | 'body' | 'total', onPress?: () => void) =>
    cells.map((cell, column) => {
      const words = (
        <Text
          variant={kind === 'heading' ? 'meta' : 'label'}
          tone={onPress && column === 0 ? 'accent' : undefined}
          align={column > 0 ? 'right' : undefined}
          style={kind === 'total' && styles.total}
        >
          {cell}
        </Text>
      );
      return (
        <View
          key={column}
          role={kind === 'heading' ? 'columnheader' : 'cell'}
          style={{ width: widths[column], flexGrow: column === 0 ? 4 : 1 }}
        >
          {onPress && column === 0 ? <Touchable onPress={onPress}>{words}</Touchable> : words}
        </View>
      );
    });
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={label} style={styles.fill}>
        <View role="row" style={styles.heading}>
          {cellsOf(headings, 'heading')}
        </View>
        {rows.map(({ key, cells, onPress }) => (
          <View key={key} role="row" style={styles.row}>
            {cellsOf(cells, 'body', onPress)}
          </View>
        ))}
        {total && (
          <View role="row" style={styles.row}>
            {cellsOf(total, 'total')}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  fill: { flexGrow: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, paddingBottom: SPACE.sm },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  total: { fontFamily: FONT.semibold },
}));
