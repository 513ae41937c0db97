import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onReturnToApp(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local hour, read again on each return to the app. */
export const useHour = () => useSyncExternalStore(onReturnToApp, () => new Date().getHours());
