import { asBufferSource, toUtf8 } from './encoding';
import { randomBytes } from './random';
import { subtle } from './subtle';

export const KEY_BYTES = 32;
export const IV_BYTES = 12;

/** The key is wrong, or the bytes or their context were changed. AES-GCM cannot tell which. */
export class DecryptionError extends Error {
  constructor(cause: unknown) {
    super('The data could not be decrypted', { cause });
  }
}

export interface Cipher {
  key: Uint8Array;
  iv: Uint8Array;
  /** Says what the bytes are. It is authenticated, so they cannot pass for something else. */
  context: string;
}

async function run(operation: 'encrypt' | 'decrypt', cipher: Cipher, bytes: Uint8Array) {
  const key = await subtle.importKey('raw', asBufferSource(cipher.key), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm: AesGcmParams = {
    name: 'AES-GCM',
    iv: asBufferSource(cipher.iv),
    additionalData: asBufferSource(toUtf8(cipher.context)),
    tagLength: 128,
  };
  return new Uint8Array(await subtle[operation](algorithm, key, asBufferSource(bytes)));
}

/** AES-256-GCM. Returns the ciphertext followed by its 16-byte tag. */
export const encrypt = (cipher: Cipher, plain: Uint8Array): Promise<Uint8Array> =>
  run('encrypt', cipher, plain);

export const decrypt = (cipher: Cipher, encrypted: Uint8Array): Promise<Uint8Array> =>
  run('decrypt', cipher, encrypted).catch((cause: unknown) => {
    throw new DecryptionError(cause);
  });

/** Encrypts under a fresh IV. Returns the IV, the ciphertext and the tag, in that order. */
export async function seal(key: Uint8Array, plain: Uint8Array, context: string) {
  const iv = randomBytes(IV_BYTES);
  const encrypted = await encrypt({ key, iv, context }, plain);
  const sealed: Uint8Array = new Uint8Array(IV_BYTES + encrypted.length);
  sealed.set(iv);
  sealed.set(encrypted, IV_BYTES);
  return sealed;
}

export const unseal = (key: Uint8Array, sealed: Uint8Array, context: string) =>
  decrypt({ key, iv: sealed.subarray(0, IV_BYTES), context }, sealed.subarray(IV_BYTES));
