import { Platform } from 'react-native';
import { createPreference } from '../storage';

const BUILT_IN_ADDRESS = process.env.EXPO_PUBLIC_SERVER_URL;

/** The web build talks to the server that served it; a phone with no built-in address asks. */
export const asksForServerAddress = Platform.OS !== 'web' && !BUILT_IN_ADDRESS;

export const chosenServerAddress = createPreference('server-address', '');

export function serverAddress(): string {
  if (asksForServerAddress) return chosenServerAddress.get();
  return BUILT_IN_ADDRESS || window.location.origin;
}

/** A release build on a phone never sends records in the clear. */
export const isSafeAddress = (address: string) =>
  __DEV__ || Platform.OS === 'web' || address.startsWith('https://');
