import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles, RADIUS, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';

const SHOWN_FOR_MS = 2_500;
const ABOVE_TAB_BAR = 112;

const useToast = create<{ current: { message: string } | null }>(() => ({ current: null }));

/** Confirms something small. Errors go in a `Notice`, which stays. */
export function toast(message: string) {
  useToast.setState({ current: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const current = useToast((state) => state.current);
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => useToast.setState({ current: null }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [current]);
  return (
    <View role="status" style={[styles.anchor, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {current && (
        <Text variant="label" style={styles.toast}>
          {current.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  anchor: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    color: palette.page,
    backgroundColor: palette.text,
  },
}));
