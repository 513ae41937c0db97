import type { RecordName, Row } from '../records';

/** Marks text that a device sealed under the vault key. The rest of the value is base64. */
export const SEALED_PREFIX = 'sealed:v1:';

/** Turns sealed text into plain text, or the reverse. Sealed text is bound to its row. */
export type TextCodec = (text: string, rowId: string) => Promise<string>;

type Convert<Name extends RecordName> = (row: Row<Name>, codec: TextCodec) => Promise<Row<Name>>;

interface SealedFields<Name extends RecordName> {
  seal: Convert<Name>;
  unseal: Convert<Name>;
}

const pastedText: Convert<'conversations'> = async (row, codec) => ({
  ...row,
  pastedText: row.pastedText && (await codec(row.pastedText, row.id)),
});

const content: Convert<'messages'> = async (row, codec) => ({
  ...row,
  content: await codec(row.content, row.id),
});

export type SealedRecordName = 'conversations' | 'messages' | 'reviews';

/** The record types that quote vault files, and how a row of each is sealed and unsealed. */
export const sealedRecords: { [Name in SealedRecordName]: SealedFields<Name> } = {
  conversations: { seal: pastedText, unseal: pastedText },
  messages: { seal: content, unseal: content },
  reviews: {
    seal: async (row, seal) => ({
      ...row,
      result: { sealed: await seal(JSON.stringify(row.result), row.id) },
    }),
    async unseal(row, unseal) {
      const { sealed } = row.result;
      if (typeof sealed !== 'string') return row;
      return { ...row, result: JSON.parse(await unseal(sealed, row.id)) as typeof row.result };
    },
  },
};

export const SEALED_RECORD_NAMES = Object.keys(sealedRecords) as SealedRecordName[];
