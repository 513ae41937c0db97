// What a device does to the vault, in Node. It follows docs/security.md and shares no code with the
// app, so the tests that mix the two also check the documented format.
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  pbkdf2Sync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { detectFormat, KEY_ITERATIONS, SALT_BYTES, SEALED_PREFIX } from '@entitybook/core/vault';

function encrypt(key, iv, plain, context) {
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(context));
  return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

function seal(key, plain, context) {
  const iv = randomBytes(12);
  return Buffer.concat([iv, encrypt(key, iv, plain, context)]).toString('base64');
}

export const wrappingKeyOf = ({ keySalt, keyIterations }, passphrase) =>
  pbkdf2Sync(
    passphrase.normalize('NFC'),
    Buffer.from(keySalt, 'base64'),
    keyIterations,
    32,
    'sha256',
  );

/** The body of `PUT /profile/vault-key`. */
export function wrapVaultKey(vaultKey, passphrase) {
  const derivation = {
    keySalt: randomBytes(SALT_BYTES).toString('base64'),
    keyIterations: KEY_ITERATIONS,
  };
  return {
    ...derivation,
    wrappedVaultKey: seal(wrappingKeyOf(derivation, passphrase), vaultKey, 'vault-key'),
    verifier: createHmac('sha256', vaultKey).update('verifier').digest('base64'),
  };
}

/** Also leaves the key on `api`, as a device would keep it. */
export async function createVaultKey(api, passphrase) {
  const vaultKey = randomBytes(32);
  await api.put('/profile/vault-key', wrapVaultKey(vaultKey, passphrase));
  return (api.vaultKey = vaultKey);
}

function decrypt(key, iv, encrypted, context) {
  const decipher = createDecipheriv('aes-256-gcm', key, iv);
  decipher.setAAD(Buffer.from(context)).setAuthTag(encrypted.subarray(-16));
  return Buffer.concat([decipher.update(encrypted.subarray(0, -16)), decipher.final()]);
}

export function unseal(key, base64, context) {
  const sealed = Buffer.from(base64, 'base64');
  return decrypt(key, sealed.subarray(0, 12), sealed.subarray(12), context);
}

export const unsealText = (vaultKey, text, rowId) =>
  unseal(vaultKey, text.slice(SEALED_PREFIX.length), `text:${rowId}`).toString();

export async function readDocument(api, vaultKey, { id, iv, wrappedFileKey }) {
  const stored = Buffer.from(await (await api.fetch(`/documents/${id}/blob`)).arrayBuffer());
  const key = unseal(vaultKey, wrappedFileKey, `file-key:${id}`);
  return decrypt(key, Buffer.from(iv, 'base64'), stored, `file:${id}`);
}

export const sealText = (vaultKey, text, rowId) =>
  SEALED_PREFIX + seal(vaultKey, text, `text:${rowId}`);

/** Encrypts and uploads `bytes`, and returns the new document. */
export async function uploadDocument(api, vaultKey, { bytes, ...details }) {
  const [id, key, iv] = [randomUUID(), randomBytes(32), randomBytes(12)];
  await api.post('/documents/upload-url', { id, sizeBytes: bytes.length });
  const response = await api.fetch(`/uploads/${id}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/octet-stream' },
    body: encrypt(key, iv, bytes, `file:${id}`),
  });
  if (!response.ok) throw new Error(`The upload was answered with ${response.status}`);
  return api.post('/documents', {
    ...details,
    id,
    mime: await detectFormat(details.fileName, bytes),
    sizeBytes: bytes.length,
    iv: iv.toString('base64'),
    wrappedFileKey: seal(vaultKey, key, `file-key:${id}`),
  });
}

export async function unlockVault(api, passphrase) {
  const profile = await api.get('/profile');
  return unseal(wrappingKeyOf(profile, passphrase), profile.wrappedVaultKey, 'vault-key');
}
