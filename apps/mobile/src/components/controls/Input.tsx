import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, RADIUS, SPACE, TYPE, usePalette } from '@/infrastructure/theme';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The filled text box that every field and search bar is made of. */
export function Input({ invalid, leading, trailing, style, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        style={[
          styles.input,
          Boolean(leading) && styles.afterLeading,
          rest.multiline && styles.multiline,
          style,
        ]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyles((palette) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.input,
  },
  focused: { borderColor: palette.tones.accent.text },
  invalid: { borderColor: palette.tones.danger.text },
  leading: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterLeading: { paddingLeft: SPACE.xs + 2 },
  multiline: { textAlignVertical: 'top' },
}));
