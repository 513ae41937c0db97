import { signInCodeSchema } from '@entitybook/core/auth';
import { useState } from 'react';
import { Button, Form, Notice, TextField, useZodForm } from '@/components';
import { serverInfo } from '@/infrastructure/store';
import { connectTo, requestLink, signInWithLinkOrCode } from '../../data/sign-in';
import { t } from '../../strings';
import { AddressFields, addressSchema, knownAddress } from './AddressFields';

function CodeForm({ email }: { email: string }) {
  const form = useZodForm(signInCodeSchema, { email });
  const mail = serverInfo.useValue()?.mail;
  return (
    <Form form={form} submitLabel={t('continue')} onSubmit={signInWithLinkOrCode}>
      <Notice message={mail ? t('linkSent', { email }) : t('linkPrinted')} />
      <TextField
        name="code"
        kind="digits"
        label={t('code')}
        autoComplete="one-time-code"
        autoFocus
        submits
      />
    </Form>
  );
}

export function LinkForm() {
  const form = useZodForm(addressSchema, knownAddress());
  const [sentTo, setSentTo] = useState<string | null>(null);
  const send = async ({ server, email }: { server?: string; email: string }) => {
    await connectTo(server);
    await requestLink(email);
    setSentTo(email);
  };
  return sentTo ? (
    <>
      <CodeForm email={sentTo} />
      <Button variant="ghost" compact label={t('sendAgain')} onPress={() => setSentTo(null)} />
    </>
  ) : (
    <Form form={form} submitLabel={t('sendLink')} onSubmit={send}>
      <AddressFields />
    </Form>
  );
}
