import { useEffect, useRef } from 'react';

/** Gives a signal that fires when the screen is left, to end a transfer that nobody waits for. */
export function useUnmountSignal() {
  const controller = useRef<AbortController>(null);
  useEffect(() => {
    const mounted = (controller.current = new AbortController());
    return () => mounted.abort();
  }, []);
  return () => controller.current?.signal;
}
