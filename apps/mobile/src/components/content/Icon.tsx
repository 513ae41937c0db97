import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/infrastructure/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps & { color?: string }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.tones[tone].text} aria-hidden />;
}

export function IconTile({ name, size = 40, tone = 'primary' }: IconProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: palette.tones[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
