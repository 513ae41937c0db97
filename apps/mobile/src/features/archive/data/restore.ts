import { readPackedArchive, withoutRows, type PackedArchive } from '@entitybook/core/archive';
import type { VaultDocument } from '@entitybook/core/vault';
import { partition } from 'es-toolkit';
import {
  decryptDocument,
  openVault,
  sealText,
  unsealTextWith,
  unwrapVaultKey,
  uploadFile,
} from '@/features/vault';
import { api } from '@/infrastructure/api';
import { fromUtf8 } from '@/infrastructure/crypto';
import { pickZip } from '@/infrastructure/files';
import { refresh } from '@/infrastructure/store';
import { ARCHIVE_FILE, fileFinder } from '../domain/layout';
import { convertSealedRows } from '../domain/sealed-rows';
import { t } from '../strings';
import { ARCHIVE_TIMEOUT_MS, eachDocument, type Job } from './job';

export interface ChosenArchive {
  archive: PackedArchive;
  /** The documents whose file is in the zip, and those whose file is not. */
  present: VaultDocument[];
  missing: VaultDocument[];
  read(document: VaultDocument): Promise<Uint8Array>;
  close(): void;
}

/** Opens the system picker and checks the export. Nothing is sent yet. */
export async function chooseArchive(): Promise<ChosenArchive | null> {
  const zip = await pickZip();
  if (!zip) return null;
  try {
    const find = fileFinder(zip.paths);
    const archivePath = find(ARCHIVE_FILE);
    if (!archivePath) throw new Error(t('restore.noArchive', { name: zip.name }));
    const archive = readPackedArchive(fromUtf8(await zip.read(archivePath)));
    const pathOf = ({ id }: VaultDocument) => find(archive.files[id]);
    const [present, missing] = partition(
      archive.records.documents,
      (document) => !!pathOf(document),
    );
    return {
      archive,
      present,
      missing,
      read: (document) => zip.read(pathOf(document)!),
      close: zip.close,
    };
  } catch (failure) {
    zip.close();
    throw failure;
  }
}

export function needsPassphrase({ decrypted, profile, records }: PackedArchive) {
  const { documents, conversations, reviews } = records;
  return (
    !decrypted &&
    profile.wrappedVaultKey !== null &&
    documents.length + conversations.length + reviews.length > 0
  );
}

/**
 * Uploads the files under this account's key, then saves every record in one write, so a failure
 * leaves the account as it was. Returns the documents that had to be left out.
 */
export async function restoreArchive(chosen: ChosenArchive, passphrase: string, job: Job) {
  const { format, formatVersion, profile, history } = chosen.archive;
  const { keySalt } = openVault();
  const oldKey = needsPassphrase(chosen.archive) ? await unwrapVaultKey(profile, passphrase) : null;

  const documents: VaultDocument[] = [];
  const damaged = await eachDocument(chosen.present, job, async (document, watching) => {
    const stored = await chosen.read(document);
    const bytes = oldKey ? await decryptDocument(oldKey, document, stored) : stored;
    const { iv, wrappedFileKey, sizeBytes } = await uploadFile(document.id, bytes, watching);
    documents.push({ ...document, iv, wrappedFileKey, sizeBytes });
  });
  const leftOut = [...chosen.missing, ...damaged];

  job.onProgress({ label: t('restore.saving'), fraction: 1 });
  let records = withoutRows(
    { ...chosen.archive.records, documents },
    'documents',
    leftOut.map(({ id }) => id),
  );
  if (oldKey)
    records = await convertSealedRows(records, 'unseal', (text, id) =>
      unsealTextWith(oldKey, text, id),
    );
  records = await convertSealedRows(records, 'seal', sealText);
  await api
    .restoreAccount({
      body: { format, formatVersion, records, history, keySalt },
      timeout: ARCHIVE_TIMEOUT_MS,
    })
    .finally(refresh);
  return leftOut;
}
