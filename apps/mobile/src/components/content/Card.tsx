import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createStyles,
  FAINT_SHADOW,
  RADIUS,
  SPACE,
  usePalette,
  type Tone,
} from '@/infrastructure/theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Colours the border, for a card that needs attention. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, tone, style, ...rest }: CardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const look = [
    styles.card,
    styles.padded,
    tone && { borderColor: palette.tones[tone].fill },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

/** One card holding `Row`s or `Fact`s, with a line between them. */
export function RowGroup({ children, testID }: Pick<CardProps, 'children' | 'testID'>) {
  const styles = useStyles();
  return (
    <View style={styles.card} testID={testID}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as { key?: string }).key ?? index}
          style={[styles.member, index > 0 && styles.divided]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: FAINT_SHADOW,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md, justifyContent: 'flex-start' },
  member: { marginHorizontal: SPACE.lg },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));
