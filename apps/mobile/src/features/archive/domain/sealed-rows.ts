import type { ArchivedRecords } from '@entitybook/core/archive';
import {
  SEALED_RECORD_NAMES,
  sealedRecords,
  type SealedRecordName,
  type TextCodec,
} from '@entitybook/core/vault';
import { isDamage } from '@/features/vault';

/** Seals or unseals every chat and review. A damaged one is kept as it is, so it stops no export. */
export async function convertSealedRows(
  records: ArchivedRecords,
  direction: 'seal' | 'unseal',
  codec: TextCodec,
) {
  const convert = <Name extends SealedRecordName>(type: Name, rows: ArchivedRecords[Name]) =>
    Promise.all(
      rows.map((row) =>
        sealedRecords[type][direction](row, codec).catch((failure: unknown) => {
          if (isDamage(failure)) return row;
          throw failure;
        }),
      ),
    );
  const lists = SEALED_RECORD_NAMES.map(async (type) => [type, await convert(type, records[type])]);
  return { ...records, ...Object.fromEntries(await Promise.all(lists)) } as ArchivedRecords;
}
