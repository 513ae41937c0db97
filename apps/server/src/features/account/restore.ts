import type { Archive } from '@entitybook/core/archive';
import { RECORD_NAMES, type RecordName, type Row } from '@entitybook/core/records';
import { Problem, refuseViolations } from '../../infrastructure/http';
import { typeOf, type Write } from '../../records';
import { claimUpload } from '../vault';

/** What a row may not bring along from the account that it came from. */
async function ownFields(write: Write, type: RecordName, row: Row) {
  if (type === 'documents')
    return { storagePath: await claimUpload(write, row as Row<'documents'>) };
  return {
    ...('ownerId' in row && { ownerId: write.owner.id }),
    // Past any revision that a device of this account may remember for the same id.
    ...(type === 'entities' && { revision: write.owner.revision - 1 }),
  };
}

/** Stages the archive's rows under their own ids and dates. The usual checks run at commit. */
export async function restoreArchive(
  write: Write,
  { records, history }: Pick<Archive, 'records' | 'history'>,
) {
  const { workspace } = write;
  if ((await workspace.storage.count('entities', null)) > 0) {
    const detail = 'An archive can be restored only into an account that has no entities.';
    throw new Problem(409, 'account_not_empty', detail);
  }
  for (const type of RECORD_NAMES) {
    const rows: Row[] = records[type];
    await workspace.load(
      type,
      rows.map((row) => row.id),
    );
    for (const row of rows) {
      const entry = workspace.loaded(type, row.id);
      // A template, say, that the account still has is at least as new as the archive's.
      if (entry.before) continue;
      refuseViolations(typeOf(type).check?.(row) ?? []);
      workspace.set(entry, { ...row, ...(await ownFields(write, type, row)) });
    }
  }
  write.restoredHistory = history;
}
