import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import { newTemporaryFolder, remove } from './temporary';
import { ZIP_TYPE, type Zips } from './types';

// The zip module takes plain paths, and would not decode a URI's escapes.
const pathOf = ({ uri }: { uri: string }) => decodeURIComponent(uri.replace('file://', ''));

/** Works through files, so that a phone holds one document in memory at a time. */
export const zips: Zips = {
  create() {
    const folder = newTemporaryFolder();
    return {
      add(path, bytes) {
        const file = new File(folder, path);
        file.create({ intermediates: true });
        file.write(bytes);
      },
      async save(name) {
        const packed = new File(newTemporaryFolder(), name);
        await zip(pathOf(folder), pathOf(packed), BEST_SPEED);
        await shareAsync(packed.uri, { mimeType: ZIP_TYPE, dialogTitle: name });
      },
      discard: () => remove(folder),
    };
  },
  async open(picked) {
    const entries = await listContents(pathOf(picked));
    return {
      paths: entries.map((entry) => entry.path),
      async read(path) {
        const folder = newTemporaryFolder();
        try {
          await unzip(pathOf(picked), pathOf(folder), { entries: [path] });
          return await new File(folder, path).bytes();
        } finally {
          remove(folder);
        }
      },
    };
  },
};
