import type { VaultDocument } from '@entitybook/core/vault';
import { isDamage } from '@/features/vault';
import { t } from '../strings';

export const ARCHIVE_TIMEOUT_MS = 120_000;

export interface JobProgress {
  label: string;
  fraction: number;
}

export interface Job {
  onProgress(progress: JobProgress): void;
  signal?: AbortSignal;
}

interface Watching {
  onProgress(progress: { fraction: number }): void;
  signal?: AbortSignal;
}

/** Works on one document at a time, to bound memory. Returns those that were damaged or missing. */
export async function eachDocument(
  documents: VaultDocument[],
  { onProgress, signal }: Job,
  work: (document: VaultDocument, watching: Watching) => Promise<void>,
) {
  const damaged: VaultDocument[] = [];
  for (const [index, document] of documents.entries()) {
    const label = t('document', { number: index + 1, total: documents.length });
    const report = ({ fraction }: { fraction: number }) =>
      onProgress({ label, fraction: (index + fraction) / documents.length });
    await work(document, { onProgress: report, signal }).catch((failure: unknown) => {
      if (!isDamage(failure)) throw failure;
      damaged.push(document);
    });
  }
  return damaged;
}
