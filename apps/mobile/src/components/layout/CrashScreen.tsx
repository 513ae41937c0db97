import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/infrastructure/theme';
import { EmptyState } from '../content/EmptyState';
import { t } from '../strings';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View
      role="alert"
      style={{ flex: 1, justifyContent: 'center', backgroundColor: usePalette().page }}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        help={t('crash.help')}
        action={{ label: t('crash.retry'), onPress: retry }}
      />
    </View>
  );
}
