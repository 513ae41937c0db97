import { SEALED_PREFIX, type VaultDocument } from '@entitybook/core/vault';
import {
  decrypt,
  encrypt,
  fromBase64,
  fromUtf8,
  IV_BYTES,
  randomBytes,
  seal,
  toBase64,
  toUtf8,
  unseal,
} from '@/infrastructure/crypto';
import { explainedAs } from './errors';
import { newKey } from './vault-key';

// docs/security.md gives these formats. Stored files depend on them.
const fileContext = (documentId: string) => `file:${documentId}`;
const fileKeyContext = (documentId: string) => `file-key:${documentId}`;
const textContext = (rowId: string) => `text:${rowId}`;

export async function encryptDocument(vaultKey: Uint8Array, id: string, bytes: Uint8Array) {
  const key = newKey();
  const iv = randomBytes(IV_BYTES);
  return {
    iv: toBase64(iv),
    wrappedFileKey: toBase64(await seal(vaultKey, key, fileKeyContext(id))),
    ciphertext: await encrypt({ key, iv, context: fileContext(id) }, bytes),
  };
}

export function decryptDocument(
  vaultKey: Uint8Array,
  { id, iv, wrappedFileKey }: Pick<VaultDocument, 'id' | 'iv' | 'wrappedFileKey'>,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  return unseal(vaultKey, fromBase64(wrappedFileKey), fileKeyContext(id))
    .then((key) => decrypt({ key, iv: fromBase64(iv), context: fileContext(id) }, ciphertext))
    .catch(explainedAs('damagedFile'));
}

export async function sealTextWith(vaultKey: Uint8Array, text: string, rowId: string) {
  return SEALED_PREFIX + toBase64(await seal(vaultKey, toUtf8(text), textContext(rowId)));
}

/** Text that another API client stored unsealed is returned as it is. */
export async function unsealTextWith(vaultKey: Uint8Array, value: string, rowId: string) {
  if (!value.startsWith(SEALED_PREFIX)) return value;
  const sealed = fromBase64(value.slice(SEALED_PREFIX.length));
  return unseal(vaultKey, sealed, textContext(rowId)).then(fromUtf8, explainedAs('damagedText'));
}
