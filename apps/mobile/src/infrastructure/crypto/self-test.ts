import { decrypt, encrypt, IV_BYTES, unseal } from './aes-gcm';
import { keyFromPassphrase } from './derive';
import { fromBase64, fromUtf8, toBase64, toUtf8 } from './encoding';

const CONTEXT = 'self-test';
const PLAIN = 'A known answer';
/** Made with Node's crypto. */
const SEALED = 'AQEBAQEBAQEBAQEBZ4SDe2o6UN7uRj165g5DAUuEmL/l9NrJDukkXFF1';

/**
 * Whether this device's PBKDF2 and AES-GCM give a known answer and refuse a changed tag. Past
 * releases of quick-crypto returned garbage for a wrong key, and wrote short tags.
 */
export async function cryptoWorks(): Promise<boolean> {
  const key = await keyFromPassphrase(CONTEXT, toUtf8('salt'), 2);
  const sealed = fromBase64(SEALED);
  const cipher = { key, iv: sealed.subarray(0, IV_BYTES), context: CONTEXT };
  const expected = sealed.subarray(IV_BYTES);
  const tampered = expected.map((byte, index) => (index === expected.length - 1 ? ~byte : byte));
  const [encrypted, opened, forged] = await Promise.all([
    encrypt(cipher, toUtf8(PLAIN)).then(toBase64),
    unseal(key, sealed, CONTEXT).then(fromUtf8, () => null),
    decrypt(cipher, tampered).catch(() => null),
  ]);
  return encrypted === toBase64(expected) && opened === PLAIN && forged === null;
}
