import { PDFDocument } from '@cantoo/pdf-lib';
import type { PdfBlock, PdfDocument, PdfFonts, RenderedPdf } from './document';
import { Flow, MARGIN } from './flow';
import { drawFacts, drawTable, openingHeight } from './table';
import { COLORS, lineHeight, Typesetter, type TextStyle } from './typesetter';

const TITLE: TextStyle = { weight: 'bold', size: 19, color: COLORS.navy };
const SUBTITLE: TextStyle = { weight: 'regular', size: 11, color: COLORS.muted };
const HEADING: TextStyle = { weight: 'bold', size: 12, color: COLORS.navy };
const BODY: TextStyle = { weight: 'regular', size: 10, color: COLORS.text };
const SMALL: TextStyle = { weight: 'regular', size: 8, color: COLORS.muted };

const BLOCK_GAP = 8;
/** A heading is never left at the foot of a page without the start of its section. */
const SECTION_START = 40;
const SIGNING_ROOM = 40;
const SIGNATURE_GAP = 24;
const PAGE_NUMBER_ROOM = 90;

const MISSING_NOTE =
  'Characters that this document’s font cannot print are shown by their Unicode number, in square brackets.';

function drawSignatures(flow: Flow, labels: string[]) {
  const step = (flow.width + SIGNATURE_GAP) / Math.max(labels.length, 2);
  const wrapped = labels.map((label) => flow.type.wrap(label, SMALL, step - SIGNATURE_GAP));
  const lineCount = Math.max(0, ...wrapped.map((lines) => lines.length));
  flow.makeRoom(SIGNING_ROOM + lineCount * lineHeight(SMALL));
  flow.skip(SIGNING_ROOM);
  labels.forEach((_, index) => {
    flow.rule(COLORS.text, 0.6, index * step, (index + 1) * step - SIGNATURE_GAP);
  });
  flow.skip(2);
  for (let line = 0; line < lineCount; line++) {
    wrapped.forEach((lines, index) => flow.print(lines[line] ?? '', SMALL, index * step));
    flow.skip(lineHeight(SMALL));
  }
}

function drawBlock(flow: Flow, block: PdfBlock, next?: PdfBlock) {
  switch (block.kind) {
    case 'heading':
      flow.skip(BLOCK_GAP);
      flow.makeRoom(
        lineHeight(HEADING) +
          BLOCK_GAP +
          (next?.kind === 'table' ? openingHeight(next) : SECTION_START),
      );
      flow.write(block.text, HEADING);
      return flow.skip(BLOCK_GAP / 2);
    case 'pageBreak':
      return flow.newPage();
    case 'paragraph':
      flow.write(block.text, block.small ? SMALL : BODY);
      break;
    case 'facts':
      drawFacts(flow, block.facts);
      break;
    case 'table':
      drawTable(flow, block);
      break;
    case 'signatures':
      drawSignatures(flow, block.labels);
  }
  flow.skip(BLOCK_GAP);
}

function drawFooters(pdf: PDFDocument, flow: Flow, footer: string) {
  const lines = flow.type.wrap(footer, SMALL, flow.width - PAGE_NUMBER_ROOM).slice(0, 3);
  pdf.getPages().forEach((page, index, pages) => {
    flow.page = page;
    flow.y = MARGIN - 4;
    flow.print(`Page ${index + 1} of ${pages.length}`, SMALL, flow.width, 'right');
    for (const line of lines) {
      flow.print(line, SMALL);
      flow.skip(lineHeight(SMALL));
    }
  });
}

export async function renderPdf(document: PdfDocument, fonts: PdfFonts): Promise<RenderedPdf> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(document.title);
  pdf.setLanguage('en-US');
  const type = await Typesetter.embed(pdf, fonts);
  const flow = new Flow(pdf, type, document.landscape ?? false);

  flow.write(document.title, TITLE);
  if (document.subtitle) flow.write(document.subtitle, SUBTITLE);
  flow.skip(BLOCK_GAP);
  flow.rule(COLORS.navy, 1.5);
  flow.skip(BLOCK_GAP);
  document.blocks.forEach((block, index, blocks) => drawBlock(flow, block, blocks[index + 1]));
  if (type.missingCharacters.size > 0) flow.write(MISSING_NOTE, SMALL);
  drawFooters(pdf, flow, document.footer ?? '');

  return { bytes: await pdf.save(), missingCharacters: [...type.missingCharacters] };
}
