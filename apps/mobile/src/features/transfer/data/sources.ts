import { IMPORT_LIMITS, type TableKind } from '@entitybook/core/transfer';
import type { OcfPackage } from '@entitybook/core/transfer/ocf';
import type { Sheet } from '@entitybook/core/transfer/tables';
import { pickFile } from '@/infrastructure/files';
import type { ImportKind } from '../domain/import-kind';
import { t } from '../strings';
import { loadLibraries, nextFrame, type Libraries } from './load';

interface Read {
  name: string;
  libraries: Libraries;
}

export type TableSource = Read & { kind: TableKind; sheets: Sheet[] };
export type PackageSource = Read & { kind: 'ocf'; ocf: OcfPackage };
export type Source = TableSource | PackageSource;

// Phones label a CSV file in many ways, and the content decides how a file is read.
const ANY_TYPE = ['*/*'];

/** Null if the picker was cancelled. */
export async function pickSource(kind: ImportKind, onPicked: () => void): Promise<Source | null> {
  const file = await pickFile({ types: ANY_TYPE, maxBytes: IMPORT_LIMITS.bytes });
  if (!file) return null;
  onPicked();
  const libraries = await loadLibraries();
  await nextFrame();
  const { name, bytes } = file;
  if (kind === 'ocf') return { kind, name, libraries, ocf: libraries.readOcfZip(bytes) };
  return { kind, name, libraries, sheets: await libraries.readSpreadsheet(bytes) };
}

export async function pastedSource(kind: TableKind, text: string): Promise<Source> {
  const libraries = await loadLibraries();
  return { kind, name: t('pasted'), libraries, sheets: libraries.readPastedCells(text) };
}
