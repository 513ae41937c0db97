import { getDocumentAsync } from 'expo-document-picker';
import { device } from './device';
import type { NamedFile } from './types';

export class FileTooLargeError extends Error {
  constructor(fileName: string, maxBytes: number) {
    super(`${fileName} is larger than the limit of ${Math.round(maxBytes / 2 ** 20)} MB.`);
  }
}

interface PickOptions {
  /** MIME types. They filter the picker only, so check the content as well. */
  types: string[];
  maxBytes: number;
}

/** Opens the system picker. Null if it was cancelled; a file that is too large is never read. */
export async function pickFile({ types, maxBytes }: PickOptions): Promise<NamedFile | null> {
  const picked = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!picked) return null;
  try {
    if (device.sizeOf(picked) > maxBytes) throw new FileTooLargeError(picked.name, maxBytes);
    return { name: picked.name, bytes: await device.read(picked) };
  } finally {
    device.release(picked);
  }
}
