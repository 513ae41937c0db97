import { unzipSync } from 'fflate';
import { refuseLargeContents, refuseLargeFile, UnreadableFileError } from './limits';

export const isZip = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 0x20;

/**
 * Stated sizes are added up before anything is inflated, and no entry is inflated past its stated
 * size. The call is synchronous because Hermes has no workers.
 */
export function unzip(bytes: Uint8Array, isWanted: (path: string) => boolean) {
  refuseLargeFile(bytes.length);
  try {
    let unzipped = 0;
    unzipSync(bytes, {
      filter({ originalSize }) {
        refuseLargeContents((unzipped += originalSize));
        return false;
      },
    });
    return unzipSync(bytes, { filter: ({ name }) => isWanted(name) });
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError(
      'The file is damaged, or is not a zip. Save or download it again.',
    );
  }
}
