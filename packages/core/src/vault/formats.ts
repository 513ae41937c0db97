import type { VaultDocument } from './schemas';

export type DocumentFormat = VaultDocument['mime'];

export const MIME_TYPES: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

/** Readers accept a PDF whose header follows up to this many other bytes. */
const PDF_HEADER_WINDOW = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';

async function isWordPackage(bytes: Uint8Array) {
  const { default: JSZip } = await import('jszip');
  const types = await JSZip.loadAsync(bytes)
    .then((zip) => zip.file('[Content_Types].xml')?.async('string'))
    .catch(() => null);
  return types?.includes(`${MIME_TYPES.docx}.main+xml`) ?? false;
}

/** What a file is, by its content. The name is used only to word a refusal. */
export async function detectFormat(name: string, bytes: Uint8Array): Promise<DocumentFormat> {
  if (bytes.length === 0) throw new Error(`${name} is empty.`);
  const start = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_WINDOW));
  if (start.startsWith(OLD_OFFICE_SIGNATURE)) {
    throw new Error(
      `${name} is an older or password-protected Office file. Save it as a PDF, or as a DOCX without a password.`,
    );
  }
  if (start.startsWith(ZIP_SIGNATURE)) {
    if (await isWordPackage(bytes)) return 'docx';
  } else if (/%PDF-\d/.test(start)) {
    return 'pdf';
  }
  throw new Error(
    `${name} is not a PDF or DOCX file, or it is damaged. Save it as one and try again.`,
  );
}

/** The name under which other apps will know how to open the document. */
export function nameWithExtension({ fileName, mime }: Pick<VaultDocument, 'fileName' | 'mime'>) {
  return fileName.toLowerCase().endsWith(`.${mime}`) ? fileName : `${fileName}.${mime}`;
}
