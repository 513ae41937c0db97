import JSZip from 'jszip';
import { AI_LIMITS } from '../caps';
import { UnreadableFileError } from '../file-text';
import { wordTextCollector } from './word-text';

const MOST_UNZIPPED_BYTES = 50 * 1024 * 1024;
/** Office keeps an encrypted document in a compound file, not a zip. */
const COMPOUND_FILE_START = [0xd0, 0xcf, 0x11, 0xe0];
// Word on the web names the body document2.xml.
const BODY = /^word\/document\d*\.xml$/;
const NOTES_AND_MARGINS = /^word\/(footnotes|endnotes|header\d*|footer\d*)\.xml$/;

// JSZip documents this method but leaves it out of its types.
type StreamedPart = JSZip.JSZipObject & {
  internalStream(type: 'string'): JSZip.JSZipStreamHelper<string>;
};

/** Unzips in pieces until `take` says to stop, since the sizes that a zip declares can be false. */
const unzip = (part: StreamedPart, take: (xml: string) => boolean) =>
  new Promise<void>((resolve, reject) => {
    const stream = part.internalStream('string');
    const feed = (xml: string) => {
      try {
        if (take(xml)) return;
        resolve();
      } catch (error) {
        reject(error);
      }
      stream.pause();
    };
    stream.on('data', feed).on('end', resolve).on('error', reject).resume();
  });

async function readParts(zip: JSZip, mostUnzipped: number): Promise<string> {
  const [body] = zip.file(BODY);
  if (!body) throw new UnreadableFileError('broken');

  let text = '';
  let unzipped = 0;
  for (const part of [body, ...zip.file(NOTES_AND_MARGINS)]) {
    const collector = wordTextCollector();
    await unzip(part as StreamedPart, (xml) => {
      unzipped += xml.length;
      if (unzipped > mostUnzipped) throw new UnreadableFileError('too_large');
      collector.write(xml);
      return collector.length() <= AI_LIMITS.textCharacters;
    });
    text += collector.text();
    if (text.length > AI_LIMITS.textCharacters) break;
  }
  return text;
}

/** The text of a Word file: body and tables, then notes, headers and footers. Stops past the cap. */
export async function readDocxText(bytes: Uint8Array, mostUnzipped = MOST_UNZIPPED_BYTES) {
  if (COMPOUND_FILE_START.every((byte, index) => bytes[index] === byte)) {
    throw new UnreadableFileError('password');
  }
  try {
    return await readParts(await JSZip.loadAsync(bytes), mostUnzipped);
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : new UnreadableFileError('broken');
  }
}
