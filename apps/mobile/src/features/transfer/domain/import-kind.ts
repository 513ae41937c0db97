import { TABLE_KINDS } from '@entitybook/core/transfer';

export const IMPORT_KINDS = [...TABLE_KINDS, 'ocf'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const TABS = { people: 'people', grants: 'equity', ocf: 'equity', taxEstimates: 'taxes' };

/** Where the imported rows can be seen. */
export const linkAfterImport = (kind: ImportKind, entityId: string | null | undefined) =>
  kind === 'entities' || !entityId ? '/' : `/entities/${entityId}?tab=${TABS[kind]}`;
