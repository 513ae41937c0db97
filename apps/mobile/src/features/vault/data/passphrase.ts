import { api, ApiError } from '@/infrastructure/api';
import { refresh, setProfile, storedProfile } from '@/infrastructure/store';
import { newKey, unwrapVaultKey, wrapVaultKey } from '../domain/vault-key';
import { forgetVaultKey, holdKey, requireWorkingCrypto } from './held-key';

async function storeWrapping(key: Uint8Array, passphrase: string) {
  const { data: profile } = await api.setVaultKey({ body: await wrapVaultKey(key, passphrase) });
  await holdKey(profile, key);
  if (storedProfile()?.id === profile.id) setProfile(profile);
}

async function keyFor(passphrase: string) {
  await requireWorkingCrypto();
  const profile = storedProfile()!;
  return { profile, key: await unwrapVaultKey(profile, passphrase) };
}

/** Works offline, from the profile on the device. */
export async function unlockVault(passphrase: string) {
  const { profile, key } = await keyFor(passphrase).catch(async (failure: unknown) => {
    // The passphrase may have been changed on another device since the last refresh.
    const tried = storedProfile()?.wrappedVaultKey;
    await refresh();
    if (storedProfile()?.wrappedVaultKey === tried) throw failure;
    return keyFor(passphrase);
  });
  await holdKey(profile, key);
}

export async function createVault(passphrase: string) {
  await requireWorkingCrypto();
  await storeWrapping(newKey(), passphrase).catch((failure: unknown) => {
    if (!(failure instanceof ApiError) || failure.code !== 'vault_exists') throw failure;
    // Another device came first, or this one did and the reply was lost.
    return refresh().then(() => unlockVault(passphrase));
  });
}

/** Wraps the same key anew, so no file is touched. */
export async function changePassphrase(current: string, next: string) {
  await refresh();
  await storeWrapping((await keyFor(current)).key, next);
}

/** Needs a sign-in from the last few minutes. */
export async function resetVault() {
  const { data: profile } = await api.resetVault();
  await forgetVaultKey(profile.id);
  await refresh();
}
