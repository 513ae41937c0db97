import { KEY_BYTES } from './aes-gcm';
import { asBufferSource, toUtf8 } from './encoding';
import { subtle } from './subtle';

/** PBKDF2-SHA256. The passphrase is normalised, because keyboards differ in how they type "é". */
export async function keyFromPassphrase(passphrase: string, salt: Uint8Array, iterations: number) {
  const secret = asBufferSource(toUtf8(passphrase.normalize('NFC')));
  const material = await subtle.importKey('raw', secret, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: asBufferSource(salt), iterations };
  return new Uint8Array(await subtle.deriveBits(algorithm, material, KEY_BYTES * 8));
}

/** HMAC-SHA256: shows that one holds `key` without revealing it. */
export async function hmac(key: Uint8Array, message: string) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const signer = await subtle.importKey('raw', asBufferSource(key), algorithm, false, ['sign']);
  return new Uint8Array(await subtle.sign('HMAC', signer, asBufferSource(toUtf8(message))));
}
