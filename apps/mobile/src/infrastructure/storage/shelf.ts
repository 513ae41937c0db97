import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty just when the records are needed offline.
const folder = () => new Directory(Paths.document, 'records');

/** Named byte strings that survive a restart. */
export const shelf = {
  async read(name: string): Promise<Uint8Array | undefined> {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : undefined;
  },
  async write(name: string, bytes: Uint8Array) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async remove(name: string) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
