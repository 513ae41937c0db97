import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSessionStatus } from '@/infrastructure/store';
import { confirm } from '../overlay/dialog';
import { t } from '../strings';

/** Asks before typed text is lost. The returned function runs a navigation that needs no asking. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const finished = useRef(false);
  const signedOut = useSessionStatus() === 'signedOut';
  usePreventRemove(hasUnsavedText && !signedOut, async ({ data }) => {
    const leaves =
      finished.current ||
      (await confirm({
        title: t('form.discardTitle'),
        message: t('form.discardHelp'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        destructive: true,
      }));
    if (leaves) navigation.dispatch(data.action);
  });
  return (navigate: () => void) => {
    finished.current = true;
    navigate();
  };
}
