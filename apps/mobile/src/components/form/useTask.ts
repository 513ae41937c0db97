import { useRef, useState } from 'react';
import { messageOf } from '@/infrastructure/api';

/** Runs something slow once at a time, so that a double tap does it once, and keeps its error. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const run = async (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    await work().catch((failure: unknown) => setError(messageOf(failure)));
    running.current = false;
    setBusy(false);
  };
  return { run, busy, error };
}
