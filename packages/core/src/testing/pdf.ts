import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extractText } from 'unpdf';

const fontFile = (name) =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`,
    ),
  );

/** The files that the app embeds. */
export const pdfFonts = { regular: fontFile('400Regular'), bold: fontFile('600SemiBold') };

/** Each page's text, as an independent reader finds it. */
export async function pdfPages(bytes) {
  const { text } = await extractText(bytes.slice());
  return text.map((page) => page.replace(/\s+/g, ' '));
}
