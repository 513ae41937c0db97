import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { diskBlobStore } from '../infrastructure/blobs';

// A backup is a SQLite file and a folder of blobs, whatever the installation uses.

const DATABASE = 'records.sqlite';
const BLOBS = 'files';
const MANIFEST = 'backup.json';

const manifestSchema = z.object({
  takenAt: z.iso.datetime(),
  sha256: z.record(z.string(), z.string()),
});

export const backupDatabase = (folder: string) => join(folder, DATABASE);

export const backupBlobs = (folder: string) => diskBlobStore(join(folder, BLOBS));

async function digestOf(file: string) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** The manifest is written last: a folder without one is not a finished backup. */
export async function finishBackup(folder: string, blobKeys: string[], takenAt: Date) {
  const sha256: Record<string, string> = {};
  for (const file of [DATABASE, ...blobKeys.map((key) => `${BLOBS}/${key}`)]) {
    sha256[file] = await digestOf(join(folder, file));
  }
  const manifest = JSON.stringify({ takenAt, sha256 }, null, 2);
  await writeFile(join(folder, MANIFEST), `${manifest}\n`, { mode: 0o600, flush: true });
}

export async function verifyBackup(folder: string) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch((cause: unknown) => {
      throw new Error(`${folder} is not a finished backup: it has no readable ${MANIFEST}.`, {
        cause,
      });
    });
  for (const [file, digest] of Object.entries(manifest.sha256)) {
    const path = join(folder, file);
    if (!existsSync(path) || (await digestOf(path)) !== digest) {
      throw new Error(
        `The backup is damaged, so nothing was restored: ${file} is missing or changed.`,
      );
    }
  }
}
