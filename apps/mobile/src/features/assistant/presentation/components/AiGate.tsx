import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState, goBack, Notice, open, Page, Screen } from '@/components';
import { useVaultStatus, VaultGate } from '@/features/vault';
import { useProfile } from '@/infrastructure/store';
import { t } from '../../strings';
import { useAiAccess } from '../hooks/useAiAccess';
import { ConsentDialog } from './ConsentDialog';

const toSettings = () => ({ label: t('off.settings'), onPress: () => open('/settings') });

interface UnavailableProps {
  isSetUp: boolean;
}

export const AiUnavailable = ({ isSetUp }: UnavailableProps) =>
  isSetUp ? (
    <EmptyState icon="sparkles" title={t('off.title')} help={t('off.help')} action={toSettings()} />
  ) : (
    <EmptyState icon="sparkles" title={t('notSetUp.title')} help={t('notSetUp.help')} />
  );

/** The same in a few lines, beside saved conversations, which stay readable. */
export const AiUnavailableNotice = ({ isSetUp }: UnavailableProps) =>
  isSetUp ? (
    <Notice title={t('off.title')} message={t('off.help')}>
      <Button compact variant="ghost" {...toSettings()} />
    </Notice>
  ) : (
    <Notice title={t('notSetUp.title')} message={t('notSetUp.help')} />
  );

interface AiGateProps {
  title: string;
  backTo: string;
  /** For what is already saved, which needs no consent to be read. */
  isOpen?: boolean;
  /** A whole screen. */
  children: ReactNode;
}

/** Shows a screen that starts AI work only once consent is given and the vault is open. */
export function AiGate({ title, backTo, isOpen, children }: AiGateProps) {
  const access = useAiAccess();
  const vault = useVaultStatus();
  const isFocused = useIsFocused();
  const mustAsk = useProfile() !== null && access === 'unasked' && isFocused;

  if (isOpen || (access === 'allowed' && vault === 'open')) return children;
  return (
    <Screen title={title} backTo={backTo}>
      {mustAsk && <ConsentDialog close={(agreed) => agreed || goBack(backTo)} />}
      {access === 'allowed' && <VaultGate />}
      {(access === 'revoked' || access === 'notSetUp') && (
        <Page>
          <AiUnavailable isSetUp={access === 'revoked'} />
        </Page>
      )}
    </Screen>
  );
}
