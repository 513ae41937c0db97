import type { VaultDocument } from '@entitybook/core/vault';
import { useState } from 'react';
import { open, useTask } from '@/components';
import { viewDocument, type Progress } from '../../data/documents';
import { useUnmountSignal } from './useUnmountSignal';
import { useVaultStatus } from './useVaultStatus';

/** Opens one document at a time in the system viewer, and says how far it has got. */
export function useDocumentViewer() {
  const status = useVaultStatus();
  const signal = useUnmountSignal();
  const { run, busy, error } = useTask();
  const [latest, setLatest] = useState<{ id: string; progress: Progress } | null>(null);

  const view = (document: VaultDocument) => {
    if (status !== 'open') return open('/vault/unlock');
    void run(() => {
      const onProgress = (progress: Progress) => setLatest({ id: document.id, progress });
      onProgress({ step: 'downloading', fraction: 0 });
      return viewDocument(document, { onProgress, signal: signal() });
    });
  };
  const stateOf = ({ id }: VaultDocument) =>
    latest?.id === id ? { progress: busy ? latest.progress : null, error } : {};
  return { view, stateOf };
}

export type DocumentViewer = ReturnType<typeof useDocumentViewer>;
