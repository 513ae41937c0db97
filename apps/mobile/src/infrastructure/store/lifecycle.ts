import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { setOffline, useSession } from '../api';
import { serverAddress } from '../config';
import { clearTemporaryFiles } from '../files';
import { preferencesLoaded } from '../storage';
import { resumeSession } from './account';
import { loadServerInfo } from './server-info';
import { refresh } from './sync';
import { followCalendar, stopFollowingCalendar } from './today';

const RETRY_EVERY_MS = 4_000;

function catchUp() {
  followCalendar();
  if (serverAddress()) loadServerInfo().catch(() => {});
  void refresh();
}

function watchDevice() {
  // Its own probe would call a third party. Our calls tell whether our server can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOffline(true);
    else if (useSession.getState().offline) void refresh();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const retries = setInterval(
    () => useSession.getState().offline && AppState.currentState !== 'background' && refresh(),
    RETRY_EVERY_MS,
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
    clearInterval(retries);
    stopFollowingCalendar();
  };
}

/** Opens the device's records, then keeps them in step with the server. True once they are open. */
export function useStoreLifecycle() {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    void Promise.allSettled([preferencesLoaded(), resumeSession(), clearTemporaryFiles()]).then(
      () => {
        setOpened(true);
        catchUp();
      },
    );
    return watchDevice();
  }, []);
  return opened;
}
