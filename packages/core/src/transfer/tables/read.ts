import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { refuseLargeFile, UnreadableFileError } from '../limits';
import { isZip } from '../zip';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const NOT_UNICODE =
  'The file is not UTF-8, so it was read as Western European text. If a name looks wrong, save it as “CSV UTF-8” and choose it again.';

const OTHER_FORMATS = [
  [
    /^ÐÏ.à/,
    'This is an old or password-protected Excel file. Save it as .xlsx or CSV, with no password.',
  ],
  [/^%PDF-/, 'This is a PDF. Choose a CSV or XLSX file, or paste the cells.'],
  [/\0[^]*\0[^]*\0/, 'This is not a CSV or XLSX file. Save it as “CSV UTF-8” or .xlsx.'],
] as const;

/** Every sheet of an XLSX file, or the one sheet of a CSV file. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<Sheet[]> {
  refuseLargeFile(bytes.length);
  if (isZip(bytes)) return readWorkbook(bytes);

  // Excel's plain "CSV" is Windows-1252, which no mark announces.
  const unicode = legacyHookDecode(bytes);
  const text = unicode.includes('\ufffd') ? legacyHookDecode(bytes, 'windows-1252') : unicode;
  const other = OTHER_FORMATS.find(([start]) => start.test(text.slice(0, 40)));
  if (other) throw new UnreadableFileError(other[1]);
  return [{ ...readDelimited(text), notices: text === unicode ? [] : [NOT_UNICODE] }];
}

export function readPastedCells(text: string): Sheet[] {
  refuseLargeFile(text.length);
  return [readDelimited(text)];
}
