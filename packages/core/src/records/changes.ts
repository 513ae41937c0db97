import { z } from 'zod';
import { field } from '../common';
import { RECORD_NAMES, type Fields, type RecordName, type Row } from './registry';

const recordName = z.enum(RECORD_NAMES);

/** One step of a write. A list of them is saved whole or not at all. */
export type Change = Save | { op: 'delete'; type: RecordName; id: string; version?: number };

type Save = {
  [Name in RecordName]:
    | { op: 'create'; type: Name; id: string; fields: Partial<Fields<Name>> }
    | { op: 'update'; type: Name; id: string; version?: number; fields: Partial<Fields<Name>> };
}[RecordName];

export const historyEntrySchema = z.object({
  id: field.id(),
  entityId: field.id(),
  at: field.timestamp(),
  action: z.enum(['created', 'updated', 'deleted']),
  type: recordName,
  recordId: field.id(),
  title: z.string(),
  changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })),
});

export type HistoryEntry = z.output<typeof historyEntrySchema>;

/** How many of an entity's newest history entries come with its records. */
export const RECENT_HISTORY_LENGTH = 100;

export type SavedRow = { [Name in RecordName]: { type: Name; row: Row<Name> } }[RecordName];

export interface RemovedRow {
  type: RecordName;
  id: string;
  entityId: string | null;
}

/** All that a write did, cascades and rows added by rules included. */
export interface ChangeResult {
  saved: SavedRow[];
  /** A deleted entity stands for its own rows, which are not listed. */
  removed: RemovedRow[];
  /** Newest first; at most `RECENT_HISTORY_LENGTH` for each entity. */
  history: HistoryEntry[];
  /** The owner's revision after the write. */
  revision: number;
  /** The new revision of each entity that the write touched: one more than before. */
  entityRevisions: Record<string, number>;
}
