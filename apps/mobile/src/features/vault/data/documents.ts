import { MIME_TYPES, nameWithExtension, type VaultDocument } from '@entitybook/core/vault';
import { delay } from 'es-toolkit';
import { api } from '@/infrastructure/api';
import { downloadBlob, uploadBlob } from '@/infrastructure/blobs';
import { viewFile } from '@/infrastructure/files';
import { refresh } from '@/infrastructure/store';
import { decryptDocument, encryptDocument } from '../domain/document-cipher';
import { openVault } from './held-key';

export interface Progress {
  step: 'encrypting' | 'uploading' | 'downloading' | 'decrypting';
  /** Of the whole job. */
  fraction: number;
}

interface Watching {
  onProgress?(progress: Progress): void;
  signal?: AbortSignal;
}

/** The share of the progress bar that stands for the cipher. */
const CIPHER_SHARE = 0.1;

/** Lets the screen draw first: on a phone the cipher holds the JS thread. */
async function announce({ onProgress }: Watching, progress: Progress) {
  if (!onProgress) return;
  onProgress(progress);
  await delay(0);
}

/** Encrypts and uploads a file. No document exists until the result is saved as one. */
export async function uploadFile(id: string, bytes: Uint8Array, watching: Watching = {}) {
  const { key, keySalt } = openVault();
  await announce(watching, { step: 'encrypting', fraction: CIPHER_SHARE / 2 });
  const { ciphertext, ...keys } = await encryptDocument(key, id, bytes);
  const onProgress = (sent: number) =>
    watching.onProgress?.({
      step: 'uploading',
      fraction: CIPHER_SHARE + sent * (1 - CIPHER_SHARE),
    });
  onProgress(0);
  await api.startUpload({ body: { id, sizeBytes: bytes.length } });
  await uploadBlob(`/uploads/${id}`, ciphertext, { signal: watching.signal, onProgress });
  return { ...keys, keySalt, sizeBytes: bytes.length };
}

type NewDocument = Pick<VaultDocument, 'id' | 'entityId' | 'fileName' | 'mime' | 'category'>;

/** Safe to repeat with the same id after any failure. */
export async function addDocument(document: NewDocument, bytes: Uint8Array, watching: Watching) {
  const uploaded = await uploadFile(document.id, bytes, watching);
  await api.createDocument({ body: { ...document, ...uploaded } });
  await refresh();
}

export const downloadCiphertext = ({ id }: VaultDocument, { onProgress, signal }: Watching = {}) =>
  downloadBlob(`/documents/${id}/blob`, {
    signal,
    onProgress: (received) =>
      onProgress?.({ step: 'downloading', fraction: received * (1 - CIPHER_SHARE) }),
  });

/** A document's original bytes, in memory only. */
export async function readDocument(document: VaultDocument, watching: Watching = {}) {
  const { key } = openVault();
  const ciphertext = await downloadCiphertext(document, watching);
  await announce(watching, { step: 'decrypting', fraction: 1 - CIPHER_SHARE / 2 });
  return decryptDocument(key, document, ciphertext);
}

export async function viewDocument(document: VaultDocument, watching: Watching) {
  const bytes = await readDocument(document, watching);
  // A sign-out meanwhile has cleared the temporary files, and must not be followed by a new one.
  openVault();
  await viewFile({ name: nameWithExtension(document), bytes, mimeType: MIME_TYPES[document.mime] });
}
