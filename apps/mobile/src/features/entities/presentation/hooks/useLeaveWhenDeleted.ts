import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { goBack, toast } from '@/components';
import { useSessionStatus } from '@/infrastructure/store';
import { t } from '../../strings';

/** Closes a record's page once the record is gone, be it from here or from another device. */
export function useLeaveWhenDeleted(name: string, exists: boolean, backTo?: string) {
  const isFocused = useIsFocused();
  // Signing out empties the store too.
  const isSignedOut = useSessionStatus() === 'signedOut';
  const leaves = isFocused && !exists && !isSignedOut;
  useEffect(() => {
    if (!leaves) return;
    toast(t('deleted', { name }));
    goBack(backTo);
  }, [leaves, name, backTo]);
}
