import type { ArchivedRecords } from '@entitybook/core/archive';
import { indexById } from '@entitybook/core/common';
import { nameWithExtension } from '@entitybook/core/vault';
import { safeFileName } from '@/infrastructure/files';

export const ARCHIVE_FILE = 'archive.json';

/** File systems differ on letter case and on how they store an accent. */
const comparable = (path: string) => path.normalize('NFC').toLowerCase();

/** Each document's place in the zip, by its id: under its entity and its own name if it is readable. */
export function documentPaths({ entities, documents }: ArchivedRecords, decrypted: boolean) {
  const taken = new Set<string>();
  return new Map(
    documents.map((document) => {
      if (!decrypted) return [document.id, `encrypted/${document.id}`];
      const folder = safeFileName(indexById(entities).get(document.entityId)!.name);
      const first = `documents/${folder}/${safeFileName(nameWithExtension(document))}`;
      let path = first;
      for (let copy = 2; taken.has(comparable(path)); copy++)
        path = first.replace(/\.\w+$/, ` (${copy})$&`);
      taken.add(comparable(path));
      return [document.id, path];
    }),
  );
}

/** Finds a file among a zip's paths, also when the export was unzipped and zipped again as a folder. */
export function fileFinder(paths: string[]) {
  const archive = paths.find((path) => path.split('/').at(-1) === ARCHIVE_FILE) ?? ARCHIVE_FILE;
  const root = archive.slice(0, -ARCHIVE_FILE.length);
  const actual = new Map(paths.map((path) => [comparable(path), path]));
  return (path: string | undefined) => path && actual.get(comparable(root + path));
}
