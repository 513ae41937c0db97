import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '../layout/keyboard';
import { SPACE } from '@/infrastructure/theme';

// Keeps a field's error and the button under it above the keyboard.
const ROOM_ABOVE_KEYBOARD = 132;

/** A page for a short `Form`, which stays clear of the keyboard. */
export function FormPage({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        padding: SPACE.lg,
        paddingTop: SPACE.sm,
        paddingBottom,
        gap: SPACE.md,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
