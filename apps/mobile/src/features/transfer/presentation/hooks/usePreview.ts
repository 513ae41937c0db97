import type { Progress } from '@entitybook/core/transfer';
import { useEffect, useState } from 'react';
import { messageOf } from '@/infrastructure/api';
import { nextFrame } from '../../data/load';

type Work<Preview> = (onProgress: Progress) => Promise<Preview>;

export interface PreviewState<Preview> {
  /** Stays on screen while a newer one is made. */
  preview?: Preview;
  error?: string;
  isCurrent: boolean;
  progress?: { done: number; total: number };
}

/** Runs `work` in stretches, and abandons it as soon as there is newer work. */
export function usePreview<Preview>(work: Work<Preview>): PreviewState<Preview> {
  const [result, setResult] = useState<{ work?: Work<Preview>; preview?: Preview; error?: string }>(
    {},
  );
  const [progress, setProgress] = useState<PreviewState<Preview>['progress']>();

  useEffect(() => {
    let isWanted = true;
    const finish = (outcome: { preview: Preview } | { error: string }) => {
      if (!isWanted) return;
      setResult({ work, ...outcome });
      setProgress(undefined);
    };
    work(async (done, total) => {
      if (done > 0) setProgress({ done, total });
      await nextFrame();
      if (!isWanted) throw new Error('Superseded');
    }).then(
      (preview) => finish({ preview }),
      (failure: unknown) => finish({ error: messageOf(failure) }),
    );
    return () => {
      isWanted = false;
    };
  }, [work]);

  return {
    preview: result.preview,
    error: result.error,
    isCurrent: result.work === work,
    progress,
  };
}
