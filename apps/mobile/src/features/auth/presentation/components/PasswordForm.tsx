import { signInSchema } from '@entitybook/core/auth';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Form, Notice, SecretField, useZodForm } from '@/components';
import { connectTo, signInWithPassword } from '../../data/sign-in';
import { t } from '../../strings';
import { AddressFields, addressSchema, knownAddress } from './AddressFields';

const signInFields = addressSchema.extend({
  password: signInSchema.shape.password,
  repeated: z.string().optional(),
  newEmail: z.string().optional(),
});

const schema = signInFields.refine(
  ({ email, newEmail, password, repeated }) => email !== newEmail || password === repeated,
  { path: ['repeated'], error: t('passwordsDiffer') },
);

export function PasswordForm() {
  const form = useZodForm(schema, knownAddress());
  const [typedEmail, newEmail] = useWatch({ control: form.control, name: ['email', 'newEmail'] });
  const creating = String(typedEmail).trim().toLowerCase() === newEmail;
  const submit = async ({ server, email, password }: z.output<typeof schema>) => {
    await connectTo(server);
    if (!(await signInWithPassword({ email, password, createAccount: creating })))
      form.setValue('newEmail', email);
  };
  return (
    <Form form={form} submitLabel={t(creating ? 'createAccount' : 'signIn')} onSubmit={submit}>
      <AddressFields />
      <SecretField name="password" label={t('password')} submits />
      {creating && <Notice message={t('newAccount')} />}
      {creating && (
        <SecretField name="repeated" label={t('repeatPassword')} isNew autoFocus submits />
      )}
    </Form>
  );
}
