import type { IsoDate } from '@entitybook/core/common';
import type { Deadline } from '@entitybook/core/deadlines';
import type { EntityRecords, Portfolio } from '@entitybook/core/records';
import type { OcfDetails, TableKind } from '@entitybook/core/transfer';
import type { Report } from '@entitybook/core/transfer/reports';
import { saveFile } from '@/infrastructure/files';
import { makePdf } from '@/infrastructure/pdf';
import { t } from '../strings';
import { loadLibraries, nextFrame, type Libraries } from './load';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
  ics: 'text/calendar',
};

export type Format = keyof typeof MIME_TYPES;

// Leaves room for what follows the entity's name, inside the length that a file name may have.
const LONGEST_OWNER = 32;

export const fileName = (owner: string, ...rest: (string | number)[]) =>
  [Array.from(owner).slice(0, LONGEST_OWNER).join('').trim(), ...rest].join(' ');

const save = (name: string, format: Format, bytes: Uint8Array) =>
  saveFile({ name: `${name}.${format}`, mimeType: MIME_TYPES[format], bytes });

/** Gives the characters that a PDF could not print. */
export async function saveReport(
  name: string,
  format: Format,
  build: (libraries: Libraries) => Report,
): Promise<string[]> {
  const libraries = await loadLibraries();
  await nextFrame();
  const report = build(libraries);
  if (format !== 'pdf') {
    await save(
      name,
      format,
      await (format === 'xlsx' ? libraries.toXlsx : libraries.toCsv)(report),
    );
    return [];
  }
  const { bytes, missingCharacters } = await makePdf(libraries.toPdfDocument(report));
  await save(name, format, bytes);
  return missingCharacters;
}

export async function saveTemplate(kind: TableKind, format: Format) {
  const { xlsxTemplate, csvTemplate } = await loadLibraries();
  const bytes = await (format === 'xlsx' ? xlsxTemplate : csvTemplate)(kind);
  await save(t('templateName', { kind: t(`kinds.${kind}`) }), format, bytes);
}

export async function savePackage(records: EntityRecords, details: OcfDetails, today: IsoDate) {
  const { exportOcf } = await loadLibraries();
  await nextFrame();
  const bytes = exportOcf(records, details, today, new Date().toISOString());
  await save(`${fileName(records.entity.name, today)}.ocf`, 'zip', bytes);
}

export async function saveCalendar(portfolio: Portfolio, deadlines: readonly Deadline[]) {
  const { calendarFile } = await loadLibraries();
  await save(t('calendar'), 'ics', calendarFile(portfolio, deadlines, new Date().toISOString()));
}
