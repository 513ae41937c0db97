import { getDocumentAsync } from 'expo-document-picker';
import { defineStrings } from '../localization';
import { device } from './device';
import { ZIP_TYPE, type NamedFile, type ZipReader } from './types';
import { zips } from './zips';

const t = defineStrings('files', {
  tooLarge: '%{name} is larger than the limit of %{megabytes} MB.',
  notAZip: '%{name} is not a zip file, or it is damaged.',
});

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
    if (device.sizeOf(picked) > maxBytes) {
      throw new Error(
        t('tooLarge', { name: picked.name, megabytes: Math.round(maxBytes / 2 ** 20) }),
      );
    }
    return { name: picked.name, bytes: await device.read(picked) };
  } finally {
    device.release(picked);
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
    throw new Error(t('notAZip', { name: picked.name }), { cause });
  }
}
