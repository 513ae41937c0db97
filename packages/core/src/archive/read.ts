import { z } from 'zod';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, packedArchiveSchema, type PackedArchive } from './schema';

const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), formatVersion: z.int() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error('The archive is damaged: archive.json is not valid JSON.');
  }
}

/** Reads `archive.json`, or says in the user's words why it cannot. */
export function readPackedArchive(text: string): PackedArchive {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new Error('This zip is not an Entity Book export.');
  if (header.formatVersion > ARCHIVE_VERSION) {
    throw new Error('A newer version of Entity Book made this archive. Update the app first.');
  }
  const { data, error } = packedArchiveSchema.safeParse(json);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw new Error(`The archive is damaged at ${z.core.toDotPath(path)}: ${message}`);
}
