import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, posix, resolve } from 'node:path';
import { checkedKey, exactly, type BlobInfo, type BlobStore } from './blob-store';

/** Ends the name of a file that is still being written, or was when the server crashed. */
const PARTIAL = '.partial';

function nullIfMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function syncFolder(path: string) {
  // Windows cannot open a folder for syncing; NTFS journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** One file a blob, readable by the server's user only. */
export function diskBlobStore(directory: string): BlobStore {
  const root = resolve(directory);
  const pathOf = (key: string) => join(root, checkedKey(key));

  async function* list(folder = ''): AsyncGenerator<BlobInfo> {
    const names = await readdir(folder ? pathOf(folder) : root).catch(nullIfMissing);
    for (const name of names ?? []) {
      if (name.includes('.')) continue;
      const key = posix.join(folder, name);
      const entry = await stat(join(root, key)).catch(nullIfMissing);
      if (entry?.isDirectory()) yield* list(key);
      else if (entry) yield { key, size: entry.size, modifiedAt: entry.mtime };
    }
  }

  return {
    list,
    async put(key, body, size) {
      const path = pathOf(key);
      const partial = path + PARTIAL;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, exactly(size, body), { mode: 0o600, flush: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      for (let synced = path; synced !== root; synced = dirname(synced)) {
        await syncFolder(dirname(synced));
      }
    },
    async get(key) {
      const file = await open(pathOf(key), 'r').catch(nullIfMissing);
      return file && { size: (await file.stat()).size, body: file.createReadStream() };
    },
    async delete(key) {
      for (const suffix of ['', PARTIAL]) await rm(pathOf(key) + suffix, { force: true });
    },
  };
}
