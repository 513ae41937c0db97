import { getDocumentAsync } from 'expo-document-picker';
import { device } from './device';
import { ZIP_TYPE, type NamedFile, type ZipReader } from './types';
import { zips } from './zips';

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

const pick = async (type: string[]) =>
  (await getDocumentAsync({ type, base64: false })).assets?.[0];

/** Opens the system picker. Null if it was cancelled; a file that is too large is never read. */
export async function pickFile({ types, maxBytes }: PickOptions): Promise<NamedFile | null> {
  const picked = await pick(types);
  if (!picked) return null;
  try {
    if (device.sizeOf(picked) > maxBytes) throw new FileTooLargeError(picked.name, maxBytes);
    return { name: picked.name, bytes: await device.read(picked) };
  } finally {
    device.release(picked);
  }
}

export class NotAZipError extends Error {
  constructor(fileName: string, cause: unknown) {
    super(`${fileName} is not a zip file, or it is damaged.`, { cause });
  }
}

export interface PickedZip extends ZipReader {
  name: string;
  /** Removes the picker's copy. */
  close(): void;
}

/** Opens the system picker for a zip, whose files are then read one at a time. */
export async function pickZip(): Promise<PickedZip | null> {
  const picked = await pick([ZIP_TYPE, 'application/x-zip-compressed']);
  if (!picked) return null;
  const close = () => device.release(picked);
  try {
    return { ...(await zips.open(picked)), name: picked.name, close };
  } catch (cause) {
    close();
    throw new NotAZipError(picked.name, cause);
  }
}
