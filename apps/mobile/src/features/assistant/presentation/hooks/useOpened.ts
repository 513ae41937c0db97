import { useEffect, useState } from 'react';
import { messageOf } from '@/infrastructure/api';

interface Opened<Sealed, Plain> {
  /** What `value` was opened from. It lags behind while the next one is being opened. */
  from?: Sealed;
  value?: Plain;
  error?: string;
}

/** Unseals rows for as long as a component shows them, so that no plain text outlives its screen. */
export function useOpened<Sealed, Plain>(
  sealed: Sealed | undefined,
  unseal: (sealed: Sealed) => Promise<Plain>,
) {
  const [opened, setOpened] = useState<Opened<Sealed, Plain>>({});
  useEffect(() => {
    if (sealed === undefined) return;
    let isCurrent = true;
    unseal(sealed).then(
      (value) => isCurrent && setOpened({ from: sealed, value }),
      (failure: unknown) => isCurrent && setOpened({ from: sealed, error: messageOf(failure) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sealed, unseal]);
  return opened;
}
