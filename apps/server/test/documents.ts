import { randomBytes, randomUUID } from 'node:crypto';
import { TAG_BYTES } from '@entitybook/core/vault';

/** The server cannot tell ciphertext from noise, so noise stands for a file here. */
export function sampleFile(entityId, sizeBytes = 64) {
  return {
    bytes: randomBytes(sizeBytes + TAG_BYTES),
    fields: {
      id: randomUUID(),
      entityId,
      fileName: 'Bylaws.pdf',
      mime: 'pdf',
      sizeBytes,
      iv: randomBytes(12).toString('base64'),
      wrappedFileKey: randomBytes(60).toString('base64'),
    },
  };
}

/** The three calls of an upload. Resolves to the first reply that is a refusal, or the last. */
export async function upload(owner, { fields, bytes }) {
  const target = await owner.post('/documents/upload-url', fields);
  if (target.status !== 200) return target;
  const sent = await owner.put(`/uploads/${fields.id}`, bytes);
  return sent.status === 204 ? owner.post('/documents', fields) : sent;
}
