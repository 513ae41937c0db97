import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/infrastructure/theme';

interface GapProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: GapProps) {
  // Set apart, so that a style can replace one of them on the web too.
  const space = gap === 'none' ? 0 : SPACE[gap];
  return (
    <View style={[{ rowGap: space, columnGap: space }, grow && { flex: 1 }, style]} {...rest} />
  );
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: GapProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}
