import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const INSTALL_ID = 'install-id';

async function loadInstallId() {
  const installId = (await AsyncStorage.getItem(INSTALL_ID)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALL_ID, installId);
  return installId;
}

let installId: Promise<string> | undefined;

// The iOS keychain outlives an uninstall, so each install keeps to names of its own.
const ownName = async (name: string) => `${await (installId ??= loadInstallId())}.${name}`;

/** Tokens and keys, under 2 KB each, with names matching `[\w.-]+`. */
export const secrets = {
  /** Null too when it cannot be decrypted, as after an Android restore. */
  get: async (name: string) =>
    SecureStore.getItemAsync(await ownName(name), OPTIONS).catch(() => null),
  set: async (name: string, value: string) =>
    SecureStore.setItemAsync(await ownName(name), value, OPTIONS),
  remove: async (name: string) => SecureStore.deleteItemAsync(await ownName(name), OPTIONS),
};
