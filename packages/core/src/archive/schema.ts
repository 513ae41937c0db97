import { z } from 'zod';
import { profileSchema } from '../account';
import { field } from '../common';
import {
  historyEntrySchema,
  RECORD_NAMES,
  recordTypes,
  type RecordName,
  type Row,
} from '../records';

export const ARCHIVE_FORMAT = 'entity-book-archive';
/** Raise it when an older release could not restore the archive without loss. */
export const ARCHIVE_VERSION = 1;
/** The most JSON that a restore takes. Documents travel apart from it. */
export const ARCHIVE_BYTES = 100 * 1024 * 1024;

export type ArchivedRecords = { [Name in RecordName]: Row<Name>[] };

// A list or a field that an older archive lacks takes its default.
const recordsSchema = z.strictObject(
  Object.fromEntries(
    RECORD_NAMES.map((name) => [name, z.array(recordTypes[name].rowSchema).default([])]),
  ),
) as unknown as z.ZodType<ArchivedRecords>;

/** Everything that the server keeps for one owner, but for passwords, sign-ins and blobs. */
export const archiveSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  formatVersion: z.literal(ARCHIVE_VERSION),
  exportedAt: field.timestamp(),
  profile: profileSchema.pick({
    email: true,
    createdAt: true,
    plan: true,
    aiConsentAt: true,
    wrappedVaultKey: true,
    keySalt: true,
    keyIterations: true,
  }),
  records: recordsSchema,
  /** Oldest first. */
  history: z.array(historyEntrySchema),
});

export type Archive = z.output<typeof archiveSchema>;

/** `archive.json` in the zip: the archive, and what the device added while packing it. */
export const packedArchiveSchema = archiveSchema.extend({
  /** Whether documents, chats and reviews are plain, or still under the profile's vault key. */
  decrypted: z.boolean(),
  /** Each document's path in the zip, by its id. One that could not be read has none. */
  files: z.record(z.string(), z.string()),
});

export type PackedArchive = z.output<typeof packedArchiveSchema>;
