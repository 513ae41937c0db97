import { z } from 'zod';
import { refuseManyRows, UnreadableFileError } from '../../limits';
import { unzip } from '../../zip';
import { checksumOf } from '../vocabulary';
import { fileListSchema, ITEM_SCHEMAS, manifestSchema, type OcfItems } from './format';
import { Report, type ReportLine } from './report';

export interface OcfPackage extends OcfItems {
  manifest: z.output<typeof manifestSchema>;
  report: ReportLine[];
}

type Files = Record<string, Uint8Array>;

const UNREAD_LISTS = {
  stock_legend_templates: 'Stock legends',
  financings: 'Financing rounds',
  documents: 'Documents',
};

// One row of ours can take several transactions: an issuance, its vesting start, an acceptance.
const TRANSACTIONS_PER_ROW = 5;

const itemsFileSchema = z.object({ items: z.array(z.unknown()) });
const isJson = (path: string) => /\.json$/i.test(path) && !/(?:^|\/)(?:__MACOSX\/|\._)/.test(path);
const baseName = (path: string) => path.split(/[\\/]/).pop()!.toLowerCase();

function parseFile<Schema extends z.ZodType>(files: Files, path: string, schema: Schema) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(files[path])));
  } catch {
    throw new UnreadableFileError(
      `${path} is not a valid Open Cap Format file. Export the package again.`,
    );
  }
}

function findManifest(files: Files): string {
  const [path, ...others] = Object.keys(files).filter((name) =>
    new TextDecoder().decode(files[name]).includes('"OCF_MANIFEST_FILE"'),
  );
  if (path && others.length === 0) return path;
  throw new UnreadableFileError(
    path
      ? 'The zip holds more than one package. Import one company at a time.'
      : 'This is not an Open Cap Format package: it has no manifest file.',
  );
}

export const readOcfZip = (bytes: Uint8Array) => readOcfFiles(unzip(bytes, isJson));

/** Reads what the manifest lists. A wrong checksum is a warning; a missing file is refused. */
export function readOcfFiles(given: Files): OcfPackage {
  const files = Object.fromEntries(Object.entries(given).filter(([path]) => isJson(path)));
  const manifestPath = findManifest(files);
  const manifest = parseFile(files, manifestPath, manifestSchema);
  const report = new Report();
  if (!/^v?1\.[0-2]\b/.test(manifest.ocf_version)) {
    report.warn(
      `The package’s version is “${manifest.ocf_version}”, not 1.0 to 1.2. It was read as 1.2.`,
    );
  }

  const folder = manifestPath.replace(/[^\\/]*$/, '');
  const unread = new Set(Object.keys(files).filter((path) => path !== manifestPath));
  const pathOf = (listed: string) => {
    const exact = folder + listed.replace(/^\.?\//, '');
    return exact in files
      ? exact
      : Object.keys(files).find((path) => baseName(path) === baseName(listed));
  };
  const itemsIn = (list: string, isNeeded: boolean) =>
    fileListSchema.parse(manifest[`${list}_files`]).flatMap(({ filepath, md5 }) => {
      const path = pathOf(filepath);
      if (!path && isNeeded) {
        throw new UnreadableFileError(
          `The package is incomplete: its manifest lists ${filepath}, which is missing.`,
        );
      }
      if (!path) report.warn('Listed in the manifest, but missing.', filepath);
      if (!path || !unread.delete(path)) return [];
      if (md5?.toLowerCase() !== checksumOf(files[path]!)) {
        report.warn('The checksum does not match, so the file may have been edited.', path);
      }
      return parseFile(files, path, itemsFileSchema).items;
    });

  const lists = Object.entries(ITEM_SCHEMAS).map(([list, schema]) => {
    const items = itemsIn(list, list !== 'valuations');
    refuseManyRows(list === 'transactions' ? items.length / TRANSACTIONS_PER_ROW : items.length);
    const parsed = items.flatMap((item, index) => {
      const { data, error } = schema.safeParse(item);
      if (data) return [data];
      const name = z.object({ id: z.string() }).safeParse(item).data?.id ?? index + 1;
      const key = error.issues[0]!.path.join('.') || 'content';
      report.leaveOut(
        `An item of the ${list.replace('_', ' ')} has no readable ${key}.`,
        String(name),
      );
      return [];
    });
    return [list, parsed];
  });
  for (const [list, name] of Object.entries(UNREAD_LISTS)) {
    if (itemsIn(list, false).length > 0) report.leaveOut(`${name} are not kept.`);
  }
  for (const path of unread) report.leaveOut('Not listed in the manifest, so not read.', path);

  const items = Object.fromEntries(lists) as OcfItems;
  refuseManyRows(
    items.transactions.filter(({ object_type }) => object_type.endsWith('_ISSUANCE')).length,
  );
  return { ...items, manifest, report: report.lines };
}
