import type { Profile } from '@entitybook/core/account';
import { once } from 'es-toolkit';
import { create } from 'zustand';
import { cryptoWorks, fromBase64, keyCache, toBase64 } from '@/infrastructure/crypto';
import { storedProfile } from '@/infrastructure/store';
import { VaultError } from '../domain/errors';

/**
 * The vault key, with the wrapping that it came out of. It counts only while the profile still has
 * that wrapping, so a key from before a reset, or from another account, is never used.
 */
interface HeldKey {
  wrappedVaultKey: string | null;
  key: string;
}

interface HeldKeyState {
  held: HeldKey | null;
  /** The account whose key has been looked for on this device. */
  recalledFor: string | null;
}

const NO_KEY: HeldKeyState = { held: null, recalledFor: null };

export const useHeldKey = create<HeldKeyState>(() => NO_KEY);

const cacheName = (accountId: string) => `vault-key.${accountId}`;

const passesSelfTest = once(() => cryptoWorks().catch(() => false));

export async function requireWorkingCrypto() {
  if (!(await passesSelfTest())) throw new VaultError('brokenCrypto');
}

export const fits = (held: HeldKey | null, profile: Profile | null): held is HeldKey =>
  held !== null && held.wrappedVaultKey === profile?.wrappedVaultKey;

export async function holdKey({ id, wrappedVaultKey }: Profile, key: Uint8Array) {
  // Signed out while the key was being derived.
  if (storedProfile()?.id !== id) return;
  const held = { wrappedVaultKey, key: toBase64(key) };
  useHeldKey.setState({ held, recalledFor: id });
  // If the keychain refuses, the passphrase is asked for again at the next launch.
  await keyCache.set(cacheName(id), JSON.stringify(held)).catch(() => {});
}

export async function recallKey(accountId: string) {
  const cached = await keyCache.get(cacheName(accountId));
  const held = cached && (await passesSelfTest()) ? (JSON.parse(cached) as HeldKey) : null;
  if (useHeldKey.getState().recalledFor === accountId || storedProfile()?.id !== accountId) return;
  useHeldKey.setState({ held, recalledFor: accountId });
}

export async function forgetVaultKey(accountId: string) {
  useHeldKey.setState(NO_KEY);
  await keyCache.remove(cacheName(accountId));
}

/** The key of the open vault, and the salt by which the server knows it. Throws while locked. */
export function openVault() {
  const { held } = useHeldKey.getState();
  const profile = storedProfile();
  if (!fits(held, profile)) throw new VaultError('locked');
  return { key: fromBase64(held.key), keySalt: profile?.keySalt ?? undefined };
}
