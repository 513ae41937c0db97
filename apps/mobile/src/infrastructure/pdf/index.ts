import type { PdfDocument, RenderedPdf } from '@entitybook/core/pdf';

/** Loads the PDF library and its fonts on first use. */
export async function makePdf(document: PdfDocument): Promise<RenderedPdf> {
  const { printDocument } = await import('./print');
  return printDocument(document);
}
