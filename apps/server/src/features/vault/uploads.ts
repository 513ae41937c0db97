// A blob is always named by a document or by a row of `uploads`, from before its first byte is
// written until after it is deleted. So a crash strands nothing, and no blob is ever deleted merely
// because the database does not know it.
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { TAG_BYTES } from '@entitybook/core/vault';
import { BlobSizeError } from '../../infrastructure/blobs';
import type { Database } from '../../infrastructure/database';
import { notFound, Problem } from '../../infrastructure/http';
import type { Write } from '../../records';
import type { Services } from '../../services';

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;
/** The `created_at` of a blob that only waits to be deleted. */
const RETIRED = new Date(0).toISOString();

type Dependencies = Pick<Services, 'db' | 'blobs' | 'now'>;

const newPath = (ownerId: string) => `${ownerId}/${randomUUID()}`;

const updateUpload = (db: Database, ownerId: string, id: string) =>
  db.updateTable('uploads').where('owner_id', '=', ownerId).where('id', '=', id);

/** Notes a blob under an id that no client knows, so that none can make a document of it. */
async function noteBlob(db: Database, ownerId: string, path: string, at: string) {
  const row = { owner_id: ownerId, id: randomUUID(), storage_path: path, size_bytes: 0 };
  await db
    .insertInto('uploads')
    .values({ ...row, created_at: at })
    .execute();
  return row.id;
}

/** Deletes retired blobs: one owner's, or everyone's. */
export async function deleteRetiredBlobs(
  { db, blobs }: Pick<Services, 'db' | 'blobs'>,
  ownerId?: string,
) {
  const retired = await db
    .selectFrom('uploads')
    .select(['owner_id', 'id', 'storage_path'])
    .where('created_at', '=', RETIRED)
    .$if(ownerId !== undefined, (query) => query.where('owner_id', '=', ownerId!))
    .execute();
  for (const { owner_id, id, storage_path } of retired) {
    await blobs.delete(storage_path);
    await db
      .deleteFrom('uploads')
      .where('owner_id', '=', owner_id)
      .where('id', '=', id)
      .where('storage_path', '=', storage_path)
      .execute();
  }
}

export const retireBlob = (db: Database, ownerId: string, path: string) =>
  noteBlob(db, ownerId, path, RETIRED);

const retire = (db: Database) =>
  db.updateTable('uploads').set({ created_at: RETIRED, stored_at: null });

export const retireUploadsOf = (db: Database, ownerId: string) =>
  retire(db).where('owner_id', '=', ownerId).execute();

export async function sweepUploads(services: Dependencies) {
  const cutoff = new Date(services.now().getTime() - ABANDONED_AFTER_MS).toISOString();
  await retire(services.db).where('created_at', '<', cutoff).execute();
  await deleteRetiredBlobs(services);
}

/** Starts an upload, in place of any earlier try for the same document. */
export function reserveUpload(
  { db, now }: Dependencies,
  ownerId: string,
  { id, sizeBytes }: { id: string; sizeBytes: number },
) {
  return db.transaction().execute(async (transaction) => {
    await updateUpload(transaction, ownerId, id)
      .set({ id: randomUUID(), created_at: RETIRED, stored_at: null })
      .execute();
    await transaction
      .insertInto('uploads')
      .values({
        owner_id: ownerId,
        id,
        storage_path: newPath(ownerId),
        size_bytes: sizeBytes,
        created_at: now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

const wrongSize = (size: number) =>
  new Problem(400, 'wrong_size', `This upload must be exactly ${size} bytes once encrypted.`);

/**
 * Streams the bytes to a path of their own, and only then points the upload at it. A slow or
 * repeated request therefore never writes over a blob that a document has taken meanwhile.
 */
export async function receiveUpload(
  services: Dependencies,
  ownerId: string,
  { id, body }: { id: string; body: Readable },
) {
  const { db, blobs, now } = services;
  const upload = await db
    .selectFrom('uploads')
    .select(['storage_path', 'size_bytes'])
    .where('owner_id', '=', ownerId)
    .where('id', '=', id)
    .where('created_at', '!=', RETIRED)
    .executeTakeFirst();
  if (!upload) throw notFound('upload');

  const size = upload.size_bytes + TAG_BYTES;
  const path = newPath(ownerId);
  const noteId = await noteBlob(db, ownerId, path, now().toISOString());
  try {
    await blobs.put(path, body, size);
    await db.transaction().execute(async (transaction) => {
      const { numUpdatedRows } = await updateUpload(transaction, ownerId, id)
        .where('storage_path', '=', upload.storage_path)
        .where('created_at', '!=', RETIRED)
        .set({ storage_path: path, stored_at: now().toISOString() })
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw notFound('upload');
      await updateUpload(transaction, ownerId, noteId)
        .set({ storage_path: upload.storage_path })
        .execute();
    });
  } catch (error) {
    // A purge may have taken the note while the bytes were arriving.
    if (error instanceof Problem) await blobs.delete(path);
    throw error instanceof BlobSizeError || body.errored ? wrongSize(size) : error;
  } finally {
    await updateUpload(db, ownerId, noteId).set({ created_at: RETIRED }).execute();
    await deleteRetiredBlobs(services, ownerId);
  }
}

/** Takes a finished upload for the document that `write` is about to store. Returns its path. */
export async function claimUpload(
  { db, owner }: Write,
  { id, fileName, sizeBytes }: { id: string; fileName: string; sizeBytes: number },
) {
  const upload = await db
    .deleteFrom('uploads')
    .where('owner_id', '=', owner.id)
    .where('id', '=', id)
    .where('size_bytes', '=', sizeBytes)
    .where('stored_at', 'is not', null)
    .returning('storage_path')
    .executeTakeFirst();
  if (upload) return upload.storage_path;
  throw new Problem(422, 'upload_missing', `${fileName} has not been uploaded in full. Try again.`);
}
