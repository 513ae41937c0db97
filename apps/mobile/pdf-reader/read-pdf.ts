import { AI_LIMITS } from '@entitybook/core/assistant';
import {
  getDocument,
  OPS,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets globalThis.pdfjsWorker, so that pdf.js fetches no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { ReaderReply } from '../src/infrastructure/pdf-text/protocol';

/** A scan often carries a line of real text: a page number, or an e-signature service's stamp. */
const LONGEST_STAMP = 120;
const PICTURE_OPERATIONS: number[] = [OPS.paintImageXObject, OPS.paintImageMaskXObject];

interface Piece {
  text: string;
  x: number;
  y: number;
  endsLine: boolean;
}

interface FormField {
  rect: [left: number, bottom: number, right: number, top: number];
  fieldValue?: string | string[] | null;
  checkBox?: boolean;
  radioButton?: boolean;
  buttonValue?: string;
  hidden?: boolean;
}

function entryOf({ fieldValue, checkBox, radioButton, buttonValue, hidden }: FormField): string {
  if (hidden || !fieldValue) return '';
  if (checkBox) return fieldValue === 'Off' ? '' : 'X';
  if (radioButton) return fieldValue === buttonValue ? 'X' : '';
  return [fieldValue].flat().join(', ');
}

/** The nearest text that starts before a field ends, on its line or just above it. */
function labelOf({ rect: [left, bottom, right, top] }: FormField, pieces: Piece[]) {
  const distance = ({ x, y }: Piece) => Math.abs(left - x) + 100 * Math.max(0, y - top);
  return pieces
    .filter(({ text, x, y }) => text.trim() && x < right && y >= bottom - 2)
    .sort((a, b) => distance(a) - distance(b))[0];
}

async function readPage(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  const pieces = items.flatMap((item): Piece[] =>
    'str' in item
      ? [{ text: item.str, x: item.transform[4], y: item.transform[5], endsLine: item.hasEOL }]
      : [],
  );

  // What was typed into a form, such as a tax form's amounts, is not part of the page's text.
  let unlabelled = '';
  for (const field of (await page.getAnnotations()) as FormField[]) {
    const entry = entryOf(field);
    if (!entry) continue;
    const label = labelOf(field, pieces);
    if (label) label.text += ` [${entry}] `;
    else unlabelled += `\n[${entry}]`;
  }
  return pieces.map(({ text, endsLine }) => (endsLine ? `${text}\n` : text)).join('') + unlabelled;
}

async function showsPicture(page: PDFPageProxy) {
  const { fnArray } = await page.getOperatorList();
  return fnArray.some((operation) => PICTURE_OPERATIONS.includes(operation));
}

async function readPages(pdf: PDFDocumentProxy): Promise<ReaderReply> {
  const pages: string[] = [];
  let length = 0;
  while (pages.length < pdf.numPages && length <= AI_LIMITS.textCharacters) {
    const text = await readPage(await pdf.getPage(pages.length + 1));
    pages.push(text.trim());
    length += text.trim().length;
  }

  const hasOnlyStamps = pages.every((text) => text.length <= LONGEST_STAMP);
  if (length === 0 || (hasOnlyStamps && (await showsPicture(await pdf.getPage(1))))) {
    return { failure: 'scanned' };
  }
  // A scanned exhibit among typed pages must not pass for a page that says nothing.
  const texts = pages.map((text, index) => text || `[Page ${index + 1} has no readable text]`);
  return { text: texts.join('\n\n') };
}

export async function readPdf(data: Uint8Array): Promise<ReaderReply> {
  try {
    const pdf = await getDocument({
      data,
      useWorkerFetch: false,
      useWasm: false,
      isOffscreenCanvasSupported: false,
      disableFontFace: true,
      verbosity: VerbosityLevel.ERRORS,
    }).promise;
    return await readPages(pdf);
  } catch (error) {
    return { failure: (error as Error).name === 'PasswordException' ? 'password' : 'broken' };
  }
}
