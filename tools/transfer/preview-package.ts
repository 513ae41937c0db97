import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EMPTY_PORTFOLIO } from '@entitybook/core/records';
import { planOcfImport, readOcfFiles, readOcfZip } from '@entitybook/core/transfer/ocf';

function readFolder(folder: string) {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const files = paths.filter((path) => statSync(join(folder, path)).isFile());
  return readOcfFiles(
    Object.fromEntries(files.map((path) => [path, readFileSync(join(folder, path))])),
  );
}

/** The app's preview of an Open Cap Format zip or folder, for an owner with no entities. */
export function previewPackage(path: string) {
  const ocf = statSync(path).isDirectory() ? readFolder(path) : readOcfZip(readFileSync(path));
  return planOcfImport({ ocf, portfolio: EMPTY_PORTFOLIO, newId: randomUUID });
}
