import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { Platform } from 'react-native';
import { Button, Notice, replaceWith, Text, useTask } from '@/components';
import { signInWithLinkOrCode } from '../../data/sign-in';
import { t } from '../../strings';
import { AuthPage } from '../components/AuthPage';

/** Waits for a tap, so that a mail scanner which opens the link does not use it up. */
export function VerifyLinkScreen() {
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const token = new URLSearchParams(fragment).get('token') ?? '';
  const { run, busy, error } = useTask();
  return (
    <AuthPage>
      <Text align="center">{t('verifyHelp')}</Text>
      {error && <Notice tone="danger" message={error} />}
      {token !== '' && (
        <Button
          label={t('continue')}
          busy={busy}
          onPress={() => run(() => signInWithLinkOrCode({ token }))}
        />
      )}
      {token !== '' && Platform.OS === 'web' && (
        <Button
          variant="secondary"
          label={t('openApp')}
          onPress={() => openURL(`entitybook://verify#${fragment}`)}
        />
      )}
      <Button variant="ghost" label={t('startAgain')} onPress={() => replaceWith('/sign-in')} />
    </AuthPage>
  );
}
