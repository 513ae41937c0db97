import { capText, type CappedText } from './caps';

const MESSAGES = {
  scanned:
    'This file has no text to read. It looks like a scan or a picture. Add a copy with selectable text, or paste its text into a chat.',
  password:
    'This file is protected by a password. Save a copy without the password and add that one.',
  broken:
    'This file is damaged and cannot be read. Save or download it again and add the new copy.',
  too_large: 'This file unpacks to more than the app can read. Save it as a PDF and add that one.',
  stalled: 'This device could not finish reading the file. Try again, or add a smaller copy.',
};

export type UnreadableReason = keyof typeof MESSAGES;

/** A file that gives no text. The message names the cause, and is fit to show. */
export class UnreadableFileError extends Error {
  constructor(readonly reason: UnreadableReason) {
    super(MESSAGES[reason]);
  }
}

/** Text as it is sent: without control characters or half characters, and capped. */
export const cleanText = (raw: string, most?: number): CappedText =>
  capText(raw.replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '').trim(), most);

/** The same for the text of a file, which must say something. */
export function cleanFileText(raw: string): CappedText {
  if (!/[\p{L}\p{N}]/u.test(raw)) throw new UnreadableFileError('scanned');
  const { text, isTruncated } = cleanText(raw);
  // The readers stop just past the cap, so there may be more than they gave.
  return { text, isTruncated: isTruncated || capText(raw).isTruncated };
}
