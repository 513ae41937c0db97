import { createHash } from 'node:crypto';
import { profileSchema } from '@entitybook/core/account';
import { SEALED_RECORD_NAMES, vaultKeyInputSchema } from '@entitybook/core/vault';
import { Problem, type Api } from '../../infrastructure/http';
import type { Write } from '../../records';
import type { Services } from '../../services';
import { endSessionsOf, requireFreshSignIn } from '../auth';
import { changeProfile } from '../profile';
import { deleteRetiredBlobs, retireUploadsOf } from './uploads';

const givesProfile = { tags: ['Vault'], response: { 200: profileSchema } };

/** A device names the salt of the key it used, so that nothing is stored under a key that is gone. */
export function requireCurrentKey({ owner }: Write, keySalt: string | undefined) {
  if (keySalt === undefined || keySalt === owner.key_salt) return;
  const detail = 'The vault passphrase was changed on another device. Unlock it and try again.';
  throw new Problem(409, 'vault_changed', detail);
}

async function emptyVault(write: Write) {
  for (const type of [...SEALED_RECORD_NAMES, 'documents'] as const) {
    for (const { id } of await write.list(type)) await write.remove(type, id);
  }
  await retireUploadsOf(write.db, write.owner.id);
  write.afterCommit((stores) => deleteRetiredBlobs(stores, write.owner.id));
}

export function keyRoutes(api: Api, services: Services) {
  api.put(
    '/profile/vault-key',
    { schema: { ...givesProfile, operationId: 'setVaultKey', body: vaultKeyInputSchema } },
    ({ session, body }) =>
      changeProfile(services.write, session.ownerId, ({ owner }) => {
        const verifierHash = createHash('sha256').update(body.verifier).digest('base64url');
        if (owner.key_verifier_hash !== null && owner.key_verifier_hash !== verifierHash) {
          const detail = 'This account already has a vault. Unlock it with its passphrase.';
          throw new Problem(409, 'vault_exists', detail);
        }
        return {
          wrapped_vault_key: body.wrappedVaultKey,
          key_salt: body.keySalt,
          key_iterations: body.keyIterations,
          key_verifier_hash: verifierHash,
        };
      }),
  );

  api.delete(
    '/profile/vault-key',
    { schema: { ...givesProfile, operationId: 'resetVault' } },
    ({ session }) => {
      requireFreshSignIn(session);
      return changeProfile(services.write, session.ownerId, async (write) => {
        await emptyVault(write);
        // Other devices would go on sealing chats under the old key.
        await endSessionsOf(write.db, session.ownerId, { except: session.id });
        return {
          wrapped_vault_key: null,
          key_salt: null,
          key_iterations: null,
          key_verifier_hash: null,
        };
      });
    },
  );
}
