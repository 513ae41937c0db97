import { cleanFileText, type CappedText } from '@entitybook/core/assistant';
import type { VaultDocument } from '@entitybook/core/vault';
import { useState } from 'react';
import { readDocument } from '@/features/vault';
import { usePdfReader } from '@/infrastructure/pdf-text';
import { requireConsent } from '../../data/ai';

const readDocx = async (bytes: Uint8Array) =>
  (await import('@entitybook/core/assistant/docx')).readDocxText(bytes);

/** Downloads, decrypts and reads one document, once for the screen. Render `host`. */
export function useDocumentText() {
  const pdf = usePdfReader();
  const [extracted, setExtracted] = useState<CappedText>();

  async function read(document: VaultDocument) {
    if (extracted) return extracted;
    requireConsent();
    const bytes = await readDocument(document);
    const text = cleanFileText(await (document.mime === 'pdf' ? pdf.read(bytes) : readDocx(bytes)));
    setExtracted(text);
    return text;
  }

  return { read, extracted, host: pdf.host };
}
