import { device } from './device';
import { ZIP_TYPE, type Zips } from './types';

const loadJsZip = async () => (await import('jszip')).default;

export const zips: Zips = {
  create() {
    const files = new Map<string, Uint8Array>();
    return {
      add: (path, bytes) => files.set(path, bytes),
      async save(name) {
        const zip = new (await loadJsZip())();
        // Documents are compressed already, and ciphertext cannot be.
        for (const [path, bytes] of files) {
          zip.file(path, bytes, { compression: path.endsWith('.json') ? 'DEFLATE' : 'STORE' });
        }
        const bytes = await zip.generateAsync({ type: 'uint8array' });
        await device.save({ name, bytes, mimeType: ZIP_TYPE });
      },
      discard: () => files.clear(),
    };
  },
  async open(picked) {
    const zip = await (await loadJsZip()).loadAsync(device.read(picked), { checkCRC32: true });
    return {
      paths: Object.keys(zip.files),
      read: (path) => zip.files[path]!.async('uint8array'),
    };
  },
};
