import { newPassphraseSchema, passphraseSchema } from '@entitybook/core/vault';
import type { z } from 'zod';
import { Button, FormScreen, open, SecretField, Text, toast, useZodForm } from '@/components';
import { changePassphrase } from '../../data/passphrase';
import { t } from '../../strings';
import { blamingField, NewPassphraseFields } from '../components/passphrase-fields';

const changeSchema = newPassphraseSchema.safeExtend({ current: passphraseSchema });

async function change({ current, passphrase }: z.output<typeof changeSchema>) {
  await changePassphrase(current, passphrase).catch(blamingField('current'));
  toast(t('passphrase.changed'));
}

export function ChangePassphraseScreen() {
  const form = useZodForm(changeSchema, { current: '', passphrase: '', repeated: '' });
  return (
    <FormScreen
      title={t('passphrase.changeTitle')}
      backTo="/settings"
      form={form}
      submitLabel={t('passphrase.change')}
      onSubmit={change}
    >
      <Text tone="muted">{t('passphrase.changeHelp')}</Text>
      <SecretField name="current" label={t('passphrase.current')} />
      <NewPassphraseFields />
      <Button variant="ghost" label={t('unlock.forgot')} onPress={() => open('/vault/reset')} />
    </FormScreen>
  );
}
