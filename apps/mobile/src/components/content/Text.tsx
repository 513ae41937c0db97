import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, usePalette, type Tone } from '@/infrastructure/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** `meta` is muted unless it is given a tone. */
  tone?: Tone | 'muted' | 'plain';
  align?: 'center' | 'right';
}

const LARGEST_HEADLINE_SCALE = 1.4;

export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps) {
  const palette = usePalette();
  const shade = tone ?? (variant === 'meta' ? 'muted' : 'plain');
  const color =
    shade === 'plain'
      ? palette.text
      : shade === 'muted'
        ? palette.muted
        : palette.tones[shade].text;
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].fontSize >= 20 ? LARGEST_HEADLINE_SCALE : 2}
      style={[TYPE[variant], { color, textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...rest}
    />
  );
}
