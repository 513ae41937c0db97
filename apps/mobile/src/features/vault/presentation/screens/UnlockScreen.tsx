import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { goBack, Screen } from '@/components';
import { t } from '../../strings';
import { VaultGate } from '../components/VaultGate';
import { useVaultStatus } from '../hooks/useVaultStatus';

export function UnlockScreen() {
  const isOpen = useVaultStatus() === 'open';
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && isFocused) goBack();
  }, [isOpen, isFocused]);
  return (
    <Screen title={t('unlock.title')}>
      <VaultGate />
    </Screen>
  );
}
