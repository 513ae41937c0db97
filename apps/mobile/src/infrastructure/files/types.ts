import type { DocumentPickerAsset } from 'expo-document-picker';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface TypedFile extends NamedFile {
  mimeType: string;
}

/** What the phone and the web each do in their own way. */
export interface DeviceFiles {
  sizeOf(picked: DocumentPickerAsset): number;
  read(picked: DocumentPickerAsset): Promise<Uint8Array>;
  /** Removes the picker's copy, never the user's own file. */
  release(picked: DocumentPickerAsset): void;
  save(file: TypedFile): Promise<void>;
  view(file: TypedFile): Promise<void>;
  clearTemporary(): void;
}

export interface ZipWriter {
  add(path: string, bytes: Uint8Array): void;
  /** Packs what was added, and hands the zip to the user under `name`. */
  save(name: string): Promise<void>;
  /** Removes what was added. Call it whether or not the zip was saved. */
  discard(): void;
}

export interface ZipReader {
  paths: string[];
  read(path: string): Promise<Uint8Array>;
}

export interface Zips {
  create(): ZipWriter;
  open(picked: DocumentPickerAsset): Promise<ZipReader>;
}

export const ZIP_TYPE = 'application/zip';
