import { useEffect } from 'react';
import { AppState } from 'react-native';
import { open } from '@/components';
import { notifier } from '@/infrastructure/notifications';
import { onSignOut, usePortfolio, useSessionStatus } from '@/infrastructure/store';
import { rebuildReminders } from '../../data/reminders';

/** Keeps reminders in step with the records, and opens a tapped one. Call it beside the root stack. */
export function useReminders() {
  const portfolio = usePortfolio();
  const hasAccount = useSessionStatus() !== 'signedOut';

  useEffect(() => onSignOut(notifier.clear), []);

  useEffect(() => {
    if (!hasAccount) return;
    void rebuildReminders();
    // The day, the time zone or the permission may have changed while the app was away.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void rebuildReminders();
    });
    return () => returns.remove();
  }, [hasAccount, portfolio]);

  useEffect(() => (hasAccount ? notifier.onTap(open) : undefined), [hasAccount]);
}
