import type { ChangeResult } from '@entitybook/core/records';
import type { BlobStore } from '../infrastructure/blobs';
import type { Database } from '../infrastructure/database';
import { Problem } from '../infrastructure/http';
import { commit } from './commit';
import type { WriteRules } from './rules';
import { RowStorage } from './storage';
import { Workspace } from './workspace';
import { Write } from './write';

/** Runs `work` as one transaction under the owner's lock, then checks and stores what it staged. */
export type Writer = (
  ownerId: string,
  work: (write: Write) => Promise<unknown>,
) => Promise<ChangeResult>;

interface Dependencies {
  db: Database;
  blobs: BlobStore;
  now(): Date;
  features: readonly WriteRules[];
  reportFailure(error: unknown): void;
}

/** Raising the revision is the only lock: one owner's writes run one after another. */
async function lockOwner(transaction: Database, ownerId: string) {
  const owner = await transaction
    .updateTable('profiles')
    .set((profile) => ({ revision: profile('revision', '+', 1) }))
    .where('id', '=', ownerId)
    .where('deleted_at', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!owner) throw new Problem(401, 'unauthorized', 'This account has been deleted.');
  return owner;
}

export const createWriter =
  ({ db, blobs, now, features, reportFailure }: Dependencies): Writer =>
  async (ownerId, work) => {
    const { result, tasks } = await db.transaction().execute(async (transaction) => {
      const owner = await lockOwner(transaction, ownerId);
      const workspace = new Workspace(new RowStorage(transaction, ownerId));
      const write = new Write(transaction, owner, now(), workspace, features);
      await work(write);
      return { result: await commit(write), tasks: write.committed };
    });
    for (const task of tasks) await task({ db, blobs }).catch(reportFailure);
    return result;
  };
