import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { checkedKey, exactly, type BlobStore } from './blob-store';

export function memoryBlobStore(): BlobStore {
  const blobs = new Map<string, { bytes: Buffer; modifiedAt: Date }>();
  return {
    async put(key, body, size) {
      const bytes = await buffer(exactly(size, body));
      blobs.set(checkedKey(key), { bytes, modifiedAt: new Date() });
    },
    async get(key) {
      const bytes = blobs.get(checkedKey(key))?.bytes;
      return bytes ? { body: Readable.from(bytes), size: bytes.length } : null;
    },
    async delete(key) {
      blobs.delete(checkedKey(key));
    },
    async *list(folder) {
      for (const [key, { bytes, modifiedAt }] of blobs) {
        if (!folder || key.startsWith(`${folder}/`)) yield { key, size: bytes.length, modifiedAt };
      }
    },
  };
}
