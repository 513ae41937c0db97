import type { VaultDocument } from '@entitybook/core/vault';
import { useState } from 'react';
import { useUnmountSignal } from '@/features/vault';
import type { Job, JobProgress } from '../../data/job';

/** Follows an export or a restore. `leftOut` is null until one has finished. */
export function useJob() {
  const signal = useUnmountSignal();
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [leftOut, setLeftOut] = useState<VaultDocument[] | null>(null);
  async function start(work: (job: Job) => Promise<VaultDocument[]>) {
    setLeftOut(null);
    setLeftOut(
      await work({ onProgress: setProgress, signal: signal() }).finally(() => setProgress(null)),
    );
  }
  return { start, progress, leftOut };
}
