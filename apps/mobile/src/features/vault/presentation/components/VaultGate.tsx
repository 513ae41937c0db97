import { passphraseSchema } from '@entitybook/core/vault';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  FormPage,
  Button,
  Card,
  Column,
  Form,
  IconTile,
  Inline,
  Loading,
  open,
  SecretField,
  Text,
  useZodForm,
} from '@/components';
import { unlockVault } from '../../data/passphrase';
import { t } from '../../strings';
import { useVaultStatus } from '../hooks/useVaultStatus';
import { blamingField } from './passphrase-fields';

const unlockSchema = z.object({ passphrase: passphraseSchema });

function UnlockForm() {
  const form = useZodForm(unlockSchema, { passphrase: '' });
  return (
    <FormPage>
      <Card>
        <Inline gap="md">
          <IconTile name="lock-closed" tone="accent" size={48} />
          <Column grow>
            <Text tone="muted">{t('unlock.help')}</Text>
          </Column>
        </Inline>
        <Form
          form={form}
          submitLabel={t('unlock.submit')}
          onSubmit={({ passphrase }) => unlockVault(passphrase).catch(blamingField('passphrase'))}
        >
          <SecretField submits name="passphrase" label={t('unlock.passphrase')} />
        </Form>
      </Card>
      <Button variant="ghost" label={t('unlock.forgot')} onPress={() => open('/vault/reset')} />
    </FormPage>
  );
}

/** Shows its children while the vault is open, and until then a page that unlocks it. */
export function VaultGate({ children }: { children?: ReactNode }) {
  const status = useVaultStatus();
  if (status === 'open') return children;
  return status === 'locked' ? <UnlockForm /> : <Loading />;
}
