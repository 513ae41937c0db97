import { MIN_PASSWORD_LENGTH, setPasswordSchema } from '@entitybook/core/auth';
import type { z } from 'zod';
import { FormScreen, SecretField, toast, useZodForm } from '@/components';
import { api } from '@/infrastructure/api';
import { setProfile, useProfile } from '@/infrastructure/store';
import { t } from '../../strings';

async function savePassword(body: z.output<typeof setPasswordSchema>) {
  setProfile((await api.setPassword({ body })).data);
  toast(t('password.saved'));
}

export function PasswordScreen() {
  const form = useZodForm(setPasswordSchema, {});
  const hasPassword = useProfile()?.hasPassword;
  return (
    <FormScreen form={form} title={t('password.title')} backTo="/settings" onSubmit={savePassword}>
      {hasPassword && (
        <SecretField
          name="currentPassword"
          label={t('password.current')}
          help={t('password.currentHelp')}
        />
      )}
      <SecretField
        name="password"
        label={t('password.next')}
        help={t('password.nextHelp', { count: MIN_PASSWORD_LENGTH })}
        isNew
        submits
      />
    </FormScreen>
  );
}
