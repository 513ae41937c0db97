import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';
import { newTemporaryFolder, remove, temporaryRoot } from './temporary';
import type { DeviceFiles, TypedFile } from './types';

// The copy stays until the next launch: on Android the other app reads it after the sheet closes.
async function share({ name, bytes, mimeType }: TypedFile) {
  const file = new File(newTemporaryFolder(), safeFileName(name));
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const device: DeviceFiles = {
  sizeOf: (picked) => new File(picked.uri).size,
  read: (picked) => new File(picked.uri).bytes(),
  release: (picked) => remove(new File(picked.uri)),
  save: share,
  view: share,
  clearTemporary() {
    remove(temporaryRoot());
    remove(new Directory(Paths.cache, 'DocumentPicker'));
  },
};
