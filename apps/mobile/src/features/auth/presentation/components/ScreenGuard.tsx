import { Redirect, router, useFocusEffect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { EmptyState, goBack, Loading, open } from '@/components';
import { signOut, useIsReadOnly, useProfile, useSessionStatus } from '@/infrastructure/store';
import { t } from '../../strings';
import { AuthPage } from './AuthPage';

const SIGN_IN_ROUTES = ['(auth)/sign-in', '(auth)/verify'];
const PASSPHRASE_ROUTE = '(auth)/passphrase';

const resume = () => goBack();

function startOver() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/sign-in');
}

function OnFocus({ run }: { run: () => void }) {
  useFocusEffect(run);
  return null;
}

function FirstSync() {
  return (
    <AuthPage>
      {useIsReadOnly() ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('unreachable')}
          help={t('unreachableHelp')}
          action={{ label: t('signOut'), onPress: signOut }}
        />
      ) : (
        <Loading label={t('loading')} />
      )}
    </AuthPage>
  );
}

function ScreenGuard({ name, children }: { name: string; children: ReactNode }) {
  const status = useSessionStatus();
  const profile = useProfile();
  if (SIGN_IN_ROUTES.includes(name))
    return status === 'signedIn' ? <OnFocus run={resume} /> : children;
  if (status === 'signedOut') return <OnFocus run={startOver} />;
  if (!profile) return <FirstSync />;
  const needsPassphrase = profile.wrappedVaultKey === null;
  if (name === PASSPHRASE_ROUTE) return needsPassphrase ? children : <OnFocus run={resume} />;
  return needsPassphrase && name !== 'delete-account' ? <Redirect href="/passphrase" /> : children;
}

/** Wraps every screen, so that a new route is private without being listed anywhere. */
export const guardScreen = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}) => <ScreenGuard name={route.name}>{children}</ScreenGuard>;

/** Sign-in opens over the current screen, so a form keeps what was typed. */
export function useReturnToSignIn() {
  const expired = useSessionStatus() === 'expired';
  useEffect(() => {
    if (expired) open('/sign-in');
  }, [expired]);
}
