import {
  KEY_ITERATIONS,
  keyWrappingSchema,
  SALT_BYTES,
  type VaultKeyInput,
} from '@entitybook/core/vault';
import {
  fromBase64,
  hmac,
  KEY_BYTES,
  keyFromPassphrase,
  randomBytes,
  seal,
  toBase64,
  unseal,
} from '@/infrastructure/crypto';
import { explainedAs, VaultError } from './errors';

const KEY_CONTEXT = 'vault-key';

export const newKey = () => randomBytes(KEY_BYTES);

export async function wrapVaultKey(
  vaultKey: Uint8Array,
  passphrase: string,
): Promise<VaultKeyInput> {
  const salt = randomBytes(SALT_BYTES);
  const wrappingKey = await keyFromPassphrase(passphrase, salt, KEY_ITERATIONS);
  return {
    wrappedVaultKey: toBase64(await seal(wrappingKey, vaultKey, KEY_CONTEXT)),
    keySalt: toBase64(salt),
    keyIterations: KEY_ITERATIONS,
    verifier: toBase64(await hmac(vaultKey, 'verifier')),
  };
}

/** `stored` is a profile or an archive's copy of one. Neither is trusted to be strong enough. */
export async function unwrapVaultKey(stored: unknown, passphrase: string): Promise<Uint8Array> {
  const wrapping = keyWrappingSchema.safeParse(stored).data;
  if (!wrapping) throw new VaultError('weakKey');
  const { wrappedVaultKey, keySalt, keyIterations } = wrapping;
  const wrappingKey = await keyFromPassphrase(passphrase, fromBase64(keySalt), keyIterations);
  return unseal(wrappingKey, fromBase64(wrappedVaultKey), KEY_CONTEXT).catch(
    explainedAs('wrongPassphrase'),
  );
}
