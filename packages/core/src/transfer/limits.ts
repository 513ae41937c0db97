import { formatNumber, LIMITS } from '../common';

const MEGABYTE = 2 ** 20;

export const IMPORT_LIMITS = {
  bytes: LIMITS.importBytes,
  rows: 20_000,
  unzippedBytes: 100 * MEGABYTE,
} as const;

/** A file that cannot be imported at all. The message says why, and what to do. */
export class UnreadableFileError extends Error {}

export function refuseLargeFile(bytes: number) {
  if (bytes <= IMPORT_LIMITS.bytes) return;
  throw new UnreadableFileError(
    `The file is larger than the limit of ${IMPORT_LIMITS.bytes / MEGABYTE} MB.`,
  );
}

export function refuseLargeContents(unzippedBytes: number) {
  if (unzippedBytes <= IMPORT_LIMITS.unzippedBytes) return;
  throw new UnreadableFileError(
    `Unzipped, the file is larger than the limit of ${IMPORT_LIMITS.unzippedBytes / MEGABYTE} MB.`,
  );
}

export function refuseManyRows(rows: number) {
  if (rows <= IMPORT_LIMITS.rows) return;
  throw new UnreadableFileError(
    `The file has more than ${formatNumber(IMPORT_LIMITS.rows)} rows, the most that one import takes.`,
  );
}
