import fontkit from '@cantoo/fontkit';
import { PDFHexString, rgb, type PDFDocument, type PDFFont, type RGB } from '@cantoo/pdf-lib';
import type { PdfFonts } from './document';

export const COLORS = {
  navy: rgb(0.11, 0.165, 0.306),
  text: rgb(0.13, 0.13, 0.13),
  muted: rgb(0.4, 0.4, 0.4),
  rule: rgb(0.85, 0.86, 0.88),
  tint: rgb(0.945, 0.953, 0.969),
};

export interface TextStyle {
  weight: keyof PdfFonts;
  size: number;
  color: RGB;
}

export const lineHeight = (style: TextStyle) => style.size * 1.4;

const INVISIBLE = /[\p{Cc}\p{Cf}\ufe00-\ufe0f]/u;

const isAscii = (text: string) => !/[^ -~]/.test(text);

const codeOf = (character: string) =>
  `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;

/** Measures and wraps text, and keeps track of the characters that the font lacks. */
export class Typesetter {
  readonly missingCharacters = new Set<string>();
  private readonly printable: Set<number>;
  private readonly widths = { regular: new Map<string, number>(), bold: new Map<string, number>() };

  private readonly glyphs = { regular: new Map<string, string>(), bold: new Map<string, string>() };

  private constructor(readonly fonts: Record<keyof PdfFonts, PDFFont>) {
    this.printable = new Set(fonts.regular.getCharacterSet());
  }

  static async embed(pdf: PDFDocument, files: PdfFonts) {
    pdf.registerFontkit(fontkit);
    // Without ligatures, text copied from the file is the text that went in.
    const options = { subset: true, features: { liga: false } };
    return new Typesetter({
      regular: await pdf.embedFont(files.regular, options),
      bold: await pdf.embedFont(files.bold, options),
    });
  }

  width(text: string, { weight, size }: TextStyle): number {
    const known = this.widths[weight];
    let width = 0;
    for (const character of text) {
      if (!known.has(character)) {
        known.set(character, this.fonts[weight].widthOfTextAtSize(character, 1));
      }
      width += known.get(character)!;
    }
    return width * size;
  }

  /** Shaping each cell would take most of a long table's time, and ASCII needs none. */
  encode(line: string, { weight }: TextStyle): PDFHexString {
    const font = this.fonts[weight];
    if (!isAscii(line)) return font.encodeText(line);
    const known = this.glyphs[weight];
    let codes = '';
    for (const character of line) {
      if (!known.has(character)) known.set(character, font.encodeText(character).asString());
      codes += known.get(character)!;
    }
    return PDFHexString.of(codes);
  }

  /** Breaks at line ends and spaces, and inside a word only when it is longer than a line. */
  wrap(text: string, style: TextStyle, maxWidth = Infinity): string[] {
    return text.split(/\r\n|[\r\n]/).flatMap((paragraph) => {
      const lines: string[] = [];
      let line = '';
      const fits = (candidate: string) => this.width(candidate, style) <= maxWidth + 0.01;
      for (const word of paragraph.split(/\s+/).map((typed) => this.inPrint(typed))) {
        const joined = line ? `${line} ${word}` : word;
        if (fits(joined)) {
          line = joined;
          continue;
        }
        if (line) lines.push(line);
        line = '';
        for (const character of word) {
          if (line && !fits(line + character)) {
            lines.push(line);
            line = '';
          }
          line += character;
        }
      }
      return [...lines, line];
    });
  }

  private inPrint(word: string): string {
    if (isAscii(word)) return word;
    const characters = Array.from(word.normalize('NFC'), (character) => {
      if (INVISIBLE.test(character)) return '';
      if (this.printable.has(character.codePointAt(0)!)) return character;
      this.missingCharacters.add(character);
      return codeOf(character);
    });
    return characters.join('');
  }
}
