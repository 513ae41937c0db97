import { ApiError } from '@/infrastructure/api';
import { DecryptionError } from '@/infrastructure/crypto';
import { defineStrings } from '@/infrastructure/localization';

const t = defineStrings('vaultErrors', {
  wrongPassphrase: 'Passphrase incorrect',
  weakKey: 'The stored vault key is incomplete or too weakly protected, so it was not used.',
  brokenCrypto: 'This device failed an encryption self-check, so the vault stays locked.',
  locked: 'Unlock the vault first.',
  damagedFile:
    'This file failed its integrity check: the stored copy was damaged or swapped, so it was not opened. Upload the original again.',
  damagedText: 'This text failed its integrity check, so it cannot be shown.',
});

type Reason = Parameters<typeof t>[0];

export class VaultError extends Error {
  constructor(readonly reason: Reason) {
    super(t(reason));
  }
}

/** A `catch` handler that says what a failed decryption means in that place. */
export const explainedAs =
  (reason: Reason) =>
  (error: unknown): never => {
    throw error instanceof DecryptionError ? new VaultError(reason) : error;
  };

/** The stored bytes are changed or gone, so trying again will not help. */
export const isDamage = (failure: unknown) =>
  failure instanceof VaultError
    ? failure.reason === 'damagedFile' || failure.reason === 'damagedText'
    : failure instanceof ApiError && failure.code === 'blob_missing';
