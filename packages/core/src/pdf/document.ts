export interface PdfColumn {
  heading: string;
  /** Figures read best on the right, and are never wrapped. */
  align?: 'left' | 'right';
}

export interface PdfTable {
  kind: 'table';
  columns: PdfColumn[];
  rows: string[][];
  total?: string[];
}

export type PdfBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string; small?: boolean }
  | { kind: 'facts'; facts: { label: string; value: string }[] }
  | { kind: 'signatures'; labels: string[] }
  | { kind: 'pageBreak' }
  | PdfTable;

/** A document as plain data, so that it can be built and tested without the PDF library. */
export interface PdfDocument {
  title: string;
  subtitle?: string;
  /** On every page, beside the page number. */
  footer?: string;
  landscape?: boolean;
  blocks: PdfBlock[];
}

/** TrueType files. */
export interface PdfFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface RenderedPdf {
  bytes: Uint8Array;
  /** Characters that the font lacks. Each is printed as its code, and a closing note says so. */
  missingCharacters: string[];
}
