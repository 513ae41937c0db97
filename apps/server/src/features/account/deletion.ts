import type { Services } from '../../services';
import { endSessionsOf } from '../auth';
import { changeProfile } from '../profile';
import { deleteRetiredBlobs, retireUploadsOf } from '../vault';

/** From here on nothing can reach the account, and its address can sign up afresh. */
export const hideAccount = ({ write }: Services, ownerId: string) =>
  changeProfile(write, ownerId, async ({ db, owner, now }) => {
    await endSessionsOf(db, ownerId);
    await db.deleteFrom('sign_in_links').where('email', '=', owner.email).execute();
    return { deleted_at: now.toISOString(), email: ownerId, password_hash: null };
  });

/** Blobs go first: if that fails the profile stays, and the next run tries again. */
async function purge(services: Services, ownerId: string) {
  const { db, blobs } = services;
  await retireUploadsOf(db, ownerId);
  await deleteRetiredBlobs(services, ownerId);
  for await (const { key } of blobs.list(ownerId)) await blobs.delete(key);
  // Every other table follows by its foreign keys.
  await db.deleteFrom('profiles').where('id', '=', ownerId).execute();
}

export async function purgeDeletedAccounts(services: Services) {
  const deleted = services.db
    .selectFrom('profiles')
    .select('id')
    .where('deleted_at', 'is not', null);
  for (const { id } of await deleted.execute())
    await purge(services, id).catch(services.reportFailure);
}
