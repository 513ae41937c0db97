import type { DocumentPickerAsset } from 'expo-document-picker';
import { safeFileName } from './file-name';
import type { DeviceFiles, TypedFile } from './types';

const temporaryUrls = new Set<string>();

function urlOf({ bytes, mimeType }: TypedFile) {
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  temporaryUrls.add(url);
  return url;
}

async function save(file: TypedFile) {
  const link = document.createElement('a');
  link.href = urlOf(file);
  link.download = safeFileName(file.name);
  link.click();
}

// On the web the picker always hands over the browser's File.
const fileOf = (picked: DocumentPickerAsset) => picked.file as File;

export const device: DeviceFiles = {
  sizeOf: (picked) => fileOf(picked).size,
  read: async (picked) => new Uint8Array(await fileOf(picked).arrayBuffer()),
  release: (picked) => URL.revokeObjectURL(picked.uri),
  save,
  /** A PDF opens in a tab. Other files, and a PDF whose tab is blocked, are downloaded. */
  async view(file) {
    const shown = file.mimeType === 'application/pdf' && window.open(urlOf(file), '_blank');
    if (!shown) await save(file);
  },
  clearTemporary() {
    temporaryUrls.forEach((url) => URL.revokeObjectURL(url));
    temporaryUrls.clear();
  },
};
