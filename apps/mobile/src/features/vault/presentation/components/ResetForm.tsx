import type { Profile } from '@entitybook/core/account';
import { signInCodeSchema, signInSchema } from '@entitybook/core/auth';
import type { z } from 'zod';
import {
  Button,
  confirm,
  Form,
  Notice,
  SecretField,
  TextField,
  toast,
  useTask,
  useZodForm,
} from '@/components';
import { serverInfo } from '@/infrastructure/store';
import { confirmIdentity, requestCode, type Proof } from '../../data/confirm-identity';
import { resetVault } from '../../data/passphrase';
import { t } from '../../strings';

const passwordProof: z.ZodType<Proof> = signInSchema.pick({ password: true });
const codeProof: z.ZodType<Proof> = signInCodeSchema.pick({ code: true });

function CodeFields({ email }: { email: string }) {
  const { run, busy, error } = useTask();
  const sent = serverInfo.useValue()?.mail ? t('reset.codeSent') : t('reset.codePrinted');
  return (
    <>
      <Button
        online
        variant="secondary"
        label={t('reset.sendCode')}
        busy={busy}
        onPress={() => run(() => requestCode(email).then(() => toast(sent)))}
      />
      {error && <Notice tone="danger" message={error} />}
      <TextField
        submits
        name="code"
        kind="digits"
        autoComplete="one-time-code"
        label={t('reset.code')}
        help={t('reset.codeHelp', { email })}
      />
    </>
  );
}

export function ResetForm({ profile: { email, hasPassword } }: { profile: Profile }) {
  const form = useZodForm(hasPassword ? passwordProof : codeProof, {});
  async function reset(proof: Proof) {
    const question = {
      title: t('reset.confirmTitle'),
      message: t('reset.confirmHelp'),
      confirmLabel: t('reset.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await confirmIdentity(email, proof);
    await resetVault();
  }
  return (
    <Form online form={form} submitLabel={t('reset.submit')} onSubmit={reset}>
      {hasPassword ? (
        <SecretField
          submits
          name="password"
          label={t('reset.password')}
          help={t('reset.passwordHelp')}
        />
      ) : (
        <CodeFields email={email} />
      )}
    </Form>
  );
}
