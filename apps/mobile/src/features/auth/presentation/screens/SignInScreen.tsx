import { useState } from 'react';
import { Button, goBack, Notice, Text } from '@/components';
import { serverInfo, useSessionStatus } from '@/infrastructure/store';
import { t } from '../../strings';
import { AuthPage } from '../components/AuthPage';
import { LinkForm } from '../components/LinkForm';
import { PasswordForm } from '../components/PasswordForm';

export function SignInScreen() {
  const [byLink, setByLink] = useState(false);
  const server = serverInfo.useValue();
  const expired = useSessionStatus() === 'expired';
  return (
    <AuthPage>
      {server?.demo && <Notice message={t('demo')} />}
      {expired && (
        <Notice tone="warning" message={t('expired')}>
          <Button variant="ghost" compact label={t('readSaved')} onPress={() => goBack()} />
        </Notice>
      )}
      {byLink ? <LinkForm /> : <PasswordForm />}
      <Button
        variant="ghost"
        label={t(byLink ? 'usePassword' : 'useLink')}
        onPress={() => setByLink(!byLink)}
      />
      {!byLink && !expired && (
        <Text variant="meta" align="center">
          {t(server?.mail ? 'newHereWithMail' : 'newHere')}
        </Text>
      )}
    </AuthPage>
  );
}
