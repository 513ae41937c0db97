import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { AppFrame } from '@/components';
import { guardScreen, useReturnToSignIn } from '@/features/auth';
import { useReminders } from '@/features/reminders';
import { forgetVaultKey } from '@/features/vault';
import { onSignOut, useStoreLifecycle } from '@/infrastructure/store';
import { useFontsSettled } from '@/infrastructure/theme';

export { CrashScreen as ErrorBoundary } from '@/components';

void SplashScreen.preventAutoHideAsync();
onSignOut(forgetVaultKey);

function Screens() {
  useReminders();
  useReturnToSignIn();
  useEffect(() => SplashScreen.hide(), []);
  return <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />;
}

export default function RootLayout() {
  const storeOpen = useStoreLifecycle();
  const fontsSettled = useFontsSettled();
  return <AppFrame>{storeOpen && fontsSettled && <Screens />}</AppFrame>;
}
