import { newPassphraseSchema } from '@entitybook/core/vault';
import { FormPage, Button, Card, Form, Screen, Text, useZodForm } from '@/components';
import { signOut } from '@/infrastructure/store';
import { createVault } from '../../data/passphrase';
import { t } from '../../strings';
import { NewPassphraseFields } from '../components/passphrase-fields';

export function SetPassphraseScreen() {
  const form = useZodForm(newPassphraseSchema, { passphrase: '', repeated: '' });
  return (
    <Screen large title={t('passphrase.title')}>
      <FormPage>
        <Text tone="muted">{t('passphrase.intro')}</Text>
        <Card>
          <Form
            online
            form={form}
            submitLabel={t('passphrase.submit')}
            onSubmit={({ passphrase }) => createVault(passphrase)}
          >
            <NewPassphraseFields />
          </Form>
        </Card>
        <Button variant="ghost" label={t('passphrase.signOut')} onPress={signOut} />
      </FormPage>
    </Screen>
  );
}
