import { useEffect } from 'react';
import { useProfile } from '@/infrastructure/store';
import { fits, recallKey, useHeldKey } from '../../data/held-key';

export function useVaultStatus() {
  const profile = useProfile();
  const { held, recalledFor } = useHeldKey();
  const toRecall = profile && profile.id !== recalledFor ? profile.id : null;
  useEffect(() => {
    if (toRecall) void recallKey(toRecall);
  }, [toRecall]);

  if (!profile || toRecall) return 'loading';
  if (fits(held, profile)) return 'open';
  return profile.wrappedVaultKey ? 'locked' : 'unset';
}
