import { SHORTEST_PASSPHRASE } from '@entitybook/core/vault';
import { Notice, SecretField } from '@/components';
import { ApiError } from '@/infrastructure/api';
import { VaultError } from '../../domain/errors';
import { t } from '../../strings';

/** A `catch` handler that puts "Passphrase incorrect" beside the form's field. */
export const blamingField =
  (name: string) =>
  (failure: unknown): never => {
    if (!(failure instanceof VaultError) || failure.reason !== 'wrongPassphrase') throw failure;
    throw new ApiError(failure.message, 422, { errors: { [name]: failure.message } });
  };

export const NewPassphraseFields = () => (
  <>
    <SecretField
      isNew
      name="passphrase"
      label={t('passphrase.new')}
      help={t('passphrase.help', { count: SHORTEST_PASSPHRASE })}
    />
    <SecretField isNew submits name="repeated" label={t('passphrase.repeated')} />
    <Notice tone="warning" title={t('passphrase.warningTitle')} message={t('passphrase.warning')} />
  </>
);
