import type { Archive, PackedArchive } from '@entitybook/core/archive';
import { localDateOf } from '@entitybook/core/common';
import { downloadCiphertext, readDocument, unsealText } from '@/features/vault';
import { api } from '@/infrastructure/api';
import { toUtf8 } from '@/infrastructure/crypto';
import { createZip } from '@/infrastructure/files';
import { refresh } from '@/infrastructure/store';
import { ARCHIVE_FILE, documentPaths } from '../domain/layout';
import { convertSealedRows } from '../domain/sealed-rows';
import { t } from '../strings';
import { ARCHIVE_TIMEOUT_MS, eachDocument, type Job } from './job';

/** Hands the user a zip of the whole account. Returns the documents that had to be left out. */
export async function exportAccount(decrypted: boolean, job: Job) {
  job.onProgress({ label: t('export.reading'), fraction: 0 });
  // If the vault was reset elsewhere, this locks it; its old key would make every file look damaged.
  await refresh();
  const { data } = await api.exportAccount({ timeout: ARCHIVE_TIMEOUT_MS });
  const archive = data as unknown as Archive;
  const records = decrypted
    ? await convertSealedRows(archive.records, 'unseal', unsealText)
    : archive.records;
  const paths = documentPaths(records, decrypted);
  const files: PackedArchive['files'] = {};

  const zip = createZip();
  try {
    const leftOut = await eachDocument(records.documents, job, async (document, watching) => {
      const path = paths.get(document.id)!;
      zip.add(path, await (decrypted ? readDocument : downloadCiphertext)(document, watching));
      files[document.id] = path;
    });
    job.onProgress({ label: t('export.packing'), fraction: 1 });
    const packed: PackedArchive = { ...archive, records, decrypted, files };
    zip.add(ARCHIVE_FILE, toUtf8(JSON.stringify(packed, null, 2)));
    await zip.save(`entity-book-${localDateOf(new Date())}.zip`);
    return leftOut;
  } finally {
    zip.discard();
  }
}
