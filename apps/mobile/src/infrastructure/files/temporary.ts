import { Directory, Paths } from 'expo-file-system';
import { newId } from '../crypto';

export const temporaryRoot = () => new Directory(Paths.cache, 'temporary');

/** An empty folder in the cache, which is not backed up and is cleared at each launch. */
export function newTemporaryFolder(): Directory {
  const folder = new Directory(temporaryRoot(), newId());
  folder.create({ intermediates: true });
  return folder;
}
