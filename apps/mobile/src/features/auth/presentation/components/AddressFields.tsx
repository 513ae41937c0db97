import { magicLinkSchema } from '@entitybook/core/auth';
import { z } from 'zod';
import { TextField } from '@/components';
import { asksForServerAddress, chosenServerAddress, isSafeAddress } from '@/infrastructure/config';
import { storedProfile } from '@/infrastructure/store';
import { t } from '../../strings';

const serverField = z
  .url({ protocol: /^https?$/, error: t('badServer') })
  .refine(isSafeAddress, t('badServer'));

export const addressSchema = magicLinkSchema.extend({
  server: asksForServerAddress ? serverField : z.string().optional(),
});

export const knownAddress = () => ({
  email: storedProfile()?.email ?? '',
  server: chosenServerAddress.get(),
});

/** Which server, on a phone that has none built in, and which account. */
export const AddressFields = () => (
  <>
    {asksForServerAddress && (
      <TextField name="server" kind="url" label={t('server')} help={t('serverHelp')} />
    )}
    <TextField name="email" kind="email" label={t('email')} />
  </>
);
