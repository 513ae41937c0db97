export { decrypt, DecryptionError, encrypt, IV_BYTES, KEY_BYTES, seal, unseal } from './aes-gcm';
export { hmac, keyFromPassphrase } from './derive';
export { fromBase64, fromUtf8, toBase64, toUtf8 } from './encoding';
export { keyCache } from './key-cache';
export { newId, randomBytes } from './random';
export { cryptoWorks } from './self-test';
