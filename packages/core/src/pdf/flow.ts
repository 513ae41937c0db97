import {
  beginText,
  endText,
  moveText,
  PageSizes,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFDocument,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';
import { COLORS, lineHeight, type TextStyle, type Typesetter } from './typesetter';

export const MARGIN = 54;
const FOOTER_HEIGHT = 10;

/** A pen that moves down US Letter pages, and starts a new one when the next thing does not fit. */
export class Flow {
  readonly width: number;
  /** The height that content may fill on one page. */
  readonly height: number;
  page!: PDFPage;
  y = 0;
  private readonly size: [number, number];

  constructor(
    private readonly pdf: PDFDocument,
    readonly type: Typesetter,
    landscape: boolean,
  ) {
    const [short, long] = PageSizes.Letter;
    this.size = landscape ? [long, short] : [short, long];
    this.width = this.size[0] - 2 * MARGIN;
    this.height = this.size[1] - 2 * MARGIN - FOOTER_HEIGHT;
    this.newPage();
  }

  get roomLeft() {
    return this.y - MARGIN - FOOTER_HEIGHT;
  }

  newPage() {
    this.page = this.pdf.addPage(this.size);
    this.page.setFont(this.type.fonts.regular);
    this.y = this.size[1] - MARGIN;
  }

  makeRoom(height: number) {
    if (height > this.roomLeft) this.newPage();
  }

  skip(height: number) {
    this.y -= height;
  }

  /** One line of wrapped text, hanging from the pen. `x` counts from the left margin. */
  print(line: string, style: TextStyle, x = 0, align: 'left' | 'right' = 'left') {
    if (!line) return;
    // Setting a font adds an entry to the page, so it is done only when the font changes.
    const font = this.type.fonts[style.weight];
    if (this.page.getFont()[0] !== font) this.page.setFont(font);
    const left = MARGIN + x - (align === 'right' ? this.type.width(line, style) : 0);
    this.page.pushOperators(
      beginText(),
      setFillingColor(style.color),
      setFontAndSize(this.page.getFont()[1], style.size),
      moveText(left, this.y - style.size * 1.05),
      showText(this.type.encode(line, style)),
      endText(),
    );
  }

  write(text: string, style: TextStyle) {
    for (const line of this.type.wrap(text, style, this.width)) {
      this.makeRoom(lineHeight(style));
      this.print(line, style);
      this.skip(lineHeight(style));
    }
  }

  rule(color: RGB = COLORS.rule, thickness = 0.5, from = 0, to = this.width) {
    const [start, end] = [from, to].map((x) => ({ x: MARGIN + x, y: this.y }));
    this.page.drawLine({ start: start!, end: end!, color, thickness });
  }

  shade(height: number) {
    const { width, y } = this;
    this.page.drawRectangle({ x: MARGIN, y: y - height, width, height, color: COLORS.tint });
  }
}
