import type { Profile } from '@entitybook/core/account';
import type { Database, ProfileRow } from '../../infrastructure/database';
import type { Write, Writer } from '../../records';

export const toProfile = (row: ProfileRow): Profile => ({
  id: row.id,
  email: row.email,
  createdAt: row.created_at,
  plan: row.plan,
  hasPassword: row.password_hash !== null,
  aiConsentAt: row.ai_consent_at,
  aiConsentRevoked: row.ai_consent_revoked === 1,
  wrappedVaultKey: row.wrapped_vault_key,
  keySalt: row.key_salt,
  keyIterations: row.key_iterations,
});

export const readProfileRow = (db: Database, ownerId: string) =>
  db.selectFrom('profiles').selectAll().where('id', '=', ownerId).executeTakeFirstOrThrow();

/** Changes the profile as a write, so that the owner's other devices see it. */
export async function changeProfile(
  writer: Writer,
  ownerId: string,
  decide: (write: Write) => Partial<ProfileRow> | Promise<Partial<ProfileRow>>,
): Promise<Profile> {
  let changed!: ProfileRow;
  await writer(ownerId, async (write) => {
    const update = write.db.updateTable('profiles').set(await decide(write));
    changed = await update.where('id', '=', ownerId).returningAll().executeTakeFirstOrThrow();
  });
  return toProfile(changed);
}
