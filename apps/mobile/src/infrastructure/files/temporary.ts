import { Directory, Paths, type File } from 'expo-file-system';
import { newId } from '../crypto';

export const temporaryRoot = () => new Directory(Paths.cache, 'temporary');

/** An empty folder in the cache, which is not backed up and is cleared at each launch. */
export function newTemporaryFolder(): Directory {
  const folder = new Directory(temporaryRoot(), newId());
  folder.create({ intermediates: true });
  return folder;
}

/** A sign-out may have cleared it already. */
export function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
