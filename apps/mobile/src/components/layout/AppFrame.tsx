import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, createStyles, usePalette } from '@/infrastructure/theme';
import { dismissOverlay, PresentedOverlay } from '../overlay/present';
import { ToastHost } from '../overlay/toast';
import { KeyboardProvider } from './keyboard';

/** Everything around the screens: the theme, the centred column, sheets, dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scheme, page } = usePalette();
  const pathname = usePathname();
  const navigationTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => dismissOverlay, [pathname]);
  return (
    <ThemeProvider
      value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: page } }}
    >
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={styles.window}>
          <View style={styles.column}>
            {children}
            <ToastHost />
          </View>
        </View>
        <PresentedOverlay />
      </KeyboardProvider>
    </ThemeProvider>
  );
}

const useStyles = createStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
}));
