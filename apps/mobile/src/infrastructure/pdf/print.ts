import './text-decoder';
import { renderPdf, type PdfDocument } from '@entitybook/core/pdf';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { readAsset } from './read-asset';

export async function printDocument(document: PdfDocument) {
  const [regular, bold] = await Promise.all([
    readAsset(NotoSans_400Regular),
    readAsset(NotoSans_600SemiBold),
  ]);
  return renderPdf(document, { regular, bold });
}
