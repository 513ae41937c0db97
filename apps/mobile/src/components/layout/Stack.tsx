import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/infrastructure/theme';

interface GapProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: GapProps) {
  return (
    <View
      style={[{ gap: gap === 'none' ? 0 : SPACE[gap] }, grow && { flex: 1 }, style]}
      {...rest}
    />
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
